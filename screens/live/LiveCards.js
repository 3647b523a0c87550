import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Card from '../../components/Card';
import PlethStrip from '../../components/PlethStrip';
import { Fill } from '../../components/Row';
import { useCardWidth } from '../../components/useCardWidth';
import { PARAMETERS_WITH_CONFIDENCE, PARAMETER } from '../../rules/parameters';
import { counts } from '../../rules/readings';
import { useActions, useSelect, useStores } from '../../state/storesContext';
import { RADIUS, SPACE } from '../../theme/spacing';
import { useTextScale } from '../../theme/useTextScale';
import { useIsConnected } from '../hooks/selections';
import LiveValue from './LiveValue';

// Three tiles side by side need this much screen for "low confidence" to fit on one line.
const ROOM_FOR_THREE = 360;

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

export function HeroCard() {
  const openInfo = useOpenInfo();
  const focused = useIsFocused();
  const connected = useIsConnected();
  const statusLines = useTextScale() > 1.15 ? 2 : 1;
  return (
    <Card style={styles.hero}>
      <View style={styles.pair}>
        {[PARAMETER.spo2, PARAMETER.pr].map((parameter) => (
          <Fill key={parameter.key}>
            <LiveValue parameter={parameter} statusLines={statusLines} onPress={openInfo} />
          </Fill>
        ))}
      </View>
      <View style={styles.pleth}>
        <PlethStrip pathFor={useActions('live').plethPath} running={focused && connected} width={useCardWidth()} />
      </View>
    </Card>
  );
}

export function Tiles() {
  const openInfo = useOpenInfo();
  const hasRrpOrPvi = useSelect('sensor', ({ device }) => device?.reportsRrpOrPvi);
  const textScale = useTextScale();
  const threeFit = useWindowDimensions().width >= ROOM_FOR_THREE * textScale;
  return (
    <View style={styles.tiles}>
      {[PARAMETER.pi, ...(hasRrpOrPvi ? PARAMETERS_WITH_CONFIDENCE : [])].map((parameter) => (
        <Card key={parameter.key} style={[styles.tile, { flexBasis: threeFit ? 0 : 120 * textScale }]}>
          <LiveValue
            parameter={parameter}
            variant="tile"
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
  pair: { flexDirection: 'row', gap: SPACE.tight },
  pleth: { alignItems: 'center' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { flexGrow: 1, flexShrink: 1, padding: 2 },
});
