import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { PARAMETER, formatAverage } from '../rules/parameters';
import { kindLabel } from '../rules/sessionKinds';
import { formatDate, formatDuration, formatTime } from '../rules/time';
import { RADIUS, SPACE } from '../theme/spacing';
import { useCardStyle } from './Card';
import Figures from './Figures';
import Icon from './Icon';
import Pill from './Pill';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const SWIPE_END_MS = 200;
const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

export function SessionHeading({ session, heading }) {
  const { startedAt, utcOffset, type } = session;
  return (
    <Row spread style={styles.heading}>
      <View style={styles.when}>
        <Text bold heading={heading}>
          {formatDate(startedAt, utcOffset)}
        </Text>
        <Text variant="label" tone="label">
          {formatTime(startedAt, utcOffset)}
        </Text>
      </View>
      <Pill text={kindLabel(session)} fill={type === 'spot' ? 'header' : 'value'} />
    </Row>
  );
}

function DeleteMark() {
  return (
    <View aria-hidden style={[useCardStyle(), styles.deleteMark]}>
      <Icon name="trash" tone="alarm" size={28} />
    </View>
  );
}

/** A swipe to the left calls `onDelete`, which asks first. */
function SessionRow({ session, units, onOpen, onDelete }) {
  const swipeable = useRef(null);
  const swipedAt = useRef(-Infinity);
  const cardStyle = useCardStyle();
  // The list reuses rows for other sessions.
  useEffect(() => swipeable.current?.reset(), [session.id]);

  const average = (parameter) => ({
    [`${parameter.label} ${parameter.units[units]}`]: formatAverage(parameter, session.summary[parameter.key]?.avg),
  });
  const items = {
    Duration: formatDuration(session.seconds),
    ...average(PARAMETER.spo2),
    ...average(PARAMETER.pr),
    ...(session.recovery && { 'Recovery drop': `${session.recovery.drop} ${PARAMETER.pr.units[units]}` }),
  };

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
        style={cardStyle}
        accessibilityActions={DELETE_ACTION}
        onAccessibilityAction={() => onDelete(session)}
        // With a mouse, the end of a swipe is also a press.
        onPress={() => performance.now() - swipedAt.current > SWIPE_END_MS && onOpen(session)}
      >
        <SessionHeading session={session} />
        <Figures items={items} variant="label" />
        {session.syncState === 'failed' && (
          <Row>
            <Icon name="alert-circle" tone="alarm" size={16} />
            <Text variant="label" tone="alarm">
              Health sync failed
            </Text>
          </Row>
        )}
      </Touchable>
    </Swipeable>
  );
}

export default memo(SessionRow);

const styles = StyleSheet.create({
  heading: { rowGap: 6 },
  when: { flexShrink: 1 },
  swipe: { marginBottom: SPACE.gap, borderRadius: RADIUS.card },
  deleteMark: { width: 80, marginLeft: SPACE.tight, alignItems: 'center', justifyContent: 'center' },
});
