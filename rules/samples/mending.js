import { COLUMNS, hasSampleAt } from './track';

const overlaps = (spans, others) =>
  spans
    .flatMap((span) => others.map(({ from, to }) => ({ from: Math.max(from, span.from), to: Math.min(to, span.to) })))
    .filter(({ from, to }) => from < to);

const lengthOf = (spans) => spans.reduce((seconds, { from, to }) => seconds + to - from, 0);

/** Fills `ours` with the samples that only `theirs` has, and gives it. Null if that copy of it has nothing to add. */
export function mendTrack(ours, theirs) {
  if (ours.seconds !== theirs.seconds) return null;
  const damaged = overlaps(ours.damaged, theirs.damaged);
  let isBetter = lengthOf(damaged) < lengthOf(ours.damaged);
  for (let second = 0; second < ours.seconds; second++) {
    if (ours.flags[second] === theirs.flags[second] || hasSampleAt(ours, second)) continue;
    for (const name of COLUMNS) ours[name][second] = theirs[name][second];
    isBetter = true;
  }
  return isBetter ? { ...ours, damaged } : null;
}
