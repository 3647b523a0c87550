import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import Button, { ButtonRow } from '../components/Button';
import { Backdrop } from '../components/Page';
import Row from '../components/Row';
import Text, { useTypeStyle } from '../components/Text';
import { isRunning } from '../state/recorder';
import { useSelect, useStores } from '../state/storesContext';
import { SPACE } from '../theme/spacing';
import { LARGE_TEXT } from '../theme/type';
import { useTextScale } from '../theme/useTextScale';
import DemoButton from './demo/DemoButton';
import BannerSlot from './live/BannerSlot';
import DimmedScreen from './live/DimmedScreen';
import { HeroCard, Tiles } from './live/LiveCards';
import RecordDock from './live/RecordDock';
import { useKeyboardShown } from './live/useKeyboardShown';
import { useLiveSizes } from './live/useLiveSizes';
import ConnectionBar from './sensor/ConnectionBar';
import SensorNotice from './sensor/SensorNotice';

const ENTRY_POINTS = [
  { route: 'Recovery', title: 'Recovery Test', icon: 'stopwatch-outline', regional: true },
  { route: 'Thresholds', title: 'Thresholds', icon: 'options-outline', regional: true },
  { route: 'History', title: 'History', icon: 'time-outline' },
  { route: 'Profiles', title: 'Profiles', icon: 'people-outline' },
  { route: 'ParameterInfo', title: 'Parameter Info', icon: 'information-circle-outline' },
];

function EntryPoints() {
  const navigation = useNavigation();
  const { regionFeaturesDisabled } = useStores().config;
  const offered = ENTRY_POINTS.filter(({ regional }) => !(regional && regionFeaturesDisabled));
  return (
    <ButtonRow minWidth={150}>
      {offered.map(({ route, title, icon }) => (
        <Button key={route} kind="quiet" compact title={title} icon={icon} onPress={() => navigation.navigate(route)} />
      ))}
    </ButtonRow>
  );
}

/** However much the dock has to say, SpO2 and pulse stay in view. Only the keyboard may take their place. */
function useLeastHeight() {
  const digits = useTypeStyle('hero').lineHeight * useLiveSizes().heroZoom;
  const label = useTypeStyle('label').lineHeight;
  const labelCount = useTextScale() < LARGE_TEXT ? 2 : 1;
  return useKeyboardShown() ? 0 : SPACE.gutter + digits + labelCount * label;
}

function Readings() {
  const scroller = useRef(null);
  // Coming back from an entry point, the values are what is wanted.
  useFocusEffect(
    useCallback(() => {
      scroller.current.scrollTo({ y: 0, animated: false });
    }, []),
  );

  return (
    <ScrollView
      ref={scroller}
      style={[styles.fill, { minHeight: useLeastHeight() }]}
      contentContainerStyle={styles.column}
    >
      <HeroCard />
      <Tiles />
      <SensorNotice />
      <Row>
        <ConnectionBar style={styles.fill} />
        <DemoButton />
      </Row>
      <EntryPoints />
    </ScrollView>
  );
}

export default function LiveScreen() {
  const recording = useSelect('recorder', isRunning);
  const [dimmed, setDimmed] = useState(false);
  if (dimmed && !recording) setDimmed(false);

  if (dimmed) return <DimmedScreen onEnd={() => setDimmed(false)} />;
  return (
    <Backdrop belowStatusBar>
      <KeyboardAvoidingView style={styles.fill} behavior="padding" enabled={Platform.OS === 'android'}>
        <BannerSlot>
          <Text variant="title" tone="onPage" heading={1}>
            {recording ? 'Recording' : 'Live'}
          </Text>
        </BannerSlot>
        <Readings />
        <RecordDock onDim={() => setDimmed(true)} />
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap, gap: SPACE.tight },
});
