import { trigger } from 'react-native-haptic-feedback';

const PATTERNS = {
  tap: 'impactLight',
  heavy: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export type Haptic = keyof typeof PATTERNS;

export const haptic = (kind: Haptic): void => trigger(PATTERNS[kind], { enableVibrateFallback: true });
