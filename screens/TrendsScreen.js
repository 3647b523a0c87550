import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Choices from '../components/Choices';
import { Pending } from '../components/Message';
import Page from '../components/Page';
import PageTitle from '../components/PageTitle';
import { RANGES, trendMeasures } from '../rules/trends';
import { useStores } from '../state/storesContext';
import { SPACE } from '../theme/spacing';
import DemoButton from './demo/DemoButton';
import { useActiveProfile } from './hooks/selections';
import { useQuery } from './hooks/useQuery';
import FilterBar from './tags/FilterBar';
import { useTags, withKnownTag } from './tags/useTags';
import TrendView from './trends/TrendView';

const KINDS = ['reading', 'night'];

export default function TrendsScreen({ navigation }) {
  const { id: profileId, name } = useActiveProfile();
  const measures = trendMeasures(useStores().config);
  const known = useTags(profileId);
  const { readView } = useStores().trends;
  const [measureKey, setMeasureKey] = useState('spo2');
  const [rangeKey, setRangeKey] = useState('7');
  const [chosen, setChosen] = useState({ kind: null, tag: null });

  const ofTests = measureKey === 'drop';
  const filter = withKnownTag(ofTests ? { ...chosen, kind: null } : chosen, known);
  const query = useQuery(JSON.stringify([profileId, measureKey, rangeKey, filter]), async () => ({
    ...(await readView(profileId, measureKey, rangeKey, filter)),
    profileId,
    filter,
    measure: measures.find(({ key }) => key === measureKey),
  }));
  // The last view stays until the next is read, so that the page does not jump. It names what it shows.
  const [last, setLast] = useState(null);
  if (query.data && query.data !== last) setLast(query.data);
  const view = !query.error && last?.profileId === profileId && last;

  return (
    <Page belowStatusBar aboveTabs>
      <View style={styles.pickers}>
        <PageTitle title="Trends" subtitle={name}>
          <DemoButton />
        </PageTitle>
        <Choices strip label="Parameter" options={measures} value={measureKey} onChange={setMeasureKey} />
        <Choices strip label="Range" options={RANGES} value={rangeKey} onChange={setRangeKey} />
        <FilterBar kinds={ofTests ? [] : KINDS} tags={known.tags} filter={filter} onChange={setChosen} />
      </View>
      <View testID="trend-view" aria-busy={!query.data && !query.error} style={styles.view}>
        {view ? <TrendView view={view} /> : <Pending what="your trends" {...query} />}
      </View>
      <Button
        title="Share this range"
        icon="share-outline"
        onPress={() => navigation.navigate('Share', { rangeKey, measureKey, filter })}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: 6, marginBottom: -10 },
  view: { gap: SPACE.gap },
});
