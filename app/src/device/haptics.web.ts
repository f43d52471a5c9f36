import { Vibration } from 'react-native';
import type { Haptic } from './haptics';

const MILLISECONDS: Record<Haptic, number> = { tap: 10, heavy: 60, success: 30, warning: 120 };

export const haptic = (kind: Haptic): void => Vibration.vibrate(MILLISECONDS[kind]);
