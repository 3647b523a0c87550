import { KINDS } from './sessionKinds';
import { isolate } from './textDirection';

// A filter narrows a profile's sessions. Each of its parts is optional: `kind`, `tag`, the local dates `from` and `to`,
// and `unsent`, for those that are not in the health store.

export const KIND_NAMES = Object.fromEntries(Object.entries(KINDS).map(([kind, { plural }]) => [kind, plural]));

/** As "Nights tagged Alcohol". Null when it has neither a kind nor a tag. */
export function filterWords({ kind, tag } = {}) {
  return tag ? `${KIND_NAMES[kind] ?? 'Sessions'} tagged ${isolate(tag)}` : (KIND_NAMES[kind] ?? null);
}
