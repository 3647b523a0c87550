import { isolate } from '../../rules/textDirection';
import { formatDate, formatDateAndTime } from '../../rules/time';
import { plural } from '../../rules/wording';

/** A damaged row may have lost its owner, its zone or its time. */
export function nameSession({ name, startedAt, utcOffset }) {
  const when = startedAt === null ? 'Unknown date' : formatDateAndTime(startedAt, utcOffset ?? 0);
  return name ? `${when}, ${isolate(name)}` : when;
}

export function describeSessions({ count, first, last }) {
  if (count === 0) return 'No sessions';
  const dates = new Set([first, last].map(({ startedAt, utcOffset }) => formatDate(startedAt, utcOffset)));
  return `${plural(count, 'session')}, ${[...dates].join(' to ')}`;
}

export function describePlace({ isNew, isNumbered, replaces }) {
  if (isNumbered) return 'New profile, with a number because its name is taken';
  if (replaces) return 'Takes the place of the empty profile of this name';
  return isNew ? 'New profile' : 'Already on this phone';
}

export function countAdditions({ profiles, sessionCount }) {
  const newProfiles = profiles.filter(({ isNew }) => isNew).length;
  const parts = [
    newProfiles > 0 && plural(newProfiles, 'profile'),
    sessionCount > 0 && plural(sessionCount, 'session'),
  ];
  return parts.filter(Boolean).join(' and ');
}

export const listNames = (profiles) => profiles.map(({ name }) => isolate(name)).join(', ');
