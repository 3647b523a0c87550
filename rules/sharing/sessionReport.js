import { secondOfExtreme } from '../charts/cursorPlacement';
import { hasLine } from '../charts/thinning';
import { formatMoment } from '../charts/ticks';
import { viewAround } from '../charts/view';
import { describeTimeOutside, stretchesOf, worstFirst } from '../limits/stretches';
import { SIDE_WORD } from '../limits/thresholds';
import { belowLimit, nightMeasures } from '../limits/timeBelow';
import { PARAMETERS, formatValue } from '../parameters';
import { kindLabel } from '../sessions/sessionKinds';
import { describeCaveats, describeDamage, describeWhen, formatShare } from '../sessions/sessionWords';
import { isolate } from '../text/textDirection';
import { formatDuration } from '../text/time';
import { MEASURE, formatMeasure, fullNameOf, nameOf } from '../trends/measures';
import { describeWholeNight } from '../trends/trendWords';
import { chartOfSession, stackedCharts, testCells } from './reportParts';

/** Each band of SpO2 runs from one of these up to the one before. */
const BAND_FLOORS = [95, 90, 85, 80, 0];
const ENLARGED_SECONDS = 600;
const SECOND_PAGE_HEIGHT = 800;
const TALLEST_CHART = 130;

// With no chart beside it, "at 0:45" reads as a time of day.
const momentInWords = (session, second) =>
  session.isLong ? `at ${formatMoment(session, second)}` : `${formatDuration(second)} after the start`;

function outsideInWords({ session, limits }, parameter, stretches) {
  const limit = limits[parameter.key];
  const [{ side, seconds, extreme, extremeAt }] = worstFirst(stretches, limit);
  const count = stretches.length === 1 ? '1 stretch' : `${stretches.length} stretches`;
  const worst = [
    `${formatDuration(seconds)} ${SIDE_WORD[side]} ${formatValue(parameter, limit[side])}`,
    `${side === 'low' ? 'down' : 'up'} to ${formatValue(parameter, extreme)}`,
    momentInWords(session, extremeAt),
  ].join(', ');
  return `${parameter.label}: ${describeTimeOutside(parameter, stretches, limit)}, in ${count}. Worst: ${worst}.`;
}

function parameterSummary(subject, drawn, stretches) {
  const { summary } = subject.session;
  const rows = drawn.flatMap((measure) => {
    if (!summary[measure.key]) return [];
    const { avg, min, max } = summary[measure.key];
    const cells = [formatMeasure(measure, avg, subject.units), formatValue(measure, min), formatValue(measure, max)];
    return { label: measure.label, name: fullNameOf(measure), cells };
  });
  const lines = drawn.flatMap((measure) => {
    if (!summary[measure.key]) return `${measure.label}: low confidence throughout, so no average.`;
    return stretches[measure.key]?.length > 0 ? outsideInWords(subject, measure, stretches[measure.key]) : [];
  });
  return { table: { columns: ['average', 'min', 'max'], rows }, lines };
}

/** How low a night went, for how long, and when. `dips` are its stretches below the SpO2 limit. */
function leadingFigures({ session, night, limits, usual, units }, dips, lowestAt) {
  const deepest = dips.find(({ extremeAt }) => extremeAt === lowestAt);
  const [longest] = [...dips].sort((a, b) => b.seconds - a.seconds);
  const during = deepest ? `, during ${formatDuration(deepest.seconds)} below ${limits.spo2.low}%` : '';
  const when = {
    lowest: lowestAt !== null && momentInWords(session, lowestAt) + during,
    timesBelow:
      dips.length > 1 &&
      `the longest for ${formatDuration(longest.seconds)}, from ${formatMoment(session, longest.from)}`,
  };
  return Object.entries(nightMeasures(session, limits)).flatMap(([key, value]) => {
    if (value === null) return [];
    const inWords = (one) => formatMeasure(MEASURE[key], one, units);
    // What is usual for a whole night says nothing of a part.
    const median = night.parts.length === 1 ? usual[key]?.median : null;
    const label = nameOf(MEASURE[key], limits);
    return {
      label,
      value: inWords(value),
      usual: median == null ? '' : `usual ${inWords(median)}`,
      when: when[key] || '',
    };
  });
}

