import { READING_LIFETIME_MS } from '../samples/readings';

/** The time that the strip shows, and that one sheet holds. */
export const SHEET_MS = 4000;
/** A sheet goes on a little into the next, so that no seam shows between them. */
export const SHEET_OVERLAP_MS = 40;
/** A moving wave needs drawing no more often than this. */
export const DRAW_MS = 750;

// A point comes into view this long after it arrived, by when it has been drawn.
const LEAD_MS = DRAW_MS + 200;
// The wave starts afresh when it is this far off schedule: behind after a gap, or ahead after a backlog.
const ASTRAY_MS = 2000;
const RATE_KNOWN_MS = 500;
const RATE_MEMORY_MS = 5000;
const RATE = { least: 2, most: 200, beforeKnown: 50 };
// A nearly flat wave stays nearly flat: its noise is not blown up into a pulse.
const LEAST_SPAN = 8;

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

const sheetStart = (at) => Math.floor(at / SHEET_MS) * SHEET_MS;

/** The scale stays as it is while the wave fits it and fills most of it, so that a steady wave need not be redrawn. */
function fitScale(scale, levels) {
  const [low, high] = [Math.min(...levels), Math.max(...levels)];
  const span = 1.2 * Math.max(LEAST_SPAN, high - low);
  const holds = scale && low >= scale.low && high <= scale.low + scale.span && span > 0.7 * scale.span;
  return holds ? scale : { low: (low + high - span) / 2, span };
}

/**
 * Turns pleth points, which come in packets at no sure rate or scale, into a wave on sheets that pass at an even
 * speed, as on a chart recorder. Each point is given the time `at` which it comes into view.
 */
export function createPlethTrace() {
  let points, arrivals, total, scale;

  function clear() {
    points = [];
    arrivals = [];
    total = 0;
    scale = null;
  }

  const flowsUntil = () => (arrivals.at(-1)?.at ?? -Infinity) + READING_LIFETIME_MS;

  function pointsPerSecond() {
    const [first, last] = [arrivals[0], arrivals.at(-1)];
    if (last.at - first.at < RATE_KNOWN_MS) return RATE.beforeKnown;
    return clamp(((last.total - first.total) * 1000) / (last.at - first.at), RATE.least, RATE.most);
  }

  function push(packet, now) {
    const levels = packet.slice(-RATE.most).filter(Number.isFinite);
    if (levels.length === 0) return;
    const due = now + LEAD_MS;
    if (now >= flowsUntil() || Math.abs(due - points.at(-1).at) > ASTRAY_MS) clear();
    total += levels.length;
    arrivals.push({ at: now, total });
    while (now - arrivals[0].at > RATE_MEMORY_MS) arrivals.shift();

    let at = points.at(-1)?.at ?? due;
    // Points are spaced a little wider or closer until the wave is back on schedule.
    const step = (1000 / pointsPerSecond()) * clamp(1 + (due - at) / SHEET_MS, 0.8, 1.2);
    for (const level of levels) points.push({ at: (at += step), level });

    const oldest = sheetStart(now - SHEET_MS);
    if (points[1]?.at < oldest) points = points.filter((_, index) => !(points[index + 1]?.at < oldest));
  }

  function pathOf(from, width, height) {
    let path = '';
    points.forEach(({ at, level }, index) => {
      // One point beyond each edge carries the line up to that edge.
      if (points[index + 1]?.at < from || points[index - 1]?.at > from + SHEET_MS + SHEET_OVERLAP_MS) return;
      const y = height * (0.97 - (0.94 * (level - scale.low)) / scale.span);
      path += `${path ? ' ' : 'M'}${Math.round(((at - from) * width) / SHEET_MS)} ${Math.round(y)}`;
    });
    return path;
  }

  /**
   * The sheets that are in view or about to be; none when nothing is flowing. Each has the time `from` which it
   * comes into view, and an SVG `path` in whole units of a `width` by `height` box.
   */
  function sheets(now, width, height) {
    const shown = now < flowsUntil() ? points.filter(({ at }) => at > now - SHEET_MS) : [];
    if (shown.length === 0) return [];
    scale = fitScale(
      scale,
      shown.map(({ level }) => level),
    );
    const drawn = [];
    for (let from = sheetStart(shown[0].at); from <= shown.at(-1).at; from += SHEET_MS) {
      drawn.push({ from, path: pathOf(from, width, height) });
    }
    return drawn;
  }

  clear();
  return { push, sheets, flowsUntil, clear };
}
