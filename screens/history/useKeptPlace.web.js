import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

const MOST_FRAMES = 60;

/** A browser gives a covered screen no size, so a list that renders there forgets its rows' heights. This undoes that. */
export function useKeptPlace(list) {
  const navigation = useNavigation();
  const place = useRef(null);

  function onScroll({ nativeEvent: { contentOffset } }) {
    if (!navigation.isFocused()) return;
    const index = list.current.getFirstVisibleIndex();
    const row = list.current.getLayout(index);
    const viewOffset = row && contentOffset.y - list.current.getFirstItemOffset() - row.y;
    place.current = row && contentOffset.y > 0 ? { index, viewOffset, animated: false } : null;
  }

  useFocusEffect(
    useCallback(() => {
      const wanted = place.current;
      if (!wanted) return undefined;
      // The list needs a frame or a few to measure itself again, and until then it has no length to scroll along.
      let framesLeft = MOST_FRAMES;
      let frame = requestAnimationFrame(function goBack() {
        const { scrollHeight, clientHeight } = list.current?.getScrollableNode() ?? {};
        if (scrollHeight > clientHeight) list.current.scrollToIndex(wanted);
        else if (--framesLeft > 0) frame = requestAnimationFrame(goBack);
      });
      return () => cancelAnimationFrame(frame);
    }, [list]),
  );

  return onScroll;
}
