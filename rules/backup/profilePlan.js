import { DEFAULT_THRESHOLDS } from '../limits/thresholds';
import { freeName, sameName } from '../profiles/profileNames';

/** The name of a profile whose own was lost to damage. */
export const NAMELESS = 'Restored profile';

/** The answer to "Who is this?" for someone who has no profile here. Any other is the id of one. */
export const SOMEONE_NEW = 'new';

/** A join cannot be undone, so only a namesake that has nothing to lose, and may be the same age, is taken for granted. */
function firstAnswer({ birthYear }, namesake) {
  if (!namesake) return SOMEONE_NEW;
  const isOtherAge = birthYear !== null && namesake.birthYear !== null && birthYear !== namesake.birthYear;
  return namesake.owned.count === 0 && !isOtherAge ? namesake.id : null;
}

/**
 * For each profile of a backup, its `home`: the profile here that it goes into, if any. One that this phone does not
 * know has the `candidates` that it could be, and an `answer`, which is null until the user gives one.
 */
function findHomes(inBackup, onPhone, answers) {
  const known = inBackup.map(
    ({ id, joinedIds }) =>
      onPhone.find((own) => own.id === id) ??
      onPhone.find((own) => own.joinedIds.includes(id) || joinedIds.includes(own.id)),
  );
  const free = onPhone.filter((own) => !known.includes(own));
  const claimedBy = new Map(Object.entries(answers).map(([id, answer]) => [answer, id]));
  const candidatesFor = ({ id }) => free.filter((own) => (claimedBy.get(own.id) ?? id) === id);

  const given = inBackup.map((profile, place) => {
    if (known[place]) return null;
    const candidates = candidatesFor(profile);
    const namesake = candidates.find((own) => sameName(own.name, profile.name));
    const own = [SOMEONE_NEW, ...candidates.map(({ id }) => id)].find((id) => id === answers[profile.id]);
    const answer = own ?? firstAnswer(profile, namesake);
    claimedBy.set(answer, profile.id);
    return answer;
  });
  return inBackup.map((profile, place) => {
    if (known[place]) return { home: known[place], candidates: [] };
    return {
      home: free.find(({ id }) => id === given[place]),
      candidates: candidatesFor(profile),
      answer: given[place],
    };
  });
}

const storedLimit = ({ thresholds }, key) => thresholds.find(({ parameter }) => parameter === key);

/** The parameters whose limits `home` gains, and those for which it keeps others than the backup has. */
function compareLimits(home, theirs) {
  const differs = (own) => {
    const { low, high, enabled } = storedLimit(theirs, own.parameter) ?? DEFAULT_THRESHOLDS[own.parameter] ?? own;
    return low !== own.low || high !== own.high || Boolean(enabled) !== Boolean(own.enabled);
  };
  return {
    gainedLimits: theirs.thresholds.map(({ parameter }) => parameter).filter((key) => !storedLimit(home, key)),
    keptLimits: home.thresholds.filter(differs).map(({ parameter }) => parameter),
  };
}

/** Each of a backup's profiles as it will be written on this phone. `inBackup` is the profile as the backup has it. */
export function planProfiles(inBackup, onPhone, answers) {
  const homes = findHomes(inBackup, onPhone, answers);
  const taken = onPhone.map(({ name }) => name);
  const claim = (name) => !taken.some((other) => sameName(other, name)) && taken.push(name) > 0;
  const wantsName = ({ name }, home) => !home || (home.name.startsWith(NAMELESS) && !name.startsWith(NAMELESS));
  // Free names are claimed first, so that a numbered name such as "Sam 2" cannot take one of them.
  const keepsName = inBackup.map((profile, place) => wantsName(profile, homes[place].home) && claim(profile.name));

  return inBackup.map((profile, place) => {
    const { home, ...question } = homes[place];
    const common = { ...profile, ...question, inBackup: profile, healthSync: false, lastSync: null };
    if (!home) {
      const name = keepsName[place] ? profile.name : freeName(profile.name, taken);
      taken.push(name);
      return { ...common, name, isNew: true, gainedLimits: [], keptLimits: [] };
    }
    return {
      ...common,
      ...compareLimits(home, profile),
      id: home.id,
      name: keepsName[place] ? profile.name : home.name,
      isJoining: question.answer === home.id,
      gainsName: keepsName[place],
      gainsBirthYear: home.birthYear === null && profile.birthYear !== null,
      joinedIds: [profile.id, ...profile.joinedIds].filter((id) => id !== home.id),
    };
  });
}
