import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { canZoomIn, spanOf } from '../../rules/charts/view';
import { formatDuration } from '../../rules/text/time';
import { RADIUS } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';
import { useTextScale } from '../../theme/useTextScale';

// Room for "23 h 59 min", so that the buttons beside it stay where they are.
const SPAN_WIDTH = 76;

export function ChartButton(props) {
  return <IconButton tone="value" style={[styles.button, { backgroundColor: useColors().inset }]} {...props} />;
}

function SpanButton({ store, disabled }) {
  const span = useStore(store, ({ view }) => formatDuration(spanOf(view)));
  const look = { width: SPAN_WIDTH * Math.min(useTextScale(), 1.5), backgroundColor: useColors().inset };
  return (
    <Touchable
      aria-label={`${span} in view: show the whole session`}
      disabled={disabled}
      style={[styles.button, look]}
      onPress={store.getState().showWhole}
    >
      <Text testID="chart-span" variant="barCaption" digits center>
        {span}
      </Text>
    </Touchable>
  );
}

/** One row that zooms all of a session's charts. A press on the span in its middle shows the whole session again. */
export default function ZoomBar({ charts: { store, session }, children }) {
  const { zoom } = store.getState();
  const isWhole = useStore(store, ({ view }) => spanOf(view) === session.seconds);
  const isNarrowest = useStore(store, ({ view }) => !canZoomIn(view));
  return (
    <Row spread style={styles.bar}>
      {children}
      <Row style={styles.zoom}>
        <ChartButton label="Zoom out" icon="remove" disabled={isWhole} onPress={() => zoom(-1)} />
        <SpanButton store={store} disabled={isWhole} />
        <ChartButton label="Zoom in" icon="add" disabled={isNarrowest} onPress={() => zoom(1)} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: 4, rowGap: 4 },
  zoom: { columnGap: 3, marginStart: 'auto' },
  button: { borderRadius: RADIUS.button, justifyContent: 'center' },
});
