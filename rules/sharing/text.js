/** As "SpO2: average 97.0%, min 97, max 97". */
function rowInWords({ label, cells }, columns) {
  const figures = cells.flatMap((cell, place) => (cell ? `${columns[place]} ${cell}`.trim() : []));
  return `${label}: ${figures.join(', ')}`;
}

const linesOf = ({ table, lines = [] }) => [
  ...(table?.rows ?? []).map((row) => rowInWords(row, table.columns)),
  ...lines,
];

/** What an account says before its figures. */
export const openingOf = ({ facts, caveats }) => [...facts.map(([label, text]) => `${label}: ${text}`), ...caveats];

/** An account as a message, with a subject for mail. */
export function textOf(account) {
  const { title, when, summaries, findings, footer } = account;
  const subject = [title, ...when].join(', ');
  const parts = [...summaries, ...findings].map((part) => [part.heading, ...linesOf(part)].filter(Boolean));
  const paragraphs = [[subject, ...openingOf(account)], ...parts, footer];
  return { subject, message: paragraphs.map((lines) => lines.join('\n')).join('\n\n') };
}
