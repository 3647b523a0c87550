export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** As "A, B or C". */
export const listed = (items, last = 'and') =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} ${last} ${items.at(-1)}` : items[0];

/** For text that wraps: no line breaks between a number and its unit. */
export const keepUnits = (text) => text.replace(/(\d) (?=(?:h|min|s|bpm|br\/min|\/min|[kKMG]B)\b)/g, '$1\u00a0');
