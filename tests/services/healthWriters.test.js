import { createPhoneWriter as createAndroidWriter } from '../../services/health/phoneWriter.android';
import { createPhoneWriter as createIosWriter } from '../../services/health/phoneWriter.ios';
import { createStandInWriter } from '../../services/health/standInWriter';
import { insertRecords } from '../fakes/healthConnect';
import { saveQuantitySample } from '../fakes/healthKit';
import { healthStore } from '../fakes/healthStore';
import { createWorld } from '../support/phone';

const SUMMARY = { sessionId: 's', at: Date.UTC(2027, 0, 5), version: 1, averages: { spo2: 97, pr: 64, rrp: 15.5 } };

function overFakes(writer) {
  healthStore.grant('spo2', 'pr', 'rrp');
  const modes = {
    allow: () => (healthStore.faultFor = () => null),
    refuse: () => (healthStore.faultFor = () => 'decline'),
    fail: () => (healthStore.faultFor = () => 'throw'),
    deny: () => {
      healthStore.grantsWhenAsked = [];
      healthStore.grant();
    },
    partial: () => healthStore.grant('pr'),
    missing: () => (healthStore.state = 'missing'),
  };
  return { writer, setMode: (mode) => modes[mode](), records: () => healthStore.records };
}

const RIGS = {
  HealthKit: () => overFakes(createIosWriter()),
  'Health Connect': () => overFakes(createAndroidWriter()),
  'stand-in'() {
    const writer = createStandInWriter();
    let records = [];
    writer.controls.onChange((change) => ({ records } = change));
    return { writer, setMode: writer.controls.setMode, records: () => records };
  },
};

beforeEach(() => void createWorld());

describe.each(Object.keys(RIGS))('the %s writer', (kind) => {
  let writer, setMode, records;
  beforeEach(async () => {
    ({ writer, setMode, records } = RIGS[kind]());
    await writer.access();
  });
  afterEach(() => expect(healthStore.crashes).toEqual([]));

  test('writes each average once, at its time, however often it is asked', async () => {
    expect(await writer.write(SUMMARY)).toBe('ok');
    expect(await writer.write({ ...SUMMARY, version: 2 })).toBe('ok');
    expect(records()).toMatchObject(
      Object.entries(SUMMARY.averages).map(([key, value]) => ({ id: `s-${key}`, value, at: SUMMARY.at, version: 2 })),
    );
  });

  test.each([
    ['refuse', 'refused'],
    ['fail', 'error'],
  ])('set to %s, gives %s', async (mode, outcome) => {
    setMode(mode);
    expect([await writer.write(SUMMARY), records()]).toEqual([outcome, []]);
  });

  test('does not take an answered request for a granted permission', async () => {
    setMode('deny');
    expect(await writer.requestAccess()).toEqual({
      store: 'available',
      permissions: { spo2: 'denied', pr: 'denied', rrp: 'denied' },
    });
  });

  test('reports each type’s permission, and a missing store', async () => {
    setMode('partial');
    expect((await writer.access()).permissions).toEqual({ spo2: 'denied', pr: 'granted', rrp: 'denied' });
    setMode('missing');
    expect((await writer.requestAccess()).store).toBe('missing');
  });

  test('hands on no invalid value or date', async () => {
    expect(await writer.write({ ...SUMMARY, averages: { spo2: NaN, pr: 900 } })).toBe('refused');
    expect(await writer.write({ ...SUMMARY, at: NaN })).toBe('refused');
    expect(records()).toEqual([]);
  });

  test('stops between records when it is no longer wanted', async () => {
    expect(await writer.write(SUMMARY, () => records().length === 0)).toBe('error');
    expect(records()).toHaveLength(1);
  });

  test('shows one prompt at a time', async () => {
    await Promise.all([writer.requestAccess(), writer.requestAccess()]);
    expect(healthStore.prompts).toBeLessThanOrEqual(1);
  });
});

test.each([
  ['HealthKit', [0.97, 63.6]],
  ['Health Connect', [97, 64]],
])('%s gets SpO2 and pulse as %j', async (kind, raw) => {
  const { writer } = RIGS[kind]();
  await writer.access();
  await writer.write({ ...SUMMARY, averages: { spo2: 97, pr: 63.6 } });
  expect(healthStore.records.map((record) => record.raw)).toEqual(raw);
});

test('the fakes catch a wrong scale, the short sync keys and mixed types', async () => {
  healthStore.grant('spo2');
  const save = (value, metadata) =>
    saveQuantitySample('HKQuantityTypeIdentifierOxygenSaturation', '%', value, new Date(1), new Date(1), metadata);
  await expect(save(97)).rejects.toThrow('out of scale');
  await save(0.97, { HKSyncIdentifier: 'a', HKSyncVersion: 1 });
  await save(0.97, { HKSyncIdentifier: 'a', HKSyncVersion: 2 });
  expect(healthStore.records).toHaveLength(2);
  expect(() => insertRecords([{ recordType: 'HeartRate' }, { recordType: 'RespiratoryRate' }])).toThrow('same type');
});
