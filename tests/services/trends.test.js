import { PARAMETER } from '../../rules/parameters';
import { toReading } from '../../rules/readings';
import { summariseSamples } from '../../rules/summariser';
import { rangeDates } from '../../rules/trends';
import { placeInRange } from '../../rules/usualRange';
import { disk } from '../fakes/sqliteNative';
import { RESTING, createPhone } from '../support/phone';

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

async function recordAt(moment, pr, seconds = 10) {
  travelTo(moment);
  await phone.record(seconds, { pr });
}

async function trend(key = 'pr', range = '7') {
  const { days } = (await phone.stores.trends.readView(phone.profileId, key, range)).trend;
  return Object.fromEntries(
    days.map(({ day, value }) => [new Date(day * 86_400_000).toISOString().slice(5, 10), value]),
  );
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
  for (const range of ['7', 'all']) expect(await trend('pr', range)).toEqual({ '02-01': 60, '02-03': 70 });
});

test('a day weights its sessions by usable samples, and leaves out recovery tests and low confidence', async () => {
  await recordAt('2027-02-01T08:00:00+00:00', 60, 30);
  await phone.record(20, (second) => ({ pr: 80, signalOk: second < 10, pvi: 90, pviConf: 'low' }));
  await phone.stream(1);
  await phone.state('recorder').start('recovery');
  await phone.stream(65, (second) => ({ pr: second < 5 ? 160 : 125 }));

  expect([await trend(), await trend('pvi'), await trend('drop')]).toEqual([
    { '02-01': 65 },
    { '02-01': 12 },
    { '02-01': 35 },
  ]);
});

/** Five samples, and five more that make it `minutes` long. */
async function storeAt(moment, minutes, spo2) {
  const seconds = [0, 1, 2, 3, 4].flatMap((second) => [second, minutes * 60 - 1 - second]).sort((a, b) => a - b);
  const samples = seconds.map((second) => ({ ...toReading({ ...RESTING, spo2 }), second }));
  const session = { id: moment, profileId: phone.profileId, deviceId: 'sensor', type: 'spot', utcOffset: 0 };
  await phone.database.recordings
    .writerFor({ ...session, startedAt: Date.parse(moment) })
    .save({ samples, results: summariseSamples(samples) });
}

test('nights begun at 00:30 and at 23:30 on one date are two days', async () => {
  await storeAt('2027-02-01T00:30:00Z', 420, 94);
  await storeAt('2027-02-01T23:30:00Z', 420, 96);
  travelTo('2027-02-02T12:00:00+00:00');
  expect(await trend('spo2')).toEqual({ '02-01': 94, '02-02': 96 });
});

test('a range’s average gives each day the same weight', async () => {
  await recordAt('2027-02-01T08:00:00+00:00', 90, 200);
  await recordAt('2027-02-02T08:00:00+00:00', 95, 10);
  const { figures } = (await phone.stores.trends.readView(phone.profileId, 'pr', '7')).trend;
  expect(figures).toEqual({ min: 90, avg: 92.5, max: 95 });
});

test('a range counts dates, across a leap day and a clock change', () => {
  expect(rangeDates('7', '2028-03-03')).toMatchObject({ from: '2028-02-26', to: '2028-03-04' });
  expect(rangeDates('30', '2027-03-30').from).toBe('2027-03-01');
});

test('within, above and below are decided on the numbers as shown', () => {
  const place = (value) => placeInRange(PARAMETER.pr, value, { low: 58.04, high: 66.06 });
  expect([57.94, 57.96, 66.14, 66.16].map(place)).toEqual(['below', 'within', 'within', 'above']);
});

test('Trends, the usual range and History read no samples, and scan no table', async () => {
  await recordAt('2027-02-01T08:00:00+00:00', 60);
  const trends = phone.stores.trends;
  const dates = trends.datesOf('30');
  disk.statements = [];
  for (const filter of [{}, { kind: 'short' }, { tag: 'Stress' }]) {
    for (const key of ['pr', 'drop']) await trends.readView(phone.profileId, key, '30', filter);
    await phone.state('history').refresh(phone.profileId, filter);
  }
  await trends.readTagComparisons(phone.profileId, 'pr', dates, 'short');

  const steps = disk.statements.flatMap(({ sql, values }) =>
    phone.query(`EXPLAIN QUERY PLAN ${sql}`, ...values).map(({ detail }) => detail),
  );
  expect(steps.length).toBeGreaterThan(20);
  expect(steps.filter((step) => /samples|SCAN (sessions|summaries|session_tags)/.test(step))).toEqual([]);
});

test('History pages through a common tag and a rare one alike', async () => {
  const samples = [{ ...toReading(RESTING), second: 0 }];
  const sessions = Array.from({ length: 130 }, (_, n) => ({
    id: String(n),
    profileId: phone.profileId,
    deviceId: 'sensor',
    type: 'spot',
    startedAt: (n * 37) % 130,
    utcOffset: 0,
    samples,
    results: summariseSamples(samples),
    tags: [n % 9 > 0 ? 'Morning' : 'Unwell'],
  }));
  await phone.database.demoSessions.add(sessions);
  for (const tag of ['Morning', 'Unwell']) {
    await phone.state('history').refresh(phone.profileId, { tag });
    while (phone.state('history').hasMore) await phone.state('history').loadMore();
    const expected = sessions.filter(({ tags }) => tags.includes(tag)).sort((a, b) => b.startedAt - a.startedAt);
    expect(phone.state('history').sessions.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  }
});
