import { localDate } from './time';

/** A session is long once it spans this, up to its last valid sample. */
export const LONG_SECONDS = 30 * 60;

const KIND_LABELS = { short: 'Spot reading', long: 'Long recording', recovery: 'Recovery test' };

/** 'short', 'long' or 'recovery'. The stored type of the first two is 'spot'. */
export const kindOf = ({ type, isLong }) => (type === 'recovery' ? type : isLong ? 'long' : 'short');

export const kindLabel = (session) => KIND_LABELS[kindOf(session)];

/** A long session belongs to the date on which it ended, so that nights begun at 00:30 and 23:30 are not one day. */
export const dateOf = ({ startedAt, utcOffset, seconds, isLong }) =>
  localDate(startedAt + (isLong ? seconds * 1000 : 0), utcOffset);
