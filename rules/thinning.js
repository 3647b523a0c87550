// A chart's line is thinned to columns. The array holds each column's lowest and highest value in turn, so that a
// short dip always shows; an empty column holds nothing or null.

export const MAX_COLUMNS = 320;

export function widenColumn(columns, index, lowest, highest) {
  const at = index * 2;
  if (columns[at] == null || lowest < columns[at]) columns[at] = lowest;
  if (columns[at + 1] == null || highest > columns[at + 1]) columns[at + 1] = highest;
}

export function halveColumns(columns) {
  const merged = [];
  for (let at = 0; at < columns.length; at += 2) {
    if (columns[at] != null) widenColumn(merged, at >> 2, columns[at], columns[at + 1]);
  }
  return merged;
}
