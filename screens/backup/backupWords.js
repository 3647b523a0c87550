import { isolate } from '../../rules/text/textDirection';
import { formatDate, formatDateAndTime } from '../../rules/text/time';
import { capitalised, listed, plural } from '../../rules/text/wording';

const PART_NAMES = {
  sessions: 'an unknown number of sessions',
  profiles: 'a profile’s name',
  limits: 'limits',
  notes: 'notes',
  tags: 'tags',
  settings: 'settings',
  recording: 'part of an unsaved recording',
};

export const listParts = (parts) => listed(parts.map((part) => PART_NAMES[part]));

/** A damaged row may have lost its owner, its zone or its time. */
export function nameSession({ name, startedAt, utcOffset, isPartial, hasFigures }) {
  const when = startedAt === null ? 'Unknown date' : formatDateAndTime(startedAt, utcOffset ?? 0);
  const withoutSamples = hasFigures ? 'only its figures are left' : 'left out';
  return `${name ? `${when}, ${isolate(name)}` : when}: ${isPartial ? 'has a gap' : withoutSamples}`;
}

export function describeSessions({ count, first, last }) {
  if (count === 0) return 'No sessions';
  const dates = new Set([first, last].map(({ startedAt, utcOffset }) => formatDate(startedAt, utcOffset)));
  return `${plural(count, 'session')}, ${[...dates].join(' to ')}`;
}

/** Null where a profile that is here only gains sessions. */
export function describeProfileChange({ isNew, isNumbered, isRenamed, hasNewLimits }) {
  if (isNumbered) return 'New profile, with a number because its name is taken';
  if (isNew) return 'New profile';
  if (isRenamed) return 'Gets its name back';
  return hasNewLimits ? 'Gets the limits that were set in the backup' : null;
}

/**
 * As "Add 1 profile and 3 sessions, and update 2 sessions", in the words `add` and `update`. Empty if nothing changes.
 */
export function describeChanges({ profiles, sessionCount, updatedCount }, [add, update]) {
  const count = (test) => profiles.filter(test).length;
  const phrase = (verb, profileCount, sessions) => {
    const parts = [profileCount > 0 && plural(profileCount, 'profile'), sessions > 0 && plural(sessions, 'session')];
    return parts.some(Boolean) && `${verb} ${listed(parts.filter(Boolean))}`;
  };
  // A profile that gains sessions is not also counted as updated.
  const isOnlyUpdated = (one) => !one.isNew && !one.added.count && (one.isJoining || one.isRenamed || one.hasNewLimits);
  const text = [
    phrase(
      add,
      count(({ isNew }) => isNew),
      sessionCount,
    ),
    phrase(update, count(isOnlyUpdated), updatedCount),
  ]
    .filter(Boolean)
    .join(', and ');
  return text && capitalised(text);
}

export const listNames = (profiles) => profiles.map(({ name }) => isolate(name)).join(', ');
