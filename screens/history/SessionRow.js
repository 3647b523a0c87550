import { useNavigation } from '@react-navigation/native';
import equal from 'fast-deep-equal/es6';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useCardStyle } from '../../components/Card';
import Icon from '../../components/Icon';
import { Fill } from '../../components/Row';
import Touchable from '../../components/Touchable';
import { pauseTaps } from '../../components/useTapGuard';
import { KINDS } from '../../rules/sessions/sessionKinds';
import { RADIUS, SPACE } from '../../theme/spacing';
import { useStableCallback } from '../hooks/useStableCallback';
import { useDeleteSession } from '../session/useDeleteSession';
import SessionFacts from './SessionFacts';

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

function DeleteMark() {
  return (
    <View aria-hidden style={[useCardStyle(), styles.deleteMark]}>
      <Icon name="trash" tone="alarm" size={28} />
    </View>
  );
}

const deleteMark = () => <DeleteMark />;

/** A swipe to the left offers to delete. With a mouse, the end of a swipe is also a tap. */
function SessionRow({ session, ...howShown }) {
  const navigation = useNavigation();
  const deleteSession = useDeleteSession();
  const swipeable = useRef(null);
  // The list reuses rows for other sessions.
  useEffect(() => swipeable.current?.reset(), [session.id]);

  const askToDelete = useStableCallback(async () => {
    pauseTaps();
    await deleteSession(session);
    swipeable.current?.close();
  });

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.swipe}
      overshootRight={false}
      renderRightActions={deleteMark}
      onSwipeableWillOpen={askToDelete}
      onSwipeableWillClose={pauseTaps}
    >
      <Touchable
        testID="session-row"
        meaning={session.id}
        style={[useCardStyle(), styles.card]}
        accessibilityActions={DELETE_ACTION}
        onAccessibilityAction={askToDelete}
        onPress={() => navigation.navigate('SessionDetail', { id: session.id })}
      >
        <View style={styles.icon}>
          <Icon name={KINDS[session.kind].icon} size={22} />
        </View>
        <Fill style={styles.facts}>
          <SessionFacts session={session} {...howShown} />
        </Fill>
      </Touchable>
    </Swipeable>
  );
}

export default memo(SessionRow, equal);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 7, paddingLeft: 10, paddingRight: 12, gap: SPACE.tight },
  icon: { paddingTop: 7 },
  facts: { gap: 2 },
  swipe: { marginBottom: 6, borderRadius: RADIUS.card },
  deleteMark: { width: 80, marginLeft: SPACE.tight, alignItems: 'center', justifyContent: 'center' },
});
