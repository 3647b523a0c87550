import { PARAMETER } from '../../rules/parameters';
import { isolate } from '../../rules/text/textDirection';
import { formatDateAndTime, formatDateRange } from '../../rules/text/time';
import { listed, plural } from '../../rules/text/wording';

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
  const dates = formatDateRange([first.startedAt, first.utcOffset], [last.startedAt, last.utcOffset]);
  return `${plural(count, 'session')}, ${dates}`;
}

export const describePerson = (birthYear, sessions) =>
  `${birthYear ? `Born ${birthYear}` : 'No birth year'}\n${describeSessions(sessions)}`;

const nameLimits = (keys) => `${listed(keys.map((key) => PARAMETER[key].label))} limits`;

/** Null where a profile gains nothing but sessions, or the question about it says it all. */
export function describeProfileChange(profile) {
  const { name, inBackup, answer, isNew, isJoining, gainedLimits, gainedTags } = profile;
  if (answer === null) return null;
  if (isNew && name !== inBackup.name) return `Added as ${isolate(name)}, since the name is taken.`;
  if (isNew) return profile.candidates.length > 0 ? null : 'New profile';
  const gains = [
    profile.gainsName && 'name',
    profile.gainsBirthYear && 'birth year',
    gainedTags.length > 0 && plural(gainedTags.length, 'own tag'),
    gainedLimits.length > 0 && nameLimits(gainedLimits),
  ].filter(Boolean);
  const sentences = [
    isJoining && 'The two become one profile. This cannot be undone.',
    gains.length > 0 && `Gets the backup’s ${listed(gains)}.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

/** As "1 profile, 3 sessions and 2 notes". Null if a restore adds nothing. */
export function describeAdditions({ profiles, sessionCount, gains, mendedCount }) {
  const counts = {
    profile: profiles.filter(({ isNew }) => isNew).length,
    session: sessionCount,
    note: gains.filter(({ note }) => note).length,
    tag: gains.flatMap(({ tags }) => tags).length,
  };
  const parts = Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? plural(count, noun) : []));
  return listed(parts) ?? (mendedCount > 0 || profiles.some(describeProfileChange) ? 'missing details' : null);
}

/** What differs from the backup and stays. The last sentence leads to the notes. */
export const describeKept = ({ profiles, keptCount, keptNotes }) =>
  [
    ...profiles.map(({ name, keptLimits }) => keptLimits.length > 0 && `${isolate(name)}’s ${nameLimits(keptLimits)}.`),
    keptCount > 0 && `The note, owner, kind or trim of ${plural(keptCount, 'session')}.`,
    keptNotes.length > 0 && `The backup’s ${keptNotes.length === 1 ? 'note says' : 'notes say'}:`,
  ].filter(Boolean);

export const listNames = (profiles) => listed(profiles.map(({ name }) => isolate(name)));
