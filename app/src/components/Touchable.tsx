import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useLook } from '../hooks/useLook';
import { useReducedMotion } from '../hooks/useReducedMotion';

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of everything that can be tapped: a button of thumb size that shows the press. */
export const Touchable = ({ style, disabled, ...rest }: TouchableProps): ReactElement => {
  const { target } = useLook();
  const isStill = useReducedMotion();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      style={({ pressed }) => [
        { minHeight: target, minWidth: target },
        style,
        pressed && styles.dimmed,
        pressed && !isStill && styles.sunk,
        disabled && !rest['aria-busy'] && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  sunk: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
