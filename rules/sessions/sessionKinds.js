import { localDate, offsetAt } from '../text/time';

/** Rest, sleep and effort are never averaged, compared or drawn together. A session's `kind` is one of these keys. */
export const KINDS = {
  reading: { label: 'Reading', plural: 'Readings', icon: 'water-outline' },
  night: { label: 'Night', plural: 'Nights', icon: 'moon-outline' },
  workout: { label: 'Workout', plural: 'Workouts', icon: 'barbell-outline' },
  recovery: { label: 'Recovery test', plural: 'Recovery tests', icon: 'timer-outline' },
};

/** The user can call any session but a test one of these. */
export const CHOOSABLE_KINDS = ['reading', 'night', 'workout'];

export const kindLabel = ({ kind }) => KINDS[kind].label;

/** For the middle of a sentence. */
export const nounOfKind = (kind) => KINDS[kind].label.toLowerCase();
export const pluralOfKind = (kind) => KINDS[kind].plural.toLowerCase();

/** A session is long once it spans this, up to its last valid sample. */
export const LONG_SECONDS = 30 * 60;
export const FAST_PULSE = 120;

const HOUR = 3600;
const WORKOUT = { fromSeconds: 5 * 60, fastShare: 1 / 5 };
const NIGHT = { fromSeconds: 2 * HOUR, fromHour: 23, untilHour: 5 };

/**
 * Whether any of a session lies in the night's hours. It is shorter than they are, so checking its two ends is enough.
 */
function touchesNight(session, validSeconds) {
  return [0, validSeconds * 1000 - 1].some((elapsed) => {
    const at = session.startedAt + elapsed;
    const hour = new Date(at + offsetAt(session, at) * 60_000).getUTCHours();
    return hour >= NIGHT.fromHour || hour < NIGHT.untilHour;
  });
}

/** Takes a session's type and times, and what `summarise` gave for it. */
export function guessKind(session, { validSeconds, fastShare }) {
  if (session.type === 'recovery') return 'recovery';
  if (validSeconds >= NIGHT.fromSeconds) return 'night';
  if (validSeconds >= WORKOUT.fromSeconds && fastShare >= WORKOUT.fastShare) return 'workout';
  return validSeconds >= LONG_SECONDS && touchesNight(session, validSeconds) ? 'night' : 'reading';
}

/** A long session belongs to the date on which it ended, so that nights begun at 00:30 and 23:30 are not one day. */
export function sessionDate(session, { seconds, validSeconds }) {
  const at = session.startedAt + (validSeconds >= LONG_SECONDS ? seconds * 1000 : 0);
  return localDate(at, offsetAt(session, at));
}
