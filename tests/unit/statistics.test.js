import * as fc from 'fast-check';
import { comparer, criticalT, median, percentile, predictionInterval, sum } from '../../rules/trends/statistics';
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

test('percentiles go by nearest rank, and a median between the middle two', () => {
  const upTo = (count) => Array.from({ length: count }, (_, n) => count - n);
  const ends = (count) => [10, 90].map((percent) => percentile(upTo(count), percent));
  expect([7, 10, 11, 30].map(ends).join(' ')).toBe('1,7 1,9 2,10 3,27');
  expect([median(upTo(4)), median(upTo(5))]).toEqual([2.5, 3]);
});

test('odd values do not widen a prediction interval, and equal ones do not close it', () => {
  const ordinary = [58, 59, 60, 60, 61, 62, 63];
  const how = { chance: 0.01, leastSpread: 1 };
  expect(predictionInterval([...ordinary, 90, 95], how)).toEqual(predictionInterval(ordinary, how));
  expect(predictionInterval(Array(30).fill(60), how).high).toBeCloseTo(62.8, 1);
});

test('a comparison from its group alone equals one worked out from every residual', () => {
  const anyPoints = fc.array(fc.tuple(fc.integer({ min: 40, max: 90 }), fc.boolean()), { minLength: 8, size: 'large' });
  forAll(
    [anyPoints],
    (points) => {
      const values = points.map(([value]) => value);
      const side = (isIn) => values.filter((_, n) => points[n][1] === isIn);
      const sides = [side(false), side(true)];
      const found = comparer(values, 1e-6)(points.flatMap(([, isIn], n) => (isIn ? n : [])));
      if (sides.some(({ length }) => length < 5)) return expect(found).toBeNull();

      const count = values.length;
      const means = sides.map((some) => sum(some) / some.length);
      const squares = sides.map((some, n) => sum(some.map((value) => (value - means[n]) ** 2)));
      const lean = (series) =>
        1 - sum(series.slice(1).map((one, n) => (one - series[n]) ** 2)) / (2 * sum(series.map((one) => one ** 2)));
      const ofValues = (lean(points.map(([value, isIn]) => value - means[+isIn])) * count + 18) / (count + 20);
      const both = Math.max(0, ofValues) * Math.max(0, lean(points.map(([, isIn]) => isIn - sides[1].length / count)));
      const pooled = (sum(squares) / (count - 2)) * sum(sides.map(({ length }) => 1 / length));
      const welch = sum(sides.map(({ length }, n) => squares[n] / (length - 1) / length));
      expect(found.difference).toBeCloseTo(means[1] - means[0], 8);
      expect(found.error).toBeCloseTo(Math.sqrt((Math.max(pooled, welch) * (1 + both)) / (1 - both)), 8);
    },
    100,
  );
});

// The soak tries every noise, on many more people.
const HARDEST = FALSE_RATES.filter(([name]) =>
  /remarks.*skewed noise$|days, days that lean|nights, skewed noise that/.test(name),
);

test.each(HARDEST)('chance is not news: %s, at most %d', (name, most, rateOf) => {
  expect(rateOf(createRandom(19), 1)).toBeLessThanOrEqual(most);
});

test.each(TRUE_RATES)('what is there is told: %s, at least %d', (name, least, rateOf) => {
  expect(rateOf(createRandom(19), 1)).toBeGreaterThanOrEqual(least);
});
