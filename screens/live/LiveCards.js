import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import PlethStrip from '../../components/PlethStrip';
import Row from '../../components/Row';
import { useCardWidth } from '../../components/useCardWidth';
import { PARAMETERS_WITH_CONFIDENCE, PARAMETER } from '../../rules/parameters';
import { TIMED_SECONDS } from '../../rules/recording/sessionEnd';
import { counts } from '../../rules/samples/readings';
import { isRunning } from '../../state/recording/recorder';
import { useActions, useSelect, useStores } from '../../state/storesContext';
import { RADIUS, SPACE } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';
import { useTextScale } from '../../theme/useTextScale';
import { useInView } from '../hooks/useInView';
import Countdown from '../recording/Countdown';
import LiveValue from './LiveValue';
import { useIsTimed } from './recordingState';
import { useIsRoomy, useLiveSizes } from './useLiveSizes';
import ValuePair from './ValuePair';

const RING_SIZE = 128;

/** Counts down a timed reading's minute, and then the longest that it will wait for PVI. */
function TimedCountdown() {
  const { countsDownTo, isWaitingForPvi } = useSelect('recorder');
  const variant = useIsRoomy() ? 'tile' : 'title';
  const { least, most } = TIMED_SECONDS;
  const part = isWaitingForPvi ? { length: most - least, until: 'at\u00a0most' } : { length: least };
  return <Countdown end={countsDownTo} {...part} atZero="Finishing…" size={RING_SIZE} variant={variant} />;
}

function useOpenInfo() {
  const navigation = useNavigation();
  const { live } = useStores();
  return useCallback(
    (parameter) => {
      const needsGuidance = parameter === PARAMETER.pvi && !counts(live.getState().reading, parameter);
      navigation.navigate('ParameterInfo', { topic: needsGuidance ? 'guidance' : parameter.key });
    },
    [navigation, live],
  );
}

/** While a recording runs, it has a frame. A timed reading counts down beside the pleth. */
export function HeroCard() {
  const { accent } = useColors();
  const { heroZoom, plethHeight } = useLiveSizes();
  const recording = useSelect('recorder', isRunning);
  const isTimed = useIsTimed();
  const plethWidth = useCardWidth() - (isTimed ? RING_SIZE + SPACE.gap : 0);
  return (
    <Card style={[styles.hero, recording && [styles.framed, { borderColor: accent }]]}>
      <ValuePair zoom={heroZoom} onPress={useOpenInfo()} />
      <Row style={styles.footer}>
        <PlethStrip feed={useActions('live').pleth} running={useInView()} width={plethWidth} height={plethHeight} />
        {isTimed && <TimedCountdown />}
      </Row>
    </Card>
  );
}

export function Tiles() {
  const openInfo = useOpenInfo();
  const hasRrpOrPvi = useSelect('sensor', ({ device }) => device?.reportsRrpOrPvi);
  const textScale = useTextScale();
  const { tileZoom, threeTilesFit } = useLiveSizes();
  return (
    <View style={styles.tiles}>
      {[PARAMETER.pi, ...(hasRrpOrPvi ? PARAMETERS_WITH_CONFIDENCE : [])].map((parameter) => (
        <Card key={parameter.key} style={[styles.tile, { flexBasis: threeTilesFit ? 0 : 120 * textScale }]}>
          <LiveValue
            parameter={parameter}
            variant="tile"
            zoom={tileZoom}
            hint={parameter === PARAMETER.pvi ? 'Steady it ›' : undefined}
            statusLines={parameter === PARAMETER.pvi ? 2 : 1}
            onPress={openInfo}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: RADIUS.hero, padding: SPACE.tight, gap: 4 },
  framed: { borderWidth: 4, padding: SPACE.tight - 3 },
  footer: { justifyContent: 'center', columnGap: SPACE.gap },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { flexGrow: 1, flexShrink: 1, padding: 2 },
});
