import { sortTags } from '../sessions/tags';
import { measuresOf } from './measures';
import { clearDifference, comparer } from './statistics';

/** For each tag, compares the sessions that have it with those that do not. A tag with too few of either is skipped. */
function compareTagsOn(measure, sessions, limits) {
  const values = [];
  const groups = new Map();
  for (const session of sessions) {
    const value = measure.valueIn(session, limits);
    if (value === null) continue;
    for (const tag of session.tags) {
      if (!groups.has(tag)) groups.set(tag, []);
      groups.get(tag).push(values.length);
    }
    values.push(value);
  }
  const compare = comparer(values, measure.minSpread);
  return [...groups].flatMap(([tag, group]) => {
    const comparison = compare(group);
    return comparison
      ? { comparison, tag, measure, withCount: group.length, withoutCount: values.length - group.length }
      : [];
  });
}

/**
 * What goes with a tag, in a range as `sumUpRange` gives it. `found` has each clear difference, strongest first. A
 * difference is the mean with the tag minus the mean without it. `unclear` names the other tags. When the range is
 * filtered by one tag, the other tags still count as `tries`, so that filtering cannot create a finding.
 */
export function findingsOf({ sessions, kind, limits, tag: onlyTag }) {
  const tried = measuresOf(kind, limits).flatMap((measure) => compareTagsOn(measure, sessions, limits));
  const isAsked = (tag) => !onlyTag || tag === onlyTag;
  const found = tried
    .flatMap(({ comparison, ...subject }) => {
      const clear = isAsked(subject.tag) && clearDifference(comparison, tried.length);
      return clear ? { ...subject, ...clear } : [];
    })
    .sort((a, b) => b.strength - a.strength);

  const unclear = new Set(sessions.flatMap(({ tags }) => tags));
  for (const { tag } of found) unclear.delete(tag);
  return { found, tries: tried.length, unclear: sortTags(unclear).filter(isAsked) };
}
