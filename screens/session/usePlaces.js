import { useState } from 'react';
import { pauseTaps } from '../../components/useTapGuard';
import { SPACE } from '../../theme/spacing';

// For what may appear under a chart once it is in view.
const ROOM_BELOW = 60;

function createPlaces() {
  const views = {};
  const refs = {};
  const sight = { top: 0, height: Infinity };
  let page = null;

  return {
    pageProps: {
      ref: (view) => void (page = view),
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => void (sight.top = nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => void (sight.height = nativeEvent.layout.height),
    },
    refFor: (name) => (refs[name] ??= (view) => void (views[name] = view)),

    /** Brings a view into sight, and scrolls no further than that takes. */
    reveal: (name) =>
      views[name]?.measureLayout(page.getInnerViewRef(), (x, top, width, height) => {
        const y = Math.min(top - SPACE.tight, Math.max(sight.top, top + height + ROOM_BELOW - sight.height));
        if (y === sight.top) return;
        pauseTaps();
        page.scrollTo({ y, animated: false });
      }),
  };
}

/** Knows where the named views of a page lie. The page takes `pageProps`, and each view its `refFor(name)`. */
export const usePlaces = () => useState(createPlaces)[0];
