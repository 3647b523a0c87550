// On both platforms.
import { grantedKeys } from '../../rules/health/healthAccess';
import { createPhoneWriter as createAndroidWriter } from '../../services/health/phoneWriter.android';
import { createPhoneWriter as createIosWriter } from '../../services/health/phoneWriter.ios';
import { createStandInWriter } from '../../services/health/standInWriter';
import { healthStore } from '../fakes/healthStore';
import { life } from '../fakes/life';
import { createWorld } from '../support/phone';

const SUMMARY = { sessionId: 's', at: Date.UTC(2027, 0, 5), version: 1, averages: { spo2: 97, pr: 64, rrp: 15.5 } };

function overFakes(writer) {
  healthStore.grant('spo2', 'pr', 'rrp');
  const modes = {
    refuse: () => (healthStore.faultFor = () => 'decline'),
    fail: () => (healthStore.faultFor = healthStore.removalFaultFor = () => 'throw'),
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
    const access = await writer.requestAccess();
    expect([access.store, grantedKeys(access)]).toEqual(['available', []]);
  });

  test('reports each type’s permission, and a missing store', async () => {
    setMode('partial');
    expect(grantedKeys(await writer.access())).toEqual(['pr']);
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

  test('removes the named records of one session, and takes one that is not there as removed', async () => {
    await writer.write(SUMMARY);
    await writer.write({ ...SUMMARY, sessionId: 'other' });
    for (const sessionId of ['s', 's', undefined]) {
      expect(await writer.remove({ sessionId, keys: ['spo2', 'rrp'] })).toBe('ok');
    }
    expect(records().map(({ id }) => id)).toEqual(['s-pr', 'other-spo2', 'other-pr', 'other-rrp']);
  });

  test('does not take a removal that failed for done', async () => {
    await writer.write(SUMMARY);
    setMode('fail');
    expect([await writer.remove({ sessionId: 's', keys: ['pr'] }), records().length]).toEqual(['error', 3]);
  });
});

test.each(['HealthKit', 'Health Connect'])('%s shows one prompt for two requests at once', async (kind) => {
  const { writer } = RIGS[kind]();
  healthStore.reset();
  const answers = await Promise.all([writer.requestAccess(), writer.requestAccess()]);
  expect([healthStore.prompts, healthStore.crashes, answers.map((one) => grantedKeys(one).length)]).toEqual([
    1,
    [],
    [3, 3],
  ]);
  await writer.requestAccess();
  expect(healthStore.prompts).toBe(2);
});

test.each([
  ['comes back', 'ok', 2, () => {}],
  ['stays away', 'error', 3, () => (healthStore.state = 'needsUpdate')],
])('when Health Connect loses its connection in a removal and %s, that gives %s', async (_, outcome, left, then) => {
  const { writer } = RIGS['Health Connect']();
  await writer.access();
  await writer.write(SUMMARY);
  life.onCall = () => {
    life.onCall = null;
    then();
    throw Object.assign(new Error('Binder died'), { code: 'UNDERLYING_ERROR' });
  };
  expect([await writer.remove({ sessionId: 's', keys: ['pr'] }), healthStore.records.length]).toEqual([outcome, left]);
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
