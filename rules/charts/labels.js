// SVG text cannot be measured before it is drawn, so its width is judged from its characters, on the wide side.

const EM_WIDTHS = [
  [/[\u200e\u200f\u061c\u2068\u2069]/, 0],
  [/[\s.,:]/, 0.3],
  [/[mwMW@%]/, 1.02],
  [/[\da-z/-]/, 0.64],
  [/[\u0000-\u007f]/, 0.76],
  [/\p{Extended_Pictographic}/u, 1.6],
  [/\p{Lu}/u, 1],
  [/[\u0080-\u06ff]/, 0.76],
  // The scripts of southern India, from Tamil to Malayalam.
  [/[\u0b80-\u0d7f]/, 1.35],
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

/** Those of `ticks` that can be read only once the chart is moved: they lie wholly outside `room`. */
function ticksOutOfSight(ticks, { left, right, fontSize }) {
  const isOutside = ({ at, label }) => Math.max(left - at, at - right) > (textWidth(label, fontSize) + fontSize) / 2;
  return ticks.filter(isOutside).map((tick) => ({ ...tick, middle: tick.at }));
}

/** Picks the tick set with the most labels that still fit. */
export function fitTicks({ tickSets, first, last }, toX, room) {
  let sparsest = [];
  for (const tickSet of tickSets) {
    const ticks = tickSet().map(({ x, label }) => ({ x, at: toX(x), label }));
    const shown = ticks.filter(({ x }) => x >= first && x <= last);
    if (shown.length === 0) continue;
    const placed = placeLabels(shown, room);
    if (placed) return [...placed, ...ticksOutOfSight(ticks, room)];
    sparsest = shown;
  }
  return placeLabels(sparsest.slice(-1), room) ?? [];
}
