import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/Button';
import Row from '../../components/Row';
import { canZoomIn, spanOf } from '../../rules/charts/view';
import { RADIUS } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';

export function ChartButton({ style, ...props }) {
  return <IconButton tone="value" style={[styles.button, { backgroundColor: useColors().inset }, style]} {...props} />;
}

function ZoomBar({ store, session: { seconds } }) {
  const { zoom, shift, showWhole } = store.getState();
  const atStart = useStore(store, ({ view }) => view.from === 0);
  const atEnd = useStore(store, ({ view }) => view.to === seconds);
  const isWhole = useStore(store, ({ view }) => spanOf(view) === seconds);
  const isNarrowest = useStore(store, ({ view }) => !canZoomIn(view));
  const buttons = [
    ['Earlier', 'chevron-back', atStart, () => shift(-1)],
    ['Zoom out', 'remove', isWhole, () => zoom(-1)],
    ['Whole session', 'scan-outline', isWhole, showWhole],
    ['Zoom in', 'add', isNarrowest, () => zoom(1)],
    ['Later', 'chevron-forward', atEnd, () => shift(1)],
  ];
  return (
    <Row style={styles.bar}>
      {buttons.map(([label, icon, disabled, act]) => (
        // A press does not wait for the read, so that quick presses all count.
        <ChartButton
          key={label}
          label={label}
          icon={icon}
          disabled={disabled}
          onPress={() => void act()}
          style={styles.wide}
        />
      ))}
    </Row>
  );
}

export default memo(ZoomBar);

const styles = StyleSheet.create({
  bar: { columnGap: 6 },
  button: { borderRadius: RADIUS.button },
  wide: { flex: 1 },
});
