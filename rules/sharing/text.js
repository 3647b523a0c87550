/** As "Lowest SpO2: 84% (usual 88%), at 2:01:00 AM". */
export const figureInWords = ({ label, value, usual, when }) =>
  `${label}: ${value}${usual ? ` (${usual})` : ''}${when ? `, ${when}` : ''}`;

/** As "SpO2: average 97.0%, min 97, max 97". */
function rowInWords({ label, cells, phrases = [] }, columns) {
  const figures = cells.flatMap((cell, place) => (cell ? (phrases[place] ?? `${columns[place]} ${cell}`) : []));
  return `${label}: ${figures.join(', ')}`;
}

const linesOf = ({ heading = [], figures = [], table, lines = [] }) =>
  [heading, figures.map(figureInWords), table?.rows.map((row) => rowInWords(row, table.columns)) ?? [], lines].flat();

/** What a report says before its figures. */
export const openingOf = ({ facts, caveats }) => [...facts.map(([label, text]) => `${label}: ${text}`), ...caveats];

/** A report as a message, with a subject for mail. */
export function textOf(report) {
  const { title, when, summaries, footer } = report;
  const subject = [title, ...when].join(', ');
  const paragraphs = [[subject, ...openingOf(report)], ...summaries.map(linesOf), footer];
  return { subject, message: paragraphs.map((lines) => lines.join('\n')).join('\n\n') };
}
