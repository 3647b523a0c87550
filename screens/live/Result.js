import { ScrollView, StyleSheet } from 'react-native';
import Text from '../../components/Text';
import { formatDuration } from '../../rules/text/time';
import { useActions } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import { describeOutcome } from '../recording/recorderWords';
import SessionResult from '../session/SessionResult';
import BannerSlot from './BannerSlot';

/** Live after a recording. The result takes the place of the live values, and an alarm still shows above it. */
export default function Result({ outcome }) {
  const { dismissOutcome } = useActions('recorder');
  const endedOddly = outcome.cutShort || outcome.atLimit;
  return (
    <>
      <BannerSlot alarmsOnly notice={endedOddly && describeOutcome(outcome)}>
        <Text variant="title" tone="onPage" heading={1}>
          {`Saved: ${formatDuration(outcome.seconds)}`}
        </Text>
      </BannerSlot>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.column}
      >
        <SessionResult sessionId={outcome.sessionId} onDone={dismissOutcome} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tight },
});
