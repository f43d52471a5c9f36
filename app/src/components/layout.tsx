import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../constants/theme';

type Props = ViewProps & { gap?: keyof typeof space; grow?: boolean };

/** Children one under another. */
export const Column = ({ gap = 'md', grow, center, style, ...rest }: Props & { center?: boolean }): ReactElement => (
  <View {...rest} style={[{ gap: space[gap] }, grow && styles.grow, center && styles.center, style]} />
);

/** Children side by side. Use `wrap` wherever large text might not fit. */
export const Inline = ({
  gap = 'sm',
  grow,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement => (
  <View
    {...rest}
    style={[
      styles.inline,
      { gap: space[gap] },
      grow && styles.grow,
      wrap && styles.wrap,
      spread && styles.spread,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  center: { alignItems: 'center' },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
