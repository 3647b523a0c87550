// One profile never sees, or changes, another's data: shown for every query that takes a profile.
import fs from 'node:fs';
import { localDate } from '../../rules/text/time';
import { MEASURE } from '../../rules/trends/measures';
import { createPhone } from '../support/phone';
import { storeSession } from '../support/storedSessions';

const DAY_MS = 86_400_000;
const START = Date.UTC(2026, 11, 1);
const LATER = { startedAt: START + 30 * DAY_MS, key: 0 };
const DATES = { from: '2026-01-01', to: '2027-12-31' };
const FILTERS = [{}, { kind: 'reading' }, { tag: 'Stress' }, { tag: 'Hike' }].map((filter) => ({
  ...DATES,
  ...filter,
}));

const byFilter = (read) => (query, profileId) => Promise.all(FILTERS.map((filter) => read(query, profileId, filter)));

const readingsOf = (profileId) => ({ profileId, kind: 'reading', measures: [MEASURE.pr], tag: 'Hike', ...DATES });

const READS = {
  'backups.hasSessionBetween': (query, id) =>
    Promise.all([0, 8].map((day) => query(id, START + day * DAY_MS, LATER.startedAt))),
  'history.all': byFilter((query, id, filter) => query(id, filter)),
  'history.count': byFilter((query, id, filter) => query(id, filter)),
  'history.months': byFilter((query, id, filter) => query(id, filter)),
  'history.page': byFilter((query, id, filter) => query(id, 50, undefined, filter)),
  'history.texts': (query, id) => query(id),
  'imports.last': (query, id) => query(id),
  'imports.spansOf': (query, id) => query(id),
  'profiles.activity': async (query, id) => (await query())[id],
  'recoveries.before': (query, profileId) => query({ profileId, ...LATER }, 5),
  'recoveries.bestBefore': (query, profileId) => query({ profileId, ...LATER }),
  'recoveries.page': byFilter((query, id, filter) => query(id, filter, { skip: 0, limit: 9 })),
  'sessions.neighboursOf': (query, profileId) => query({ profileId, kind: 'reading', ...LATER }),
  'syncQueue.figures': (query, id) => query(id),
  'tags.list': (query, id) => query(id),
  'tags.listByUse': (query, profileId) => query({ profileId, key: 0 }),
  'thresholds.list': async (query, id) => (await query()).filter(({ profileId }) => profileId === id),
  'trends.counts': (query, id) => query(readingsOf(id)),
  'trends.daily': (query, id) => query(readingsOf(id)),
  'trends.earlier': (query, id) => query(readingsOf(id), { at: LATER.startedAt }),
  'trends.otherParts': (query, profileId) => query({ profileId, localDate: localDate(START + 4 * DAY_MS, 0), key: 0 }),
  'trends.tagged': (query, id) => query(readingsOf(id)),
  'trends.opening': (query, id) => query(id),
};

const WRITES = {
  'imports.add': (query, id) => query(id, [], { isFirst: true }),
  'syncQueue.sendAll': (query, id) => query(id, ['spo2', 'pr'], false),
  'syncQueue.settleSynced': (query, profileId, id) =>
    query({ id, profileId }, { held: ['pr'], isPartial: true, when: { at: 1 } }),
  'tags.remove': (query, id) => query(id, 'Hike'),
  'tags.rename': (query, id) => query(id, 'Hike', 'Walk'),
  'thresholds.save': (query, id) => query(id, 'pr', { low: 30, high: 200, enabled: false }),
  'trends.saveChoice': (query, id) => query(id, { kind: 'recovery', measureKey: 'pr' }),
};

// These go by a session's id, or change its owner on purpose.
const OF_ONE_SESSION = ['sessions.move', 'tags.attach'];

let phone, sam, alex;
const queryNamed = (name) => name.split('.').reduce((holder, part) => holder[part], phone.database);
const read = (name, profileId) => READS[name](queryNamed(name), profileId);
const readAll = (profileId) => Promise.all(Object.keys(READS).map((name) => read(name, profileId)));

/** Both people's sessions share days and carry the same tags. Gives the last one's id. */
async function fill(profileId, { days, pr, longest, tags }) {
  let id;
  for (let day = 0; day < days; day++) {
    const type = day % 3 === 2 ? 'recovery' : 'spot';
    id = await storeSession(phone, {
      profileId,
      type,
      chosenKind: day === 4 ? 'night' : null,
      startedAt: START + day * DAY_MS + pr,
      seconds: day === 1 ? longest : 63,
      frameAt: () => ({ pr: pr + day }),
      note: `Day ${day} at ${pr}`,
      tags,
    });
  }
  phone.query('UPDATE sessions SET in_last_import = 1 WHERE id = ? RETURNING 1', id);
  await phone.database.thresholds.save(profileId, 'pr', { low: pr - 5, high: pr + 5, enabled: true });
  return id;
}

const fillAlex = () => fill(alex, { days: 36, pr: 90, longest: 1800, tags: ['Stress', 'Hike', 'Swim'] });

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
