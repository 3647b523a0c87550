import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** A browser gives a covered screen no size, so the list forgets its rows' heights. This goes back to the top row. */
export function useKeptPlace() {
  const navigation = useNavigation();
  const ref = useRef(null);
  const place = useRef(null);

  function onScroll({ nativeEvent: { contentOffset } }) {
    if (!navigation.isFocused()) return;
    const index = ref.current.getFirstVisibleIndex();
    const row = ref.current.getLayout(index);
    const viewOffset = row && contentOffset.y - ref.current.getFirstItemOffset() - row.y;
    place.current = row && contentOffset.y > 0 ? { index, viewOffset, animated: false } : null;
  }

  useFocusEffect(
    useCallback(() => {
      const wanted = place.current;
      if (!wanted) return undefined;
      // By then the list has measured itself again.
      const frame = requestAnimationFrame(() => ref.current.scrollToIndex(wanted));
      return () => cancelAnimationFrame(frame);
    }, []),
  );

  return { ref, onScroll };
}
