import { formatMoment } from '../charts/ticks';
import { formatDateRange, formatDuration, formatTime, offsetAt } from '../text/time';

/** A session's `dates` and `times`, as the phone's clock read at each end, and the `duration` that passed. */
export function describeWhen(session) {
  const [start, end] = [session.startedAt, session.endedAt].map((at) => [at, offsetAt(session, at)]);
  const times = session.seconds <= 60 ? formatTime(...start) : `${formatTime(...start)} – ${formatTime(...end)}`;
  return { dates: formatDateRange(start, end), times, duration: formatDuration(session.seconds) };
}

/** What a reader should know before trusting a session's figures. Empty if there is nothing. */
export function describeCaveats({ isTrimmed, recordedSeconds, source, validCount, seconds }) {
  return [
    isTrimmed && `Trimmed by ${formatDuration(recordedSeconds - seconds)}.`,
    source && `Imported from ${source}.`,
    validCount < seconds && `Good signal for ${formatShare(validCount, seconds)} of the time.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Rounding must not turn "nearly all" into all, nor "a little" into none. */
export function formatShare(part, whole) {
  const percent = (part * 100) / whole;
  return `${percent > 0 && percent < 1 ? 'under 1' : Math.floor(percent)}%`;
}

export const describePart = (session, { from, to }) => `${formatMoment(session, from)} – ${formatMoment(session, to)}`;

/** Names the parts of a session's track that are damaged. Empty if there are none. */
export function describeDamage(session, { damaged }) {
  const parts = damaged.map((part) => describePart(session, part)).join(' and ');
  return parts && `The samples of ${parts} are damaged, and are left as a gap.`;
}
