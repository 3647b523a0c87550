import { columnWidthFor } from '../rules/charts/thinning';
import { spanOf } from '../rules/charts/view';

const COLUMNS_PER_READ = 16;

/**
 * A column holds many seconds, and its tip is the one whose value lies furthest from the session's average. This gives
 * `tipAt(view, key, second)`: the sample of that column's tip, or null. It reads ahead on both sides, within the view,
 * so that a moving finger seldom waits.
 */
export function createColumnTips(samples, session) {
  const readsByView = new WeakMap();

  function read(view, key, width, block) {
    if (!readsByView.has(view)) readsByView.set(view, new Map());
    const reads = readsByView.get(view);
    const name = `${key} ${block}`;
    const from = Math.max(view.from, block * width * COLUMNS_PER_READ);
    const to = Math.min(view.to, (block + 1) * width * COLUMNS_PER_READ);
    if (from < to && !reads.has(name)) {
      const tips = samples.furthest(session.id, { from, to, width }, key, session.summary[key]?.avg ?? 0);
      reads.set(name, tips);
      tips.catch(() => reads.delete(name));
    }
    return reads.get(name);
  }

  return async function tipAt(view, key, second) {
    const width = columnWidthFor(spanOf(view));
    const columnOf = (at) => Math.floor(at / width);
    const block = Math.floor(columnOf(second) / COLUMNS_PER_READ);
    const [tips] = [0, 1, -1].map((side) => read(view, key, width, block + side));
    return (await tips).find((sample) => columnOf(sample.second) === columnOf(second)) ?? null;
  };
}
