import { secondsInDay } from 'date-fns/constants';
import { groupBy } from '../groupBy';
import { MIN_VALID_SAMPLES } from '../samples/readings';
import { isValidAt, sliceTrack } from '../samples/track';
import { keepablePart } from '../sessions/trim';
import { offsetAt } from '../text/time';

export const SHORTEST_REMAINDER_SECONDS = 5 * 60;
// A recording and the test that followed it can share this many seconds, and neither is then a remainder.
const SEAM_SECONDS = 2;

// In whole seconds, as our own CSV writes them.
const startOf = ({ startedAt }) => Math.floor(startedAt / 1000);
const startDay = (span) => Math.floor(startOf(span) / secondsInDay);

export function hasEnoughSamples({ track }) {
  let count = 0;
  return track.flags.some((_, second) => isValidAt(track, second) && ++count === MIN_VALID_SAMPLES);
}

/** A part of a session, cut as a trim would cut it. */
function cutOut(session, wanted) {
  const { track, clockChange } = session;
  const { from, to } = keepablePart(track, wanted);
  const [startedAt, endedAt] = [from, to].map((second) => session.startedAt + second * 1000);
  return {
    startedAt,
    seconds: to - from,
    utcOffset: offsetAt(session, startedAt),
    clockChange: clockChange?.at > startedAt && clockChange.at <= endedAt ? clockChange : null,
    track: sliceTrack(track, from, to),
  };
}

/**
 * Gives a function from a session to its `parts` that are worth adding, in time that is spanned neither by the `stored`
 * sessions, each `{ startedAt, seconds }`, nor by a part that it gave before. It also counts what is `leftOut`.
 */
export function createOverlapFilter(stored) {
  const byDay = groupBy(stored, startDay);

  return (session) => {
    // No session is longer than a day.
    const near = [-1, 0, 1].flatMap((away) => byDay.get(startDay(session) + away) ?? []);
    const free = [];
    let from = 0;
    for (const other of near.sort((a, b) => a.startedAt - b.startedAt)) {
      const to = Math.min(startOf(other) - startOf(session), session.seconds);
      if (to > from) free.push(cutOut(session, { from, to }));
      from = Math.max(from, to + other.seconds);
    }
    if (from < session.seconds) free.push(cutOut(session, { from, to: session.seconds }));

    const shortest = Math.min(SHORTEST_REMAINDER_SECONDS, session.seconds - SEAM_SECONDS);
    const remainders = free.filter(hasEnoughSamples);
    const parts = remainders.filter(({ seconds }) => seconds >= shortest);
    for (const { track, ...span } of parts) byDay.set(startDay(span), [...(byDay.get(startDay(span)) ?? []), span]);
    if (remainders.length === 0) return { parts, leftOut: { coveredSessions: 1 } };
    const cutSessions = remainders[0].seconds < session.seconds ? 1 : 0;
    return { parts, leftOut: { cutSessions, shortRemainders: remainders.length - parts.length } };
  };
}
