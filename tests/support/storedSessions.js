import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { toReading } from '../../rules/samples/readings';
import { trackOf } from '../../rules/samples/track';
import { bluetooth } from '../fakes/blePlx';
import { disk } from '../fakes/disk';
import { WIRE } from '../fakes/wire';
import { DATABASE, RESTING, createPhone } from './phone';

export const databaseFile = () => path.join(disk.folder, DATABASE);

/** The names of the app's files in which `text` can be read. */
export const filesHolding = (text) =>
  disk
    .files()
    .filter((file) => fs.readFileSync(file).includes(text))
    .map((file) => path.basename(file));

export const pulseAt = (second) => ({ pr: 50 + (second % 100) });

/** Stores a session without playing it through a sensor, and gives its id. `unfinished` is as a kill leaves one. */
export async function storeSession(
  phone,
  { seconds, profileId = phone.profileId, unfinished, frameAt = pulseAt, ...facts },
) {
  const samples = Array.from({ length: seconds }, (_, second) => ({
    ...toReading({ ...RESTING, ...frameAt(second) }),
    second,
  }));
  const startedAt = phone.time.forApp.wall() - seconds * 1000;
  const session = { id: randomUUID(), profileId, deviceId: 'sensor', type: 'spot', startedAt, utcOffset: 0 };
  if (unfinished)
    await phone.database.recordings.appenderFor(session)(
      samples.map((reading) => ({ at: reading.second * 1000 + 300, reading })),
    );
  else await phone.database.sessions.add([{ facts: { ...session, ...facts }, track: trackOf(samples) }]);
  return session.id;
}

/** A phone that is not launched yet, with its sensor in reach. `bytes` is its database. */
export function phoneWith({ bytes, ...options } = {}) {
  const phone = createPhone(options);
  phone.sensor = bluetooth.add({ name: WIRE.extended.name });
  if (bytes) fs.writeFileSync(databaseFile(), bytes);
  return phone;
}

/** Waits for the work behind a launch or a delete. */
export const upkeepDone = (phone) => phone.until(phone.database.erasing.resume());
