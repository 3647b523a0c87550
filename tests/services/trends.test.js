import { randomUUID } from 'node:crypto';
import { trackOf } from '../../rules/samples/track';
import { dateOfDay, datesOfRange } from '../../rules/trends/dateRanges';
import { MEASURE } from '../../rules/trends/measures';
import { describeWholeNight, tagFigures } from '../../rules/trends/trendWords';
import { generateHistory } from '../../services/sensor/standInHistory';
import { disk } from '../fakes/sqliteNative';
import { createPhone } from '../support/phone';
import { storeSession } from '../support/storedSessions';

let phone;

beforeEach(async () => {
  phone = await createPhone().setUp();
});

/** `moment` is a local time with its offset. */
function travelTo(moment) {
  const [, sign, hours, minutes] = moment.match(/([+-])(\d\d):(\d\d)$/);
  phone.time.utcOffset = Number(`${sign}1`) * (hours * 60 + Number(minutes));
  phone.time.wallBase = Date.parse(moment) - phone.time.awake;
}

function recordAt(moment, pr, seconds = 10) {
  travelTo(moment);
  const { utcOffset } = phone.time;
  return storeSession(phone, { seconds, startedAt: Date.parse(moment), utcOffset, frameAt: () => ({ pr }) });
}

function readRange(kind, days = 7, tag) {
  const { readRange: read, today } = phone.stores.trends;
  return read(phone.profileId, { kind, tag, ...datesOfRange({ days }, today()) });
}

async function trend(key = 'pr', kind = 'reading', days = 7) {
  const { trends } = await readRange(kind, days);
  return Object.fromEntries(trends[key].days.map(({ day, value }) => [dateOfDay(day).slice(5), value]));
}

test('a session across midnight belongs to the date on which it began', async () => {
  await recordAt('2027-02-01T23:59:50-08:00', 60, 30);
  expect(await trend()).toEqual({ '02-01': 60 });
});

test('a daylight-saving change moves nothing, and seven days are seven dates', async () => {
  await recordAt('2027-03-08T23:30:00-08:00', 50);
  await recordAt('2027-03-09T00:10:00-08:00', 55);
  await recordAt('2027-03-13T23:30:00-08:00', 60);
  await recordAt('2027-03-14T23:30:00-07:00', 70);
  await recordAt('2027-03-15T00:10:00-07:00', 80);
  expect(await trend()).toEqual({ '03-09': 55, '03-13': 60, '03-14': 70, '03-15': 80 });
});

test('sessions keep their dates after a move from UTC−8 to UTC+13, and back', async () => {
  await recordAt('2027-02-01T20:00:00-08:00', 60);
  await recordAt('2027-02-03T09:00:00+13:00', 70);
  expect(await trend()).toEqual({ '02-01': 60, '02-03': 70 });
  travelTo('2027-02-02T23:00:00-08:00');
  for (const days of [7, null]) expect(await trend('pr', 'reading', days)).toEqual({ '02-01': 60, '02-03': 70 });
});

test('a day weights its sessions by usable samples, and leaves out recovery tests and low confidence', async () => {
  await recordAt('2027-02-01T08:00:00+00:00', 60, 30);
  const doubtful = (second) => ({ pr: 80, signalOk: second < 10, pvi: 90, pviConf: 'low' });
  await storeSession(phone, { seconds: 20, frameAt: doubtful });
  await storeSession(phone, { seconds: 63, type: 'recovery', frameAt: (second) => ({ pr: second < 5 ? 160 : 125 }) });

  expect([await trend(), await trend('pvi'), await trend('drop', 'recovery')]).toEqual([
    { '02-01': 65 },
    { '02-01': 12 },
    { '02-01': 35 },
  ]);
});

/** Two hours, with SpO2 at `level` but for a `dip` of ten seconds. */
const storeNight = (moment, level, dip = level, more) =>
  storeSession(phone, {
    seconds: 7200,
    startedAt: Date.parse(moment),
    frameAt: (second) => ({ spo2: second >= 100 && second < 110 ? dip : level }),
    ...more,
  });

test('nights begun at 00:30 and at 23:30 on one date are two days', async () => {
  await storeNight('2027-02-01T00:30:00Z', 94);
  await storeNight('2027-02-01T23:30:00Z', 96);
  travelTo('2027-02-02T12:00:00+00:00');
  expect(await trend('spo2', 'night')).toEqual({ '02-01': 94, '02-02': 96 });
});

test('a range’s average gives each day the same weight', async () => {
  await recordAt('2027-02-01T08:00:00+00:00', 90, 200);
  await recordAt('2027-02-02T08:00:00+00:00', 95, 10);
  const { figures } = (await readRange('reading')).trends.pr;
  expect(figures).toEqual({ min: 90, avg: 92.5, max: 95 });
});

test('a day’s time and times below are sums, and follow the limit at once', async () => {
  await storeNight('2027-02-01T00:30:00Z', 96, 85);
  await storeNight('2027-02-01T04:00:00Z', 96, 89);
  travelTo('2027-02-02T12:00:00+00:00');
  const figures = () =>
    Promise.all(['lowest', 'timeBelow', 'timesBelow'].map(async (key) => (await trend(key, 'night'))['02-01']));
  expect(await figures()).toEqual([85, 20, 2]);
  await phone.state('thresholds').save(phone.profileId, 'spo2', { low: 89 });
  expect(await figures()).toEqual([85, 10, 1]);
  await phone.state('thresholds').save(phone.profileId, 'spo2', { enabled: false });
  expect(Object.keys((await readRange('night')).trends)).not.toContain('timeBelow');
});

