import { MISSING, withUnit } from '../parameters';
import { nounOfKind } from '../sessions/sessionKinds';
import { isolate } from '../text/textDirection';
import { formatDate, formatDayAndMonth, formatDuration } from '../text/time';
import { listed, plural } from '../text/wording';
import { MEASURE, formatMeasure, nameOf, nounOf } from './measures';

/**
 * The size of a difference and the two ends of its likely range, with only as many decimals as the end nearer to zero
 * needs.
 */
function sizesInWords({ difference, low, high }, measure) {
  const sizes = [difference, ...(difference > 0 ? [low, high] : [high, low])].map(Math.abs);
  const nearest = sizes[1];
  if (measure === MEASURE.timeBelow) {
    const step = nearest >= 60 ? 60 : 1;
    return sizes.map((seconds) => formatDuration(Math.round(seconds / step) * step));
  }
  const decimals = nearest >= 1.5 ? 0 : nearest >= 0.1 ? 1 : 2;
  return sizes.map((size) => size.toFixed(decimals));
}

function directionInWords({ difference }, measure) {
  const [more, less] = measure === MEASURE.timeBelow ? ['longer', 'shorter'] : ['higher', 'lower'];
  return difference > 0 ? more : less;
}

const likely = (from, to) => (from === to ? `(likely ${from})` : `(likely ${from} to ${to})`);

/** The three parts of "With Poor sleep, pulse is about 6 higher (likely 4 to 8)". */
export function findingInParts(finding, limits) {
  const { tag, measure } = finding;
  const [size, from, to] = sizesInWords(finding, measure);
  const subject = `With ${isolate(tag)}, ${nounOf(measure, limits)} is`;
  return [subject, `about ${size} ${directionInWords(finding, measure)}`, likely(from, to)];
}

export const describeFinding = (finding, limits) => findingInParts(finding, limits).join(' ');

export const describeCounts = ({ withCount, withoutCount }, kind) =>
  `${plural(withCount, nounOfKind(kind))} with it, ${withoutCount} without`;

export const describeUnclear = (tags) =>
  tags.length > 0 ? `No clear difference yet with ${listed(tags.map(isolate), 'or')}.` : null;

const OF_DAY = { mean: 'Each day’s average', min: 'Each day’s lowest', sum: 'Each day’s total' };

/** What a point of a trend's chart stands for. */
export const describeDaily = ({ ofDay, axis }) => OF_DAY[ofDay] + (axis ? `, in ${axis.name}` : '');

/** A trend beside the range before it. Null if there is nothing to set it beside. */
export function describeChange({ change }, measure, units) {
  if (!change) return null;
  const before = change.days === 1 ? 'the day before' : `the ${change.days} days before`;
  if (!change.hasEnough) return 'No clear change: too few days to compare';
  if (!change.clear) return `No clear change from ${before}`;
  const [size, from, to] = sizesInWords(change.clear, measure);
  // A difference between two percentages is not itself one.
  const amount = measure.units[units] === '%' ? size : withUnit(size, measure, units).trim();
  return `About ${amount} ${directionInWords(change.clear, measure)} than ${before} ${likely(from, to)}`;
}

/** What sums up the nights of a range, or of one `day` in it, each as `{ key, label, text }`. */
export function nightFigures({ trends, limits }, units, day) {
  const parts = [
    [MEASURE.spo2, 'avg', 'Average SpO2'],
    [MEASURE.lowest, 'min', 'Lowest SpO2'],
    [MEASURE.timeBelow, 'avg'],
  ];
  return parts.flatMap(([measure, figure, label]) => {
    const trend = trends[measure.key];
    if (!trend?.figures) return [];
    const value = day == null ? trend.figures[figure] : trend.days.find((one) => one.day === day)?.value;
    const text = value === undefined ? MISSING : formatMeasure(measure, value, units);
    const each = day == null && !label ? ' a night' : '';
    return { key: measure.key, label: label ?? nameOf(measure, limits), text: text + each };
  });
}

/** As "Dec 8, 2026 – Jan 6, 2027", with the year once if it is the same. */
export function datesInWords({ from, to }) {
  const last = formatDate(Date.parse(to));
  if (!from) return `Up to ${last}`;
  if (from === to) return last;
  const format = from.slice(0, 4) === to.slice(0, 4) ? formatDayAndMonth : formatDate;
  return `${format(Date.parse(from))} – ${last}`;
}
