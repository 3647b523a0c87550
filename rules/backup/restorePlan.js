import { freeName, sameName } from '../profiles/profileNames';
import { OWN_TAG_COUNT, STANDARD_TAGS, findTag } from '../sessions/tags';

/** The name of a profile whose own was lost to damage. */
export const NAMELESS = 'Restored profile';

/**
 * For each profile of a backup: its `home`, the profile on this phone that it goes into, and any `namesake`, a profile
 * with the same name that the user is asked about.
 */
function findHomes(inBackup, onPhone, strangers) {
  const known = inBackup.map(
    ({ id, joinedIds }) =>
      onPhone.find((own) => own.id === id) ??
      onPhone.find((own) => own.joinedIds.includes(id) || joinedIds.includes(own.id)),
  );
  const free = new Set(onPhone.filter((own) => !known.includes(own)));
  return inBackup.map(({ id, name }, place) => {
    if (known[place]) return { home: known[place] };
    const namesake = [...free].find((own) => sameName(own.name, name));
    free.delete(namesake);
    return { namesake, home: strangers.includes(id) ? undefined : namesake };
  });
}

const limitsText = (thresholds) =>
  thresholds
    .map(({ parameter, low, high, enabled }) => [parameter, low, high, enabled].join())
    .sort()
    .join();

/**
 * The limits that were changed later win. But when two profiles are joined, the limits that were set on this phone
 * stay, and the backup fills in the rest.
 */
function limitsAfter(home, theirs, isJoining) {
  const limitsChangedAt = Math.max(home.limitsChangedAt, theirs.limitsChangedAt);
  const isSetHere = ({ parameter }) => home.thresholds.some((own) => own.parameter === parameter);
  const joined = [...home.thresholds, ...theirs.thresholds.filter((threshold) => !isSetHere(threshold))];
  const later = theirs.limitsChangedAt > home.limitsChangedAt ? theirs.thresholds : null;
  const thresholds = isJoining ? joined : later;
  const hasNewLimits = thresholds !== null && limitsText(thresholds) !== limitsText(home.thresholds);
  return { thresholds, limitsChangedAt, hasNewLimits };
}

/**
 * Each of the backup's profiles as it will be written on this phone. `inBackup` is the id that it has in the backup.
 */
function planProfiles(inBackup, onPhone, strangers) {
  const homes = findHomes(inBackup, onPhone, strangers);
  const taken = onPhone.map(({ name }) => name);
  const claim = (name) => !taken.some((other) => sameName(other, name)) && taken.push(name) > 0;
  const wantsName = ({ name }, home) => !home || (home.name.startsWith(NAMELESS) && !name.startsWith(NAMELESS));
  // Free names are claimed first, so that a numbered name such as "Sam 2" cannot take one of them.
  const keepsName = inBackup.map((profile, place) => wantsName(profile, homes[place].home) && claim(profile.name));

  return inBackup.map((profile, place) => {
    const { home, namesake } = homes[place];
    const common = { ...profile, inBackup: profile.id, namesake, lastSync: null, tagsHere: home?.tags ?? [] };
    if (!home) {
      const name = keepsName[place] ? profile.name : freeName(profile.name, taken);
      taken.push(name);
      return { ...common, name, isNew: true, isNumbered: !keepsName[place], healthSync: false };
    }
    const isJoining = home === namesake;
    return {
      ...common,
      ...limitsAfter(home, profile, isJoining),
      id: home.id,
      name: keepsName[place] ? profile.name : home.name,
      birthYear: home.birthYear ?? (isJoining || keepsName[place] ? profile.birthYear : null),
      healthSync: Boolean(home.healthSync),
      isJoining,
      isRenamed: keepsName[place],
      tags: isJoining ? profile.tags : [],
      joinedIds: [profile.id, ...profile.joinedIds].filter((id) => id !== home.id),
    };
  });
}

/** `spell` gives a tag as the profile spells it. A new tag is added if there is room, and otherwise gives null. */
function createSpeller(tagsHere) {
  const own = [...tagsHere];
  const spellings = new Map();
  function spell(name) {
    if (!spellings.has(name)) {
      const known = findTag([...STANDARD_TAGS, ...own], name);
      const hasRoom = own.length < OWN_TAG_COUNT;
      if (!known && hasRoom) own.push(name);
      spellings.set(name, known ?? (hasRoom ? name : null));
    }
    return spellings.get(name);
  }
  return { spell, own, countLeftOut: () => [...spellings.values()].filter((name) => !name).length };
}

const differs = (theirs, ours) =>
  theirs.profileId !== ours.profileId ||
  (theirs.note ?? ours.note) !== ours.note ||
  [...theirs.tags].sort().join('\n') !== [...ours.tags].sort().join('\n') ||
  theirs.chosenKind !== (ours.isKindChosen && ours.type === 'spot' ? ours.kind : null) ||
  theirs.kept.from !== ours.kept.from ||
  theirs.kept.to !== ours.kept.to;

/**
 * What a restore writes: every one of the backup's `profiles`, and each of its `sessions` that `isNew`, `isMended` or
 * `isLater` than the copy `onPhone`. `strangers` are the ids of the profiles that are not their namesakes here.
 */
export function planRestore(backup, onPhone, strangers = []) {
  const profiles = planProfiles(backup.profiles, onPhone.profiles, strangers);
  const homeIds = new Map(profiles.map(({ inBackup, id }) => [inBackup, id]));
  const spellers = new Map(profiles.map(({ id, tagsHere }) => [id, createSpeller(tagsHere)]));
  const copies = new Map(onPhone.sessions.map((session) => [session.id, session]));

  const sessions = backup.sessions.flatMap((session) => {
    const ours = copies.get(session.id);
    const isLater = session.changedAt > ours?.changedAt;
    const isMended = Boolean(ours) && backup.mends.has(session.id);
    if (ours && !isLater) return isMended ? { ...session, profileId: ours.profileId, isMended } : [];
    const profileId = homeIds.get(session.profileId);
    const tags = [...new Set(session.tags.map(spellers.get(profileId).spell).filter(Boolean))];
    const theirs = { ...session, profileId, tags };
    return { ...theirs, isNew: !ours, isLater, isMended, isUpdated: isLater && differs(theirs, ours) };
  });
  // Unused tags come last, so that those in use get in first if the profile runs out of room.
  for (const { id, tags } of profiles) tags.forEach(spellers.get(id).spell);

  const isHere = ({ id }) => copies.has(id);
  return {
    profiles: profiles.map((profile) => ({ ...profile, tags: spellers.get(profile.id).own })),
    sessions,
    alreadyHere: backup.sessions.filter(isHere).length,
    lostSessions: backup.loss.sessions.filter((session) => !isHere(session)),
    beyondLimits: [...spellers.values()].reduce((sum, one) => sum + one.countLeftOut(), backup.loss.beyondLimits),
  };
}
