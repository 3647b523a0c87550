import * as fc from 'fast-check';
import { planRestore } from '../../rules/backup/restorePlan';
import { sameName } from '../../rules/profiles/profileNames';
import { formatBytes } from '../../rules/storage/diskSpace';
import { nameProblem } from '../../rules/text/typedInput';
import { forAll } from './properties';

const profile = (fields) => ({ limitsChangedAt: 0, tags: [], joinedIds: [], ...fields, thresholds: [] });
const NO_LOSS = { sessions: [], beyondLimits: 0 };

const planProfiles = (inBackup, onPhone, strangers) =>
  planRestore(
    { profiles: inBackup.map(profile), sessions: [], loss: NO_LOSS },
    { profiles: onPhone.map(profile), sessions: [] },
    strangers,
  ).profiles;

test('a number never takes a name that another profile of the backup has', () => {
  const inBackup = ['Sam', 'Sam 2'].map((name) => ({ id: name, name }));
  const plan = planProfiles(inBackup, [{ id: 'own', name: 'sam' }], ['Sam']);
  expect(plan.map(({ name }) => name)).toEqual(['Sam 3', 'Sam 2']);
});

test('every profile ends with a valid name of its own, no two share a home, and a second time asks nothing', () => {
  const name = fc.constantFrom('Sam', 'SAM', 'Sam 2', 'Jo', 'x'.repeat(30), '👩‍👩‍👧'.repeat(30));
  const id = fc.integer({ min: 1, max: 8 });
  const selector = (one) => one.id;
  const inBackup = fc.uniqueArray(fc.record({ id, name }), { selector });
  const onPhone = fc
    .uniqueArray(fc.record({ id, name, healthSync: fc.boolean() }), { selector })
    .map((list) => list.filter((one) => list.find((other) => sameName(one.name, other.name)) === one));

  forAll([inBackup, onPhone, fc.array(id)], (arriving, own, strangers) => {
    const plan = planProfiles(arriving, own, strangers);
    const after = [...own.filter((one) => !plan.some((written) => written.id === one.id)), ...plan];
    expect(new Set(plan.map(selector)).size).toBe(arriving.length);
    for (const { id: key, name: given, healthSync } of after) {
      expect([nameProblem(given), after.filter((other) => sameName(other.name, given)).length]).toEqual([null, 1]);
      expect(healthSync).toBe(own.find((one) => one.id === key)?.healthSync ?? false);
    }
    expect(planProfiles(arriving, after).filter(({ isNew, namesake }) => isNew || namesake)).toEqual([]);
  });
});

test('sizes are rounded up, in the units that phones show', () => {
  expect([1, 999_000, 999_001, 310_200_000, 1.21e9].map(formatBytes)).toEqual([
    '1 kB',
    '999 kB',
    '1 MB',
    '311 MB',
    '1.3 GB',
  ]);
});
