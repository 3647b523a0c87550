import { inRange, mapParameters, roundTo } from '../parameters';

export const SIDES = ['low', 'high'];
export const SIDE_WORD = { low: 'below', high: 'above' };

export const defaultThreshold = ({ defaults: [low, high] }) => ({ low, high, enabled: true });

export const DEFAULT_THRESHOLDS = mapParameters(defaultThreshold);

function limitProblem(parameter, value) {
  const { label, range, decimals } = parameter;
  if (!Number.isFinite(value)) return `Enter a number, such as ${parameter.defaults[0]}.`;
  if (!inRange(parameter, value)) return `${label} limits go from ${range[0]} to ${range[1]}.`;
  if (roundTo(value, decimals) === value) return null;
  return decimals === 0 ? `${label} limits are whole numbers.` : `${label} limits have at most ${decimals} decimals.`;
}

/** The first rule that a pair breaks, as `{ side, message }`, or null. Forms, steppers and storage all ask this. */
export function thresholdProblem(parameter, pair) {
  for (const side of SIDES) {
    const message = limitProblem(parameter, pair[side]);
    if (message) return { side, message };
  }
  return pair.low < pair.high ? null : { side: 'low', message: 'The low limit must be below the high limit.' };
}

/** The pair after one step (`direction` is 1 or -1), or null where that would be invalid. */
export function stepThreshold(parameter, pair, side, direction) {
  const value = pair[side];
  const { step } = parameter.steps.find(({ below }) => (direction > 0 ? value < below : value <= below));
  // A typed value between two steps moves to the neighbouring one.
  const position = roundTo(value / step, 6);
  const target = direction > 0 ? Math.floor(position) + 1 : Math.ceil(position) - 1;
  const next = { ...pair, [side]: roundTo(target * step, parameter.decimals) };
  return thresholdProblem(parameter, next) ? null : next;
}

export function sidePassed(threshold, value) {
  if (value < threshold.low) return 'low';
  return value > threshold.high ? 'high' : null;
}

/** The thresholds that apply: the enabled ones, and none at all under the region flag. */
export function limitsInForce(thresholds, { regionFeaturesDisabled }) {
  if (regionFeaturesDisabled) return {};
  return Object.fromEntries(Object.entries(thresholds).filter(([, { enabled }]) => enabled));
}

/** Pulse and breathing are meant to be high at effort, so a recovery test or a workout has no limit for them. */
export const limitsAtEffort = ({ pr, rrp, ...others }) => others;
