import { createStore } from 'zustand/vanilla';

/**
 * A trim that is being chosen on the charts of a whole recording, whose store is `view`. `start` and `end` are the
 * first and the last second to keep, and the charts' cursor moves the one that is the chosen `side`.
 *
 * It opens on the end, since that is where the sensor comes off. If a `second` is given, it opens on the nearer side,
 * with that second in view too.
 */
export function createTrimEnds({ view, seconds, kept, second }) {
  const { placeCursor, showMoment } = view.getState();
  const store = createStore((set, get) => ({
    start: kept.from,
    end: kept.to - 1,
    side: second != null && second < (kept.from + kept.to) / 2 ? 'start' : 'end',

    choose(side) {
      set({ side });
      showMoment(get()[side]);
    },

    /** Moves the chosen side by a second, and says whether it could. */
    nudge(direction) {
      const next = get()[get().side] + direction;
      if (next < 0 || next >= seconds) return false;
      placeCursor(next);
      return true;
    },
  }));

  showMoment(store.getState()[store.getState().side], second);
  view.subscribe(({ cursor }) => cursor && store.setState(({ side }) => ({ [side]: cursor.second })));
  return store;
}
