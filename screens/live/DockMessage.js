import { Platform, ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import Notice from '../../components/Notice';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { useActions, useSelect } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import BatteryHint from '../recording/BatteryHint';
import { describeOutcome } from '../recording/recorderWords';
import { useRecorderMessage } from '../recording/useOpenSession';
import ConnectionBar from '../sensor/ConnectionBar';
import { savedOutcome } from './recordingState';

function Outcome({ outcome }) {
  const { dismissOutcome } = useActions('recorder');
  return (
    <Row style={styles.outcome}>
      <Fill>
        <Text variant="bar" bold>
          {describeOutcome(outcome)}
        </Text>
      </Fill>
      <IconButton icon="close" label="Dismiss" tone="label" onPress={dismissOutcome} />
    </Row>
  );
}

/**
 * What the dock has to say: of the open session, or else of the last one. If space is short, the text scrolls, so that
 * the values above it and the buttons below it stay in view. While the sensor is away the connection bar is here, where
 * the dock cannot cover it.
 */
export default function DockMessage() {
  const notice = useRecorderMessage();
  const isInterrupted = useSelect('recorder', ({ phase }) => phase === 'interrupted');
  const outcome = useSelect('recorder', (state) => !savedOutcome(state) && state.outcome);
  if (!notice) return outcome && <Outcome outcome={outcome} />;
  return (
    <>
      <ScrollView
        persistentScrollbar
        {...(Platform.OS === 'web' && { tabIndex: 0 })}
        style={styles.sheet}
        contentContainerStyle={styles.sheetContent}
      >
        <Notice variant="bar" text={notice} />
        <BatteryHint />
      </ScrollView>
      {isInterrupted && <ConnectionBar style={styles.link} />}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  sheetContent: { paddingHorizontal: SPACE.gutter, paddingVertical: 6, gap: 6 },
  link: { marginVertical: 2 },
  outcome: { paddingTop: 6 },
});
