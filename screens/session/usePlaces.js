import { useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { SPACE } from '../../theme/spacing';

// For what may appear under a chart once it is in view.
const ROOM_BELOW = 60;

function createPlaces() {
  const views = {};
  const refs = {};
  const boxes = {};
  const scroll = createStore(() => ({ top: 0, height: Infinity }));
  let page = null;

  function measure(name, then) {
    views[name]?.measureLayout(page.getInnerViewRef(), (x, top, width, height) => {
      boxes[name] = { top, bottom: top + height };
      then?.(boxes[name]);
    });
  }

  function scrollTo(y) {
    const top = Math.max(0, y - SPACE.tight);
    scroll.setState({ top });
    page.scrollTo({ y: top, animated: false });
  }

  return {
    pageProps: {
      ref: (view) => void (page = view),
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => scroll.setState({ top: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => scroll.setState({ height: nativeEvent.layout.height }),
      onContentSizeChange: () => Object.keys(views).forEach((name) => measure(name)),
    },
    refFor: (name) => (refs[name] ??= (view) => void (views[name] = view)),
    onScroll: scroll.subscribe,

    /** A view that has not been measured may be. */
    isInView(name) {
      const { top, height } = scroll.getState();
      return !boxes[name] || (boxes[name].bottom > top && boxes[name].top < top + height);
    },

    scrollTo: (name) => measure(name, ({ top }) => scrollTo(top)),

    /** Brings a view into sight, with as much as fits of the one that holds it. */
    reveal: (name, holder) =>
      measure(holder, (outer) =>
        measure(name, ({ top, bottom }) =>
          scrollTo(Math.min(top, Math.max(outer.top, bottom + ROOM_BELOW - scroll.getState().height))),
        ),
      ),
  };
}

/** Knows where the named views of a page lie. The page takes `pageProps`, and each view its `refFor(name)`. */
export const usePlaces = () => useState(createPlaces)[0];
