import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Message from '../../components/Message';
import { useLimits } from '../hooks/selections';
import RecoveryTestList from '../recovery/RecoveryTestList';
import TagComparisons from './TagComparisons';
import TrendCard from './TrendCard';
import { describeEmpty } from './trendWords';

/** What lies under the pickers: a `view` from the trends store, with the profile, measure and filter it was read for. */
function TrendView({ view }) {
  const { profileId, measure, filter, dates, kinds, trend } = view;
  const navigation = useNavigation();
  const limit = useLimits(profileId)[measure.key];
  const ofTests = measure.key === 'drop';

  function openDay(date) {
    const kind = ofTests ? 'recovery' : filter.kind;
    navigation.navigate('History', { filter: { ...filter, kind, from: date, to: date } });
  }

  if (!trend.figures) return <Message icon="analytics-outline" {...describeEmpty(view, measure, filter)} />;
  return (
    <>
      <TrendCard view={view} measure={measure} limit={limit} onOpenDay={openDay} />
      {ofTests && <RecoveryTestList profileId={profileId} dates={dates} tag={filter.tag} />}
      <TagComparisons profileId={profileId} measure={measure} dates={dates} kinds={kinds} tag={filter.tag} />
    </>
  );
}

export default memo(TrendView);
