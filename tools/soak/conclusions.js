import assert from 'node:assert/strict';
import { FALSE_RATES, TRUE_RATES } from '../../tests/support/generatedPeople';
import { createRandom } from '../../tests/support/random';

const percent = (share) => `${(100 * share).toFixed(1)}%`;

/** How often generated people are told of chance, and of what is really there. `size` multiplies their number. */
export function measureConclusions(size, seed) {
  const random = createRandom(seed);
  const measure = (rates, holds) =>
    rates.map(([name, bound, rateOf]) => {
      const rate = rateOf(random, size);
      assert(holds(rate, bound), `${name}: ${percent(rate)}, against a bound of ${percent(bound)}`);
      return [name, percent(rate)];
    });
  return Object.fromEntries([
    ...measure(FALSE_RATES, (rate, most) => rate <= most),
    ...measure(TRUE_RATES, (rate, least) => rate >= least),
  ]);
}
