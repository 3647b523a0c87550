import fs from 'node:fs';
import { toReading } from '../../rules/readings';
import { summariseSamples } from '../../rules/summariser';
import { MIGRATIONS } from '../../services/database/schema';
import { bluetooth } from '../fakes/blePlx';
import { healthStore } from '../fakes/healthStore';
import { disk } from '../fakes/sqliteNative';
import { NAME, NOTE, SECONDS, START, TAGS, THRESHOLD, frameAt } from '../fixtures/releasedData';
import { DATABASE, createPhone } from '../support/phone';

const samplesFor = (seconds) =>
  Array.from({ length: seconds }, (_, second) => ({ ...toReading(frameAt(second)), second }));

test.each(MIGRATIONS.map((_, index) => index + 1))('a database of format %d opens whole', async (format) => {
  const phone = createPhone({ start: START + 3_600_000 });
  disk.open(DATABASE).exec(fs.readFileSync(`tests/fixtures/format-${format}.sql`, 'utf8'));
  healthStore.grant('spo2', 'pr', 'rrp');
  bluetooth.add({ name: 'MightySat' });
  await phone.launch();

  const { profiles } = phone.state('profiles');
  expect(profiles).toMatchObject([
    { name: 'Sam', birthYear: null, healthSync: true },
    { name: NAME, birthYear: 1984, healthSync: false },
  ]);
  expect(phone.state('thresholds').byProfile[profiles[1].id].pi).toEqual(THRESHOLD);
  expect(phone.state('sensor').device).toMatchObject({ name: 'MightySat', model: 'extended', reportsRrpOrPvi: true });
  expect(phone.state('preferences').units).toBe('perMinute');
  expect(phone.state('recorder').because).toBe('killed');
  await phone.state('recorder').stop();
  await phone.advance(100);

  const [recovery, long] = await phone.database.history.page(profiles[0].id, 10);
  const [unfinished] = await phone.database.history.page(profiles[1].id, 10);
  expect(long).toMatchObject({ type: 'spot', note: NOTE, utcOffset: 780, syncState: 'synced' });
  // Its last sample is flagged, which leaves it a second short of being a long recording.
  expect([long.isLong, new Set(long.tags)]).toEqual([false, new Set(format < 2 ? [] : TAGS)]);
  expect(recovery).toMatchObject({ recovery: { peakPr: 170, pr60: 110, drop: 60 }, syncState: 'synced' });
  expect(new Set(healthStore.records.map(({ id }) => id.slice(0, 36)))).toEqual(new Set([recovery.id]));

  for (const [name, session] of Object.entries({ long, recovery, unfinished })) {
    const samples = samplesFor(SECONDS[name]);
    const { summary, overview } = summariseSamples(samples);
    expect(await phone.samplesOf(session.id)).toEqual(samples);
    expect(session).toMatchObject({ seconds: SECONDS[name], sampleCount: SECONDS[name], summary });
    expect(JSON.stringify(await phone.stores.charts.readOverview(session.id))).toBe(JSON.stringify(overview));
  }
  expect(await phone.state('profiles').readActivity()).toMatchObject({
    [profiles[0].id]: { sessionCount: 2, lastDate: '2027-01-07' },
  });
});
