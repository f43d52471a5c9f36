import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors, radii, space } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { Text } from './Text';

type Props = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void; disabled?: boolean };

/** A row with the platform's switch. Its words can be tapped too. */
export const Toggle = ({ label, hint, value, onChange, disabled }: Props): ReactElement => {
  const { target } = useLook();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.words, { minHeight: target }]}
      >
        <Text bold color={disabled ? 'hint' : 'text'}>
          {label}
        </Text>
        {!!hint && <Text variant="secondary">{hint}</Text>}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        style={Platform.OS === 'web' && { width: target, height: target / 2 + 2 }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
});
