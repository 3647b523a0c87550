import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { Pending } from '../../components/Message';
import { formatDuration } from '../../rules/text/time';
import { useActions, useStores } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import { useEffectInView } from '../hooks/useEffectInView';
import { useQuery } from '../hooks/useQuery';
import { describeOutcome } from '../recording/recorderWords';
import BannerSlot from './BannerSlot';
import ResultCard from './ResultCard';

/**
 * Live after a recording. The result takes the place of the live values, and an alarm still shows above it. Once it is
 * old, it gives way when Live next comes into view, and never while it is being read.
 */
export default function Result({ outcome }) {
  const { dismissOutcome, isOutcomeOld } = useActions('recorder');
  const { tell } = useActions('notices');
  const { readSession } = useStores().sessions;
  const query = useQuery(outcome.sessionId, () => readSession(outcome.sessionId));
  const session = query.data ?? query.lastData;

  useEffectInView(() => {
    if (!isOutcomeOld()) return;
    // Its owner believes that it is still recording.
    if (outcome.atLimit) tell(describeOutcome(outcome));
    dismissOutcome();
  });

  return (
    // The dock stays, under the keyboard. iOS measures only once how much of the scroll view is covered, so if that grew
    // into the dock's place, its end would be out of reach.
    <KeyboardAvoidingView style={styles.fill} behavior="padding" enabled={Platform.OS === 'android'}>
      <BannerSlot alarmsOnly dated={session} title={`Saved: ${formatDuration((session ?? outcome).seconds)}`} />
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.column}
      >
        {session ? (
          <ResultCard session={session} outcome={outcome} onDone={dismissOutcome} />
        ) : (
          <Pending what="this session" {...query} />
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tight },
});
