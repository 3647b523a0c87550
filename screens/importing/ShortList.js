import Card from '../../components/Card';
import FirstFew from '../../components/FirstFew';

const SHOWN_AT_FIRST = 5;

/** A card with the first few of what may be hundreds. `children` draws one item. */
export default function ShortList({ title, items, children }) {
  if (items.length === 0) return null;
  return (
    <Card title={title}>
      <FirstFew items={items} count={SHOWN_AT_FIRST}>
        {children}
      </FirstFew>
    </Card>
  );
}
