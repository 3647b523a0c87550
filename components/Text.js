import { Text as NativeText } from 'react-native';
import { FONT, TYPE } from '../theme/type';
import { useColors } from '../theme/useColors';
import { useTextScale } from '../theme/useTextScale';

export function useTypeStyle(variant, bold) {
  const { size, line, maxScale, bold: alwaysBold } = TYPE[variant];
  const scale = Math.min(useTextScale(), maxScale);
  return {
    fontFamily: bold || alwaysBold ? FONT.bold : FONT.regular,
    fontSize: size * scale,
    lineHeight: line * scale,
  };
}

/** `tone` names a colour of the palette, and `heading` is a heading level. `digits` keeps a changing number still. */
export default function Text({ variant = 'body', tone = 'value', bold, digits, center, heading, style, ...props }) {
  const color = useColors()[tone];
  return (
    <NativeText
      allowFontScaling={false}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        useTypeStyle(variant, bold),
        // Without `minWidth`, a browser lets a word that is too long for its row run out of it.
        { color, flexShrink: 1, minWidth: 0 },
        digits && { fontVariant: ['tabular-nums'] },
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
