import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';
import ListRow, { ListCard } from '../components/ListRow';
import Page from '../components/Page';
import PageTitle from '../components/PageTitle';
import Text, { Caption } from '../components/Text';
import { formatDate } from '../rules/text/time';
import { useActions, useSelect, useStores } from '../state/storesContext';
import { SPACE } from '../theme/spacing';
import DemoButton from './demo/DemoButton';
import { useActiveProfile } from './hooks/selections';
import { DISCLAIMER } from './info/infoText';
import { linkInBrief } from './sensor/sensorWords';
import SyncCard from './settings/SyncCard';
import UnitsRow from './settings/UnitsRow';

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <Text variant="section" tone="onPage" heading={2}>
      {title}
    </Text>
    {children}
  </View>
);

export default function SettingsScreen({ navigation }) {
  const { regionFeaturesDisabled } = useStores().config;
  const { name } = useActiveProfile();
  const sensor = useSelect('sensor', (status) => (status.device ? linkInBrief(status) : 'Not paired'));
  const lastBackup = useSelect('preferences', (state) => state.lastBackup);
  const hasDamagedFile = useSelect('damage', ({ kept }) => kept.length > 0);
  const open = (route) => () => navigation.navigate(route);
  return (
    <Page belowStatusBar aboveTabs>
      <PageTitle title="Settings">
        <DemoButton />
      </PageTitle>
      <Section title="Measuring">
        <ListCard>
          <ListRow icon="bluetooth" title="Sensor" value={sensor} onPress={open('Sensor')} />
          {!regionFeaturesDisabled && (
            <ListRow icon="options-outline" title="Thresholds" value={`For ${name}`} onPress={open('Thresholds')} />
          )}
          <UnitsRow />
        </ListCard>
      </Section>
      <Section title={useActions('healthSync').storeName}>
        <SyncCard onOpen={open('SyncStatus')} />
      </Section>
      <Section title="Your data">
        <ListCard>
          <ListRow
            icon="archive-outline"
            title="Backup and restore"
            value={lastBackup ? formatDate(lastBackup.at, lastBackup.offset) : 'No backup'}
            onPress={open('Backup')}
          />
          {hasDamagedFile && <ListRow icon="warning-outline" title="Damaged file" onPress={open('Backup')} />}
          <ListRow icon="download-outline" title="Import readings" onPress={open('Import')} />
        </ListCard>
      </Section>
      <Section title="About">
        <ListCard>
          <ListRow icon="lock-closed-outline" title="Privacy policy" onPress={open('Privacy')} />
          <View style={styles.about}>
            <Text variant="label" bold>{`Pulse Oximeter Companion ${Constants.expoConfig?.version}`}</Text>
            <Caption>{DISCLAIMER}</Caption>
          </View>
        </ListCard>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.tight },
  about: { gap: 4, paddingVertical: SPACE.gap },
});
