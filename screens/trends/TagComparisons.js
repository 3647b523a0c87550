import { Fragment } from 'react';
import Card from '../../components/Card';
import { Pending } from '../../components/Message';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { KIND_NAMES } from '../../rules/sessionFilter';
import { NEEDED_ON_EACH_SIDE } from '../../rules/tagComparison';
import { useStores } from '../../state/storesContext';
import { useUnits } from '../hooks/selections';
import { useQuery } from '../hooks/useQuery';
import { describeComparison } from './trendWords';

/** Where it does not fit, it breaks between its two sides. */
function Line({ name, withTag, without }) {
  return (
    <Row accessible style={{ flexWrap: 'wrap', columnGap: 0 }}>
      <Text variant="label">
        <Text variant="label" bold>
          {name}
        </Text>
        {withTag}
      </Text>
      <Text variant="label">{without}</Text>
    </Row>
  );
}

/** A line for each tag that has enough sessions with it and without it. With a `tag`, only that one's. */
export default function TagComparisons({ profileId, measure, dates, kinds, tag }) {
  const { readTagComparisons } = useStores().trends;
  const units = useUnits();
  const query = useQuery(JSON.stringify([profileId, measure.key, dates, kinds]), () =>
    Promise.all(kinds.map((kind) => readTagComparisons(profileId, measure.key, dates, kind))),
  );
  if (query.error) return <Pending what="your tags" {...query} />;
  if (!query.data?.some(({ hasTags }) => hasTags)) return null;

  const groups = query.data
    .map(({ kind, lines }) => ({ kind, lines: lines.filter((line) => !tag || line.tag === tag) }))
    .filter(({ lines }) => lines.length > 0);
  return (
    <Card title="With and without a tag" testID="tag-comparisons">
      {groups.length === 0 && (
        <Text variant="label" tone="label">
          {`A tag is compared once the range has ${NEEDED_ON_EACH_SIDE} sessions of one kind with it and ${NEEDED_ON_EACH_SIDE} without.`}
        </Text>
      )}
      {groups.map(({ kind, lines }) => (
        <Fragment key={kind}>
          <Text variant="label" tone="label" heading={3}>
            {`${KIND_NAMES[kind]}, average ${measure.name.toLowerCase()}`}
          </Text>
          {lines.map((line) => (
            <Line key={line.tag} {...describeComparison(line, measure, kind, units)} />
          ))}
        </Fragment>
      ))}
    </Card>
  );
}
