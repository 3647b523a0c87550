import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Message, { Pending } from '../components/Message';
import Page from '../components/Page';
import PageTitle from '../components/PageTitle';
import { SPACE } from '../theme/spacing';
import DemoButton from './demo/DemoButton';
import { useActiveProfile } from './hooks/selections';
import RecoveryTestList from './recovery/RecoveryTestList';
import Findings from './trends/Findings';
import TrendCard from './trends/TrendCard';
import TrendPickers from './trends/TrendPickers';
import { useToday, useTrendView } from './trends/useTrendView';

// A choice leaves this as it is until its view has been read.
const Shown = memo(function Shown({ profileId, navigation, view, onChoose }) {
  const { kind, dates, reach, tag, measure, count } = view;
  const openDay = (date) => navigation.navigate('History', { filter: { kind, tag, from: date, to: date } });
  const share = () => navigation.navigate('Share', { ...dates, kind, measureKey: measure.key, tag });
  return (
    <>
      <View style={styles.top}>
        <TrendPickers profileId={profileId} view={view} onChoose={onChoose} />
        <TrendCard view={view} onChooseRange={(range) => onChoose({ range })} onOpenDay={openDay} />
      </View>
      <Findings profileId={profileId} view={view} />
      {kind === 'recovery' && <RecoveryTestList profileId={profileId} dates={reach} tag={tag} />}
      {count > 0 && <Button kind="quiet" title="Share this range" icon="share-outline" onPress={share} />}
    </>
  );
});

function Trends({ profileId, today, show, navigation }) {
  const { view, isEmpty, query, choose } = useTrendView(profileId, today, show);
  // It has been taken, and is not meant for the next profile or the next day.
  useEffect(() => {
    if (show) navigation.setParams({ show: null });
  }, [show, navigation]);

  if (isEmpty) {
    const text = 'Record a session on Live, and see here how your readings go from day to day.';
    return <Message icon="analytics-outline" title="No trends yet" text={text} />;
  }
  if (!view) return <Pending what="your trends" {...query} />;
  return (
    <View testID="trend-view" aria-busy={!query.data} style={styles.view}>
      <Shown profileId={profileId} navigation={navigation} view={view} onChoose={choose} />
    </View>
  );
}

/** It opens afresh for each profile and each day. The param `show` is `{ kind, from, to }`. */
export default function TrendsScreen({ navigation, route }) {
  const today = useToday();
  const { id, name } = useActiveProfile();
  return (
    <Page belowStatusBar aboveTabs>
      <PageTitle title="Trends" subtitle={name}>
        <DemoButton />
      </PageTitle>
      <Trends key={`${id} ${today}`} profileId={id} today={today} show={route.params?.show} navigation={navigation} />
    </Page>
  );
}

const styles = StyleSheet.create({
  view: { gap: SPACE.gap },
  top: { gap: 6, marginTop: -SPACE.tight },
});
