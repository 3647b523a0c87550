// Sizes are in points, 72 to the inch.

const A4 = { name: 'A4', width: 595, height: 842 };
const LETTER = { name: 'Letter', width: 612, height: 792 };

export const PAPER_MARGIN = 40;

// The regions that use Letter, by Unicode's locale data.
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export const paperOf = (regionCode) => (LETTER_REGIONS.includes(regionCode) ? LETTER : A4);

/** A report's page with its paper's size and margins, for an engine that takes them from CSS. */
export function onPaper(html, { width, height }) {
  const pageNumber = `@bottom-center { content: counter(page) " of " counter(pages); font: 7pt sans-serif }`;
  const rule = `@page { size: ${width}pt ${height}pt; margin: ${PAPER_MARGIN}pt; ${pageNumber} }`;
  return html.replace('</style>', `${rule}</style>`);
}
