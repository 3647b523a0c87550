import { parseNumber } from '../text/typedInput';
import { SIDES, thresholdProblem } from './thresholds';

/**
 * Reads a typed low and high limit, and keeps whichever of them is valid. Gives the `pair` to store, and `problems`: a
 * message for each side that was changed and could not be taken.
 */
export function readTypedLimits(parameter, stored, typed) {
  const wanted = { low: parseNumber(typed.low), high: parseNumber(typed.high) };
  if (!thresholdProblem(parameter, wanted)) return { pair: wanted, problems: {} };

  const pair = { low: stored.low, high: stored.high };
  const problems = {};
  for (const side of SIDES) {
    const problem = thresholdProblem(parameter, { ...pair, [side]: wanted[side] });
    if (problem) problems[side] = problem.message;
    else pair[side] = wanted[side];
  }
  return { pair, problems };
}
