import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, fonts, fontSizes, type ColorName } from '../constants/theme';
import { useLook } from '../hooks/useLook';

export type TextVariant = keyof typeof fontSizes;

type Props = TextProps & { variant?: TextVariant; color?: ColorName; bold?: boolean; center?: boolean };

// Large type grows less than body type, as on iOS, so that a word still fits a line.
const LARGE_TYPE_LIMIT = 1.6;

export const Text = ({ variant = 'body', color, bold, center, style, ...rest }: Props): ReactElement => {
  const { textScale, scale } = useLook();
  const size = fontSizes[variant];
  const isLarge = size > fontSizes.heading;
  const ceiling = Math.max(size * LARGE_TYPE_LIMIT, fontSizes.heading * scale);
  const fontSize = Math.round(size * textScale * (isLarge ? Math.min(1, ceiling / (size * scale)) : 1));
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        {
          color: colors[color ?? (variant === 'secondary' ? 'secondary' : 'text')],
          fontFamily: (bold ?? size >= fontSizes.heading) ? fonts.bold : fonts.regular,
          fontSize,
          lineHeight: Math.round(fontSize * (isLarge ? 1.2 : 1.35)),
        },
        center && styles.center,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
});
