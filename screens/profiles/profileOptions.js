import { distinctName } from '../../rules/profiles/profileNames';

/** Each of `profiles` but the one with `exceptId`, as a dialog's options. */
export const profileOptions = (profiles, exceptId) =>
  profiles
    .filter(({ id }) => id !== exceptId)
    .map((profile) => ({ key: profile.id, label: distinctName(profile, profiles), icon: 'person-circle-outline' }));
