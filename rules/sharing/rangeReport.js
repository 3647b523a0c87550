import { nounOfKind, pluralOfKind } from '../sessions/sessionKinds';
import { isolate } from '../text/textDirection';
import { listed, plural } from '../text/wording';
import { MEASURE, formatMeasure } from '../trends/measures';
import { datesInWords, describeChange, describeCounts, describeFinding, describeUnclear } from '../trends/trendWords';
import { rangeDetails } from './rangeDetails';
import { chartOfTrend, measureRow } from './reportParts';

function figureRow({ trends, limits }, measure, units) {
  const { figures, days, change } = trends[measure.key];
  const extremes = ['min', 'max'].map((end) => (days.length > 1 ? measure.format(figures[end]) : ''));
  const before = change ? formatMeasure(measure, change.before.avg, units) : '';
  return measureRow(measure, limits, [formatMeasure(measure, figures.avg, units), ...extremes, before]);
}

/** Measures that have changed come first. Those with the same wording share a line. */
function changeLines({ measures, trends, limits }, units) {
  const isClear = ({ key }) => Boolean(trends[key].change?.clear);
  const labels = new Map();
  for (const measure of [...measures].sort((a, b) => isClear(b) - isClear(a))) {
    const words = describeChange(trends[measure.key], measure, units);
    if (words) labels.set(words, [...(labels.get(words) ?? []), measureRow(measure, limits).label]);
  }
  return [...labels].map(([words, some]) =>
    some.length === measures.length ? `${words}.` : `${listed(some)}: ${words}.`,
  );
}

const summaryOf = (range, units) => ({
  heading: plural(range.count, nounOfKind(range.kind)),
  table: {
    columns: ['average', 'lowest day', 'highest day', 'range before'],
    rows: range.measures.map((measure) => figureRow(range, measure, units)),
  },
  lines: changeLines(range, units),
});

function findingsOf({ kind, limits, findings: { found, unclear } }) {
  const lines = [
    ...found.map((finding) => `${describeFinding(finding, limits)}: ${describeCounts(finding, kind)}.`),
    describeUnclear(unclear),
  ].filter(Boolean);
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

/**
 * The chart that Trends was showing, and the kind's first measure. Nights also get the lowest SpO2 and the time below.
 */
function chartsInView(range, measureKey, units) {
  const [first] = range.measures;
  const wanted = [MEASURE[measureKey], first, MEASURE.lowest, MEASURE.timeBelow];
  const measures = [...new Set(wanted)].filter((measure) => range.measures.includes(measure));
  return measures.map((measure) => chartOfTrend(range, measure, units));
}

/** See report.js. The subject's `sessions` are those of the chosen kinds. */
export function rangeReport(subject, { units, withTags }) {
  const { dates, sessions, measureKey } = subject;
  const shown = subject.ranges.filter(({ kind }) => sessions.some((session) => session.kind === kind));
  const trimmedCount = sessions.filter(({ isTrimmed }) => isTrimmed).length;
  return {
    title: 'Oximeter report',
    when: [datesInWords(dates)],
    facts: [],
    caveats: [
      selectionInWords(subject, shown, withTags),
      trimmedCount > 0 && `${plural(trimmedCount, 'session')} ${trimmedCount === 1 ? 'is' : 'are'} trimmed.`,
      'Each day counts equally in an average.',
    ],
    summaries: shown.map((range) => summaryOf(range, units)),
    findings: withTags ? shown.flatMap(findingsOf) : [],
    charts: () => shown.flatMap((range) => chartsInView(range, measureKey, units)),
    details: () => rangeDetails(subject, shown, units),
    terms: shown.flatMap(({ measures, trends }) =>
      measures.flatMap(({ key }) => [key, trends[key].change && 'before']),
    ),
  };
}
