// SVG paths. A stroke is a list of points, as x and y in turn.

// Turning a fraction into text is slow, and the same few thousand coordinates come up again and again.
const TEXTS = new Map();
function text(pixels) {
  const tenths = Math.round(pixels * 10);
  let known = TEXTS.get(tenths);
  if (known === undefined) TEXTS.set(tenths, (known = String(tenths / 10)));
  return known;
}

const pointAt = (points, at) => `${text(points[at])} ${text(points[at + 1])}`;

/** Each run as a stroke through each column's lowest and highest value, the nearer one first. */
export const strokesOf = (runs, toX, toY) =>
  runs.map((run) => {
    const points = [];
    let previous = run[0].highest;
    for (const { x, lowest, highest } of run) {
      const lowFirst = previous - lowest < highest - previous;
      const at = toX(x);
      previous = lowFirst ? highest : lowest;
      if (lowest !== highest) points.push(at, toY(lowFirst ? lowest : highest));
      points.push(at, toY(previous));
    }
    return points;
  });

export function linePath(strokes) {
  let path = '';
  for (const points of strokes) {
    path += `M${pointAt(points, 0)}`;
    for (let at = 2; at < points.length; at += 2) {
      path += points[at] === points[at - 2] ? `V${text(points[at + 1])}` : `L${pointAt(points, at)}`;
    }
  }
  return path;
}

/** A dot for each point of the strokes, when drawn with a round cap. */
export function dotsPath(strokes) {
  let path = '';
  for (const points of strokes) {
    for (let at = 0; at < points.length; at += 2) path += `M${pointAt(points, at)}h0.01`;
  }
  return path;
}

/** The parts of the strokes that lie past a limit. */
export function pathPast(strokes, { y: edge, side }) {
  const direction = side === 'low' ? 1 : -1;
  let path = '';
  for (const points of strokes) {
    let wasPast = false;
    for (let at = 0; at < points.length; at += 2) {
      const isPast = (points[at + 1] - edge) * direction > 0;
      if (at > 0 && isPast !== wasPast) {
        const share = (edge - points[at - 1]) / (points[at + 1] - points[at - 1]);
        path += `${isPast ? 'M' : 'L'}${text(points[at - 2] + share * (points[at] - points[at - 2]))} ${edge}`;
      }
      if (isPast) path += at === 0 ? `M${pointAt(points, 0)}h0.01` : `L${pointAt(points, at)}`;
      wasPast = isPast;
    }
  }
  return path;
}

export const boxPath = (left, right, top, bottom) => `M${text(left)} ${top}H${text(right)}V${bottom}H${text(left)}Z`;
