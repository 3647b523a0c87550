import * as fc from 'fast-check';
import { alarmsFor } from '../../rules/limits/alarms';
import { DEFAULT_THRESHOLDS, limitsInForce, stepThreshold, thresholdProblem } from '../../rules/limits/thresholds';
import { PARAMETER, PARAMETERS, mapParameters } from '../../rules/parameters';
import { toReading } from '../../rules/samples/readings';
import { anyFrame, forAll, shouldCount } from './properties';

const threshold = ({ range, decimals }) => {
  const scale = 10 ** decimals;
  const limit = fc.integer({ min: Math.round(range[0] * scale), max: range[1] * scale });
  return fc.tuple(fc.uniqueArray(limit, { minLength: 2, maxLength: 2 }), fc.boolean()).map(([pair, enabled]) => ({
    low: Math.min(...pair) / scale,
    high: Math.max(...pair) / scale,
    enabled,
  }));
};
const anyThresholds = fc.record(mapParameters(threshold));

test('an alarm is on exactly when the rules say so', () => {
  forAll(
    [anyFrame, anyThresholds, fc.boolean()],
    (frame, thresholds, regionFeaturesDisabled) => {
      const alarms = alarmsFor(toReading(frame), limitsInForce(thresholds, { regionFeaturesDisabled }));
      const expected = Object.keys(thresholds).filter((key) => {
        const { low, high, enabled } = thresholds[key];
        return !regionFeaturesDisabled && enabled && shouldCount(frame, key) && (frame[key] < low || frame[key] > high);
      });
      expect(alarms.map(({ parameter }) => parameter.key)).toEqual(expected);
    },
    3000,
  );
});

test('a value equal to a limit is inside it, and no reading raises nothing', () => {
  for (const side of ['low', 'high']) {
    const frame = { ...mapParameters(({ key }) => DEFAULT_THRESHOLDS[key][side]), pviConf: 'high', signalOk: true };
    expect(alarmsFor(toReading(frame), DEFAULT_THRESHOLDS)).toEqual([]);
  }
  expect(alarmsFor(null, DEFAULT_THRESHOLDS)).toEqual([]);
});

test('a step moves the right way and never reaches an invalid pair', () => {
  forAll([anyThresholds, fc.constantFrom('low', 'high'), fc.constantFrom(1, -1)], (thresholds, side, direction) => {
    for (const parameter of PARAMETERS) {
      const pair = thresholds[parameter.key];
      const next = stepThreshold(parameter, pair, side, direction);
      if (!next) continue;
      expect(thresholdProblem(parameter, next)).toBeNull();
      expect(Math.sign(next[side] - pair[side])).toBe(direction);
    }
  });
});

test.each([
  [0.29, 1, 0.3],
  [0.99, 1, 1],
  [1, 1, 1.1],
  [1, -1, 0.99],
  [3.25, 1, 3.3],
  [10, -1, 9.9],
  [10, 1, 11],
  [0.02, -1, undefined],
  [19, 1, undefined],
])('PI steps from %d by %d to %s', (low, direction, expected) => {
  expect(stepThreshold(PARAMETER.pi, { low, high: 20 }, 'low', direction)?.low).toBe(expected);
});

test.each([
  ['spo2', NaN, 100, 'Enter a number, such as 90.'],
  ['spo2', 90, 101, 'SpO2 limits go from 0 to 100.'],
  ['spo2', 90.5, 100, 'SpO2 limits are whole numbers.'],
  ['pi', 0.125, 2, 'PI limits have at most 2 decimals.'],
  ['pr', 60, 60, 'The low limit must be below the high limit.'],
])('%s from %d to %d: %s', (key, low, high, message) => {
  expect(thresholdProblem(PARAMETER[key], { low, high }).message).toBe(message);
});
