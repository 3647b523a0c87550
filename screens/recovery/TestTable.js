import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Text, { Caption } from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatDrop } from '../../rules/recording/recovery';
import { LARGE_TEXT } from '../../theme/type';
import { useColors } from '../../theme/useColors';
import { useTextScale } from '../../theme/useTextScale';

const CHEVRON = 16;

/** With large text, the name takes a line of its own. */
function Cells({ name, figures, leads, variant, tone }) {
  const stacked = useTextScale() >= LARGE_TEXT;
  return (
    <>
      <View style={stacked ? styles.line : styles.name}>{name}</View>
      {figures.map((figure, column) => (
        <Text
          key={column}
          variant={variant}
          tone={tone}
          bold={column === 2}
          digits
          style={[styles.figure, column === 2 && styles.drop]}
        >
          {figure}
        </Text>
      ))}
      {leads && <View style={styles.chevron}>{name && <Icon name="chevron-forward" size={CHEVRON} />}</View>}
    </>
  );
}

function TestRow({ title, detail, test: { peakPr, pr60, drop }, onPress }) {
  const Face = onPress ? Touchable : View;
  const spoken = [title, detail, `peak ${peakPr}`, `at 60 s ${pr60}`, `${drop < 0 ? '' : 'drop '}${formatDrop(drop)}`];
  const name = (
    <>
      <Text variant="label" bold>
        {title}
      </Text>
      {detail && <Caption>{detail}</Caption>}
    </>
  );
  return (
    <Face
      accessible
      aria-label={spoken.filter(Boolean).join(', ')}
      {...(onPress ? { onPress } : { role: 'img' })}
      style={[styles.row, styles.ruled, { borderColor: useColors().divider }]}
    >
      <Cells name={name} figures={[String(peakPr), String(pr60), formatDrop(drop)]} leads={Boolean(onPress)} />
    </Face>
  );
}

/** Recovery tests, one to a row. A row is `{ key, title, detail, test, onPress }`. */
export default function TestTable({ rows }) {
  const leads = Boolean(rows[0].onPress);
  return (
    <View testID="test-table">
      <View aria-hidden style={styles.row}>
        <Cells figures={['Peak', 'At 60 s', 'Drop']} leads={leads} variant="barCaption" tone="label" />
      </View>
      {rows.map(({ key, ...row }) => (
        <TestRow key={key} {...row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 4 },
  ruled: { borderTopWidth: 1, minHeight: 44, alignContent: 'center' },
  name: { flex: 2 },
  line: { width: '100%' },
  figure: { flex: 1, minWidth: '15%', textAlign: 'right' },
  drop: { flex: 1.3 },
  chevron: { width: CHEVRON + 4, alignItems: 'flex-end' },
});
