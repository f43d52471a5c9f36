import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Option<Value> = { value: Value; label: string; icon?: IconName; spokenLabel?: string };

type ChipProps = Omit<Option<unknown>, 'value'> & { role: 'radio' | 'checkbox'; isOn: boolean; onPress: () => void };

const Chip = ({ label, spokenLabel, icon, role, isOn, onPress }: ChipProps): ReactElement => {
  const shownIcon = isOn ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={isOn}
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      style={[styles.chip, isOn && styles.on]}
    >
      {shownIcon && <Icon name={shownIcon} size={18} />}
      <Text bold={isOn}>{label}</Text>
    </Touchable>
  );
};

type Props<Value> = { label: string; options: readonly Option<Value>[] };

/** One choice out of a few. `label` names the group for screen readers. */
export const Chips = <Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: Props<Value> & { value: Value | undefined; onChange: (value: Value) => void }): ReactElement => (
  <Inline wrap role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <Chip
        key={String(option.value)}
        {...option}
        role="radio"
        isOn={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Inline>
);

/** Any number of choices, reported in the order of `options`. */
export const MultiChips = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value> & { value: readonly Value[]; onChange: (value: Value[]) => void }): ReactElement => {
  const flip = (flipped: Value): void =>
    onChange(options.map((option) => option.value).filter((each) => value.includes(each) !== (each === flipped)));
  return (
    <Inline wrap role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          {...option}
          role="checkbox"
          isOn={value.includes(option.value)}
          onPress={() => flip(option.value)}
        />
      ))}
    </Inline>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.action, backgroundColor: colors.actionFill },
});
