import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { useCardStyle } from '../../components/Card';
import Icon from '../../components/Icon';
import { Fill } from '../../components/Row';
import Touchable from '../../components/Touchable';
import { KINDS } from '../../rules/sessions/sessionKinds';
import { RADIUS, SPACE } from '../../theme/spacing';
import SessionFacts from './SessionFacts';

const SWIPE_END_MS = 200;
const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

function DeleteMark() {
  return (
    <View aria-hidden style={[useCardStyle(), styles.deleteMark]}>
      <Icon name="trash" tone="alarm" size={28} />
    </View>
  );
}

/** A swipe to the left calls `onDelete`, which asks first. */
function SessionRow({ session, onOpen, onDelete, ...facts }) {
  const swipeable = useRef(null);
  const swipedAt = useRef(-Infinity);
  const cardStyle = useCardStyle();
  // The list reuses rows for other sessions.
  useEffect(() => swipeable.current?.reset(), [session.id]);

  function noteSwipe() {
    swipedAt.current = performance.now();
  }

  async function askToDelete() {
    noteSwipe();
    await onDelete(session);
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.swipe}
      overshootRight={false}
      renderRightActions={() => <DeleteMark />}
      onSwipeableWillOpen={askToDelete}
      onSwipeableWillClose={noteSwipe}
    >
      <Touchable
        testID="session-row"
        meaning={session.id}
        style={[cardStyle, styles.card]}
        accessibilityActions={DELETE_ACTION}
        onAccessibilityAction={() => onDelete(session)}
        // With a mouse, the end of a swipe is also a press.
        onPress={() => performance.now() - swipedAt.current > SWIPE_END_MS && onOpen(session)}
      >
        <View style={styles.icon}>
          <Icon name={KINDS[session.kind].icon} size={22} />
        </View>
        <Fill style={styles.facts}>
          <SessionFacts session={session} {...facts} />
        </Fill>
      </Touchable>
    </Swipeable>
  );
}

export default memo(SessionRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 7, paddingLeft: 10, paddingRight: 12, gap: SPACE.tight },
  icon: { paddingTop: 7 },
  facts: { gap: 2 },
  swipe: { marginBottom: 6, borderRadius: RADIUS.card },
  deleteMark: { width: 80, marginLeft: SPACE.tight, alignItems: 'center', justifyContent: 'center' },
});
