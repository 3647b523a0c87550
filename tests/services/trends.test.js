import { createPhone } from '../support/phone';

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
  const { days } = await phone.state('trends').readTrend(phone.profileId, key, range);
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
  expect(await trend('pr', 'all')).toEqual({ '02-01': 60, '02-03': 70 });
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
  expect(await phone.state('trends').readTotals(phone.profileId, '7')).toMatchObject({
    spotCount: 2,
    spotSeconds: 50,
    sampleCount: 113,
    recoveryCount: 1,
    summary: { pr: { min: 60, avg: 65, max: 80 } },
  });
});
