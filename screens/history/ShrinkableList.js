import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

const LengthContext = createContext(null);

function Cell({ index, onLayout, ...props }) {
  const length = useContext(LengthContext);
  return <View {...props} onLayout={(event) => index < length.current && onLayout(event)} />;
}

/** FlashList throws on a layout event that comes for a row after the list has shrunk, so those are dropped here. */
export default function ShrinkableList(props) {
  const length = useRef(0);
  useLayoutEffect(() => {
    length.current = props.data.length;
  });
  return (
    <LengthContext value={length}>
      <FlashList CellRendererComponent={Cell} {...props} />
    </LengthContext>
  );
}
