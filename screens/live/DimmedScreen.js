import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { isRunning } from '../../state/recording/recorder';
import { useSelect } from '../../state/storesContext';
import { DIMMED } from '../../theme/palettes';
import { APP_WIDTH, SPACE } from '../../theme/spacing';
import { PaletteContext } from '../../theme/ThemeProvider';
import Elapsed from '../recording/Elapsed';
import { describeOutcome } from '../recording/recorderWords';
import { useRecorderHeadline } from '../recording/useOpenSession';
import BannerSlot from './BannerSlot';
import ValuePair from './ValuePair';

/** Live for a night: near black over the whole screen, with faint values and any alarm. Only a tap ends it. */
export default function DimmedScreen({ onEnd }) {
  const { top, bottom } = useSafeAreaInsets();
  const headline = useRecorderHeadline();
  const running = useSelect('recorder', isRunning);
  const { outcome, problem } = useSelect('recorder');
  return (
    <PaletteContext value={DIMMED}>
      <Modal
        statusBarTranslucent
        navigationBarTranslucent
        backdropColor={DIMMED.page}
        aria-label="Live, dimmed"
        onRequestClose={onEnd}
      >
        <StatusBar hidden />
        <NavigationBar hidden />
        <View testID="dimmed" style={styles.night}>
          <View style={[styles.column, { paddingTop: top, paddingBottom: bottom + SPACE.gutter }]}>
            <BannerSlot alarmsOnly={!running} />
            <View style={styles.middle}>
              <ValuePair />
              <Text variant="bar" center bold={problem !== null} tone={problem ? 'alarm' : 'label'}>
                {outcome && !running ? describeOutcome(outcome) : headline}
              </Text>
              {running && <Elapsed variant="bar" tone="label" center />}
            </View>
            <Text variant="bar" tone="label" center aria-hidden>
              Tap anywhere to brighten
            </Text>
          </View>
          <Touchable aria-label="Brighten the screen" onPress={onEnd} style={StyleSheet.absoluteFill} />
        </View>
      </Modal>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  night: { flex: 1, alignItems: 'center', backgroundColor: DIMMED.page },
  column: { flex: 1, width: '100%', maxWidth: APP_WIDTH },
  middle: { flex: 1, justifyContent: 'center', gap: SPACE.tight, paddingHorizontal: SPACE.gutter },
});
