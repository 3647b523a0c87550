import { useNavigation } from '@react-navigation/native';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import Button, { IconButton } from '../../components/Button';
import Notice from '../../components/Notice';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { useActions, useSelect } from '../../state/storesContext';
import { SPACE, TOUCH } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';
import { KEEP_SCREEN_ON, describeOutcome } from '../recording/recorderWords';
import { useRecorderMessage } from '../recording/useOpenSession';
import AfterStop from '../usual/AfterStop';

/** It gives way to the values above it and the buttons below it, and scrolls in the height that is left. */
const Sheet = ({ style, children }) => (
  <ScrollView
    automaticallyAdjustKeyboardInsets
    persistentScrollbar
    keyboardShouldPersistTaps="handled"
    {...(Platform.OS === 'web' && { tabIndex: 0 })}
    style={[styles.sheet, style]}
    contentContainerStyle={styles.sheetContent}
  >
    {children}
  </ScrollView>
);

function Outcome({ outcome }) {
  const navigation = useNavigation();
  const { dismissOutcome } = useActions('recorder');
  const { divider } = useColors();
  const saved = outcome.kind === 'saved';

  function view() {
    dismissOutcome();
    navigation.navigate('SessionDetail', { id: outcome.sessionId });
  }

  return (
    <>
      <Row style={styles.outcome}>
        <Fill>
          <Text variant="bar" bold>
            {describeOutcome(outcome)}
          </Text>
        </Fill>
        {saved && <Button kind="quiet" title="View" style={styles.view} onPress={view} />}
        <IconButton icon="close" label="Dismiss" tone="label" onPress={dismissOutcome} />
      </Row>
      {saved && outcome.type === 'spot' && (
        <Sheet style={[styles.ruled, { borderColor: divider }]}>
          <AfterStop key={outcome.sessionId} sessionId={outcome.sessionId} />
        </Sheet>
      )}
    </>
  );
}

/** What the dock has to say: of the open session, or else of the last one. */
export default function DockMessage() {
  const message = useRecorderMessage();
  const mustStayOn = useSelect('recorder', (state) => state.screenMustStayOn);
  const outcome = useSelect('recorder', (state) => state.outcome);
  const notice = message ?? (mustStayOn && KEEP_SCREEN_ON);
  if (!notice) return outcome && <Outcome outcome={outcome} />;
  return (
    <Sheet>
      <Notice variant="bar" text={notice} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  sheetContent: { paddingHorizontal: SPACE.gutter, paddingVertical: 6 },
  ruled: { borderBottomWidth: 1 },
  outcome: { paddingTop: 6 },
  view: { minHeight: TOUCH, paddingVertical: 0 },
});
