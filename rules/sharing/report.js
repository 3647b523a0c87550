import { sessionChart } from '../charts/chartData';
import { hasLine, hasLowConfidence } from '../charts/thinning';
import { formatMoment } from '../charts/ticks';
import { trendChart } from '../charts/trendChart';
import { passableLimits } from '../charts/valueScale';
import { PARAMETER, PARAMETERS, formatAverage, formatValue, withUnit } from '../parameters';
import { filterWords } from '../sessionFilter';
import { kindLabel } from '../sessionKinds';
import { describeTimeOutside, worstFirst } from '../stretches';
import { isolate } from '../textDirection';
import { SIDE_WORD } from '../thresholds';
import { formatDate, formatDateAndTime, formatDuration } from '../time';
import { plural } from '../wording';

// A report is what is shared, before it takes the form of a text or an image:
// `{ title, facts, sections, footer }`. A section is
// `{ measure, figures, remarks, chart, limit, legend }`, where the last three are for the image.

const present = (lines) => lines.filter(Boolean);

const average = (measure, value, units) => `average ${withUnit(formatAverage(measure, value), measure, units)}`;

function describeTest({ peakPr, pr60, drop }, units) {
  const rate = (value) => withUnit(String(value), PARAMETER.pr, units);
  return `peak ${rate(peakPr)}, at 60 s ${rate(pr60)}, ${drop < 0 ? `rose ${rate(-drop)}` : `drop ${rate(drop)}`}`;
}

function limitLegend(measure, limit) {
  const sides = passableLimits(measure, limit).map(({ side, value }) => `${side} limit ${formatValue(measure, value)}`);
  return sides.length > 0 && `Dashed: ${sides.join(', ')}.`;
}

function outsideRemarks(session, parameter, stretches, limit) {
  if (stretches.length === 0) return [];
  const [{ side, seconds, extreme, extremeAt }] = worstFirst(stretches, limit);
  const time = describeTimeOutside(parameter, stretches, limit);
  const count = stretches.length === 1 ? '1 stretch' : `${stretches.length} stretches`;
  const depth = `${formatDuration(seconds)} ${SIDE_WORD[side]} ${formatValue(parameter, limit[side])}`;
  // With no chart beside it, "at 0:45" reads as a time of day.
  const when = session.isLong
    ? `at ${formatMoment(session, extremeAt)}`
    : `${formatDuration(extremeAt)} after the start`;
  return [
    `Outside limits: ${time}, in ${count}.`,
    `Worst: ${depth}, ${side === 'low' ? 'down' : 'up'} to ${formatValue(parameter, extreme)}, ${when}.`,
  ];
}

function sessionParts({ session, overview, limits, stretches }, { units, withTags, withNote }) {
  const { startedAt, endedAt, utcOffset, recovery, summary, tags, note } = session;
  const sections = PARAMETERS.filter((parameter) => hasLine(overview, parameter)).map((parameter) => {
    const { key } = parameter;
    const [figures, limit] = [summary[key], limits[key]];
    const extremes =
      figures && ['min', 'max'].map((end) => `${end} ${formatValue(parameter, figures[end])}`).join(', ');
    return {
      measure: parameter,
      figures: figures
        ? `${average(parameter, figures.avg, units)}, ${extremes}`
        : 'low confidence throughout, so no average',
      remarks: limit ? outsideRemarks(session, parameter, stretches[key], limit) : [],
      chart: () => sessionChart(session, overview, key),
      limit,
      legend: present([
        limitLegend(parameter, limit),
        hasLowConfidence(overview, parameter) && 'Grey line: low confidence, not counted.',
      ]),
    };
  });
  const limitsApply = sections.some(({ measure, limit }) => limit && summary[measure.key]);
  return {
    title: `${kindLabel(session)}, ${formatDateAndTime(startedAt, utcOffset)}`,
    facts: [
      `Duration: ${formatDuration(session.seconds)}${session.isLong ? `, until ${formatDateAndTime(endedAt, utcOffset)}` : ''}`,
      recovery && `Pulse: ${describeTest(recovery, units)}`,
      limitsApply && sections.every(({ remarks }) => remarks.length === 0) && 'Time outside limits: none',
    ],
    personal: [
      withTags && tags.length > 0 && `Tags: ${tags.map(isolate).join(', ')}`,
      withNote && note && `Note: ${isolate(note)}`,
    ],
    sections,
  };
}

function testRemarks({ first, latest }, units) {
  const line = (which, test) =>
    test.recovery && `${which}, ${formatDate(test.startedAt, test.utcOffset)}: ${describeTest(test.recovery, units)}.`;
  // Damage can have taken a test's result.
  return present(first.id === latest.id ? [line('The test', first)] : [line('First', first), line('Latest', latest)]);
}

function rangeParts({ totals, filter, measures, chosenKey, trends, tests, limits }, { units, withTags }) {
  const [from, to] = [totals.firstDate, totals.lastDate].map((date) => formatDate(Date.parse(date)));
  const counts = present([
    totals.shortCount > 0 && plural(totals.shortCount, 'spot reading'),
    totals.longCount > 0 && plural(totals.longCount, 'long recording'),
    tests && plural(totals.recoveryCount, 'recovery test'),
  ]);

  function sectionOf(measure) {
    const { key } = measure;
    const { figures, days } = trends[key];
    if (!figures) return { measure, figures: 'none in this range', remarks: [], legend: [] };
    const ends = `lowest day ${formatAverage(measure, figures.min)}, highest day ${formatAverage(measure, figures.max)}`;
    return {
      measure,
      figures: `${average(measure, figures.avg, units)}${days.length > 1 ? `, ${ends}` : ''}`,
      remarks: key === 'drop' ? testRemarks(tests, units) : [],
      chart: () => trendChart(trends[key], measure),
      limit: limits[key],
      legend: present([`Daily averages, on ${plural(days.length, 'day')}.`, limitLegend(measure, limits[key])]),
    };
  }

  // What was on show in Trends comes first, even if only to say that there is none.
  const chosen = measures.filter(({ key }) => key === chosenKey);
  const others = measures.filter(({ key }) => key !== chosenKey && trends[key].figures);
  return {
    title: `Oximeter readings, ${from === to ? from : `${from} to ${to}`}`,
    facts: [
      counts.join(', '),
      filter.tag && !withTags && 'A selection, not every session.',
      'Each day counts equally in an average.',
    ],
    personal: [filter.tag && withTags && `Only: ${filterWords(filter)}`],
    sections: [...chosen, ...others].map(sectionOf),
  };
}

/**
 * The report on a `subject` of the share store. `options` has `units` and `demo`, the `name` if the user ticked it,
 * and `withTags` and `withNote`.
 */
export function composeReport(subject, options) {
  const { title, facts, personal, sections } = (subject.session ? sessionParts : rangeParts)(subject, options);
  return {
    title,
    facts: present([...facts, options.name && `Name: ${isolate(options.name)}`, ...personal]),
    sections,
    footer: present([options.demo && 'Demo data, not from a real sensor.', 'For wellness use, not for diagnosis.']),
  };
}

export function reportText({ title, facts, sections, footer }) {
  const figures = sections.flatMap(({ measure, figures, remarks }) => [
    `${measure.label}: ${figures}`,
    ...remarks.map((remark) => `  ${remark}`),
  ]);
  return { subject: title, message: [title, ...facts, ...figures, ...footer].join('\n') };
}
