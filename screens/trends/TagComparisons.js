import { Fragment } from 'react';
import Card from '../../components/Card';
import { Pending } from '../../components/Message';
import Text from '../../components/Text';
import { KIND_NAMES } from '../../rules/sessionFilter';
import { useActions } from '../../state/storesContext';
import { useUnits } from '../hooks/selections';
import { useQuery } from '../hooks/useQuery';
import { describeComparison } from './trendWords';

/** A line for each tag that has enough sessions with it and without it. With a `tag`, only that one's. */
export default function TagComparisons({ profileId, measure, dates, kinds, tag }) {
  const { readTagComparisons } = useActions('trends');
  const units = useUnits();
  const query = useQuery(JSON.stringify([profileId, measure.key, dates, kinds]), () =>
    Promise.all(kinds.map((kind) => readTagComparisons(profileId, measure.key, dates, kind))),
  );
  if (query.error) return <Pending what="your tags" {...query} />;

  const groups = (query.data ?? [])
    .map((lines, at) => ({ kind: kinds[at], lines: lines.filter((line) => !tag || line.tag === tag) }))
    .filter(({ lines }) => lines.length > 0);
  if (groups.length === 0) return null;
  return (
    <Card title="With and without a tag" testID="tag-comparisons">
      {groups.map(({ kind, lines }) => (
        <Fragment key={kind}>
          <Text variant="label" tone="label" heading={3}>
            {`${KIND_NAMES[kind]}, average ${measure.name.toLowerCase()}`}
          </Text>
          {lines.map((line) => (
            <Text key={line.tag} variant="label">
              {describeComparison(line, measure, kind, units)}
            </Text>
          ))}
        </Fragment>
      ))}
    </Card>
  );
}
