export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** As "A, B or C". */
export const listed = (items, last = 'and') =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} ${last} ${items.at(-1)}` : items[0];

const MONTHS = 'Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec';
const UNITS = 'h|min|s|bpm|br/min|/min|[kKMG]B|[AP]M';
const INNER_SPACE = new RegExp(`(\\d(?= (?:${UNITS}|${MONTHS})\\b)|\\b(?:h|min|${MONTHS})(?= \\d\\d?\\b)) `, 'g');

/** For text that wraps: no line breaks between a number and its unit or month, or within a duration. */
export const keepTogether = (text) => text.replace(INNER_SPACE, '$1\u00a0');
