/** As "SpO2: average 97.0%, min 97, max 97". */
function rowInWords({ label, cells }, columns) {
  const figures = cells.flatMap((cell, place) => (cell ? `${columns[place]} ${cell}`.trim() : []));
  return `${label}: ${figures.join(', ')}`;
}

const linesOf = ({ table, lines = [] }) => [
  ...(table?.rows ?? []).map((row) => rowInWords(row, table.columns)),
  ...lines,
];

/** What a report says before its figures. */
export const openingOf = ({ facts, caveats }) => [...facts.map(([label, text]) => `${label}: ${text}`), ...caveats];

/** A report as a message, with a subject for mail. */
export function textOf(report) {
  const { title, when, summaries, findings, footer } = report;
  const subject = [title, ...when].join(', ');
  const parts = [...summaries, ...findings].map((part) => [part.heading, ...linesOf(part)].filter(Boolean));
  const paragraphs = [[subject, ...openingOf(report)], ...parts, footer];
  return { subject, message: paragraphs.map((lines) => lines.join('\n')).join('\n\n') };
}
