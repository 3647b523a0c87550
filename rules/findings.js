import { measuresOf } from './measures';
import { clearDifference, comparer } from './statistics';
import { sortTags } from './tags';

/** Each tag that enough of the sessions have and lack, set against the rest on one measure. */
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
  const compare = comparer(values, measure.wobble);
  return [...groups].flatMap(([tag, group]) => {
    const comparison = compare(group);
    return comparison
      ? { comparison, tag, measure, withCount: group.length, withoutCount: values.length - group.length }
      : [];
  });
}

/**
 * What goes with a tag, in a range as `sumUpRange` gives it. `found` has each clear difference, strongest first, as with
 * the tag less without it. `unclear` names the other tags. In a range of one tag the others still count as `tries`, so
 * that picking a tag cannot make a finding.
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
