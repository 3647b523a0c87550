import { passableLimits } from '../charts/valueScale';
import { PARAMETERS, formatValue, withUnit } from '../parameters';
import { isolate } from '../text/textDirection';
import { listed } from '../text/wording';
import { rangeReport } from './rangeReport';
import { sessionReport } from './sessionReport';

// A *report* is all that is shared, in words, before it takes the form of a text, an image or a printed page:
//   title, when   what it is, and a line or two of dates and times
//   facts         each a label and its text
//   caveats       what a reader should know before trusting the figures
//   summaries     parts with the main figures, one for each kind
//   findings      parts about tags
//   charts()      the few charts that the image has room for
//   details()     parts that only the printed report has room for
//   isOnePage     whether those follow on the first page
//   terms         the keys of the measures that it gives, and 'before' if it has a range before
//   footer        sentences that close it
// A *part* may have a `heading` or a `subheading`, a `table`, `lines`, `charts`, and a table to print as an `aside`.
// A table is `{ corner, columns, rows }`, with `isList` if its rows are sessions. A row is `{ label, name, cells }`,
// where `name` is the label in full, and may have a share to draw as a `bar`.

function sensorsInWords(sessions, products) {
  const names = sessions.map(({ source, deviceId }) => (source ? `imported from ${source}` : products[deviceId]));
  const known = [...new Set(names)].filter(Boolean);
  if (known.length === 0) return 'not known';
  return listed(names.includes(undefined) ? [...known, 'one that is not known'] : known);
}

function limitInWords(parameter, limit, units) {
  const sides = passableLimits(parameter, limit);
  if (sides.length === 0) return [];
  const values = withUnit(sides.map(({ value }) => formatValue(parameter, value)).join(' to '), parameter, units);
  const only = sides.length === 1 && { low: 'at least', high: 'at most' }[sides[0].side];
  return [parameter.label, only, values].filter(Boolean).join(' ');
}

/** The sessions of a subject that `choices` leave in. */
export const chosenSessions = ({ sessions }, { kinds }) =>
  kinds ? sessions.filter(({ kind }) => kinds.includes(kind)) : sessions;

/**
 * The report of a `subject` of the share store. `choices` has `units` and `demo`, a range's `kinds`, the `name` if the
 * user ticked it, and `withTags` and `withNote`.
 */
export function reportOf(subject, choices) {
  const { name, units, demo } = choices;
  const sessions = chosenSessions(subject, choices);
  const own = subject.session ? sessionReport(subject, choices) : rangeReport({ ...subject, sessions }, choices);
  const given = PARAMETERS.filter(({ key }) => own.terms.includes(key));
  const facts = [
    ['Name', name && isolate(name)],
    ['Sensor', sensorsInWords(sessions, subject.products)],
    ['Limits', given.flatMap((parameter) => limitInWords(parameter, subject.limits[parameter.key], units)).join(', ')],
    ...own.facts,
  ];
  return {
    ...own,
    facts: facts.filter(([, text]) => text),
    caveats: own.caveats.filter(Boolean),
    footer: [demo && 'Demo data, not from a real sensor.', 'For wellness use, not for diagnosis.'].filter(Boolean),
  };
}
