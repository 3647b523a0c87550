import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { canZoomIn, spanOf } from '../../rules/charts/view';
import { formatDuration } from '../../rules/time';
import { RADIUS } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';

export function ChartButton(props) {
  return <IconButton tone="value" style={[styles.button, { backgroundColor: useColors().inset }]} {...props} />;
}

function Span({ store }) {
  return (
    <Text testID="chart-span" variant="barCaption" tone="label" digits center style={styles.span}>
      {useStore(store, ({ view }) => formatDuration(spanOf(view)))}
    </Text>
  );
}

/** One row that zooms all of a session's charts. Its children come first in it. */
export default function ZoomBar({ charts: { store, session }, children }) {
  const { zoom, showWhole } = store.getState();
  const isWhole = useStore(store, ({ view }) => spanOf(view) === session.seconds);
  const isNarrowest = useStore(store, ({ view }) => !canZoomIn(view));
  return (
    <Row style={styles.bar}>
      {children}
      <Span store={store} />
      <ChartButton label="Whole session" icon="scan-outline" disabled={isWhole} onPress={showWhole} />
      <ChartButton label="Zoom out" icon="remove" disabled={isWhole} onPress={() => zoom(-1)} />
      <ChartButton label="Zoom in" icon="add" disabled={isNarrowest} onPress={() => zoom(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: 4 },
  button: { borderRadius: RADIUS.button },
  span: { flex: 1 },
});
