import { freeName, sameName } from './profileNames';

/**
 * Where each of a backup's profiles goes, given those `onPhone`, each of which says whether it `isEmpty`.
 * One that `isNew` gets a `name` that is free, or `replaces` an empty profile of the same name and takes its sync setting.
 */
export function planProfiles(inBackup, onPhone) {
  const arrives = ({ id }) => !onPhone.some((own) => own.id === id);
  const givingWay = onPhone.filter((own) => own.isEmpty && !inBackup.some(({ id }) => id === own.id));
  const taken = onPhone.map(({ name }) => name);

  // Those whose names are free keep them, so a number given to another must not take one.
  const settled = inBackup.map((profile) => {
    if (!arrives(profile)) return { ...profile, ...onPhone.find(({ id }) => id === profile.id), isNew: false };
    const place = givingWay.findIndex(({ name }) => sameName(name, profile.name));
    if (place >= 0) {
      const [{ id, healthSync }] = givingWay.splice(place, 1);
      return { ...profile, isNew: true, replaces: id, healthSync };
    }
    if (taken.some((name) => sameName(name, profile.name))) return null;
    taken.push(profile.name);
    return { ...profile, isNew: true, healthSync: false };
  });

  return inBackup.map((profile, place) => {
    if (settled[place]) return settled[place];
    taken.push(freeName(profile.name, taken));
    return { ...profile, isNew: true, isNumbered: true, name: taken.at(-1), healthSync: false };
  });
}

/** What the user is shown: the profiles that gain something from `sessions`, and what they gain. */
export const describeAdditions = (plan, sessions) =>
  plan
    .map(({ id, name, isNew, isNumbered, replaces, healthSync }) => {
      const own = sessions.filter(({ profileId }) => profileId === id).sort((a, b) => a.startedAt - b.startedAt);
      return { id, name, isNew, isNumbered, replaces, healthSync, count: own.length, first: own[0], last: own.at(-1) };
    })
    .filter(({ isNew, count }) => isNew || count > 0);
