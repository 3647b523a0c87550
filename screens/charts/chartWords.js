import { hasLowConfidence } from '../../rules/charts/thinning';
import { holds, spanOf } from '../../rules/charts/view';
import { describeTimeOutside } from '../../rules/limits/stretches';
import { formatValue, withUnit } from '../../rules/parameters';
import { quality, shownValue } from '../../rules/samples/readings';
import { describePart, formatShare } from '../../rules/sessions/sessionWords';
import { formatDuration } from '../../rules/text/time';

const HOW_FAR = { low: 'down to', high: 'up to' };

/** When, how long and how far. A stretch that came back inside in between gives both of its lengths. */
export function describeStretch(session, parameter, stretch, units) {
  const { side, seconds, extreme } = stretch;
  const length =
    formatDuration(seconds) + (seconds < spanOf(stretch) ? ` out of ${formatDuration(spanOf(stretch))}` : '');
  return {
    when: describePart(session, stretch),
    what: `${length}, ${HOW_FAR[side]} ${withUnit(formatValue(parameter, extreme), parameter, units)}`,
  };
}

/** Why the cursor has no value, or how far its value can be trusted, where that needs saying. */
function trustInWords(track, parameter, { second, sample }) {
  const grade = quality(sample, parameter);
  if (grade !== 'missing') return grade === 'low' ? 'low confidence' : '';
  if (track.damaged.some((part) => holds(part, second))) return 'damaged';
  return sample && !sample.signalOk ? 'poor signal' : 'no reading';
}

export function cursorInWords(track, parameter, cursor, units) {
  const value = shownValue(cursor.sample, parameter);
  const amount = value !== null && withUnit(formatValue(parameter, value), parameter, units);
  return [amount, trustInWords(track, parameter, cursor)].filter(Boolean).join(', ');
}

export function figuresInWords({ summary }, parameter) {
  const figures = summary[parameter.key];
  if (!figures) return 'low-confidence values only';
  const [min, max] = [figures.min, figures.max].map((value) => formatValue(parameter, value));
  return `from ${min} to ${max} ${parameter.units.spoken}`;
}

function confidenceInWords({ summary, seconds }, track, parameter) {
  const figures = summary[parameter.key];
  if (!figures) return 'No average: every value had low confidence.';
  if (!hasLowConfidence(track, parameter)) return null;
  return `High confidence for ${formatShare(figures.count, seconds)} of the time. The grey line is not counted.`;
}

/** What there is to say under a parameter's chart, which is often nothing. */
export function captionOf({ session, track, limits }, parameter, allStretches = []) {
  // A night's headline has its time below the SpO2 limit.
  const isInHeadline = ({ side }) => session.kind === 'night' && parameter.key === 'spo2' && side === 'low';
  const stretches = allStretches.filter((stretch) => !isInHeadline(stretch));
  const outside = stretches.length > 0 && `${describeTimeOutside(parameter, stretches, limits[parameter.key])}.`;
  const gaps = session.validCount < session.seconds ? ' Grey bar: no reading.' : '';
  const legend = parameter.key === 'spo2' && session.isLong && `Band: lowest to highest.${gaps}`;
  return [legend, outside, confidenceInWords(session, track, parameter)].filter(Boolean).join(' ');
}
