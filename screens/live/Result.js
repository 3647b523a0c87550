import { ScrollView, StyleSheet } from 'react-native';
import Text from '../../components/Text';
import { useActions } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import { describeOutcome } from '../recording/recorderWords';
import SessionResult from '../session/SessionResult';
import BannerSlot from './BannerSlot';

/** Live after a recording. The result takes the place of the live values, and an alarm still shows above it. */
export default function Result({ outcome }) {
  const { dismissOutcome } = useActions('recorder');
  return (
    <>
      <BannerSlot alarmsOnly>
        <Text variant="header" tone="onPage" heading={1}>
          {describeOutcome(outcome)}
        </Text>
      </BannerSlot>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}
      >
        <SessionResult sessionId={outcome.sessionId} onDone={dismissOutcome} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tight },
});
