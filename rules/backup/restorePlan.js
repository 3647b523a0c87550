// A restore adds what the phone lacks, and overwrites nothing.
import { millisecondsInDay } from 'date-fns/constants';
import { groupBy } from '../groupBy';
import { OWN_TAG_COUNT, STANDARD_TAGS, findTag } from '../sessions/tags';
import { planProfiles } from './profilePlan';

/** Gives each of `profiles` a `field` with the `count`, the `first` and the `last` of its `sessions`. */
function withSessions(profiles, sessions, field) {
  const ownedBy = groupBy(sessions, ({ profileId }) => profileId);
  return profiles.map((profile) => {
    const inOrder = (ownedBy.get(profile.id) ?? []).sort((a, b) => a.startedAt - b.startedAt);
    return { ...profile, [field]: { count: inOrder.length, first: inOrder[0], last: inOrder.at(-1) } };
  });
}

/** `spell` gives tags as a profile spells them. Those that it lacks are `added` while there is room, and then left out. */
function createSpeller(tagsHere = []) {
  const [added, leftOut] = [[], new Set()];
  const known = [...STANDARD_TAGS, ...tagsHere];
  function spellOne(name) {
    const found = !leftOut.has(name) && findTag(known, name);
    if (found) return found;
    const hasRoom = tagsHere.length + added.length < OWN_TAG_COUNT;
    if (hasRoom) for (const list of [known, added]) list.push(name);
    else leftOut.add(name);
    return hasRoom && name;
  }
  return { added, leftOut, spell: (names) => [...new Set(names.map(spellOne))].filter(Boolean) };
}

/**
 * Gives a function that finds a backup's session among those `here`. Two phones that import one file give it different
 * ids, so an imported session is also here if it lies within one of its profile's, to the second.
 */
function createFinder(here) {
  const byId = new Map(here.map((session) => [session.id, session]));
  const dayOf = (at) => Math.floor(at / millisecondsInDay);
  const byDay = groupBy(here, ({ recordedAt }) => dayOf(recordedAt));
  const endOf = ({ recordedAt, recordedSeconds }) => recordedAt + recordedSeconds * 1000;

  return (session, profileId) => {
    if (byId.has(session.id) || !session.source) return byId.get(session.id);
    const [from, to] = [session.recordedAt + 999, endOf(session) - 999];
    // No session lasts over a day.
    const near = [dayOf(from) - 1, dayOf(from)].flatMap((day) => byDay.get(day) ?? []);
    return near.find((own) => own.profileId === profileId && own.recordedAt <= from && to <= endOf(own));
  };
}

/** Whether two copies of a session have another owner, trim or kind. Releases guess kinds differently, so one must be chosen. */
const isFiledOtherwise = (ours, theirs, profileId) =>
  ours.profileId !== profileId ||
  (ours.id === theirs.id && (ours.startedAt !== Math.round(theirs.startedAt) || ours.seconds !== theirs.seconds)) ||
  (Boolean(theirs.kind && (ours.isKindChosen || theirs.isKindChosen)) && ours.kind !== theirs.kind);

/** Most sessions arrive just as they are, and there can be too many to copy each. */
function placed(session, profileId, tags) {
  const isSame = profileId === session.profileId && tags.join('\n') === session.tags.join('\n');
  return isSame ? session : { ...session, profileId, tags };
}

/**
 * What a restore writes: the backup's `profiles`, the `ownTags` that each profile gains, the `sessions` that are new or
 * `isMended`, and the notes and tags that sessions here gain, as `gains`. What differs and stays is in `keptCount` and
 * `keptNotes`. `answers` has the user's answer to "Who is this?" by a profile's id in the backup.
 */
export function planRestore(backup, onPhone, answers) {
  const [inBackup, here] = [backup, onPhone].map((side) => withSessions(side.profiles, side.sessions, 'owned'));
  const profiles = planProfiles(inBackup, here, answers);
  const homeIds = new Map(profiles.map((profile) => [profile.inBackup.id, profile.id]));
  const spellers = new Map(profiles.map(({ id }) => [id, createSpeller()]));
  for (const { id, tags } of here) spellers.set(id, createSpeller(tags));
  const findHere = createFinder(onPhone.sessions);
  const plan = { profiles, sessions: [], gains: [], keptNotes: [], keptCount: 0, alreadyHere: 0 };
  // Several imported sessions can lie within one here, and each sees what it has gained from those before.
  const asGained = new Map();

  function compare(ours, theirs, profileId) {
    const before = asGained.get(ours) ?? ours;
    const note = before.note ? null : theirs.note;
    const spelled = spellers.get(ours.profileId)?.spell(theirs.tags) ?? [];
    const tags = spelled.filter((tag) => !before.tags.includes(tag));
    const hasOtherNote = Boolean(before.note && theirs.note) && before.note !== theirs.note;
    if (note || tags.length > 0) {
      plan.gains.push({ ...ours, note, tags });
      asGained.set(ours, { note: before.note ?? note, tags: [...before.tags, ...tags] });
    }
    if (backup.mends.has(theirs.id)) plan.sessions.push({ ...theirs, isMended: true });
    if (hasOtherNote) plan.keptNotes.push({ ...ours, note: theirs.note, tags: [] });
    if (hasOtherNote || isFiledOtherwise(ours, theirs, profileId)) plan.keptCount += 1;
    plan.alreadyHere += 1;
  }

  for (const session of backup.sessions) {
    const profileId = homeIds.get(session.profileId);
    const ours = findHere(session, profileId);
    if (ours) compare(ours, session, profileId);
    else plan.sessions.push(placed(session, profileId, spellers.get(profileId).spell(session.tags)));
  }
  // Unused tags come last, so that those in use get in first if the profile runs out of room.
  for (const { id, tags } of profiles) spellers.get(id).spell(tags);

  const named = (lost) => ({ ...lost, name: profiles.find((one) => one.inBackup.id === lost.profileId)?.name });
  return {
    ...plan,
    isAnswered: profiles.every(({ answer }) => answer !== null),
    ownTags: new Map([...spellers].map(([id, { added }]) => [id, added])),
    unreadable: backup.loss.sessions.filter((lost) => !findHere(lost)).map(named),
    lostParts: backup.loss.parts,
    beyondLimits: [...spellers.values()].reduce((sum, { leftOut }) => sum + leftOut.size, backup.loss.beyondLimits),
  };
}

/** What the user is shown of a plan. A build with the region flag restores limits, and does not speak of them. */
export function describeRestore({ profiles, sessions, ownTags, ...rest }, { regionFeaturesDisabled }) {
  const added = sessions.filter(({ isMended }) => !isMended);
  const describe = (profile) => ({
    ...profile,
    ...(regionFeaturesDisabled && { gainedLimits: [], keptLimits: [] }),
    gainedTags: profile.isNew ? [] : ownTags.get(profile.id),
  });
  return {
    ...rest,
    profiles: withSessions(profiles, added, 'added').map(describe),
    sessionCount: added.length,
    mendedCount: sessions.length - added.length,
  };
}