function bandsTable({ summary, spo2Below }) {
  const total = summary.spo2.count;
  const under = (value) => (value === undefined ? total : belowLimit(spo2Below, value).seconds);
  const rows = BAND_FLOORS.map((floor, place) => {
    const above = BAND_FLOORS[place - 1];
    const seconds = under(above) - under(floor);
    return {
      label: floor === 0 ? `Under ${above}%` : `${floor} to ${above ? above - 1 : 100}%`,
      cells: [formatDuration(seconds), formatShare(seconds, total)],
      bar: seconds / total,
    };
  });
  return { corner: 'SpO2', columns: ['time', 'share'], rows };
}

function nightContents(stored, drawn, { spo2: outside = [], ...stretches }) {
  // However short a night is, a reader takes its "2:00" for a time of day, so it is told by the clock.
  const subject = { ...stored, session: { ...stored.session, isLong: true } };
  const { session, track } = subject;
  // Null if that sample is damaged.
  const lowestAt = secondOfExtreme(track, MEASURE.spo2, session.summary.spo2, 'min');
  const [dips, peaks] = ['low', 'high'].map((wanted) => outside.filter(({ side }) => side === wanted));
  const lead = { figures: leadingFigures(subject, dips, lowestAt) };
  const { table, lines } = parameterSummary(subject, drawn, { ...stretches, spo2: peaks });

  function printed(room) {
    const main = drawn.filter(({ key }) => key === 'spo2' || key === 'pr');
    const whole = stackedCharts(subject, main, room * 0.7);
    const opening = [lead, { charts: whole }];
    if (lowestAt !== null && session.seconds > ENLARGED_SECONDS) {
      const view = viewAround(session, lowestAt, ENLARGED_SECONDS);
      whole[0].chart.spans = [{ ...view, label: 'Enlarged' }];
      const charts = stackedCharts(subject, [MEASURE.spo2], room * 0.3, view);
      opening.push({ subheading: 'The ten minutes around the lowest SpO2', charts });
    }
    opening.push({ lines, rows: [[{ table }, { table: bandsTable(session) }]] });

    // PI alone is not worth a second page.
    if (!drawn.some(({ confidence }) => confidence)) return { opening };
    const charts = stackedCharts(subject, drawn.slice(main.length), SECOND_PAGE_HEIGHT);
    return { opening, details: [{ startsPage: true, heading: `The night of ${describeWhen(session).dates}`, charts }] };
  }
  return { summaries: [lead, { table, lines }], printed };
}

function otherContents(subject, drawn, stretches) {
  const summaries = [parameterSummary(subject, drawn, stretches)];
  const result = subject.session.recovery && Object.entries(testCells(subject.session, subject));
  if (result) summaries.unshift({ figures: result.map(([label, value]) => ({ label, value })) });
  const charts = (room) => stackedCharts(subject, drawn, Math.min(room, drawn.length * TALLEST_CHART));
  return { summaries, printed: (room) => ({ opening: [...summaries, { charts: charts(room) }] }) };
}

/** See report.js. */
export function sessionReport(subject, { withTags, withNote }) {
  const { session, night, track, limits } = subject;
  const { summary, recovery, tags, note } = session;
  const { dates, times, duration } = describeWhen(session);
  const drawn = PARAMETERS.filter((one) => summary[one.key] || hasLine(track, one)).map(({ key }) => MEASURE[key]);
  const isNight = session.kind === 'night' && Boolean(summary.spo2);
  return {
    title: night?.parts.length > 1 ? 'Part of a night' : kindLabel(session),
    when: [dates, `${times}, ${duration}`],
    facts: [
      ['Tags', withTags && tags.map(isolate).join(', ')],
      ['Note', withNote && note && isolate(note)],
    ],
    caveats: [
      describeWholeNight(night, limits),
      // An import is named among the facts.
      describeCaveats({ ...session, source: null }),
      describeDamage(session, track),
    ],
    ...(isNight ? nightContents : otherContents)(subject, drawn, stretchesOf(track, limits)),
    charts: () => drawn.map((measure) => chartOfSession(subject, measure)),
    terms: [...drawn.map(({ key }) => key), recovery && 'drop', isNight && limits.spo2 && 'timeBelow'],
  };
}
