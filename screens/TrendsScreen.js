import { memo } from 'react';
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
import { useTrendView } from './trends/useTrendView';

// A choice leaves this as it is until its view has been read.
const Shown = memo(function Shown({ profileId, navigation, view, onChoose, onChooseTag }) {
  const { kind, dates, reach, tag, measure, count } = view;
  const openDay = (date) => navigation.navigate('History', { filter: { kind, tag, from: date, to: date } });
  const share = () => navigation.navigate('Share', { ...dates, kind, measureKey: measure.key, tag });
  return (
    <>
      <View style={styles.top}>
        <TrendPickers profileId={profileId} view={view} onChoose={onChoose} onChooseTag={onChooseTag} />
        <TrendCard view={view} onChooseRange={(range) => onChoose({ range })} onOpenDay={openDay} />
      </View>
      <Findings view={view} />
      {kind === 'recovery' && <RecoveryTestList profileId={profileId} dates={reach} tag={tag} />}
      {count > 0 && <Button kind="quiet" title="Share this range" icon="share-outline" onPress={share} />}
    </>
  );
});

function Trends({ profileId, navigation }) {
  const { view, isEmpty, isBusy, choose, chooseTag, ...query } = useTrendView(profileId);
  if (isEmpty) {
    const text = 'Record a session on Live, and see here how your readings go from day to day.';
    return <Message icon="analytics-outline" title="No trends yet" text={text} />;
  }
  if (!view) return <Pending what="your trends" {...query} />;
  return (
    <View testID="trend-view" aria-busy={isBusy} style={styles.view}>
      <Shown profileId={profileId} navigation={navigation} view={view} onChoose={choose} onChooseTag={chooseTag} />
    </View>
  );
}

export default function TrendsScreen({ navigation }) {
  const { id, name } = useActiveProfile();
  return (
    <Page belowStatusBar aboveTabs>
      <PageTitle title="Trends" subtitle={name}>
        <DemoButton />
      </PageTitle>
      <Trends key={id} profileId={id} navigation={navigation} />
    </Page>
  );
}

const styles = StyleSheet.create({
  view: { gap: SPACE.gap },
  top: { gap: 6, marginTop: -SPACE.tight },
});
