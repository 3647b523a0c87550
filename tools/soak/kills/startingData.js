import fs from 'node:fs';
import path from 'node:path';
import { disk } from '../../../tests/fakes/disk';
import { backUpTo } from '../../../tests/support/backups';
import { DATABASE, createPhone } from '../../../tests/support/phone';
import { installFormat1, phoneWith, repeatSessions, storeSession } from '../../../tests/support/storedSessions';

export const GUEST = 'Guest of the house';
export const GUEST_NOTE = 'A note of the guest';

/** Each session with its owner and a checksum of its samples, in a database of any format. */
export const sessionsOf = (phone) =>
  phone.query(`
    SELECT sessions.id, name, state, note,
      (SELECT count(*) FROM summaries WHERE session = sessions.key) AS summaries,
      (SELECT count(*) FROM samples WHERE session = sessions.key) AS samples,
      (SELECT total(second * pr + flags) FROM samples WHERE session = sessions.key) AS checksum
    FROM sessions JOIN profiles ON profiles.id = profile_id ORDER BY sessions.id`);

export const profileNamed = (phone, name) => phone.state('profiles').profiles.find((profile) => profile.name === name);

/** Makes the files that the jobs start from, and gives the sessions in each. */
export async function makeStartingData(folder) {
  const sessions = { nothing: [] };
  const keep = (phone, name) => {
    phone.kill();
    sessions[name] = sessionsOf(phone);
    fs.copyFileSync(path.join(disk.folder, DATABASE), path.join(folder, name));
  };

  const phone = await createPhone().setUp();
  const profileId = await phone.state('profiles').add({ name: GUEST });
  for (const seconds of [20_000, ...Array(15).fill(60), 9000]) {
    await storeSession(phone, { seconds, profileId, note: GUEST_NOTE });
    await storeSession(phone, { seconds: 200 });
  }
  await backUpTo(phone, path.join(folder, 'backup'));
  keep(phone, 'history');

  await phone.launch();
  await storeSession(phone, { seconds: 2000, unfinished: true });
  keep(phone, 'unfinished');

  const old = phoneWith();
  repeatSessions(installFormat1().exec("DELETE FROM sessions WHERE state = 'recording'"), 80);
  keep(old, 'format1');
  return sessions;
}
