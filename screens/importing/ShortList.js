import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_PRESS = 50;

/** A card with the first few of what may be hundreds. `children` draws one item. */
export default function ShortList({ title, items, children }) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (items.length === 0) return null;
  return (
    <Card title={title}>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button compact kind="quiet" title="Show more" onPress={() => setShown(shown + SHOWN_PER_PRESS)} />
      )}
    </Card>
  );
}
