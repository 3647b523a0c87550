import { StyleSheet } from 'react-native';
import Card from '../components/Card';
import Notice from '../components/Notice';
import Page from '../components/Page';
import Row from '../components/Row';
import Text from '../components/Text';
import { PARAMETER } from '../rules/parameters';
import { counts } from '../rules/samples/readings';
import { useSelect, useStores } from '../state/storesContext';
import { DISCLAIMER, TOPICS } from './info/infoText';
import { useReading } from './live/current';
import LiveValue from './live/LiveValue';

function LivePvi() {
  const reported = useSelect('sensor', ({ device }) => device?.reportsRrpOrPvi);
  const settled = useReading((reading) => counts(reading, PARAMETER.pvi));
  if (!reported) return null;
  return (
    <>
      <LiveValue parameter={PARAMETER.pvi} />
      <Text bold center aria-live="polite" tone={settled ? 'accent' : 'label'}>
        {settled ? 'High confidence' : 'Not steady yet'}
      </Text>
    </>
  );
}

const topicCard = ({ key, title, text, note, list }) => (
  <Card key={key} title={title}>
    {key === 'guidance' && <LivePvi />}
    <Text>{text}</Text>
    {note && <Text>{note}</Text>}
    {list?.map((item) => (
      <Row key={item} style={styles.point}>
        <Text tone="accent" aria-hidden style={styles.bullet}>
          •
        </Text>
        <Text>{item}</Text>
      </Row>
    ))}
  </Card>
);

export default function ParameterInfoScreen({ route }) {
  const { regionFeaturesDisabled } = useStores().config;
  const topics = TOPICS.filter(({ regional }) => !(regional && regionFeaturesDisabled));
  const askedFor = route.params?.topic;
  return (
    <Page>
      {topics.filter(({ key }) => key === askedFor).map(topicCard)}
      <Notice text={DISCLAIMER} />
      {topics.filter(({ key }) => key !== askedFor).map(topicCard)}
    </Page>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0 },
});
