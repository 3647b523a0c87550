import { READING_LIFETIME_MS } from './readings';

const WINDOW_SECONDS = 4;
const MAX_POINTS = 1024;
const RATE_MEMORY_MS = 5000;
const RATE_BEFORE_KNOWN = 50;

/**
 * Turns pleth points, which come in packets at no sure rate or scale, into a wave that scrolls evenly.
 * A playhead moves at the rate of arrival and stays about one packet behind the newest point.
 */
export function createPlethTrace() {
  let points, arrivals, total, playhead, drawnAt, scale;

  function clear() {
    points = new Float64Array(MAX_POINTS);
    arrivals = [];
    total = 0;
    playhead = 0;
    drawnAt = null;
    scale = null;
  }

  const isFlowing = (now) => arrivals.length > 0 && now - arrivals.at(-1).at < READING_LIFETIME_MS;

  function push(packet, now) {
    if (total > 0 && !isFlowing(now)) clear();
    for (const point of packet) points[total++ % MAX_POINTS] = point;
    arrivals.push({ at: now, total, size: packet.length });
    while (now - arrivals[0].at > RATE_MEMORY_MS || arrivals.length > MAX_POINTS) arrivals.shift();
  }

  function pointsPerSecond() {
    const [first, last] = [arrivals[0], arrivals.at(-1)];
    if (last.at - first.at < 900) return RATE_BEFORE_KNOWN;
    return Math.min(200, Math.max(2, ((last.total - first.total) * 1000) / (last.at - first.at)));
  }

  function advance(now, rate, seconds) {
    const newest = arrivals.at(-1);
    const target = total - newest.size + (rate * (now - newest.at - 200)) / 1000;
    const eased = playhead + rate * seconds + (target - playhead) * Math.min(1, seconds);
    const next = Math.abs(target - playhead) > rate * 2 || seconds > 0.5 ? target : eased;
    playhead = Math.min(total - 1, Math.max(playhead, next));
  }

  /** The scale widens at once, so that the wave never leaves the strip, and narrows slowly. */
  function rescale(first, last, seconds) {
    let low = Infinity;
    let high = -Infinity;
    for (let i = first; i <= last; i++) {
      const point = points[i % MAX_POINTS];
      if (point < low) low = point;
      if (point > high) high = point;
    }
    scale ??= { low, high };
    const ease = Math.min(1, seconds);
    scale.low = Math.min(low, scale.low + (low - scale.low) * ease);
    scale.high = Math.max(high, scale.high + (high - scale.high) * ease);
  }

  /** The wave as an SVG path in whole units of a `width` by `height` box; empty when nothing is flowing. */
  function path(now, width, height) {
    if (!isFlowing(now)) return '';
    const rate = pointsPerSecond();
    const seconds = (now - (drawnAt ?? now)) / 1000;
    drawnAt = now;
    advance(now, rate, seconds);

    const shown = rate * WINDOW_SECONDS;
    const first = Math.max(0, total - MAX_POINTS, Math.ceil(playhead - shown));
    const last = Math.floor(playhead);
    if (last <= first) return '';
    rescale(first, last, seconds);

    const middle = (scale.low + scale.high) / 2;
    // A nearly flat wave stays nearly flat: its noise is not blown up into a pulse.
    const gain = (height * 0.9) / Math.max(8, scale.high - scale.low);
    let drawn = 'M';
    for (let i = first; i <= last; i++) {
      const x = Math.round(width - ((playhead - i) * width) / shown);
      drawn += `${x} ${Math.round(height / 2 - (points[i % MAX_POINTS] - middle) * gain)} `;
    }
    return drawn;
  }

  clear();
  return { push, path, clear };
}
