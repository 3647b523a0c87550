// SVG paths. A stroke is a list of points, as x and y in turn.

const tenths = (value) => Math.round(value * 10) / 10;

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
    path += `M${points[0]} ${points[1]}`;
    for (let at = 2; at < points.length; at += 2) {
      path += points[at] === points[at - 2] ? `V${points[at + 1]}` : `L${points[at]} ${points[at + 1]}`;
    }
  }
  return path;
}

/** A dot for each point of the strokes, when drawn with a round cap. */
export function dotsPath(strokes) {
  let path = '';
  for (const points of strokes) {
    for (let at = 0; at < points.length; at += 2) path += `M${points[at]} ${points[at + 1]}h0.01`;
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
        path += `${isPast ? 'M' : 'L'}${tenths(points[at - 2] + share * (points[at] - points[at - 2]))} ${edge}`;
      }
      if (isPast) path += at === 0 ? `M${points[0]} ${points[1]}h0.01` : `L${points[at]} ${points[at + 1]}`;
      wasPast = isPast;
    }
  }
  return path;
}

export const boxPath = (left, right, top, bottom) =>
  `M${tenths(left)} ${top}H${tenths(right)}V${bottom}H${tenths(left)}Z`;
