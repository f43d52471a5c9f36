import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, type ColorName } from '../constants/theme';
import { useLook } from '../hooks/useLook';

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; color?: ColorName; size?: number };

const GROWTH_LIMIT = 1.4;

/** Decoration only: screen readers skip it, so say the same in words. */
export const Icon = ({ name, color = 'text', size = 22 }: Props): ReactElement => {
  const { scale } = useLook();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={Math.round(size * Math.min(scale, GROWTH_LIMIT))}
    />
  );
};

export const IconBubble = (props: Props): ReactElement => (
  <View style={styles.bubble}>
    <Icon {...props} />
  </View>
);

const styles = StyleSheet.create({
  bubble: {
    padding: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.border,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
