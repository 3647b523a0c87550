import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useStores } from '../../state/storesContext';

const ENTRY_POINTS = [
  { route: 'Recovery', name: 'Recovery Test', short: 'Recovery', icon: 'stopwatch-outline', regional: true },
  { route: 'Thresholds', name: 'Thresholds', icon: 'options-outline', regional: true },
  { route: 'History', name: 'History', icon: 'time-outline' },
  { route: 'Profiles', name: 'Profiles', icon: 'people-outline' },
  { route: 'ParameterInfo', name: 'Parameter Info', short: 'Info', icon: 'information-circle-outline' },
];

/** One row, which wraps only for large text. */
export default function EntryPoints() {
  const navigation = useNavigation();
  const { regionFeaturesDisabled } = useStores().config;
  const offered = ENTRY_POINTS.filter(({ regional }) => !(regional && regionFeaturesDisabled));
  return (
    <Card testID="entry-points" style={styles.row}>
      {offered.map(({ route, name, short = name, icon }) => (
        <Touchable key={route} aria-label={name} style={styles.entry} onPress={() => navigation.navigate(route)}>
          <Icon name={icon} size={22} />
          <Text variant="barCaption">{short}</Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', padding: 4, gap: 0 },
  entry: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2, paddingVertical: 4 },
});
