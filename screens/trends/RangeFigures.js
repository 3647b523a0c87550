import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Card';
import Text from '../../components/Text';
import { SPACE } from '../../theme/spacing';
import { useTextScale } from '../../theme/useTextScale';

const LEAST_WIDTH = 76;

/** Plain figures under the chart, each as `{ label, text }` and perhaps a `count`. */
export default function RangeFigures({ figures, testID }) {
  const flexBasis = LEAST_WIDTH * useTextScale();
  if (figures.length === 0) return null;
  return (
    <>
      <Divider />
      <View testID={testID} style={styles.line}>
        {figures.map(({ label, text, count }) => (
          <View key={label} accessible style={{ flexGrow: 1, flexBasis }}>
            <Text variant="caption" tone="label" center>
              {label}
            </Text>
            <Text bold center>
              {text}
            </Text>
            {count && (
              <Text variant="caption" tone="label" center>
                {count}
              </Text>
            )}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight, paddingTop: 4 },
});
