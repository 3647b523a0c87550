import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Message, { Pending } from '../components/Message';
import Page from '../components/Page';
import PageTitle from '../components/PageTitle';
import { RANGES, trendMeasures } from '../rules/trends';
import { useActions, useStores } from '../state/storesContext';
import DemoButton from './demo/DemoButton';
import { useActiveProfile, useLimits } from './hooks/selections';
import { useQuery } from './hooks/useQuery';
import RecoveryTestList from './recovery/RecoveryTestList';
import FilterBar from './tags/FilterBar';
import { useTags, withKnownTag } from './tags/useTags';
import Segments from './trends/Segments';
import TagComparisons from './trends/TagComparisons';
import TrendCard from './trends/TrendCard';
import { describeEmpty } from './trends/trendWords';

const KINDS = ['short', 'long'];

export default function TrendsScreen({ navigation }) {
  const { id: profileId, name } = useActiveProfile();
  const measures = trendMeasures(useStores().config);
  const limits = useLimits(profileId);
  const known = useTags(profileId);
  const { readView } = useActions('trends');
  const [measureKey, setMeasureKey] = useState('spo2');
  const [rangeKey, setRangeKey] = useState('7');
  const [chosen, setChosen] = useState({ kind: null, tag: null });

  const measure = measures.find(({ key }) => key === measureKey);
  const ofTests = measureKey === 'drop';
  const filter = withKnownTag(ofTests ? { ...chosen, kind: null } : chosen, known);
  const key = JSON.stringify([profileId, measureKey, rangeKey, filter]);
  const query = useQuery(key, () => readView(profileId, measureKey, rangeKey, filter));
  const view = query.data;

  function openDay(date) {
    const kind = ofTests ? 'recovery' : filter.kind;
    navigation.navigate('History', { filter: { ...filter, kind, from: date, to: date } });
  }

  return (
    <Page belowStatusBar aboveTabs>
      <View style={styles.pickers}>
        <PageTitle title="Trends" subtitle={name}>
          <DemoButton />
        </PageTitle>
        <Segments label="Parameter" options={measures} value={measureKey} onChange={setMeasureKey} />
        <Segments label="Range" options={RANGES} value={rangeKey} onChange={setRangeKey} />
        <FilterBar kinds={ofTests ? [] : KINDS} tags={known.tags} filter={filter} onChange={setChosen} />
      </View>
      {!view && <Pending what="your trends" {...query} />}
      {view && !view.trend.figures && <Message icon="analytics-outline" {...describeEmpty(view, measure, filter)} />}
      {view?.trend.figures && (
        <>
          <TrendCard key={key} view={view} measure={measure} limit={limits[measureKey]} onOpenDay={openDay} />
          {ofTests && <RecoveryTestList profileId={profileId} dates={view.dates} tag={filter.tag} />}
          <TagComparisons
            profileId={profileId}
            measure={measure}
            dates={view.dates}
            kinds={view.kinds}
            tag={filter.tag}
          />
        </>
      )}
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
});
