import { compareTags } from './tags';

export const NEEDED_ON_EACH_SIDE = 5;

/**
 * `all` and each of `tagged` give the `count` of some sessions and the `total` of their values. For each tag with enough
 * sessions on both sides, gives `{ tag, tagged, untagged }`, each side with its `mean` and `count`.
 */
export function compareByTag(all, tagged) {
  const side = (total, count) => ({ mean: total / count, count });
  return tagged
    .filter(({ count }) => Math.min(count, all.count - count) >= NEEDED_ON_EACH_SIDE)
    .sort((a, b) => compareTags(a.tag, b.tag))
    .map(({ tag, total, count }) => ({
      tag,
      tagged: side(total, count),
      untagged: side(all.total - total, all.count - count),
    }));
}
