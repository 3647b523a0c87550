import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Button, { ButtonRow } from '../components/Button';
import { Backdrop } from '../components/Page';
import Row from '../components/Row';
import { useStores } from '../state/storesContext';
import { SPACE } from '../theme/spacing';
import DemoButton from './demo/DemoButton';
import { HeroCard, Tiles } from './live/LiveCards';
import LiveHeader from './live/LiveHeader';
import RecordDock from './live/RecordDock';
import ConnectionBar from './sensor/ConnectionBar';

const ENTRY_POINTS = [
  { route: 'Recovery', title: 'Recovery Test', icon: 'stopwatch-outline', regional: true },
  { route: 'Thresholds', title: 'Thresholds', icon: 'options-outline', regional: true },
  { route: 'History', title: 'History', icon: 'time-outline' },
  { route: 'Profiles', title: 'Profiles', icon: 'people-outline' },
  { route: 'ParameterInfo', title: 'Parameter Info', icon: 'information-circle-outline' },
];

export default function LiveScreen({ navigation }) {
  const { regionFeaturesDisabled } = useStores().config;
  const scroller = useRef(null);
  // Coming back from an entry point, the values are what is wanted.
  useFocusEffect(
    useCallback(() => {
      scroller.current.scrollTo({ y: 0, animated: false });
    }, []),
  );

  return (
    <Backdrop belowStatusBar>
      <LiveHeader />
      <ScrollView ref={scroller} contentContainerStyle={styles.column}>
        <HeroCard />
        <Tiles />
        <Row>
          <ConnectionBar style={styles.connection} />
          <DemoButton />
        </Row>
        <ButtonRow minWidth={150}>
          {ENTRY_POINTS.filter(({ regional }) => !(regional && regionFeaturesDisabled)).map(
            ({ route, title, icon }) => (
              <Button
                key={route}
                kind="quiet"
                compact
                title={title}
                icon={icon}
                onPress={() => navigation.navigate(route)}
              />
            ),
          )}
        </ButtonRow>
      </ScrollView>
      <RecordDock />
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap, gap: SPACE.tight },
  connection: { flex: 1 },
});
