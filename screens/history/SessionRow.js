import { useNavigation } from '@react-navigation/native';
import equal from 'fast-deep-equal/es6';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardStyle } from '../../components/Card';
import Icon from '../../components/Icon';
import { Fill } from '../../components/Row';
import Touchable from '../../components/Touchable';
import { KINDS } from '../../rules/sessions/sessionKinds';
import { SPACE } from '../../theme/spacing';
import { useDeleteSession } from '../session/useDeleteSession';
import SessionFacts from './SessionFacts';
import SwipeToDelete from './SwipeToDelete';

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

function SessionRow({ session, ...howShown }) {
  const navigation = useNavigation();
  const deleteSession = useDeleteSession();
  const askToDelete = () => deleteSession(session);
  return (
    <SwipeToDelete id={session.id} onDelete={askToDelete}>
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
    </SwipeToDelete>
  );
}

export default memo(SessionRow, equal);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 7, paddingLeft: 10, paddingRight: 12, gap: SPACE.tight },
  icon: { paddingTop: 7 },
  facts: { gap: 2 },
});
