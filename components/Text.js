import { Text as NativeText, StyleSheet } from 'react-native';
import { keepTogether } from '../rules/text/wording';
import { FONT, TYPE } from '../theme/type';
import { useColors } from '../theme/useColors';
import { useTextScale } from '../theme/useTextScale';

function typeStyle({ size, line, maxScale, bold }, textScale) {
  const scale = Math.min(textScale, maxScale);
  return { fontFamily: bold ? FONT.bold : FONT.regular, fontSize: size * scale, lineHeight: line * scale };
}

export const useTypeStyle = (variant) => typeStyle(TYPE[variant], useTextScale());

/** A style sheet with a style for each entry of a table, made once for each `key`. Loose styles cost more to apply. */
function sheetFor(sheets, key, table, styleOf) {
  if (!sheets.has(key)) {
    const entries = Object.entries(table).map(([name, value]) => [name, styleOf(value)]);
    sheets.set(key, StyleSheet.create(Object.fromEntries(entries)));
  }
  return sheets.get(key);
}

const [typeSheets, toneSheets] = [new Map(), new Map()];

/** `tone` names a colour of the palette, and `heading` is a heading level. `digits` keeps a changing number still. */
export default function Text({ variant = 'body', tone = 'value', bold, digits, center, heading, style, ...props }) {
  const [colors, scale] = [useColors(), useTextScale()];
  return (
    <NativeText
      allowFontScaling={false}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        styles.text,
        sheetFor(typeSheets, scale, TYPE, (type) => typeStyle(type, scale))[variant],
        sheetFor(toneSheets, colors, colors, (color) => (typeof color === 'string' ? { color } : {}))[tone],
        bold && styles.bold,
        digits && styles.digits,
        center && styles.center,
        style,
      ]}
      {...props}
    >
      {typeof props.children === 'string' ? keepTogether(props.children) : props.children}
    </NativeText>
  );
}

/** Small and grey: what explains the thing beside it. */
export const Hint = (props) => <Text variant="label" tone="label" {...props} />;
export const Caption = (props) => <Text variant="caption" tone="label" {...props} />;

const styles = StyleSheet.create({
  // Without `minWidth`, a browser lets a word that is too long for its row run out of it.
  text: { flexShrink: 1, minWidth: 0 },
  bold: { fontFamily: FONT.bold },
  digits: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
});
