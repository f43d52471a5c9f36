import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { describeError } from '../i18n';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toast } from './toast';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: { fill: 'actionFill', ink: 'text' },
  secondary: { fill: 'track', ink: 'text' },
  accent: { fill: 'accent', ink: 'page' },
  danger: { fill: 'dangerFill', ink: 'text' },
  plain: { fill: 'clear', ink: 'action' },
  plainDanger: { fill: 'clear', ink: 'danger' },
} as const;

type Props = Omit<TouchableProps, 'onPress' | 'children'> & {
  label: string;
  /** While a returned promise is pending the button is busy. If it rejects, the error is shown. */
  onPress: () => unknown;
  tone?: keyof typeof TONES;
  busy?: boolean;
};

function usePress(onPress: () => unknown): [boolean, () => Promise<void>] {
  const [isPending, setPending] = useState(false);
  // A second tap can land before the render that disables the button.
  const isRunning = useRef(false);
  const press = async (): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = onPress();
      if (result instanceof Promise) {
        setPending(true);
        await result;
      }
    } catch (error) {
      toast(describeError(error), { tone: 'danger' });
    } finally {
      isRunning.current = false;
      setPending(false);
    }
  };
  return [isPending, press];
}

export const Button = ({
  label,
  icon,
  onPress,
  tone = 'primary',
  busy,
  disabled,
  style,
  ...rest
}: Props & { icon?: IconName }): ReactElement => {
  const [isPending, press] = usePress(onPress);
  const isBusy = busy || isPending;
  const { fill, ink } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={press}
      {...rest}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <Text bold center color={ink}>
        {label}
      </Text>
    </Touchable>
  );
};

/** `label` is what a screen reader says. */
export const IconButton = ({
  label,
  icon,
  onPress,
  tone,
  busy,
  disabled,
  style,
  ...rest
}: Props & { icon: IconName }): ReactElement => {
  const [isPending, press] = usePress(onPress);
  const isBusy = busy || isPending;
  const { fill, ink } = tone ? TONES[tone] : ({ fill: 'clear', ink: 'text' } as const);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={press}
      {...rest}
      style={[styles.square, { backgroundColor: colors[fill] }, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : <Icon name={icon} color={ink} size={24} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.button,
  },
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
