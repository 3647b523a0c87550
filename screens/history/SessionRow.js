import { useNavigation } from '@react-navigation/native';
import equal from 'fast-deep-equal/es6';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useCardStyle } from '../../components/Card';
import Touchable from '../../components/Touchable';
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
        <SessionFacts session={session} {...howShown} />
      </Touchable>
    </SwipeToDelete>
  );
}

export default memo(SessionRow, equal);

const styles = StyleSheet.create({
  card: { paddingVertical: 7, paddingHorizontal: 10, gap: 2 },
});
