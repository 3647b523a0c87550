import { nightMeasures } from '../limits/timeBelow';
import { MISSING, withUnit } from '../parameters';
import { nounOfKind } from '../sessions/sessionKinds';
import { isolate } from '../text/textDirection';
import { formatDate, formatDateRange, formatDuration } from '../text/time';
import { listed, plural } from '../text/wording';
import { MEASURE, NIGHT_SUMMARY, formatMeasure, nameOf, nounOf } from './measures';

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

/** A difference between two percentages is not itself one. */
function withUnitOfDifference(size, measure, units) {
  if (measure.units[units] !== '%') return withUnit(size, measure, units).trim();
  return `${size} percentage ${size === '1' ? 'point' : 'points'}`;
}

/** The three parts of "With Poor sleep, pulse is about 6 bpm higher (likely 4 to 8)". */
export function findingInParts(finding, limits, units) {
  const { tag, measure } = finding;
  const [size, from, to] = sizesInWords(finding, measure);
  const difference = `about ${withUnitOfDifference(size, measure, units)} ${directionInWords(finding, measure)}`;
  return [`With ${isolate(tag)}, ${nounOf(measure, limits)} is`, difference, likely(from, to)];
}

export const describeFinding = (finding, limits, units) => findingInParts(finding, limits, units).join(' ');

export const describeCounts = ({ count, occasions }, kind) =>
  `${plural(count, nounOfKind(kind))} on ${plural(occasions, 'occasion')}`;

/** The tags without a finding, as a sentence for each of their two groups that has any. */
export const describeOtherTags = ({ compared, tooFew }) =>
  [
    ['Compared, with no finding', compared],
    ['Too few occasions to compare', tooFew],
  ].flatMap(([words, tags]) => (tags.length > 0 ? `${words}: ${listed(tags.map(isolate))}.` : []));

const OF_DAY = { avg: 'average', min: 'lowest', sum: 'total' };

/** What a point of a trend's chart stands for. */
export const describeDaily = ({ ofDay, axis }, kind) =>
  `Each ${kind === 'night' ? 'night' : 'day'}’s ${OF_DAY[ofDay]}${axis ? `, in ${axis.name}` : ''}`;

/** As "61.0 in the 7 days before", to stand beside the range's own average. Null if those days have no data. */
export function describeBefore({ before }, measure) {
  if (!before) return null;
  return `${measure.format(before.avg)} ${before.days === 1 ? 'on the day' : `in the ${before.days} days`} before`;
}

/** A measure's average with the range's tag and without it, each as `{ label, text, count }`. Empty if it has no tag. */
export function tagFigures({ kind, tag, trends }, measure, units) {
  const figure = (label, { figures, count }) => ({
    label,
    text: figures ? formatMeasure(measure, figures.avg, units) : MISSING,
    count: plural(count, nounOfKind(kind)),
  });
  const trend = trends[measure.key];
  return tag ? [figure(`With ${isolate(tag)}`, trend), figure('Without', trend.without)] : [];
}

/** What sums up the nights of a range, or of one `day` in it, each as `{ key, label, text }`. */
export const nightFigures = ({ trends, limits }, units, day) =>
  NIGHT_SUMMARY.filter(({ key }) => trends[key]?.figures).map((measure) => {
    const { figures, days } = trends[measure.key];
    const ofRange = measure === MEASURE.lowest ? figures.min : figures.avg;
    const value = day == null ? ofRange : days.find((one) => one.day === day)?.value;
    const text = value === undefined ? MISSING : formatMeasure(measure, value, units);
    return {
      key: measure.key,
      label: measure === MEASURE.spo2 ? 'Average SpO2' : nameOf(measure, limits),
      text: day == null && measure === MEASURE.timeBelow ? `${text} a night` : text,
    };
  });

/** For a part of a night. Null if the night has only one. */
export function describeWholeNight(night, limits) {
  if (!(night?.parts.length > 1)) return null;
  const { lowest, timeBelow } = nightMeasures(night, limits);
  const figures = [
    formatDuration(night.seconds),
    lowest !== null && `lowest SpO2 ${lowest}%`,
    timeBelow !== null && `${formatDuration(timeBelow)} below ${limits.spo2.low}%`,
  ];
  return `This is one of ${night.parts.length} parts. The whole night: ${figures.filter(Boolean).join(', ')}.`;
}

/** As "Dec 8, 2026 – Jan 6, 2027". */
export const datesInWords = ({ from, to }) =>
  from ? formatDateRange([Date.parse(from)], [Date.parse(to)]) : `Up to ${formatDate(Date.parse(to))}`;
