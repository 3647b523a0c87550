import { createStore } from 'zustand/vanilla';
import { secondOfExtreme, touchedSecond } from '../../rules/charts/cursorPlacement';
import { formatMoment } from '../../rules/charts/ticks';
import {
  covers,
  holds,
  isSameView,
  nextSpan,
  drawnPartOf,
  spanOf,
  viewAround,
  viewOfStretch,
  wholeView,
} from '../../rules/charts/view';
import { sampleAt } from '../../rules/samples/track';

const AROUND_AN_EXTREME = 300;
// So that a screen reader crosses any view in this many steps, and goes by seconds in the narrowest.
const STEPS_ACROSS = 60;

/**
 * What one open session's charts show. They were drawn for the view `drawn`, and their pictures are moved to show `view`
 * until `redraw` is called. `cursor` is `{ second, time, sample }`, with no sample in a gap, and `picked` is
 * `{ key, stretches, place }`: one of a parameter's stretches, in their list. Both go when they leave the view.
 */
export const createSessionView = (session, track) =>
  createStore((set, get) => {
    const whole = wholeView(session);
    const cursorAt = (second) => ({ second, time: formatMoment(session, second), sample: sampleAt(track, second) });

    function show(view, { byFinger = false } = {}) {
      const { drawn, cursor, picked } = get();
      set({
        view,
        byFinger,
        drawn: covers(drawnPartOf(session, drawn), view) ? drawn : view,
        cursor: holds(view, cursor?.second) ? cursor : null,
        picked: holds(view, picked?.stretches[picked.place].extremeAt) ? picked : null,
      });
    }

    const jump = (view, second, picked = null) =>
      set({ view, byFinger: false, drawn: view, cursor: cursorAt(second), picked });

    const showMoment = (second) => jump(viewAround(session, second, AROUND_AN_EXTREME), second);

    function placeCursor(second) {
      const { view, cursor } = get();
      if (!holds(view, second)) jump(viewAround(session, second, spanOf(view)), second);
      else if (second !== cursor?.second) set({ cursor: cursorAt(second) });
    }

    return {
      view: whole,
      byFinger: false,
      drawn: whole,
      cursor: null,
      picked: null,
      show,
      showMoment,
      placeCursor,
      dropCursor: () => set({ cursor: null }),
      redraw: () => isSameView(get().view, get().drawn) || set({ drawn: get().view }),
      showWhole: () => show(whole),

      showStretch(picked) {
        const stretch = picked.stretches[picked.place];
        jump(viewOfStretch(session, stretch), stretch.extremeAt, picked);
      },

      /** `figure` is 'min' or 'max'. */
      showExtreme(parameter, figure) {
        const second = secondOfExtreme(track, parameter, session.summary[parameter.key], figure);
        if (second !== null) showMoment(second);
      },

      /** About the cursor, if there is one. `direction` is 1 for in and -1 for out. */
      zoom(direction) {
        const { view, cursor } = get();
        show(viewAround(session, cursor?.second ?? (view.from + view.to) / 2, nextSpan(spanOf(view), direction)));
      },

      /** A touch on the chart of `parameter`, which may have been meant for anything within `slack` seconds. */
      pointAt(parameter, second, slack) {
        const average = session.summary[parameter.key]?.avg ?? 0;
        placeCursor(touchedSecond(track, parameter, { view: get().view, second, slack, average }));
      },

      step(direction) {
        const { view, cursor } = get();
        const next = cursor ? cursor.second + direction * Math.ceil(spanOf(view) / STEPS_ACROSS) : view.from;
        placeCursor(Math.max(0, Math.min(session.seconds - 1, next)));
      },
    };
  });
