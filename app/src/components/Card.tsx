import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, space, tones, type Tone } from '../constants/theme';
import { Touchable } from './Touchable';

type Props = Pick<ViewProps, 'children' | 'style' | 'testID' | 'role' | 'aria-label'> & {
  tone?: Tone;
  /** Makes the whole card one button, so it must hold no others. */
  onPress?: () => void;
};

export const Card = ({ tone = 'neutral', onPress, style, ...rest }: Props): ReactElement => {
  const look = [styles.card, { backgroundColor: tones[tone].tint }, style];
  return onPress ? <Touchable {...rest} onPress={onPress} style={look} /> : <View {...rest} style={look} />;
};

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
});
