import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { asRead, nameProblem } from '../text/typedInput';

export const sameName = (one, other) => asRead(one) === asRead(other);

/** Why the profile `id` cannot take `name`, or null. Two profiles that already share a name may keep it. */
export function takenNameProblem(name, profiles, id) {
  const holders = profiles.filter((profile) => sameName(profile.name, name));
  if (holders.length === 0 || holders.some((profile) => profile.id === id)) return null;
  return `There is already a profile called ${holders[0].name}. Choose another name.`;
}

/** A name that tells `profile` from the rest of `profiles`. Data from format 1 can have two of the same name. */
export function distinctName(profile, profiles) {
  const { id, name, birthYear } = profile;
  const namesakes = profiles.filter((other) => other.id !== id && sameName(other.name, name));
  if (namesakes.length === 0) return name;
  if (birthYear && namesakes.every((other) => other.birthYear !== birthYear)) return `${name} (born ${birthYear})`;
  return `${name} (profile ${profiles.findIndex((other) => other.id === id) + 1})`;
}

/** `name`, or if that is taken, `name` with the first free number after it, shortened to make room. */
export function freeName(name, takenNames) {
  const taken = new Set(takenNames.map(asRead));
  const stem = [...splitGraphemes(name)];
  let candidate = name;
  for (let number = 2; taken.has(asRead(candidate)); number++) {
    const numbered = () => `${stem.join('').trimEnd()} ${number}`;
    while (nameProblem(numbered())) stem.pop();
    candidate = numbered();
  }
  return candidate;
}
