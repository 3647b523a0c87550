import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Row from '../../components/Row';
import { useTypeStyle } from '../../components/Text';
import { isRunning } from '../../state/recording/recorder';
import { useSelect } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import { LARGE_TEXT } from '../../theme/type';
import { useTextScale } from '../../theme/useTextScale';
import DemoButton from '../demo/DemoButton';
import { useEffectInView } from '../hooks/useEffectInView';
import { PVI_WAIT } from '../recording/recorderWords';
import ConnectionBar from '../sensor/ConnectionBar';
import SensorNotice from '../sensor/SensorNotice';
import BannerSlot from './BannerSlot';
import EntryPoints from './EntryPoints';
import { HeroCard, Tiles } from './LiveCards';
import { useIsTimed } from './recordingState';
import { useLiveSizes } from './useLiveSizes';

/** However much the dock has to say, SpO2 and pulse stay in view. */
function useLeastHeight() {
  const digits = useTypeStyle('hero').lineHeight * useLiveSizes().heroZoom;
  const label = useTypeStyle('label').lineHeight;
  const labelCount = useTextScale() < LARGE_TEXT ? 2 : 1;
  return SPACE.gutter + digits + labelCount * label;
}

/** Live while it follows the sensor. */
export default function Readings() {
  const recording = useSelect('recorder', isRunning);
  const isTimed = useIsTimed();
  const { phase, isWaitingForPvi } = useSelect('recorder');
  const scroller = useRef(null);

  // Coming back from an entry point, or at the start of a recording, the values are what is wanted.
  useEffectInView(() => void scroller.current.scrollTo({ y: 0, animated: false }), recording);

  return (
    <>
      <BannerSlot
        title={isTimed ? 'Keep still' : recording ? 'Recording' : 'Live'}
        guidance={phase === 'recording' && isWaitingForPvi && PVI_WAIT}
      />
      <ScrollView
        ref={scroller}
        style={[styles.fill, { minHeight: useLeastHeight() }]}
        contentContainerStyle={styles.column}
      >
        <HeroCard />
        <Tiles />
        <SensorNotice />
        <Row style={styles.link}>
          {phase !== 'interrupted' && <ConnectionBar style={styles.fill} />}
          <DemoButton />
        </Row>
        {!isTimed && <EntryPoints />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tight, gap: SPACE.tight },
  link: { justifyContent: 'flex-end' },
});
