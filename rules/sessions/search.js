import { asRead } from '../text/typedInput';
import { STANDARD_TAGS } from './tags';

// The accents of Latin, Greek and Cyrillic letters, which people leave out when they search.
const ACCENTS = /[\u0300-\u036f]/g;
const WORDS_BEFORE_MATCH = 2;

/** A text in the form in which it is searched, and searched for. */
const searchable = (text) => asRead(text).replace(ACCENTS, '');

/** A session is found if each of these is somewhere in its note or its tags. */
export const searchTerms = (text) => [...new Set(searchable(text ?? '').split(' '))].filter(Boolean);

/**
 * Gives a function from a term to the `keys` of the sessions whose note holds it, and the `tags` that do. This is not
 * left to SQLite, which knows the letter case of English only.
 */
export function createSearch({ notes, ownTags }) {
  const texts = notes.map(([key, note]) => ({ key, text: searchable(note) }));
  return (term) => ({
    keys: texts.filter(({ text }) => text.includes(term)).map(({ key }) => key),
    tags: [...STANDARD_TAGS, ...ownTags].filter((tag) => searchable(tag).includes(term)),
  });
}

/** A note on one line: its first, or the part that leads up to the first of `terms` in it. */
export function noteExcerpt(note, terms) {
  const words = terms.length > 0 ? note.split(/\s+/) : [];
  const found = words.findIndex((word) => terms.some((term) => searchable(word).includes(term)));
  if (found < 0) return note.split(/[\r\n]/, 1)[0];
  const from = Math.max(0, found - WORDS_BEFORE_MATCH);
  return `${from > 0 ? '…' : ''}${words.slice(from).join(' ')}`;
}
