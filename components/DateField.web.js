import { RADIUS, TOUCH } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Row from './Row';
import Text, { useTypeStyle } from './Text';

/** The browser's own date field. While it holds no whole date, `onChange` gets an empty one. */
export default function DateField({ label, date, latest, onChange }) {
  const colors = useColors();
  const { fontFamily, fontSize } = useTypeStyle('bar');
  const style = {
    fontFamily,
    fontSize,
    minHeight: TOUCH,
    padding: '0 10px',
    border: `1px solid ${colors.dim}`,
    borderRadius: RADIUS.button,
    color: colors.value,
    background: colors.solidCard,
    colorScheme: colors.isNight ? 'dark' : 'light',
  };
  const change = ({ target }) => onChange(target.value.length === latest.length ? target.value : '');
  return (
    <Row spread>
      <Text bold>{label}</Text>
      <input type="date" aria-label={label} defaultValue={date} max={latest} style={style} onChange={change} />
    </Row>
  );
}
