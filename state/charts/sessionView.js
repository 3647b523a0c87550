import { createStore } from 'zustand/vanilla';
import { secondOfExtreme, touchedSecond } from '../../rules/charts/cursorPlacement';
import { formatMoment } from '../../rules/charts/ticks';
import { covers, drawnPartOf, holds, isSameView, nextSpan, spanOf, viewAround } from '../../rules/charts/view';
import { sampleAt } from '../../rules/samples/track';

const AROUND_A_MOMENT = 300;
const AROUND_A_STRETCH = 120;
// So that a screen reader crosses any view in this many steps, and goes by seconds in the narrowest.
const STEPS_ACROSS = 60;

/**
 * What one open session's charts show. They were drawn for the view `drawn`, and their pictures are moved to show `view`
 * until `redraw` is called. `cursor` is `{ second, time, sample }`, with no sample in a gap, and `picked` is
 * `{ key, stretches, place }`: one of a parameter's stretches, in their list. Both go when they leave the view.
 * `jumps` counts the changes of view that no finger made, and `jumpedTo` is the key of the chart that the last led to.
 */
export const createSessionView = (session, track) =>
  createStore((set, get) => {
    const whole = { from: 0, to: session.seconds };
    const cursorAt = (second) => ({ second, time: formatMoment(session, second), sample: sampleAt(track, second) });

    function follow(view, jumps = get().jumps) {
      const { drawn, cursor, picked } = get();
      set({
        view,
        jumps,
        jumpedTo: null,
        drawn: covers(drawnPartOf(session, drawn), view) ? drawn : view,
        cursor: holds(view, cursor?.second) ? cursor : null,
        picked: holds(view, picked?.stretches[picked.place].extremeAt) ? picked : null,
      });
    }

    const show = (view) => follow(view, get().jumps + 1);

    const jump = (view, second, jumpedTo, picked = null) =>
      set({ view, jumps: get().jumps + 1, jumpedTo, drawn: view, cursor: cursorAt(second), picked });

    function placeCursor(second) {
      const { view, cursor } = get();
      if (!holds(view, second)) jump(viewAround(session, second, spanOf(view)), second);
      else if (second !== cursor?.second) set({ cursor: cursorAt(second) });
    }

    return {
      view: whole,
      jumps: 0,
      drawn: whole,
      cursor: null,
      picked: null,
      show,
      follow,
      placeCursor,
      redraw: () => isSameView(get().view, get().drawn) || set({ drawn: get().view }),
      showWhole: () => show(whole),

      /** Puts the cursor on `second`, in a view that holds the `other` second too. */
      showMoment: (second, other = second) =>
        jump(viewAround(session, (second + other) / 2, Math.abs(second - other) * 1.2 + AROUND_A_MOMENT), second),

      showStretch(picked) {
        const { from, to, extremeAt } = picked.stretches[picked.place];
        const view = viewAround(session, (from + to) / 2, Math.max(AROUND_A_STRETCH, 3 * (to - from)));
        jump(view, extremeAt, picked.key, picked);
      },

      /** `figure` is 'min' or 'max'. */
      showExtreme(parameter, figure) {
        const second = secondOfExtreme(track, parameter, session.summary[parameter.key], figure);
        if (second !== null) jump(viewAround(session, second, AROUND_A_MOMENT), second, parameter.key);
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
