import { sortTags } from '../sessions/tags';
import { MEASURE } from './measures';
import { nearDayComparer } from './nearDays';
import { criticalT } from './statistics';

/** The chance of a false finding that one look at a range is allowed. It is divided among that look's comparisons. */
const CHANCE_OF_A_LOOK = 0.05;
const CHANCE_OUTSIDE_LIKELY = 0.05;

/**
 * Takes the `days`, `tags` and each measure's `values` of a range's sessions, in time order. Yields each `tag` with each
 * `measure`, and what `nearDayComparer` gives for them if there are enough occasions.
 */
export function* compareTags({ days, tags, values }) {
  const marks = new Map();
  tags.forEach((names, place) => {
    for (const tag of names) {
      if (!marks.has(tag)) marks.set(tag, new Uint8Array(days.length));
      marks.get(tag)[place] = 1;
    }
  });
  for (const key in values) {
    const compare = nearDayComparer(days, values[key], MEASURE[key].minSpread);
    for (const [tag, hasTag] of marks) yield { tag, measure: MEASURE[key], ...compare(hasTag) };
  }
}

/**
 * `found` has each difference that is too large for chance, strongest first, with its likely range from `low` to `high`.
 * The other tags were either `compared`, or have `tooFew` occasions. With `onlyTag`, the other tags' comparisons still
 * count as tried, so that choosing a tag cannot create a finding.
 */
export function findingsAmong(comparisons, onlyTag) {
  const tried = comparisons.filter(({ error }) => error);
  const isAsked = ({ tag }) => !onlyTag || tag === onlyTag;
  const strengthOf = ({ difference, error }) => Math.abs(difference) / error;
  const found = tried
    .filter((one) => isAsked(one) && strengthOf(one) > criticalT(CHANCE_OF_A_LOOK / tried.length, one.freedom))
    .sort((a, b) => strengthOf(b) - strengthOf(a))
    .map(({ error, freedom, ...finding }) => {
      const margin = criticalT(CHANCE_OUTSIDE_LIKELY, freedom) * error;
      return { ...finding, low: finding.difference - margin, high: finding.difference + margin };
    });

  const tagsOf = (some) => new Set(some.filter(isAsked).map(({ tag }) => tag));
  const tagsBeyond = (some, known) => sortTags(tagsOf(some)).filter((tag) => !known.has(tag));
  return { found, compared: tagsBeyond(tried, tagsOf(found)), tooFew: tagsBeyond(comparisons, tagsOf(tried)) };
}