test('Trends and the usual range read no samples, and neither scan nor sort the sessions', async () => {
  const session = await phone.stores.sessions.readSession(await phone.record(10));
  disk.statements = [];
  await Promise.all([readRange('reading'), readRange('night', null), phone.stores.trends.readUsual(session)]);
  const steps = disk.statements.flatMap(({ sql, values }) =>
    phone.query(`EXPLAIN QUERY PLAN ${sql}`, ...values).map(({ detail }) => detail),
  );
  expect(steps.filter((step) => step.startsWith('SEARCH sessions'))).toHaveLength(8);
  expect(steps.filter((step) => step.includes('COVERING INDEX sessions_for_trends'))).toHaveLength(6);
  expect(steps.filter((step) => /pieces|SCAN session|TEMP B-TREE/.test(step))).toEqual([]);
});

test('the parts of a night are one night in its count, its tags and what is usual', async () => {
  const short = { seconds: 200, chosenKind: 'night' };
  const usualOf = async (id) => phone.stores.trends.readUsual(await phone.stores.sessions.readSession(id));
  const ids = [];
  for (let day = 11; day <= 18; day++) {
    ids.push(await storeNight(`2027-02-${day}T22:00:00Z`, day === 18 ? 80 : 96, 84, { ...short, tags: ['Stress'] }));
    ids.push(await storeNight(`2027-02-${day + 1}T01:00:00Z`, 96, 88, { ...short, seconds: 400 }));
  }
  travelTo('2027-02-19T12:00:00+00:00');
  const range = await readRange('night', 7, 'Stress');
  expect([range.count, range.trends.timeBelow.figures.min, range.trends.spo2.without.count]).toEqual([7, 20, 0]);

  const [seventh, first, second] = await Promise.all(ids.slice(-3).map(usualOf));
  expect(seventh.usual.timeBelow).toMatchObject({ value: 20, median: null });
  expect(second.usual).toMatchObject({ timeBelow: { value: 210, median: 20 }, spo2: { remark: 'below' } });
  expect(first).toEqual(second);
  expect(describeWholeNight(first.night, range.limits)).toBe(
    'This is one of 2 parts. The whole night: 10 min, lowest SpO2 80%, 3 min 30 s below 90%.',
  );
});

test('a tag with too few occasions is named as such, and still gives its plain figures', async () => {
  travelTo('2027-02-20T12:00:00+00:00');
  for (let day = 10; day < 20; day++) {
    const [pr, tags] = day < 16 ? [61, []] : [100, ['Unwell']];
    await storeSession(phone, { seconds: 5, startedAt: Date.UTC(2027, 1, day), tags, frameAt: () => ({ pr }) });
  }
  const range = await readRange('reading', 30, 'Unwell');
  expect(range.findings).toEqual({ found: [], compared: [], tooFew: ['Unwell'] });
  expect(tagFigures(range, MEASURE.pr, 'named')).toEqual([
    { label: expect.stringMatching(/^With .?Unwell/), text: '100.0 bpm', count: '4 readings' },
    { label: 'Without', text: '61.0 bpm', count: '6 readings' },
  ]);
});

test('a stored average that is impossible leaves a gap', async () => {
  const id = await recordAt('2027-02-01T08:00:00+00:00', 60);
  await recordAt('2027-02-02T08:00:00+00:00', 70);
  phone.query('UPDATE sessions SET pr_avg = 386 WHERE id = ? RETURNING 1', id);
  expect(await trend()).toEqual({ '02-02': 70 });
});

test('workouts have no pulse or RRp limit, and nothing usual', async () => {
  let id;
  for (let n = 0; n < 8; n++) id = await storeSession(phone, { seconds: 20 - n, chosenKind: 'workout' });
  const { readUsual, readUsualRange } = phone.stores.trends;
  expect(Object.keys((await readRange('workout')).limits)).toEqual(['spo2', 'pi', 'pvi']);
  expect(await readUsual(await phone.stores.sessions.readSession(id))).toEqual({ usual: {}, night: null, note: null });
  expect(await readUsualRange(phone.profileId, { kind: 'workout' }, MEASURE.pr)).toBeNull();
});

test('the demo has each kind, a finding, a change from one date on, and a night in two parts', async () => {
  const history = generateHistory({ now: Date.parse('2027-02-01T12:00Z'), utcOffset: 0, withRecovery: true });
  travelTo('2027-02-01T12:00:00+00:00');
  await phone.database.sessions.add(
    Array.from(history, ({ samples, ...facts }) => ({
      facts: { ...facts, id: randomUUID(), profileId: phone.profileId, deviceId: 'demo' },
      track: trackOf(samples),
    })),
  );
  const [mornings, nights] = await Promise.all(
    ['reading', 'night'].map(async (kind) => (await readRange(kind, null)).findings),
  );
  const told = ({ found }) => found.map(({ tag, measure }) => `${tag} ${measure.key}`).sort();
  expect((await phone.stores.trends.readOpening(phone.profileId)).kinds).toEqual([
    'reading',
    'night',
    'workout',
    'recovery',
  ]);
  expect([told(mornings), mornings.compared]).toEqual([['Poor sleep pr'], ['Stress', 'Caffeine', 'Meditation']]);
  expect([told(nights), nights.tooFew]).toEqual([['Alcohol pr', 'Alcohol rrp'], ['New pillow']]);

  const { figures, count, without } = (await readRange('night', null, 'New pillow')).trends.timeBelow;
  expect(figures.avg).toBeLessThan(without.figures.avg / 2);
  expect(phone.query("SELECT 1 FROM sessions WHERE kind = 'night'")).toHaveLength(count + without.count + 1);
});
