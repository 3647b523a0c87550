import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { SPACE } from '../../theme/spacing';
import ProfileRow from './ProfileRow';

export default function ProfileCard({ profile, active, status, onSwitch, onEdit, onDelete }) {
  const { name, birthYear } = profile;
  const label = active ? `${name}, active` : `Switch to ${name}`;
  return (
    <Card testID="profile" style={styles.card}>
      <ProfileRow
        profile={profile}
        active={active}
        aria-label={birthYear ? `${label}, born ${birthYear}` : label}
        onPress={onSwitch}
      />
      <Row spread>
        <Text variant="label" tone="label">
          {status}
        </Text>
        <Row style={styles.actions}>
          <IconButton icon="create-outline" label={`Edit ${name}`} onPress={onEdit} />
          <IconButton icon="trash-outline" label={`Delete ${name}`} tone="alarm" onPress={onDelete} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginLeft: 'auto' },
  card: { gap: 0, paddingVertical: SPACE.tight },
});
