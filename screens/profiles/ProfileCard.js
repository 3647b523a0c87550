import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import Row, { Fill } from '../../components/Row';
import Text, { Hint } from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatDate } from '../../rules/text/time';
import { SPACE } from '../../theme/spacing';

export const describeActivity = (activity) =>
  activity && (activity.lastDate ? `Last reading ${formatDate(Date.parse(activity.lastDate))}` : 'No readings yet');

export default function ProfileCard({ profile: { name, birthYear }, active, status, onSwitch, onEdit, onDelete }) {
  const label = active ? `${name}, active` : `Switch to ${name}`;
  return (
    <Card testID="profile" style={styles.card}>
      <Touchable aria-label={birthYear ? `${label}, born ${birthYear}` : label} onPress={onSwitch} style={styles.row}>
        <Icon name={active ? 'checkmark-circle' : 'ellipse-outline'} size={28} tone={active ? 'connected' : 'label'} />
        <Fill>
          <Row spread style={styles.name}>
            <Text variant="section">{name}</Text>
            {active && <Pill text="Active" fill="connected" />}
          </Row>
          {birthYear && <Hint>{`Born ${birthYear}`}</Hint>}
        </Fill>
      </Touchable>
      <Row spread>
        <Hint>{status}</Hint>
        <Row style={styles.actions}>
          <IconButton icon="create-outline" label={`Edit ${name}`} onPress={onEdit} />
          <IconButton icon="trash-outline" label={`Delete ${name}`} tone="alarm" onPress={onDelete} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.tight },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  name: { rowGap: 4 },
  actions: { marginLeft: 'auto' },
});
