import Chip from './Chip';
import { useChoose } from './Dialog';

/** A chip that says what is `chosen` among its options, and opens them under its `title` and `hint`. */
export default function Picker({ title, hint, options, chosen, onChoose, ...chip }) {
  const choose = useChoose();
  const { label } = options.find(({ key }) => key === chosen) ?? { label: chosen };
  async function open() {
    const key = await choose({ title, text: hint, options, chosen });
    if (key !== false) await onChoose(key);
  }
  return <Chip text={label} aria-label={`${title}: ${label}`} endIcon="chevron-down" onPress={open} {...chip} />;
}
