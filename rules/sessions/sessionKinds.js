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
const DAY = 24 * HOUR;
const WORKOUT = { fromSeconds: 5 * 60, fastShare: 1 / 5 };

// Hours of the clock, each across midnight.
const DEAD_OF_NIGHT = { from: 23, until: 5 };
const BEDTIME = { from: 21, until: 8 };

/** Whether any of a session's first `seconds` lie within those hours. */
function touches(session, seconds, { from, until }) {
  // Counted in days that begin when the hours do.
  const [first, last] = [0, seconds * 1000 - 1].map((elapsed) => {
    const at = session.startedAt + elapsed;
    return at / 1000 + offsetAt(session, at) * 60 - from * HOUR;
  });
  const dayBegan = Math.floor(first / DAY) * DAY;
  return first < dayBegan + (24 - from + until) * HOUR || last >= dayBegan + DAY;
}

/** Takes a session's type and times, and what `summarise` gave for all that was recorded. */
export function guessKind(session, { validSeconds, fastShare }) {
  if (session.type === 'recovery') return 'recovery';
  const spans = (least, hours) => validSeconds >= least && (!hours || touches(session, validSeconds, hours));
  if (spans(WORKOUT.fromSeconds) && fastShare >= WORKOUT.fastShare && !spans(2 * HOUR, DEAD_OF_NIGHT)) return 'workout';
  return spans(4 * HOUR) || spans(2 * HOUR, BEDTIME) || spans(LONG_SECONDS, DEAD_OF_NIGHT) ? 'night' : 'reading';
}

/** Formats 1 to 3 took any two hours for a night. Such a guess is made again if the session lies by day. */
export const isGuessedAgain = (session) =>
  session.kind === 'night' && !session.isKindChosen && !touches(session, session.seconds, DEAD_OF_NIGHT);

/**
 * The date that a session belongs to: that on which it began, or for a long one, ended. A night's is the morning that it
 * leads to, so a part that ends after bedtime has the next date.
 */
export function sessionDate(session) {
  const { kind, startedAt, seconds, isLong } = session;
  const isNight = kind === 'night';
  const at = startedAt + (isLong || isNight ? seconds * 1000 : 0);
  return localDate(at + (isNight ? (24 - BEDTIME.from) * HOUR * 1000 : 0), offsetAt(session, at));
}
