import { asRead, cleanName, isBlank, lengthProblem } from '../text/typedInput';

export const STANDARD_TAGS = ['Morning', 'After exercise', 'Poor sleep', 'Stress', 'Caffeine', 'Alcohol', 'Unwell'];

export const TAG_LIMIT = 24;
export const OWN_TAG_COUNT = 100;

// This many tags, with the More and Note chips after them, fill two lines on a small phone.
const FEW = { tags: 4, characters: 32 };

export const cleanTag = (text) => cleanName(text).replace(/\s+/g, ' ').normalize('NFC');

export const isStandardTag = (name) => STANDARD_TAGS.includes(name);

/**
 * The one of `tags` that a reader would take for `name`, whatever its case and spacing. Tags from 2.0 can read alike.
 */
export const findTag = (tags, name) => (tags.includes(name) ? name : tags.find((tag) => asRead(tag) === asRead(name)));

/** Why `text` cannot stand beside the tags in `others`, or null. */
export function tagProblem(text, others = []) {
  const name = cleanTag(text);
  if (isBlank(name)) return 'Enter a name for the tag.';
  const twin = findTag(others, name);
  return twin ? `There is already a tag called “${twin}”.` : lengthProblem('tag', name, TAG_LIMIT);
}

const rank = (name) => (isStandardTag(name) ? STANDARD_TAGS.indexOf(name) : STANDARD_TAGS.length);

/** The standard tags in their order, then the profile's own by name. */
const inTagOrder = (a, b) => rank(a) - rank(b) || a.localeCompare(b);

export const sortTags = (names) => [...names].sort(inTagOrder);

/** As many of the first of `names` as a result has room for. */
export function firstFewTags(names) {
  let room = FEW.characters;
  return names.slice(0, FEW.tags).filter((name, place) => (room -= name.length) >= 0 || place === 0);
}
