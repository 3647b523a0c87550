// SVG paths through runs of points. A point is a column in pixels: `{ x, y }` of its mean, within the box
// `{ left, right, top, bottom }` that holds all its values.

// Turning a fraction into text is slow, and the same few thousand coordinates come up again and again.
const TEXTS = new Map();
function text(pixels) {
  const tenths = Math.round(pixels * 10);
  let known = TEXTS.get(tenths);
  if (known === undefined) TEXTS.set(tenths, (known = String(tenths / 10)));
  return known;
}

export const boxPath = (left, right, top, bottom) => `M${text(left)} ${top}H${text(right)}V${bottom}H${text(left)}Z`;

/** A dot for each point, when drawn with a round cap. */
export const dotsPath = (points) => points.map(({ x, y }) => `M${text(x)} ${text(y)}h0.01`).join('');

export function linePath(runs) {
  let path = '';
  for (const run of runs) run.forEach(({ x, y }, at) => (path += `${at === 0 ? 'M' : 'L'}${text(x)} ${text(y)}`));
  return path;
}

/** The outline of the points' boxes: along their tops, and back along their bottoms. */
export function bandPath(runs) {
  let path = '';
  for (const run of runs) {
    if (run.every(({ top, bottom }) => top === bottom)) continue;
    path += `M${text(run[0].left)} ${text(run[0].top)}`;
    for (let at = 1; at < run.length; at++) {
      if (run[at].top !== run[at - 1].top) path += `H${text(run[at].left)}V${text(run[at].top)}`;
    }
    for (let at = run.length - 1; at >= 0; at--) {
      if (run[at].bottom !== run[at + 1]?.bottom) path += `H${text(run[at].right)}V${text(run[at].bottom)}`;
    }
    path += `H${text(run[0].left)}Z`;
  }
  return path;
}

/** What lies past the `limits`: those parts of the `line` and the `band`, and `dots` at each part's furthest value. */
export function outsidePaths(runs, limits) {
  let [line, band] = ['', ''];
  const furthest = [];
  for (const { y: edge, side } of limits) {
    const [direction, outer, inner] = side === 'low' ? [1, 'bottom', 'top'] : [-1, 'top', 'bottom'];
    const isPast = (y, other = edge) => (y - other) * direction > 0;
    const crossing = (a, b) => `${text(a.x + ((edge - a.y) / (b.y - a.y)) * (b.x - a.x))} ${edge}`;

    for (const run of runs) {
      run.forEach((point, at) => {
        const { x, y, [outer]: tip } = point;
        if (!isPast(tip)) return;
        const [before, after] = [run[at - 1], run[at + 1]];
        if (!before || !isPast(before[outer])) furthest.push({ x, y: tip });
        else if (isPast(tip, furthest.at(-1).y)) Object.assign(furthest.at(-1), { x, y: tip });

        const base = isPast(point[inner]) ? point[inner] : edge;
        if (base !== tip) band += boxPath(point.left, point.right, base, tip);

        if (!isPast(y)) return;
        if (!before) line += dotsPath([point]);
        else line += `${isPast(before.y) ? '' : `M${crossing(before, point)}`}L${text(x)} ${text(y)}`;
        if (after && !isPast(after.y)) line += `L${crossing(point, after)}`;
      });
    }
  }
  return { line, band, dots: dotsPath(furthest) };
}
