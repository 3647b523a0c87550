import { passableLimits } from '../charts/valueScale';
import { PARAMETERS, formatValue, withUnit } from '../parameters';
import { isolate } from '../text/textDirection';
import { listed } from '../text/wording';
import { rangeReport } from './rangeReport';
import { sessionReport } from './sessionReport';

// A *report* is all that is shared, in words, before it takes the form of a text, an image or a printed page:
//   title, when    what it is, and a line or two of dates and times
//   facts          each a label and its text
//   caveats        what a reader should know before trusting the figures
//   summaries      the parts that every form has
//   charts()       the few charts that the image has room for
//   printed(room)  the parts on paper: the `opening`, and the `details` that follow the footer. `room` is the height that
//                  a session's charts may take of its first page
//   terms          the keys of the measures that it gives
//   footer         sentences that close it
// A *part* may have a `heading`, `figures` that lead it, each `{ label, value, usual, when }`, a `table` and `lines`.
// On paper it may also have a `subheading`, `charts`, `rows` of parts that stand side by side, and `startsPage`.
// A table is `{ corner, columns, rows }`, with `isList` if its rows are sessions. A row is `{ label, name, cells }`,
// where `name` is the label in full. It may have a share to draw as a `bar`, and `phrases` that word its cells in a text.

const distinct = (names) => [...new Set(names)].filter(Boolean);

function sensorsInWords({ sessions, products }) {
  const names = sessions.filter(({ source }) => !source).map(({ deviceId }) => products[deviceId]);
  const unknown = names.some(Boolean) ? 'one that is not known' : 'not known';
  return listed(distinct([...names, names.includes(undefined) && unknown]));
}

function limitInWords(parameter, { limits, units }) {
  const sides = passableLimits(parameter, limits[parameter.key]);
  if (sides.length === 0) return [];
  const values = withUnit(sides.map(({ value }) => formatValue(parameter, value)).join(' to '), parameter, units);
  const only = sides.length === 1 && { low: 'at least', high: 'at most' }[sides[0].side];
  return [parameter.label, only, values].filter(Boolean).join(' ');
}

/**
 * The report of a `subject` of the share store, which is given its `units` and only the chosen `sessions`. `choices` has
 * `demo`, the `name` if the user ticked it, and `withTags` and `withNote`.
 */
export function reportOf(subject, choices) {
  const { name, demo } = choices;
  const own = (subject.session ? sessionReport : rangeReport)(subject, choices);
  const given = PARAMETERS.filter(({ key }) => own.terms.includes(key));
  const sources = listed(distinct(subject.sessions.map(({ source }) => source)));
  const facts = [
    ['Name', name && isolate(name)],
    ['Sensor', sensorsInWords(subject)],
    ['Source', sources && `imported from ${sources}`],
    ['Limits', given.flatMap((parameter) => limitInWords(parameter, subject)).join(', ')],
    ...own.facts,
  ];
  return {
    ...own,
    facts: facts.filter(([, text]) => text),
    caveats: own.caveats.filter(Boolean),
    footer: [demo && 'Demo data, not from a real sensor.', 'For wellness use, not for diagnosis.'].filter(Boolean),
  };
}
