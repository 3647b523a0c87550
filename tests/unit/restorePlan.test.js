import * as fc from 'fast-check';
import { sameName } from '../../rules/profileNames';
import { planProfiles } from '../../rules/restorePlan';
import { formatBytes } from '../../rules/space';
import { nameProblem } from '../../rules/typedInput';
import { forAll } from './properties';

const names = (...list) => list.map((name, place) => ({ id: `backup ${place}`, name }));

test('a number never takes a name that another profile of the backup has', () => {
  const plan = planProfiles(names('Sam', 'Sam 2'), [{ id: 'own', name: 'sam', isEmpty: false }]);
  expect(plan.map(({ name }) => name)).toEqual(['Sam 3', 'Sam 2']);
});

test('every profile ends with a valid name of its own, and only an empty one is replaced, once', () => {
  const name = fc.constantFrom('Sam', 'SAM', 'Sam 2', 'Jo', 'x'.repeat(30), '👩‍👩‍👧'.repeat(30));
  const id = fc.integer({ min: 1, max: 8 });
  const selector = (profile) => profile.id;
  const inBackup = fc.uniqueArray(fc.record({ id, name }), { selector });
  const onPhone = fc
    .uniqueArray(fc.record({ id, name, isEmpty: fc.boolean(), healthSync: fc.boolean() }), { selector })
    .map((list) => list.filter((one) => list.find((other) => sameName(one.name, other.name)) === one));

  forAll([inBackup, onPhone], (arriving, own) => {
    const added = planProfiles(arriving, own).filter(({ isNew }) => isNew);
    const replaced = added.map(({ replaces }) => own.find((profile) => profile.id === replaces));
    const after = [...own.filter((profile) => !replaced.includes(profile)), ...added];
    expect(added.map(({ healthSync }) => healthSync)).toEqual(replaced.map((gone) => gone?.healthSync ?? false));
    expect(replaced.every((gone) => !gone || gone.isEmpty)).toBe(true);
    expect(after.map(selector)).toEqual(expect.arrayContaining(arriving.map(selector)));
    for (const profile of after) {
      expect([nameProblem(profile.name), after.filter((other) => sameName(other.name, profile.name)).length]).toEqual([
        null,
        1,
      ]);
    }
    expect(planProfiles(arriving, after).some(({ isNew }) => isNew)).toBe(false);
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
