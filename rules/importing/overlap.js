import { millisecondsInDay } from 'date-fns/constants';

const endOf = ({ startedAt, seconds }) => startedAt + seconds * 1000;

function daysOf(span) {
  const first = Math.floor(span.startedAt / millisecondsInDay);
  return Array.from({ length: Math.floor(endOf(span) / millisecondsInDay) - first + 1 }, (_, later) => first + later);
}

function coveredMs(span, others) {
  let [covered, upTo] = [0, span.startedAt];
  for (const other of others.sort((a, b) => a.startedAt - b.startedAt)) {
    const [from, to] = [Math.max(upTo, other.startedAt), Math.min(endOf(span), endOf(other))];
    if (to > from) [covered, upTo] = [covered + to - from, to];
  }
  return covered;
}

/**
 * Those of the `found` sessions that are at most half covered by the `stored` ones, or by others that are kept. Each is
 * `{ startedAt, seconds }`. The longest are judged first, so that a whole night wins over a part of it.
 */
export function withoutCovered(found, stored) {
  const byDay = new Map();
  function take(span) {
    for (const day of daysOf(span)) byDay.set(day, [...(byDay.get(day) ?? []), span]);
  }
  stored.forEach(take);

  const kept = new Set();
  for (const span of [...found].sort((a, b) => b.seconds - a.seconds)) {
    const near = daysOf(span).flatMap((day) => byDay.get(day) ?? []);
    if (coveredMs(span, near) > (span.seconds * 1000) / 2) continue;
    take(span);
    kept.add(span);
  }
  return found.filter((span) => kept.has(span));
}
