import * as fc from 'fast-check';
import { nearDayComparer } from '../../rules/trends/nearDays';
import { criticalT, mean, median, predictionInterval, sum } from '../../rules/trends/statistics';
import { FALSE_RATES, TRUE_RATES } from '../support/generatedPeople';
import { createRandom } from '../support/random';
import { forAll } from './properties';

test.each([
  [0.05, 3, 3.182],
  [0.05, 10, 2.228],
  [0.05, 120, 1.98],
  [0.01, 6, 3.707],
  [0.001, 10, 4.587],
  [0.001, 30, 3.646],
])('t for a chance of %d with %d degrees of freedom is within 2 in 100 of the tables', (chance, freedom, t) => {
  expect(Math.abs(criticalT(chance, freedom) / t - 1)).toBeLessThan(0.02);
});

test('a median lies between the middle two', () => {
  expect([median([10, 1, 3, 2]), median([10, 1, 3])]).toEqual([2.5, 3]);
});

test('odd values do not widen a prediction interval, and equal ones do not close it', () => {
  const ordinary = [58, 59, 60, 60, 61, 62, 63];
  const how = { chance: 0.01, minSpread: 1 };
  expect(predictionInterval([...ordinary, 90, 95], how)).toEqual(predictionInterval(ordinary, how));
  expect(predictionInterval(Array(30).fill(60), how).high).toBeCloseTo(62.8, 1);
});

/** The method as the manual states it, with no running totals. */
function plainComparison(all) {
  const sessions = all.filter(({ value }) => value !== null);
  const untagged = sessions.filter(({ hasTag }) => !hasTag);
  const near = (one) => untagged.filter((other) => other !== one && Math.abs(other.day - one.day) <= 7);
  const apart = (one) => one.value - mean(near(one).map(({ value }) => value));
  const counts = (one) => near(one).length >= 2;

  const runs = [];
  for (const one of sessions.filter((session) => session.hasTag && counts(session))) {
    const last = runs.at(-1)?.at(-1);
    const between = sessions.slice(sessions.indexOf(last), sessions.indexOf(one));
    if (last && (last.day === one.day || between.every(({ hasTag }) => hasTag))) runs.at(-1).push(one);
    else runs.push([one]);
  }
  if (runs.length < 5) return null;

  const means = runs.map((run) => mean(run.map(apart)));
  const plain = untagged.filter(counts).map((one) => apart(one) ** 2);
  const borrowed = Math.min(30, plain.length);
  const freedom = runs.length - 1 + borrowed;
  const variance = (sum(means.map((one) => (one - mean(means)) ** 2)) + (borrowed && borrowed * mean(plain))) / freedom;
  const overRuns = (share) => sum(runs.map((run) => mean(run.map(share))));
  const weights = untagged.map((other) => overRuns((one) => near(one).includes(other) / near(one).length));
  const sharing =
    (runs.length + sum(weights.map((weight) => weight ** 2))) / (runs.length + overRuns((one) => 1 / near(one).length));
  return {
    difference: expect.closeTo(mean(means), 8),
    error: expect.closeTo(Math.sqrt((Math.max(1, variance) * Math.max(1, sharing)) / runs.length), 8),
    freedom,
    count: runs.flat().length,
    occasions: runs.length,
  };
}

test('a comparison by running totals equals one worked out session by session', () => {
  const anySession = fc.record({
    daysLater: fc.constantFrom(0, 0, 1, 1, 1, 2, 7, 8),
    value: fc.option(fc.integer({ min: 0, max: 90 }), { freq: 9 }),
    hasTag: fc.boolean(),
  });
  let compared = 0;
  const holds = (steps) => {
    let day = 0;
    const sessions = steps.map((step) => ({ ...step, day: (day += step.daysLater) }));
    const [days, values, marks] = ['day', 'value', 'hasTag'].map((key) => sessions.map((one) => one[key]));
    const comparison = nearDayComparer(days, values, 1)(marks);
    expect(comparison).toEqual(plainComparison(sessions));
    if (comparison) compared += 1;
  };
  forAll([fc.noBias(fc.array(anySession, { maxLength: 50, size: 'max' }))], holds, 100);
  expect(compared).toBeGreaterThan(15);
});

test('a comparison looks at each session a fixed number of times, however many share a week', () => {
  const looksEach = (count) => {
    let looks = 0;
    const watched = (valueAt) =>
      new Proxy(
        Array.from({ length: count }, (_, n) => valueAt(n)),
        { get: (list, key) => (looks++, list[key]) },
      );
    nearDayComparer(
      watched((n) => Math.floor((20 * n) / count)),
      watched((n) => n % 7),
      1,
    )(watched((n) => n % 2));
    return looks / count;
  };
  expect(looksEach(2000)).toBeCloseTo(looksEach(200), 0);
});

// The soak tries every kind of person, and many more of each.
const HARDEST = FALSE_RATES.filter(([name]) => /skewed|most days, uncorrelated/.test(name));

test.each(HARDEST)('chance is not news: %s, at most %d', (name, most, rateOf) => {
  expect(rateOf(createRandom(19), 1)).toBeLessThanOrEqual(most);
});

test.each(TRUE_RATES)('what is there is told: %s, at least %d', (name, least, rateOf) => {
  expect(rateOf(createRandom(19), 1)).toBeGreaterThanOrEqual(least);
});
