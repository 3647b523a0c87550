import { SIDE_WORD, sidePassed } from '../limits/thresholds';
import { nounOfKind, pluralOfKind } from '../sessions/sessionKinds';
import { isolate } from '../text/textDirection';
import { formatDateRange } from '../text/time';
import { listed, plural } from '../text/wording';
import { MEASURE, NIGHT_SUMMARY, formatMeasure, fullNameOf } from '../trends/measures';
import { datesInWords, describeBefore, describeCounts, describeFinding, describeOtherTags } from '../trends/trendWords';
import { among, rangeDetails, startInWords } from './rangeDetails';
import { chartOfTrend } from './reportParts';

const MOST_OUTSIDE = 20;

/** The lowest single value of all, which no average shows. */
function lowestOf({ entries, kind }) {
  const sessions = entries.filter(({ summary }) => summary.spo2);
  if (sessions.length === 0) return [];
  const lowest = sessions.reduce((least, one) => (one.summary.spo2.min <= least.summary.spo2.min ? one : least));
  const dates = formatDateRange([lowest.startedAt, lowest.utcOffset], [Date.parse(lowest.localDate)]);
  const when = `on ${kind === 'night' ? dates : startInWords(lowest)}`;
  return [{ label: MEASURE.lowest.label, value: `${lowest.summary.spo2.min}%`, when }];
}

function summaryOf(range) {
  const { kind, count, measures, trends, limits, units } = range;
  const rows = measures.map((measure) => {
    const { figures, days, before } = trends[measure.key];
    const name = measure === MEASURE.lowest ? 'Nightly lows of SpO2' : fullNameOf(measure, limits);
    const averages = [figures, before].map((some) => (some ? formatMeasure(measure, some.avg, units) : ''));
    const extremes = [figures.min, figures.max].map((value) => (days.length > 1 ? measure.format(value) : ''));
    const label = measure.name === measure.label ? name : measure.label;
    return { label, name, cells: [...averages, ...extremes], phrases: [null, describeBefore({ before }, measure)] };
  });
  const days = measures.map(({ key }) => trends[key].before?.days).find(Boolean);
  const each = kind === 'night' ? 'night' : 'day';
  const columns = ['average', `the ${days === 1 ? 'day' : `${days} days`} before`, `lowest ${each}`, `highest ${each}`];
  const filled = (cells) => cells.filter((_, place) => rows.some((row) => row.cells[place]));
  const table = { columns: filled(columns), rows: rows.map((row) => ({ ...row, cells: filled(row.cells) })) };
  return { heading: plural(count, nounOfKind(kind)), figures: lowestOf(range), table };
}

/**
 * The readings whose average, as it is shown, is outside a limit. Distances in different units cannot be compared, so
 * the measures take turns to name their furthest, and many of one never crowd out another.
 */
function readingsOutside({ kind, entries, measures, limits, units }) {
  if (kind !== 'reading') return [];
  const passes = measures.flatMap((measure) => {
    const limit = limits[measure.key];
    const outside = entries.flatMap((reading) => {
      if (!limit || !reading.summary[measure.key]) return [];
      const value = Number(measure.format(measure.valueIn(reading)));
      const side = sidePassed(limit, value);
      if (!side) return [];
      const words = `${measure.label} ${formatMeasure(measure, value, units)}, ${SIDE_WORD[side]} ${limit[side]}`;
      return { reading, words, distance: Math.abs(value - limit[side]) };
    });
    return outside.sort((a, b) => b.distance - a.distance).map((pass, rank) => ({ ...pass, rank }));
  });
  if (passes.length === 0) return [];

  const ranked = new Set(passes.sort((a, b) => a.rank - b.rank).map(({ reading }) => reading));
  const lines = [...ranked].slice(0, MOST_OUTSIDE).map((reading) => {
    const words = passes.flatMap((pass) => (pass.reading === reading ? pass.words : []));
    return `${startInWords(reading)}: ${words.join('; ')}`;
  });
  if (ranked.size > MOST_OUTSIDE) lines.push(`And ${ranked.size - MOST_OUTSIDE} more, no further outside than these.`);
  return { heading: `${plural(ranked.size, 'reading')} with an average outside a limit`, lines };
}

function findingsOf({ kind, limits, findings, units }) {
  const lines = [
    ...findings.found.map((one) => `${describeFinding(one, limits, units)}: ${describeCounts(one, kind)}.`),
    ...describeOtherTags(findings),
  ];
  return lines.length > 0 ? { heading: `Findings for ${pluralOfKind(kind)}`, lines } : [];
}

/** The reader is always told that there is a filter, but its tag is named only if the user ticked Tags. */
function selectionInWords({ tag, ranges }, shown, withTags) {
  const isEveryKind = shown.length === ranges.length;
  if (isEveryKind && !tag) return null;
  const kinds = isEveryKind ? 'sessions' : listed(shown.map(({ kind }) => pluralOfKind(kind)));
  const tagged = tag && (withTags ? `tagged ${isolate(tag)}` : 'that have a certain tag');
  return `A selection: only ${[kinds, tagged].filter(Boolean).join(' ')}.`;
}

/** The chart that Trends was showing, and the kind's first. Nights also get the lowest SpO2 and the time below. */
function chartsInView(range, measureKey) {
  const wanted = new Set([MEASURE[measureKey], range.measures[0], ...NIGHT_SUMMARY]);
  return among(range, [...wanted]).map((measure) => chartOfTrend(range, measure));
}

/** See report.js. The subject's `sessions` are those of the chosen kinds. */
export function rangeReport(subject, { withTags }) {
  const { dates, sessions, drawnNights, measureKey, units } = subject;
  const shown = subject.ranges
    .filter(({ kind }) => sessions.some((session) => session.kind === kind))
    .map((range) => ({ ...range, units, drawnNights }));
  const trimmedCount = sessions.filter(({ isTrimmed }) => isTrimmed).length;
  const ofKinds = shown.flatMap((range) => [summaryOf(range), readingsOutside(range)].flat());
  const findings = withTags ? shown.flatMap(findingsOf) : [];
  return {
    title: 'Oximeter report',
    when: [datesInWords(dates)],
    facts: [],
    caveats: [
      selectionInWords(subject, shown, withTags),
      trimmedCount > 0 && `${plural(trimmedCount, 'session')} ${trimmedCount === 1 ? 'is' : 'are'} trimmed.`,
      'Each day counts equally in an average.',
    ],
    summaries: [...ofKinds, ...findings],
    charts: () => shown.flatMap((range) => chartsInView(range, measureKey)),
    printed: () => ({ opening: ofKinds, details: [...shown.flatMap(rangeDetails), ...findings] }),
    terms: shown.flatMap(({ measures }) => measures.map(({ key }) => key)),
  };
}
