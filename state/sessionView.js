import { createStore } from 'zustand/vanilla';
import { formatMoment } from '../rules/charts/ticks';
import { holds, isSameView, nextSpan, spanOf, viewAround, viewOfStretch, wholeView } from '../rules/charts/view';
import { createColumnTips } from './columnTips';

const MIN_DRAFT_COLUMNS = 16;
const AROUND_AN_EXTREME = 300;
// So that a screen reader crosses any view in this many steps, and goes by seconds in the narrowest.
const STEPS_ACROSS = 60;

/** Runs one task at a time, and of those that come meanwhile only the last. */
function latestOnly(onError) {
  let next = null;
  let running = null;
  async function drain() {
    while (next) {
      const task = next;
      next = null;
      await task().catch(onError);
    }
    running = null;
  }
  return (task) => {
    next = task;
    return (running ??= drain());
  };
}

/**
 * What one open session's charts show. They draw `view` from `excerpts`: at once from what is at hand, if that is fine
 * enough, and then from the view's own samples. `cursor` is `{ second, time, sample }`, with no sample in a gap, and
 * `picked` is `{ key, stretch }`.
 */
export const createSessionView = ({ samples, session, overview }) =>
  createStore((set, get) => {
    // Where the charts are heading. `view` follows as soon as there is something to draw.
    let wanted = wholeView(session);
    let detail = overview;
    const tipAt = createColumnTips(samples, session);
    const fail = (error) => set({ error });
    const [forExcerpt, forCursor] = [latestOnly(fail), latestOnly(fail)];

    function draw(change) {
      const { from, to } = wanted;
      const helps = (excerpt) =>
        excerpt.from < to && excerpt.to > from && excerpt.columnSeconds * MIN_DRAFT_COLUMNS <= to - from;
      const exact = [overview, detail].find((excerpt) => isSameView(excerpt, wanted));
      const excerpts = exact ? [exact] : [...new Set([detail, overview])].filter(helps);
      if (excerpts.length > 0) set({ view: wanted, excerpts, error: null, ...change });
      return Boolean(exact);
    }

    function show(view) {
      if (isSameView(view, wanted)) return undefined;
      wanted = view;
      return draw() ? undefined : refine();
    }

    const refine = () =>
      forExcerpt(async () => {
        detail = await samples.excerpt(session.id, wanted);
        draw();
      });

    const cursorOn = (second, sample) => ({ second, time: formatMoment(session, second), sample });
    const cursorAt = async (second) => cursorOn(second, await samples.at(session.id, second));

    /** Goes to a moment in one step, with no draft between. */
    function jump(view, second, picked) {
      wanted = view;
      return forExcerpt(async () => {
        const [excerpt, cursor] = await Promise.all([samples.excerpt(session.id, view), cursorAt(second)]);
        detail = excerpt;
        draw({ cursor, picked });
      });
    }

    return {
      view: wanted,
      excerpts: [overview],
      cursor: null,
      picked: null,
      error: null,
      show,
      retry: refine,
      heading: () => wanted,
      showWhole: () => show(wholeView(session)),
      showStretch: (key, stretch) => jump(viewOfStretch(session, stretch), stretch.extremeAt, { key, stretch }),

      /** `figure` is 'min' or 'max'. */
      showExtreme: (key, figure) =>
        forCursor(async () => {
          const opposite = session.summary[key][figure === 'min' ? 'max' : 'min'];
          const whole = { ...wholeView(session), width: session.seconds };
          const [{ second }] = await samples.furthest(session.id, whole, key, opposite);
          await jump(viewAround(session, second, AROUND_AN_EXTREME), second, null);
        }),

      /** About the cursor, if that is in view. `direction` is 1 for in and -1 for out. */
      zoom(direction) {
        const second = get().cursor?.second;
        const middle = holds(wanted, second) ? second : (wanted.from + wanted.to) / 2;
        return show(viewAround(session, middle, nextSpan(spanOf(wanted), direction)));
      },

      shift: (direction) => show(viewAround(session, direction > 0 ? wanted.to : wanted.from, spanOf(wanted))),

      /** The cursor goes to the tip of that second's column on the chart of `key`, so that a touch on a dip finds it. */
      pointAt: (second, key) =>
        forCursor(async () => {
          const sample = await tipAt(get().view, key, second);
          set({ cursor: cursorOn(sample?.second ?? second, sample) });
        }),

      /** The view follows a cursor that leaves it. */
      step: (direction) =>
        forCursor(async () => {
          const span = spanOf(wanted);
          const from = get().cursor?.second;
          const next = holds(wanted, from) ? from + direction * Math.ceil(span / STEPS_ACROSS) : wanted.from;
          const second = Math.max(0, Math.min(session.seconds - 1, next));
          if (holds(wanted, second)) set({ cursor: await cursorAt(second) });
          else await jump(viewAround(session, second, span), second, get().picked);
        }),
    };
  });
