import { hasLine } from '../charts/thinning';
import { formatMoment } from '../charts/ticks';
import { describeTimeOutside, stretchesOf, worstFirst } from '../limits/stretches';
import { SIDE_WORD } from '../limits/thresholds';
import { belowLimit, nightMeasures } from '../limits/timeBelow';
import { PARAMETER, PARAMETERS, formatValue } from '../parameters';
import { kindLabel } from '../sessions/sessionKinds';
import { describeCaveats, describeDamage, describeWhen, formatShare } from '../sessions/sessionWords';
import { isolate } from '../text/textDirection';
import { formatDuration } from '../text/time';
import { capitalised } from '../text/wording';
import { MEASURE, formatMeasure } from '../trends/measures';
import { chartOfSession, measureRow, testColumns } from './reportParts';

/** Each band of SpO2 runs from one of these up to the one before. */
const BAND_FLOORS = [95, 90, 85, 80, 0];

function figureRow({ summary }, measure, units) {
  const figures = summary[measure.key];
  const extremes = (end) => formatValue(measure, figures[end]);
  return measureRow(measure, {}, [formatMeasure(measure, figures.avg, units), extremes('min'), extremes('max')]);
}

function nightTable({ session, limits, usual }, units) {
  const rows = Object.entries(nightMeasures(session, limits)).flatMap(([key, value]) => {
    const inWords = (one) => (Number.isFinite(one) ? formatMeasure(MEASURE[key], one, units) : '');
    return value === null ? [] : measureRow(MEASURE[key], limits, [value, usual[key]?.median].map(inWords));
  });
  return { corner: 'This night', columns: ['', 'usually'], rows };
}

const testTable = (session, units) => ({
  corner: 'This test',
  columns: [''],
  rows: testColumns(units).map(([heading, cellOf]) => ({ label: capitalised(heading), cells: [cellOf(session)] })),
});

function outsideInWords(session, parameter, stretches, limit) {
  const [{ side, seconds, extreme, extremeAt }] = worstFirst(stretches, limit);
  const count = stretches.length === 1 ? '1 stretch' : `${stretches.length} stretches`;
  const depth = `${formatDuration(seconds)} ${SIDE_WORD[side]} ${formatValue(parameter, limit[side])}`;
  // With no chart beside it, "at 0:45" reads as a time of day.
  const when = session.isLong
    ? `at ${formatMoment(session, extremeAt)}`
    : `${formatDuration(extremeAt)} after the start`;
  const worst = `${depth}, ${side === 'low' ? 'down' : 'up'} to ${formatValue(parameter, extreme)}, ${when}`;
  return `${parameter.label}: ${describeTimeOutside(parameter, stretches, limit)}, in ${count}. Worst: ${worst}.`;
}

function outsideLines({ session, track, limits }) {
  return Object.entries(stretchesOf(track, limits))
    .filter(([, stretches]) => stretches.length > 0)
    .map(([key, stretches]) => outsideInWords(session, PARAMETER[key], stretches, limits[key]));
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
  return { corner: 'Time in bands of SpO2', columns: ['time', 'share'], rows };
}

/** See report.js. */
export function sessionReport(subject, { units, withTags, withNote }) {
  const { session, track } = subject;
  const { summary, recovery, tags, note } = session;
  const { dates, times, duration } = describeWhen(session);
  const measures = PARAMETERS.map(({ key }) => MEASURE[key]);
  const counted = measures.filter(({ key }) => summary[key]);
  const drawn = measures.filter((measure) => hasLine(track, measure));
  const uncounted = drawn.filter(({ key }) => !summary[key]);
  const isNight = session.kind === 'night' && Boolean(summary.spo2);
  const charts = () => drawn.map((measure) => chartOfSession(subject, measure, units));

  const figures = {
    table: { columns: ['average', 'min', 'max'], rows: counted.map((measure) => figureRow(session, measure, units)) },
    lines: [
      ...uncounted.map(({ label }) => `${label}: low confidence throughout, so no average.`),
      ...outsideLines(subject),
    ],
  };
  return {
    title: kindLabel(session),
    when: [dates, `${times}, ${duration}`],
    facts: [
      ['Tags', withTags && tags.map(isolate).join(', ')],
      ['Note', withNote && note && isolate(note)],
    ],
    // An import is named as the sensor.
    caveats: [describeCaveats({ ...session, source: null }), describeDamage(session, track)],
    summaries: [
      isNight && { table: nightTable(subject, units), aside: bandsTable(session) },
      recovery && { table: testTable(session, units) },
      figures,
    ].filter(Boolean),
    findings: [],
    charts,
    details: () => [{ charts: charts() }],
    isOnePage: true,
    terms: [...counted.map(({ key }) => key), recovery && 'drop', isNight && subject.limits.spo2 && 'timeBelow'],
  };
}
