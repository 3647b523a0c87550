import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { FieldError } from '../../components/Field';
import Row, { Fill } from '../../components/Row';
import Text, { Hint } from '../../components/Text';
import { nounOfKind } from '../../rules/sessions/sessionKinds';
import { describeWhen } from '../../rules/sessions/sessionWords';
import { useStores } from '../../state/storesContext';
import { useQuery } from '../hooks/useQuery';

/** When a session was, between arrows to its profile's sessions of the same kind before and after it. */
export default function SessionStepper({ session, onOpen }) {
  const { readNeighbours } = useStores().sessions;
  const { id, profileId, kind, startedAt } = session;
  const { data, error } = useQuery(`${id} ${profileId} ${kind} ${startedAt}`, () => readNeighbours(session));
  const { dates, times, duration } = describeWhen(session);
  const arrow = (icon, word, other) => (
    <IconButton
      icon={icon}
      label={`${word} ${nounOfKind(kind)}`}
      tone={other ? 'accent' : 'dim'}
      disabled={!other}
      onPress={() => onOpen(other)}
    />
  );

  return (
    <>
      <Row style={styles.row}>
        {arrow('chevron-back', 'Previous', data?.previous)}
        <Fill testID="session-summary">
          <Text bold center heading={2}>
            {dates}
          </Text>
          <Hint center>{`${times}, ${duration}`}</Hint>
        </Fill>
        {arrow('chevron-forward', 'Next', data?.next)}
      </Row>
      <FieldError message={error && `Could not read the sessions before and after. ${error}`} />
    </>
  );
}

const styles = StyleSheet.create({
  // The arrows' own margins reach to the card's edge.
  row: { marginHorizontal: -12, columnGap: 0 },
});
