// A view is the part of a session that its charts show: the seconds from `from` to just before `to`.

const NARROWEST = 60;
const REACH = 3;

export const spanOf = ({ from, to }) => to - from;

export const wholeView = ({ seconds }) => ({ from: 0, to: seconds });

export const isSameView = (a, b) => a.from === b.from && a.to === b.to;

export const holds = ({ from, to }, second) => second >= from && second < to;

export const canZoomIn = (view) => spanOf(view) > NARROWEST;

export const canZoom = (session) => session.type !== 'recovery' && canZoomIn(wholeView(session));

/**
 * The view of `span` seconds that has `second` at `share` of its width, as far as the session allows. It follows a
 * finger, so its ends are not whole seconds.
 */
export function slideView(seconds, second, span, share) {
  'worklet';
  const width = Math.min(seconds, Math.max(NARROWEST, span));
  const from = Math.max(0, Math.min(seconds - width, second - share * width));
  return { from, to: from + width };
}

export function roundView({ from, to }) {
  'worklet';
  return { from: Math.round(to) - Math.round(to - from), to: Math.round(to) };
}

export const viewAround = ({ seconds }, second, span) => roundView(slideView(seconds, second, Math.round(span), 0.5));

/** The seconds that are drawn for a view. They go beyond both its edges, so that a drag has something to show. */
export const drawnPartOf = (session, view) => viewAround(session, (view.from + view.to) / 2, spanOf(view) * REACH);

export const covers = (outer, inner) => outer.from <= inner.from && outer.to >= inner.to;

/**
 * How to move a picture that was drawn for the view `drawn` so that it shows the view `wanted`: `scale` it about its
 * middle, and then `shift` it. It is never moved past its `reach`, so no blank edge comes into sight.
 */
export function movePicture(drawn, reach, wanted, width) {
  'worklet';
  const span = Math.min(wanted.to - wanted.from, reach.to - reach.from);
  const middle = Math.max(reach.from + span / 2, Math.min(reach.to - span / 2, (wanted.from + wanted.to) / 2));
  const perSecond = width / (span - 1);
  return { scale: (drawn.to - drawn.from - 1) / (span - 1), shift: ((drawn.from + drawn.to) / 2 - middle) * perSecond };
}

const BUTTON_SPANS = [1, 2, 5, 15, 30, 60, 120, 240, 480].map((minutes) => minutes * 60);
const LEAST_CHANGE = 1.3;

/** The round span that one press of a zoom button leads to. `direction` is 1 for in and -1 for out. */
export const nextSpan = (span, direction) =>
  direction > 0
    ? (BUTTON_SPANS.findLast((size) => size * LEAST_CHANGE < span) ?? NARROWEST)
    : (BUTTON_SPANS.find((size) => size > span * LEAST_CHANGE) ?? Infinity);
