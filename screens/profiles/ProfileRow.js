import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatDate } from '../../rules/text/time';
import { SPACE } from '../../theme/spacing';

export function describeActivity(activity) {
  // A space keeps the line's height while it is read.
  if (!activity) return ' ';
  return activity.lastDate ? `Last reading ${formatDate(Date.parse(activity.lastDate))}` : 'No readings yet';
}

/** A profile to pick, with its birth year and an optional `detail` under its name. */
export default function ProfileRow({ profile: { name, birthYear }, active, detail, ...props }) {
  return (
    <Touchable style={styles.row} {...props}>
      <Icon name={active ? 'checkmark-circle' : 'ellipse-outline'} size={28} tone={active ? 'connected' : 'label'} />
      <Fill>
        <Row spread style={styles.name}>
          <Text variant="section">{name}</Text>
          {active && <Pill text="Active" fill="connected" />}
        </Row>
        {[birthYear && `Born ${birthYear}`, detail].filter(Boolean).map((line) => (
          <Text key={line} variant="label" tone="label">
            {line}
          </Text>
        ))}
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  name: { rowGap: 4 },
});
