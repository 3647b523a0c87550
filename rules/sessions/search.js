import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { asRead } from '../text/typedInput';
import { STANDARD_TAGS } from './tags';

export const SEARCH_PAUSE_MS = 200;

// The accents of Latin, Greek and Cyrillic letters, which people leave out when they search.
const ACCENTS = /[\u0300-\u036f]/g;
// The last three are typed for an apostrophe, though Unicode does not call them punctuation.
const PUNCTUATION = /[\p{P}ʼ´`]/gu;
const WORD_BREAK = /[\s\p{Pd}/]/u;
const CHARACTERS_BEFORE_MATCH = 12;

/** A text in the form in which it is searched, and searched for. */
const searchable = (text) => asRead(text.replace(PUNCTUATION, '')).replace(ACCENTS, '');

/** A session is found if each of these is somewhere in its note or its tags. */
export const searchTerms = (text) => [...new Set((text ?? '').split(WORD_BREAK).map(searchable))].filter(Boolean);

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

/** A note from just before the first of `terms` in it, or null if it has none of them. */
export function excerptOf(note, terms) {
  if (!terms.some((term) => searchable(note).includes(term))) return null;
  const characters = [...splitGraphemes(note.replace(/\s+/g, ' '))];
  const forms = characters.map((character) => (character === ' ' ? character : searchable(character)));
  let before = Math.min(...terms.map((term) => forms.join('').indexOf(term)).filter((at) => at >= 0));
  const from = forms.findIndex((form) => (before -= form.length) < 0) - CHARACTERS_BEFORE_MATCH;
  if (from <= 0) return characters.join('');
  // It starts at a word, in a script that has spaces.
  const space = characters.slice(from, from + CHARACTERS_BEFORE_MATCH).indexOf(' ');
  return `…${characters.slice(from + space + 1).join('')}`;
}
