import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { Text } from './Text';

export const Avatar = ({ name }: { name: string }): ReactElement => {
  const size = 44 * Math.max(1, useLook().scale * 0.8);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text variant="heading">{[...name.trim()][0]?.toUpperCase()}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round, backgroundColor: colors.sheet },
});
