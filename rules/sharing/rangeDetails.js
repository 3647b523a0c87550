import { nightMeasures } from '../limits/timeBelow';
import { PARAMETER } from '../parameters';
import { KINDS } from '../sessions/sessionKinds';
import { describeDamage, describeWhen, formatShare } from '../sessions/sessionWords';
import { dateInWords } from '../text/dateWords';
import { formatDuration, formatTime } from '../text/time';
import { capitalised } from '../text/wording';
import { MEASURE, measuresOf } from '../trends/measures';
import { chartOfSession, chartOfTrend, measureColumn, pulseColumn, testColumns } from './reportParts';

// The pages of a range's report that follow the first.

const MOST_WORKOUTS = 8;
// This many tests are printed as two tables side by side. With more, those tables would not fit on one page.
const TESTS_IN_HALVES = { from: 12, to: 60 };

/**
 * The worst of the nights and the middle one, by their time below the limit and then their lowest value. Each is
 * `{ role, session }`. These are the only sessions of a range whose samples its report reads.
 */
export function nightsToDraw(sessions, limits) {
  const ranked = sessions
    .filter(({ kind, summary }) => kind === 'night' && summary.spo2)
    .map((session) => ({ session, ...nightMeasures(session, limits) }))
    .sort((a, b) => b.timeBelow - a.timeBelow || a.lowest - b.lowest || b.session.startedAt - a.session.startedAt);
  const roles = ranked.length > 1 ? { worst: 0, typical: ranked.length >> 1 } : { only: 0 };
  return Object.entries(roles).flatMap(([role, rank]) => (ranked[rank] ? { role, session: ranked[rank].session } : []));
}

const sessionTable = (sessions, columns) => ({
  isList: true,
  corner: 'Date',
  columns: ['began', ...columns.map(([heading]) => heading)],
  rows: sessions.map((session) => ({
    label: dateInWords(session.localDate) + (session.isTrimmed ? ' (trimmed)' : ''),
    cells: [formatTime(session.startedAt, session.utcOffset), ...columns.map(([, cellOf]) => cellOf(session))],
  })),
});

const LENGTH = ['length', ({ seconds }) => formatDuration(seconds)];
const GOOD_SIGNAL = ['good signal', ({ validCount, seconds }) => formatShare(validCount, seconds)];

const averageSpo2 = (context) => measureColumn(MEASURE.spo2, context, 'average SpO2');
const averagePulse = (context) => measureColumn(MEASURE.pr, context, 'average pulse');

/** The average SpO2, and beside it the lowest value and the time below, which an average hides. */
function nightColumns(context) {
  const own = measuresOf('night', context.limits).filter(({ key }) => !PARAMETER[key]);
  return [averageSpo2(context), ...own.map((measure) => measureColumn(measure, context))];
}

function nightPart({ role, session, track }, context) {
  const { limits, units } = context;
  const by = limits.spo2 ? 'time below' : 'lowest SpO2';
  const heading = { worst: `The worst night, by ${by}`, typical: `A typical night: the middle one, by ${by}` }[role];
  const { dates, times } = describeWhen(session);
  const figures = nightColumns(context).map(([name, cellOf]) => `${capitalised(name)}: ${cellOf(session)}.`);
  const charts = [MEASURE.spo2, MEASURE.pr].filter(({ key }) => session.summary[key]);
  return {
    subheading: heading ?? 'The night',
    lines: [
      `${dates}, ${times}${session.isTrimmed ? ', trimmed' : ''}.`,
      figures.join(' '),
      describeDamage(session, track),
    ].filter(Boolean),
    charts: charts.map((measure) => chartOfSession({ session, track, limits }, measure, units)),
  };
}

const trendCharts = ({ range, units }, measures = range.measures) =>
  measures.filter((measure) => range.measures.includes(measure)).map((measure) => chartOfTrend(range, measure, units));

const PARTS_OF_KIND = {
  night(sessions, context) {
    return [
      {
        charts: trendCharts(context, [MEASURE.spo2, MEASURE.lowest, MEASURE.timeBelow]),
        table: sessionTable(sessions, [LENGTH, GOOD_SIGNAL, ...nightColumns(context), averagePulse(context)]),
      },
      ...context.nights.map((night) => nightPart(night, context)),
    ];
  },

  reading: (sessions, context) => [{ charts: trendCharts(context) }],

  recovery(sessions, context) {
    const { length } = sessions;
    const half = Math.ceil(length / 2);
    const isHalved = length >= TESTS_IN_HALVES.from && length <= TESTS_IN_HALVES.to;
    const lists = isHalved ? [sessions.slice(0, half), sessions.slice(half)] : [sessions];
    const [table, aside] = lists.map((some) => sessionTable(some, testColumns(context.units)));
    return [{ charts: trendCharts(context), table, aside }];
  },

  workout(sessions, context) {
    const highest = pulseColumn('highest pulse', ({ summary }) => summary.pr?.max, context.units);
    const columns = [LENGTH, averagePulse(context), highest, averageSpo2(context)];
    const lines = sessions.length > MOST_WORKOUTS ? [`These are the last ${MOST_WORKOUTS} of ${sessions.length}.`] : [];
    return [{ table: sessionTable(sessions.slice(-MOST_WORKOUTS), columns), lines }];
  },
};

/** The kinds, in the order in which a report has them. */
export const REPORT_KINDS = Object.keys(PARTS_OF_KIND);

export const rangeDetails = ({ sessions, nights, limits }, ranges, units) =>
  ranges.flatMap((range) => {
    const ofKind = sessions.filter(({ kind }) => kind === range.kind);
    const [first, ...others] = PARTS_OF_KIND[range.kind](ofKind, { range, nights, limits, units });
    return [{ ...first, heading: KINDS[range.kind].plural }, ...others];
  });
