// SVG text cannot be measured before it is drawn, so its width is judged from its characters, on the wide side.

const EM_WIDTHS = [
  [/[\u200e\u200f\u061c\u2068\u2069]/, 0],
  [/[\s.,:]/, 0.3],
  [/[mwMW]/, 0.98],
  [/[\da-z/-]/, 0.64],
  [/[\u0000-\u06ff]/, 0.76],
];
const WIDEST = 1.05;

export function textWidth(text, fontSize) {
  let ems = 0;
  for (const character of text) ems += EM_WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? WIDEST;
  return ems * fontSize;
}

/**
 * Puts each `{ at, label }` as near to its place as keeps it between `left` and `right`, as `middle`.
 * Gives null if two would then touch, or one cannot fit.
 */
export function placeLabels(labels, { left, right, fontSize }) {
  const placed = [];
  let free = left;
  for (const item of labels) {
    const half = textWidth(item.label, fontSize) / 2;
    const middle = Math.min(right - half, Math.max(left + half, item.at));
    if (middle - half < free - 1e-6) return null;
    free = middle + half + fontSize / 2;
    placed.push({ ...item, middle });
  }
  return placed;
}

/** The fullest of `tickSets` whose labels fit. */
export function fitTicks(tickSets, toX, room) {
  let sparsest = [];
  for (const tickSet of tickSets) {
    const ticks = tickSet().map(({ x, label }) => ({ at: toX(x), label }));
    if (ticks.length === 0) continue;
    const placed = placeLabels(ticks, room);
    if (placed) return placed;
    sparsest = ticks;
  }
  return placeLabels(sparsest.slice(-1), room) ?? [];
}
