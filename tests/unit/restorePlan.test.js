import * as fc from 'fast-check';
import { SOMEONE_NEW } from '../../rules/backup/profilePlan';
import { planRestore } from '../../rules/backup/restorePlan';
import { sameName } from '../../rules/profiles/profileNames';
import { formatBytes } from '../../rules/storage/diskSpace';
import { nameProblem } from '../../rules/text/typedInput';
import { forAll } from './properties';

const profile = (fields) => ({ birthYear: null, tags: [], joinedIds: [], ...fields, thresholds: [] });
const NO_LOSS = { sessions: [], beyondLimits: 0 };

const planProfiles = (inBackup, onPhone, answers = {}, sessions = []) =>
  planRestore(
    { profiles: inBackup.map(profile), sessions: [], loss: NO_LOSS },
    { profiles: onPhone.map(profile), sessions },
    answers,
  ).profiles;

test('a number never takes a name that another profile of the backup has', () => {
  const inBackup = ['Sam', 'Sam 2'].map((name) => ({ id: name, name }));
  const plan = planProfiles(inBackup, [{ id: 'own', name: 'sam' }], { Sam: SOMEONE_NEW });
  expect(plan.map(({ name }) => name)).toEqual(['Sam 3', 'Sam 2']);
});

test.each([
  ['another name', { name: 'Joanna' }, SOMEONE_NEW],
  ['a namesake with nothing yet', {}, 'own'],
  ['a namesake of the same age', { birthYear: 1985 }, 'own'],
  ['a namesake of another age', { birthYear: 2012 }, null],
  ['a namesake with a session', { sessions: [{ profileId: 'own' }] }, null],
])('the first answer beside %s', (_, { sessions, ...own }, answer) => {
  const [known, jo] = [
    { id: 'al', name: 'Al' },
    { id: 'jo', name: 'Jo', birthYear: 1985 },
  ];
  const plan = planProfiles([jo, known], [known, { id: 'own', name: 'JO', ...own }], {}, sessions);
  expect(plan).toMatchObject([{ answer, candidates: [{ id: 'own' }] }, { candidates: [] }]);
});

test('every profile ends with a valid name of its own, no two share a home, and a second time asks nothing', () => {
  const name = fc.constantFrom('Sam', 'SAM', 'Sam 2', 'Jo', 'x'.repeat(30), '👩‍👩‍👧'.repeat(30));
  const id = fc.integer({ min: 1, max: 8 }).map(String);
  const selector = (one) => one.id;
  const inBackup = fc.uniqueArray(fc.record({ id, name, healthSync: fc.boolean() }), { selector });
  const onPhone = fc
    .uniqueArray(fc.record({ id, name, healthSync: fc.boolean() }), { selector })
    .map((list) => list.filter((one) => list.find((other) => sameName(one.name, other.name)) === one));

  forAll([inBackup, onPhone, fc.dictionary(id, fc.oneof(id, fc.constant(SOMEONE_NEW)))], (arriving, own, answers) => {
    const plan = planProfiles(arriving, own, answers);
    const after = [...own.filter((one) => !plan.some((written) => written.id === one.id)), ...plan];
    expect(new Set(plan.map(selector)).size).toBe(arriving.length);
    for (const { name: given } of after) {
      expect([nameProblem(given), after.filter((other) => sameName(other.name, given)).length]).toEqual([null, 1]);
    }
    expect(plan.filter(({ isNew, healthSync }) => isNew && healthSync)).toEqual([]);
    expect(planProfiles(arriving, after).filter(({ isNew, isJoining }) => isNew || isJoining)).toEqual([]);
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
