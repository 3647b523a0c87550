import { nightMeasures } from '../limits/timeBelow';
import { KINDS, kindLabel } from '../sessions/sessionKinds';
import { describeDamage, describeWhen, formatShare } from '../sessions/sessionWords';
import { formatDateAndTime, formatDuration, offsetAt } from '../text/time';
import { MEASURE, NIGHT_SUMMARY } from '../trends/measures';
import { chartOfTrend, measureCells, pulseInWords, stackedCharts, testCells } from './reportParts';

// What follows the summary of a range, on paper alone.

const MOST_WORKOUTS = 8;
const HEIGHT = { trend: 105, night: 200 };

/**
 * The worst of the whole `nights` and the middle one, by their time below the limit and then their lowest value. Each is
 * `{ heading, night }`. These are the only sessions of a range whose samples its report reads.
 */
export function nightsToDraw(nights, limits) {
  const ranked = nights
    .filter(({ summary }) => summary.spo2)
    .map((night) => ({ night, ...nightMeasures(night, limits) }))
    .sort((a, b) => b.timeBelow - a.timeBelow || a.lowest - b.lowest || b.night.startedAt - a.night.startedAt)
    .map(({ night }) => night);
  if (ranked.length < 2) return ranked.map((night) => ({ heading: 'The night', night }));
  const by = limits.spo2 ? 'time below' : 'lowest SpO2';
  return [
    { heading: `The worst night, by ${by}`, night: ranked[0] },
    { heading: `A typical night: the middle one, by ${by}`, night: ranked[ranked.length >> 1] },
  ];
}

/** Those of the `wanted` measures that a range has. */
export const among = ({ measures }, wanted) => wanted.filter((measure) => measures.includes(measure));

export const startInWords = ({ startedAt, utcOffset }) => formatDateAndTime(startedAt, utcOffset);

/** A part with a row for each session. `cellsOf` gives a row's cells, by their headings. */
function listOf(sessions, cellsOf) {
  const rows = sessions.map((session) => {
    const { parts, isTrimmed } = session;
    const marks = [parts?.length > 1 && `${parts.length}\u00a0parts`, isTrimmed && 'trimmed']
      .filter(Boolean)
      .join(', ');
    return { label: startInWords(session) + (marks && ` (${marks})`), cells: Object.values(cellsOf(session)) };
  });
  const [first] = sessions;
  return { table: { isList: true, corner: `${kindLabel(first)} began`, columns: Object.keys(cellsOf(first)), rows } };
}

const nightCells = (night, range) =>
  measureCells(night, among(range, [...NIGHT_SUMMARY, MEASURE.timesBelow, MEASURE.pr]), range);

function drawnNight({ heading, night, tracks }, range) {
  const rows = night.parts.map((session, place) => {
    const track = tracks[place];
    const { dates, times } = describeWhen(session);
    const measures = [MEASURE.spo2, MEASURE.pr].filter(({ key }) => session.summary[key]);
    const lines = [`${dates}, ${times}${session.isTrimmed ? ', trimmed' : ''}. ${describeDamage(session, track)}`];
    return [{ lines, charts: stackedCharts({ ...range, session, track }, measures, HEIGHT.night) }];
  });
  const figures = Object.entries(nightCells(night, range)).map(([name, cell]) => `${name}: ${cell}.`);
  return { subheading: heading, lines: [figures.join(' ')], rows };
}

function trendRows(range, measures = range.measures) {
  const parts = measures.map((measure) => ({ charts: [{ ...chartOfTrend(range, measure), height: HEIGHT.trend }] }));
  return { rows: parts.length > 3 ? [parts.slice(0, 2), parts.slice(2)] : [parts] };
}

const PARTS_OF_KIND = {
  night: (nights, range) => [
    trendRows(range, among(range, NIGHT_SUMMARY)),
    listOf(nights, (night) => ({
      Ended: formatDateAndTime(night.endedAt, offsetAt(night.parts.at(-1), night.endedAt)),
      Length: formatDuration(night.seconds),
      'Good signal': formatShare(night.validCount, night.seconds),
      ...nightCells(night, range),
    })),
    ...range.drawnNights.map((night) => drawnNight(night, range)),
  ],

  reading: (readings, range) => [trendRows(range)],

  recovery: (tests, range) => [trendRows(range), listOf(tests, (test) => testCells(test, range))],

  workout(workouts, range) {
    const list = listOf(workouts.slice(-MOST_WORKOUTS), (workout) => ({
      Length: formatDuration(workout.seconds),
      ...measureCells(workout, [MEASURE.spo2, MEASURE.lowest, MEASURE.pr], range),
      'Highest pulse': pulseInWords(workout.summary.pr?.max, range),
    }));
    const lines = workouts.length > MOST_WORKOUTS ? [`These are the last ${MOST_WORKOUTS} of ${workouts.length}.`] : [];
    return [{ ...list, lines }];
  },
};

/** The kinds, in the order in which a report has them. */
export const REPORT_KINDS = Object.keys(PARTS_OF_KIND);

export function rangeDetails(range) {
  const [first, ...others] = PARTS_OF_KIND[range.kind](range.entries, range);
  return [{ ...first, heading: KINDS[range.kind].plural }, ...others];
}
