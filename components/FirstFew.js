import { useState } from 'react';
import Button from './Button';

const SHOWN_PER_PRESS = 50;

/** The first `count` of what may be hundreds of `items`, and a button that shows more. `children` draws one item. */
export default function FirstFew({ items, count, children }) {
  const [shown, setShown] = useState(count);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button variant="label" kind="quiet" title="Show more" onPress={() => setShown(shown + SHOWN_PER_PRESS)} />
      )}
    </>
  );
}
