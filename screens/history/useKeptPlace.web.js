import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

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
      // By then the list has measured itself again.
      const frame = requestAnimationFrame(() => list.current.scrollToIndex(wanted));
      return () => cancelAnimationFrame(frame);
    }, [list]),
  );

  return onScroll;
}
