import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { pauseTaps } from '../../components/useTapGuard';
import { RADIUS, SPACE } from '../../theme/spacing';
import { useStableCallback } from '../hooks/useStableCallback';

// A Swipeable is slow to render, so its content goes past it.
const ContentContext = createContext(null);
const Content = () => useContext(ContentContext);

const deleteMark = () => (
  <Card aria-hidden style={styles.deleteMark}>
    <Icon name="trash" tone="alarm" size={28} />
  </Card>
);

/** A swipe to the left calls `onDelete`. It closes once that has resolved, or when it is reused for another `id`. */
export default function SwipeToDelete({ id, onDelete, children }) {
  const ref = useRef(null);
  useEffect(() => ref.current.reset(), [id]);

  const onOpen = useStableCallback(() => {
    // With a mouse, the end of a swipe is also a tap.
    pauseTaps();
    onDelete().then(() => ref.current?.close());
  });

  const swipeable = useMemo(
    () => (
      <Swipeable
        ref={ref}
        containerStyle={styles.swipe}
        overshootRight={false}
        renderRightActions={deleteMark}
        onSwipeableWillOpen={onOpen}
        onSwipeableWillClose={pauseTaps}
      >
        <Content />
      </Swipeable>
    ),
    [onOpen],
  );
  return <ContentContext value={children}>{swipeable}</ContentContext>;
}

const styles = StyleSheet.create({
  swipe: { marginBottom: 6, borderRadius: RADIUS.card },
  deleteMark: { width: 80, marginLeft: SPACE.tight, padding: 0, alignItems: 'center', justifyContent: 'center' },
});
