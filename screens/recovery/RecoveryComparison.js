import { Pending } from '../../components/Message';
import RecoveryFigures from '../../components/RecoveryFigures';
import Text from '../../components/Text';
import { formatDate } from '../../rules/time';
import { useStores } from '../../state/storesContext';
import { useUnits } from '../hooks/selections';
import { useQuery } from '../hooks/useQuery';
import TestTable from './TestTable';

const datedRow = (title, test) => ({ key: title, title, detail: formatDate(test.startedAt, test.utcOffset), test });

function EarlierTests({ comparison }) {
  if (!comparison) {
    return (
      <Text variant="label" tone="label" center>
        There is no earlier test to compare it with.
      </Text>
    );
  }
  const { previous, best, average } = comparison;
  const others = [
    datedRow('Earlier best', best),
    { key: 'average', title: 'Average', detail: `of the last ${average.count}`, test: average },
  ];
  return (
    <>
      {/* One earlier test is also the best and the average. */}
      <TestTable rows={[datedRow('Previous', previous), ...(average.count > 1 ? others : [])]} />
      <Text variant="caption" tone="label">
        A lower peak gives a smaller drop.
      </Text>
    </>
  );
}

/** A saved test's result, beside the profile's earlier tests. */
export default function RecoveryComparison({ session }) {
  const { readComparison } = useStores().recoveries;
  const query = useQuery(`${session.id} ${session.profileId}`, () => readComparison(session));
  return (
    <>
      <RecoveryFigures recovery={session.recovery} units={useUnits()} />
      {query.error && <Pending what="the earlier tests" {...query} />}
      {query.data !== undefined && <EarlierTests comparison={query.data} />}
    </>
  );
}
