import { Platform } from 'react-native';
import { healthStore } from '../fakes/healthStore';
import { createPhone } from '../support/phone';
import { storeSession } from '../support/storedSessions';

const MINUTE = 60_000;

let phone;
const sync = () => phone.state('healthSync');
const figures = () => sync().readFigures(phone.profileId);

/** Only Health Connect has a quota, so these run as Android under either preset. */
async function setUp(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  phone = await createPhone({ apiLevel }).setUp({ healthSync: true });
  healthStore.grant('spo2', 'pr', 'rrp');
}

afterEach(() => jest.restoreAllMocks());

test('sending all stops at the quota with the rest waiting, and goes on by itself', async () => {
  await setUp(34);
  for (let count = 0; count < 340; count++) await storeSession(phone, { seconds: 5 });
  await phone.until(sync().sendAll(phone.profileId));
  expect([await figures(), sync().isThrottled, phone.state('notices').latest]).toMatchObject([
    { pending: 7, failed: 0 },
    true,
    null,
  ]);
  await phone.advance(17 * MINUTE);
  expect([await figures(), sync().isThrottled, healthStore.records.length]).toMatchObject([
    { waiting: 0 },
    false,
    1020,
  ]);
});

test.each([33, 34])('at API level %i, a removal that meets the quota is not taken for done', async (apiLevel) => {
  await setUp(apiLevel);
  const id = await phone.record(5);
  await phone.advance(3 * MINUTE);
  healthStore.quota = 4;
  await phone.until(phone.commands.deleteSession(id, { fromHealthStore: true }));
  await phone.advance(MINUTE);
  expect([(await figures()).removals, healthStore.records.length]).toEqual([1, 2]);
  healthStore.quota = 1000;
  await phone.advance(2 * MINUTE);
  expect([(await figures()).removals, healthStore.records.length]).toEqual([0, 0]);
});

test('the store is not asked again while the app is out of sight', async () => {
  await setUp(34);
  healthStore.quota = 0;
  await phone.record(5);
  await phone.advance(1000);
  phone.setForeground(false);
  healthStore.quota = 1000;
  await phone.advance(20 * MINUTE);
  expect(healthStore.records).toEqual([]);
  phone.setForeground(true);
  await phone.advance(10);
  expect(healthStore.records).toHaveLength(3);
});
