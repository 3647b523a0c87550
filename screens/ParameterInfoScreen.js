import { StyleSheet } from 'react-native';
import Card from '../components/Card';
import Notice from '../components/Notice';
import Page from '../components/Page';
import Row from '../components/Row';
import Text from '../components/Text';
import { PARAMETER } from '../rules/parameters';
import { counts } from '../rules/samples/readings';
import { useSelect, useStores } from '../state/storesContext';
import { DISCLAIMER, PVI_GUIDANCE, TOPICS } from './info/infoText';
import { useReading } from './live/current';
import LiveValue from './live/LiveValue';

const Points = ({ items }) =>
  items.map((item) => (
    <Row key={item} style={styles.point}>
      <Text tone="accent" aria-hidden style={styles.bullet}>
        •
      </Text>
      <Text>{item}</Text>
    </Row>
  ));

function Guidance() {
  const reported = useSelect('sensor', ({ device }) => device?.reportsRrpOrPvi);
  const settled = useReading((reading) => counts(reading, PARAMETER.pvi));
  return (
    <Card title="Getting a steady PVI">
      {reported && (
        <>
          <LiveValue parameter={PARAMETER.pvi} />
          <Text bold center aria-live="polite" tone={settled ? 'accent' : 'label'}>
            {settled ? 'High confidence' : 'Not steady yet'}
          </Text>
        </>
      )}
      <Points items={PVI_GUIDANCE} />
    </Card>
  );
}

function Topic({ title, paragraphs, list = [] }) {
  return (
    <Card title={title}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      <Points items={list} />
    </Card>
  );
}

export default function ParameterInfoScreen({ route }) {
  const { regionFeaturesDisabled } = useStores().config;
  const cards = TOPICS.filter(({ regional }) => !(regional && regionFeaturesDisabled)).flatMap(({ key, ...topic }) => [
    <Topic key={key} {...topic} />,
    ...(key === 'pvi' ? [<Guidance key="guidance" />] : []),
  ]);
  const isAskedFor = ({ key }) => key === route.params?.topic;

  return (
    <Page>
      {cards.filter(isAskedFor)}
      <Notice text={DISCLAIMER} />
      {cards.filter((card) => !isAskedFor(card))}
    </Page>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0 },
});
