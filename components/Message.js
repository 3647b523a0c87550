import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

/** A card for an empty or blocked state. Its children say what to do next. */
export default function Message({ icon, title, text, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <Icon name={icon} size={48} />
      </View>
      {title && (
        <Text variant="section" heading={2} center>
          {title}
        </Text>
      )}
      <Text tone={title ? 'label' : 'value'} center>
        {text}
      </Text>
      {children}
    </Card>
  );
}

export function ReadFailure({ what, error, onRetry }) {
  return (
    <Message icon="alert-circle-outline" title={`Could not read ${what}`} text={error}>
      <Button title="Try again" onPress={onRetry} />
    </Message>
  );
}

export function Spinner({ label }) {
  return <ActivityIndicator aria-label={label} color={useColors().accent} />;
}

/** What stands in for a query's content until it is there. */
export function Pending({ what, error, retry }) {
  if (error) return <ReadFailure what={what} error={error} onRetry={retry} />;
  return (
    <Card style={styles.card}>
      <Spinner label={`Loading ${what}`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.gutter },
  icon: { alignItems: 'center' },
});
