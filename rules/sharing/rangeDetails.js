import { nightMeasures } from '../limits/timeBelow';
import { PARAMETER } from '../parameters';
import { KINDS } from '../sessions/sessionKinds';
import { describeDamage, describeWhen, formatShare } from '../sessions/sessionWords';
import { formatDateAndTime, formatDuration, offsetAt } from '../text/time';
import { MEASURE, measuresOf } from '../trends/measures';
import { chartOfTrend, measureColumn, pulseColumn, stackedCharts, testColumns } from './reportParts';

// What follows the summary of a range, on paper alone.

const MOST_WORKOUTS = 8;
// This many tests are printed as two tables side by side. With more, those tables would not fit on one page.
const TESTS_IN_HALVES = { from: 12, to: 60 };
const HEIGHT = { trend: 105, night: 210 };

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

export const startInWords = ({ startedAt, utcOffset }) => formatDateAndTime(startedAt, utcOffset);

function rowLabel(session) {
  const marks = [session.parts?.length > 1 && `${session.parts.length} parts`, session.isTrimmed && 'trimmed'];
  return startInWords(session) + (marks.some(Boolean) ? ` (${marks.filter(Boolean).join(', ')})` : '');
}

const sessionTable = (sessions, columns) => ({
  isList: true,
  corner: 'Began',
  columns: columns.map(([heading]) => heading),
  rows: sessions.map((session) => ({ label: rowLabel(session), cells: columns.map(([, cellOf]) => cellOf(session)) })),
});

const ENDED = ['Ended', ({ endedAt, parts }) => formatDateAndTime(endedAt, offsetAt(parts.at(-1), endedAt))];
const LENGTH = ['Length', ({ seconds }) => formatDuration(seconds)];
const GOOD_SIGNAL = ['Good signal', ({ validCount, seconds }) => formatShare(validCount, seconds)];

const averageSpo2 = (range) => measureColumn(MEASURE.spo2, range, 'Average SpO2');
const averagePulse = (range) => measureColumn(MEASURE.pr, range, 'Average pulse');

/** The average SpO2, and beside it the lowest value and the time below, which an average hides. */
function nightColumns(range) {
  const own = measuresOf('night', range.limits).filter(({ key }) => !PARAMETER[key]);
  return [averageSpo2(range), ...own.map((measure) => measureColumn(measure, range))];
}

function drawnNight({ heading, night, tracks }, range) {
  const rows = night.parts.flatMap((session, place) => {
    const track = tracks[place];
    const { dates, times } = describeWhen(session);
    const measures = [MEASURE.spo2, MEASURE.pr].filter(({ key }) => session.summary[key]);
    return [
      [{ lines: [`${dates}, ${times}${session.isTrimmed ? ', trimmed' : ''}. ${describeDamage(session, track)}`] }],
      [{ charts: stackedCharts({ ...range, session, track }, measures, HEIGHT.night) }],
    ];
  });
  const figures = nightColumns(range).map(([name, cellOf]) => `${name}: ${cellOf(night)}.`);
  return { subheading: heading, rows: [[{ lines: [figures.join(' ')] }], ...rows] };
}

/** Two to a row. Of an odd number, the first has a row to itself. */
function trendRows(range, measures = range.measures) {
  const parts = measures
    .filter((measure) => range.measures.includes(measure))
    .map((measure) => ({ charts: [{ ...chartOfTrend(range, measure), height: HEIGHT.trend }] }));
  const rows = [];
  while (parts.length > 0) rows.unshift(parts.splice(-2));
  return rows;
}

const PARTS_OF_KIND = {
  night: (range, drawnNights) => [
    { rows: trendRows(range, [MEASURE.lowest, MEASURE.spo2, MEASURE.timeBelow]) },
    { table: sessionTable(range.entries, [ENDED, LENGTH, GOOD_SIGNAL, ...nightColumns(range), averagePulse(range)]) },
    ...drawnNights.map((night) => drawnNight(night, range)),
  ],

  reading: (range) => [{ rows: trendRows(range) }],

  recovery(range) {
    const { entries, units } = range;
    const half = Math.ceil(entries.length / 2);
    const isHalved = entries.length >= TESTS_IN_HALVES.from && entries.length <= TESTS_IN_HALVES.to;
    const list = (...ends) => ({ table: sessionTable(entries.slice(...ends), testColumns(units)) });
    return [{ rows: trendRows(range) }, isHalved ? { rows: [[list(0, half), list(half)]] } : list(0)];
  },

  workout(range) {
    const { entries, units } = range;
    const highest = pulseColumn('Highest pulse', ({ summary }) => summary.pr?.max, units);
    const columns = [LENGTH, averagePulse(range), highest, averageSpo2(range), measureColumn(MEASURE.lowest, range)];
    const lines = entries.length > MOST_WORKOUTS ? [`These are the last ${MOST_WORKOUTS} of ${entries.length}.`] : [];
    return [{ table: sessionTable(entries.slice(-MOST_WORKOUTS), columns), lines }];
  },
};

/** The kinds, in the order in which a report has them. */
export const REPORT_KINDS = Object.keys(PARTS_OF_KIND);

export function rangeDetails(range, drawnNights) {
  const [first, ...others] = PARTS_OF_KIND[range.kind](range, drawnNights);
  return [{ ...first, heading: KINDS[range.kind].plural }, ...others];
}
