// A view is the part of a session that its charts show: the seconds from `from` to just before `to`.

const NARROWEST = 60;
const AROUND_A_STRETCH = 3;

export const spanOf = ({ from, to }) => to - from;

export const wholeView = ({ seconds }) => ({ from: 0, to: seconds });

export const isSameView = (a, b) => a.from === b.from && a.to === b.to;

export const holds = ({ from, to }, second) => second >= from && second < to;

export const canZoomIn = (view) => spanOf(view) > NARROWEST;

/** The view of about `span` seconds that has `second` at `share` of its width, as far as the session allows. */
export function viewAround({ seconds }, second, span, share = 0.5) {
  const width = Math.min(seconds, Math.max(NARROWEST, Math.round(span)));
  const from = Math.max(0, Math.min(seconds - width, Math.round(second - share * width)));
  return { from, to: from + width };
}

export const viewOfStretch = (session, stretch) =>
  viewAround(session, (stretch.from + stretch.to) / 2, Math.max(2 * NARROWEST, spanOf(stretch) * AROUND_A_STRETCH));

const BUTTON_SPANS = [1, 2, 5, 15, 30, 60, 120, 240, 480].map((minutes) => minutes * 60);
const LEAST_CHANGE = 1.3;

/** The round span that one press of a zoom button leads to. `direction` is 1 for in and -1 for out. */
export const nextSpan = (span, direction) =>
  direction > 0
    ? (BUTTON_SPANS.findLast((size) => size * LEAST_CHANGE < span) ?? NARROWEST)
    : (BUTTON_SPANS.find((size) => size > span * LEAST_CHANGE) ?? Infinity);
