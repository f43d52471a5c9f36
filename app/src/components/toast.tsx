import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, layout, motion, radii, space, tones, type Tone } from '../constants/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { Icon } from './Icon';
import { Column, Inline } from './layout';
import { Text } from './Text';

type Options = {
  tone?: Tone;
  detail?: string;
  onPress?: () => void;
  /** Stays until it is tapped or swiped away, and later toasts wait behind it. */
  sticky?: boolean;
};

const useToastState = create(() => ({ isShown: false, isSticky: false }));

const readingTime = (text: string): number => Math.max(3000, text.length * 90);

/** A short message over the top of any screen. */
export function toast(message: string, { tone = 'good', detail, onPress, sticky = false }: Options = {}): void {
  const words = [message, detail].filter(Boolean).join('. ');
  AccessibilityInfo.announceForAccessibility(words);
  Notifier.showNotification({
    title: message,
    description: detail,
    Component: Banner,
    componentProps: { tone },
    duration: sticky ? 0 : readingTime(words),
    animationDuration: useReducedMotion.getState() ? 0 : motion.fade,
    queueMode: useToastState.getState().isSticky && !sticky ? 'standby' : 'immediate',
    onPress,
    onShown: () => useToastState.setState({ isShown: true, isSticky: sticky }),
    onHidden: () => useToastState.setState({ isShown: false, isSticky: false }),
  });
}

export const clearToasts = (): void => Notifier.clearQueue(true);

export const ToastHost = (): ReactElement => <NotifierRoot />;

type BannerProps = { title?: string; description?: string; tone: Tone };

// The library only moves a finished toast off the screen, where a screen reader would still find it.
const Banner = ({ title, description, tone }: BannerProps): ReactElement => {
  const { top } = useSafeAreaInsets();
  const { isShown } = useToastState();
  return (
    <View aria-live="polite" style={[styles.frame, { paddingTop: top + space.sm }]}>
      {isShown && (
        <Inline testID="toast" style={[styles.banner, { borderColor: colors[tones[tone].color] }]}>
          <Icon name={tones[tone].icon} color={tones[tone].color} />
          <Column grow gap="xs">
            <Text bold>{title}</Text>
            {!!description && <Text variant="secondary">{description}</Text>}
          </Column>
        </Inline>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', maxWidth: layout.column, paddingHorizontal: space.md },
  banner: { padding: space.md, borderRadius: radii.card, borderWidth: 1, backgroundColor: colors.sheet },
});
