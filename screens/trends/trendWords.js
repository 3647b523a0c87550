import { shadesMissingDays } from '../../rules/charts/chartData';
import { passableLimits } from '../../rules/charts/valueScale';
import { formatAverage, formatValue, withUnit } from '../../rules/parameters';
import { KIND_NAMES } from '../../rules/sessionFilter';
import { isolate } from '../../rules/textDirection';
import { formatRange } from '../../rules/usualRange';
import { plural } from '../../rules/wording';
import { SESSION_NOUNS, describeMissing } from '../usual/usualWords';

const IN_WHOLE_BEATS = ['pr', 'drop'];

/** The parts of "Poor sleep: 65 bpm (9 readings); without: 58 (71)". */
export function describeComparison({ tag, tagged, untagged }, measure, kind, units) {
  const mean = (side) =>
    IN_WHOLE_BEATS.includes(measure.key) ? String(Math.round(side.mean)) : formatAverage(measure, side.mean);
  const withTag = `${withUnit(mean(tagged), measure, units)} (${plural(tagged.count, SESSION_NOUNS[kind])})`;
  return {
    name: `${isolate(tag)}: `,
    withTag: `${withTag}; `,
    without: `without: ${mean(untagged)} (${untagged.count})`,
  };
}

function describeBand({ kinds, usual }, measure) {
  if (kinds.length > 1) return 'Choose spot readings or long recordings to see your usual range.';
  if (!usual) return null;
  if (usual.missing) return `${describeMissing(kinds[0], usual.missing)}.`;
  return `The coloured band is your usual range for ${KIND_NAMES[kinds[0]].toLowerCase()}, ${formatRange(measure, usual)}.`;
}

function describeLimits(measure, limit) {
  const drawn = passableLimits(measure, limit).map(({ value }) => formatValue(measure, value));
  return drawn.length > 0 && `Dashed: your ${drawn.length > 1 ? 'limits' : 'limit'}, ${drawn.join(' and ')}.`;
}

/** What the chart shows, and what it leaves out. */
export function describeTrend(view, measure, limit) {
  const { trend, leavesOutTests } = view;
  return [
    `Daily averages, on ${trend.days.length} of ${trend.dayCount} days.`,
    shadesMissingDays(trend) && 'Grey stripes are days with none.',
    measure.confidence && 'High-confidence values only.',
    leavesOutTests && 'Recovery tests are left out.',
    describeBand(view, measure),
    describeLimits(measure, limit),
  ]
    .filter(Boolean)
    .join(' ');
}

/** The `title` and `text` for a range with no value, naming the reason. */
export function describeEmpty({ hasReadings, leavesOutTests }, measure, { kind, tag }) {
  const sessions = measure.key === 'drop' ? KIND_NAMES.recovery : (KIND_NAMES[kind] ?? 'Readings');
  if (hasReadings) {
    const lacking = measure.confidence ? `${measure.label} with high confidence` : measure.label;
    return { title: `No ${measure.label} in this range`, text: `None of these sessions has ${lacking}.` };
  }
  if (leavesOutTests) {
    return {
      title: 'Only recovery tests in this range',
      text: 'They are taken at effort, so they are left out of averages. See them under Recovery drop.',
    };
  }
  const start = measure.key === 'drop' ? 'Take a recovery test on Live' : 'Record a session on Live';
  return {
    title: `No ${sessions.toLowerCase()} in this range`,
    text: tag ? `None is tagged ${isolate(tag)}. Pick another tag or range.` : `${start}, or pick another range.`,
  };
}
