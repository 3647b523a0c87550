import * as fc from 'fast-check';
import { thresholdProblem } from '../../rules/limits/thresholds';
import { readTypedLimits } from '../../rules/limits/typedLimits';
import { PARAMETER } from '../../rules/parameters';

const STORED = { low: 40, high: 120 };

test('each typed limit is stored or has a message, and what is stored is always valid', () => {
  const text = fc.oneof(fc.integer({ min: 0, max: 260 }).map(String), fc.constantFrom('40', '120', '', 'x', '50,5'));
  fc.assert(
    fc.property(fc.record({ low: text, high: text }), (typed) => {
      const { pair, problems } = readTypedLimits(PARAMETER.pr, STORED, typed);
      expect(thresholdProblem(PARAMETER.pr, pair)).toBeNull();
      for (const side of ['low', 'high']) expect(pair[side]).toBe(problems[side] ? STORED[side] : Number(typed[side]));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [{ low: '40', high: '30' }, ['high']],
  [{ low: '130', high: '120' }, ['low']],
  [{ low: '130', high: '150' }, []],
  [{ low: '', high: '300' }, ['low', 'high']],
])('%j has its message at the field that was changed: %j', (typed, sides) => {
  expect(Object.keys(readTypedLimits(PARAMETER.pr, STORED, typed).problems)).toEqual(sides);
});
