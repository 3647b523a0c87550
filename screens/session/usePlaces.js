import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SPACE } from '../../theme/spacing';

// The header, the phone's bars, and what may appear under a chart.
const HEIGHT_NOT_FOR_CHARTS = 200;

function createPlaces(room) {
  const views = {};
  const refs = {};
  const measure = (name, then) =>
    views[name]?.measureLayout(views.page.getInnerViewRef(), (x, y, width, height) => then(y, height));
  const scrollTo = (y) => views.page.scrollTo({ y: Math.max(0, y - SPACE.tight), animated: false });

  return {
    /** The scroll view's own name is 'page'. */
    refFor: (name) => (refs[name] ??= (view) => void (views[name] = view)),

    /** Brings a chart into view, and the top of its card too if there is room for both. */
    reveal: (name) =>
      measure('charts', (cardTop) =>
        measure(name, (top, height) =>
          scrollTo(Math.min(top, name === 'charts' ? top : Math.max(cardTop, top + height - room))),
        ),
      ),
  };
}

/** Keeps the views of a page by name, so that it can be scrolled to them. */
export function usePlaces() {
  const { height } = useWindowDimensions();
  return useMemo(() => createPlaces(height - HEIGHT_NOT_FOR_CHARTS), [height]);
}
