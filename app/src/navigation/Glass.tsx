import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';

export const Glass = (): ReactElement => <View style={styles.glass} />;

const styles = StyleSheet.create({
  glass: { position: 'absolute', inset: 0, backgroundColor: colors.card },
});
