import { StyleSheet, View } from 'react-native';
import Row from './Row';
import Text from './Text';

/** The top of a screen that has no header. Its children stand beside the title. */
export default function PageTitle({ title, subtitle, children }) {
  return (
    <View>
      <Row spread>
        <Text variant="title" tone="onPage" heading={1}>
          {title}
        </Text>
        {children}
      </Row>
      {subtitle && <Text tone="onPage">{subtitle}</Text>}
    </View>
  );
}

/** A title for screen readers alone. VoiceOver would skip a text whose opacity is 0. */
export const SpokenTitle = ({ title }) => (
  <View accessible role="heading" aria-level={1} aria-label={title} style={styles.spoken} />
);

const styles = StyleSheet.create({
  spoken: { position: 'absolute', width: 1, height: 1 },
});
