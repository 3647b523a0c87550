import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useAfterPaint } from '../hooks/useAfterPaint';

// In points. Rows that are out of sight are drawn only once the others are on screen.
const DRAWN_AHEAD = 250;
// A new row comes in at the top, and must be seen there.
const STAY_AT_TOP = { disabled: true };

const LengthContext = createContext(null);

function Cell({ index, onLayout, ...props }) {
  const length = useContext(LengthContext);
  return <View {...props} onLayout={(event) => index < length.current && onLayout(event)} />;
}

/**
 * A FlashList that survives losing rows. It would throw on a layout event that comes for a row that is gone, so those
 * are dropped. And once emptied it starts afresh, at the top: if it last measured its rows on a hidden tab, it would
 * take new ones to have no height, and draw none. It also goes to the top when it gets another `name`.
 * Give it no `keyExtractor`: the cell of a key that has gone can stay, and draw the next row a second time.
 */
export default function ShrinkableList({ name, ...props }) {
  const list = useRef(null);
  useLayoutEffect(() => void list.current.scrollToOffset({ offset: 0, animated: false }), [name]);

  const length = useRef(0);
  useLayoutEffect(() => {
    length.current = props.data.length;
  });
  return (
    <LengthContext value={length}>
      <FlashList
        key={props.data.length === 0}
        CellRendererComponent={Cell}
        ref={list}
        drawDistance={useAfterPaint(name) ? DRAWN_AHEAD : 0}
        maintainVisibleContentPosition={STAY_AT_TOP}
        {...props}
      />
    </LengthContext>
  );
}
