import { BlurView } from '@react-native-community/blur';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../constants/theme';

export const Glass = (): ReactElement => (
  <BlurView
    blurType="thickMaterialDark"
    reducedTransparencyFallbackColor={colors.card}
    style={StyleSheet.absoluteFill}
  />
);
