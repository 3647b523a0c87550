import { Pending } from '../../components/Message';
import { Caption } from '../../components/Text';
import { formatDate } from '../../rules/text/time';
import TestTable from './TestTable';
import { useComparison } from './useComparison';

const datedRow = (title, test) => ({ key: title, title, detail: formatDate(test.startedAt, test.utcOffset), test });

function rowsOf({ previous, best, average, isNewBest }) {
  const single =
    previous.id === best.id
      ? [datedRow(isNewBest ? 'Previous, the best until now' : 'Previous, also the best', previous)]
      : [datedRow('Previous', previous), datedRow('Earlier best', best)];
  if (average.count === 1) return single;
  return [...single, { key: 'average', title: 'Average', detail: `of the last ${average.count}`, test: average }];
}

/** The profile's earlier tests, to compare a saved test with. It goes inside a card. */
export default function EarlierTests({ session }) {
  const query = useComparison(session);
  if (query.data === undefined) return query.error ? <Pending what="the earlier tests" {...query} /> : null;
  return (
    <>
      {query.data && <TestTable rows={rowsOf(query.data)} />}
      <Caption>
        {query.data ? 'A lower peak gives a smaller drop.' : 'There is no earlier test to compare it with.'}
      </Caption>
    </>
  );
}
