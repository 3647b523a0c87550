// One profile never sees, or changes, another's data: shown for every query that takes a profile.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { toReading } from '../../rules/readings';
import { summariseSamples } from '../../rules/summariser';
import { RESTING, createPhone } from '../support/phone';

const DAY_MS = 86_400_000;
const START = Date.UTC(2026, 11, 1);
const LATER = { startedAt: START + 30 * DAY_MS, key: 0 };
const DATES = { from: '2026-01-01', to: '2027-12-31' };
const FILTERS = [{}, { kind: 'short' }, { tag: 'Stress' }, { tag: 'Hike' }].map((filter) => ({ ...DATES, ...filter }));

const byFilter = (read) => (query, profileId) => Promise.all(FILTERS.map((filter) => read(query, profileId, filter)));
const bySelection = (...rest) => byFilter((query, profileId, filter) => query({ profileId, ...filter }, ...rest));

const READS = {
  'backups.hasSessionBetween': (query, id) =>
    Promise.all([0, 8].map((day) => query(id, START + day * DAY_MS, LATER.startedAt))),
  'exports.totals': bySelection(),
  'exports.oldest': bySelection(3),
  'exports.newest': bySelection(3),
  'exports.readPages': byFilter(async (query, profileId, filter) => {
    const sessions = [];
    await query({ profileId, ...filter }, (page) => sessions.push(...page));
    return sessions;
  }),
  'history.page': byFilter((query, id, filter) => query(id, 50, undefined, filter)),
  'profiles.activity': async (query, id) => (await query())[id],
  'recoveries.before': (query, profileId) => query({ profileId, ...LATER }, 5),
  'recoveries.bestBefore': (query, profileId) => query({ profileId, ...LATER }),
  'recoveries.page': byFilter((query, id, filter) => query(id, filter, { skip: 0, limit: 9 })),
  'syncQueue.figures': (query, id) => query(id),
  'tags.list': (query, id) => query(id),
  'thresholds.list': async (query, id) => (await query()).filter(({ profileId }) => profileId === id),
  'trends.dailyValues': byFilter((query, id, filter) =>
    Promise.all(['pr', 'drop'].map((key) => query(id, key, filter))),
  ),
  'trends.earlierAverages': (query, id) => query(id, 'short', LATER.startedAt),
  'trends.overview': byFilter((query, id, filter) => query(id, 'pr', filter, LATER.startedAt)),
  'trends.totalsByTag': (query, id) => query(id, 'pr', { ...DATES, kind: 'short' }),
};

const WRITES = {
  'syncQueue.sendAll': (query, id) => query(id, ['spo2', 'pr']),
  'syncQueue.settleSynced': (query, profileId, id) =>
    query({ id, profileId }, { held: ['pr'], isPartial: true, when: { at: 1 } }),
  'tags.remove': (query, id) => query(id, 'Hike'),
  'tags.rename': (query, id) => query(id, 'Hike', 'Walk'),
  'thresholds.save': (query, id) => query(id, 'pr', { low: 30, high: 200, enabled: false }),
};

// These go by a session's id, or change its owner on purpose.
const OF_ONE_SESSION = ['sessions.move', 'tags.attach'];

let phone, sam, alex;
const queryNamed = (name) => name.split('.').reduce((holder, part) => holder[part], phone.database);
const read = (name, profileId) => READS[name](queryNamed(name), profileId);
const readAll = (profileId) => Promise.all(Object.keys(READS).map((name) => read(name, profileId)));

/** Both people's sessions fall on the same days and carry the same tags. Gives the last one's id. */
async function fill(profileId, { days, pr, longest, tags }) {
  let id;
  for (let day = 0; day < days; day++) {
    const type = day % 3 === 2 ? 'recovery' : 'spot';
    const samples = Array.from({ length: day === 1 ? longest : 9 }, (_, second) => ({
      ...toReading({ ...RESTING, pr: pr + day }),
      second,
    }));
    const recovery = type === 'recovery' && { peakPr: 2 * pr, pr60: pr, drop: pr };
    id = randomUUID();
    const session = { id, profileId, deviceId: 'a', type, startedAt: START + day * DAY_MS + pr, utcOffset: 0 };
    await phone.database.recordings
      .writerFor(session)
      .save({ samples, results: summariseSamples(samples), recovery, sync: false });
    await phone.database.tags.attach(id, tags);
  }
  await phone.database.thresholds.save(profileId, 'pr', { low: pr - 5, high: pr + 5, enabled: true });
  return id;
}

const fillAlex = () => fill(alex, { days: 12, pr: 90, longest: 1800, tags: ['Stress', 'Hike', 'Swim'] });

beforeEach(async () => {
  phone = createPhone();
  await phone.launch();
  sam = await phone.state('profiles').add({ name: 'Sam', healthSync: true });
  alex = await phone.state('profiles').add({ name: 'Alex', healthSync: true });
});

const fillSam = () => fill(sam, { days: 6, pr: 60, longest: 9, tags: ['Stress', 'Hike'] });

test.each(Object.keys(READS))('%s gives a profile its own data, and none of another’s', async (name) => {
  const empty = await read(name, sam);
  await fillSam();
  const alone = await read(name, sam);
  expect(alone).not.toEqual(empty);
  await fillAlex();
  expect(await read(name, sam)).toEqual(alone);
});

test.each(Object.keys(WRITES))('%s changes one profile, and not the other', async (name) => {
  const sessionId = await fillSam();
  await fillAlex();
  phone.query("UPDATE sessions SET sync_state = 'pending' WHERE id = ? RETURNING 1", sessionId);
  const [samBefore, alexBefore] = await Promise.all([sam, alex].map(readAll));
  await WRITES[name](queryNamed(name), sam, sessionId);
  expect(await readAll(sam)).not.toEqual(samBefore);
  expect(await readAll(alex)).toEqual(alexBefore);
});

test('no query that takes a profile is missing here', () => {
  const files = fs.readdirSync('services/database', { recursive: true }).filter((file) => file.endsWith('.js'));
  const source = files.map((file) => fs.readFileSync(`services/database/${file}`, 'utf8')).join('');
  const takesProfile = (name) =>
    new RegExp(`^ +(async )?${name}(: (async )?)?\\([^)]*\\b(profileId|selection)\\b`, 'm').test(source);
  const covered = [...Object.keys({ ...READS, ...WRITES }), ...OF_ONE_SESSION].map((name) => name.split('.')[1]);
  const wanted = Object.values(phone.database).flatMap(Object.keys).filter(takesProfile);
  expect(wanted.length).toBeGreaterThan(10);
  expect(wanted.filter((name) => !covered.includes(name))).toEqual([]);
});
