import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type ViewProps } from 'react-native';
import { Circle } from 'react-native-progress';
import { colors, motion, radii, space, type ColorName } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { useReducedMotion } from '../hooks/useReducedMotion';

type Props = {
  /** From 0 to 1. */
  progress: number;
  /** What a screen reader says, such as "3 of 4 doses taken". */
  label: string;
  color?: ColorName;
};

const clampShare = (progress: number): number => Math.min(1, Math.max(0, progress || 0));

const spoken = (label: string, share: number): ViewProps => ({
  accessible: true,
  role: 'progressbar',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': Math.round(share * 100),
});

function useSweep(share: number): number {
  const isStill = useReducedMotion();
  const sweep = useRef(new Animated.Value(0)).current;
  const [shown, setShown] = useState(0);
  useEffect(() => {
    if (isStill) return;
    const listener = sweep.addListener(({ value }) => setShown(value));
    Animated.timing(sweep, { toValue: share, duration: motion.sweep, useNativeDriver: false }).start();
    return () => {
      sweep.stopAnimation();
      sweep.removeListener(listener);
    };
  }, [isStill, share, sweep]);
  return isStill ? share : shown;
}

const LARGEST_RING = 240;

/** `children` sit in the middle. The ring grows with the text. */
export const Ring = ({
  progress,
  label,
  color = 'good',
  size = 72,
  children,
}: Props & { size?: number; children?: ReactNode }): ReactElement => {
  const share = clampShare(progress);
  const shown = useSweep(share);
  const diameter = Math.min(size * useLook().scale, Math.max(size, LARGEST_RING));
  return (
    <View {...spoken(label, share)} style={{ width: diameter, height: diameter }}>
      <Circle
        animated={false}
        progress={shown}
        size={diameter}
        thickness={Math.max(5, diameter / 11)}
        borderWidth={0}
        strokeCap={shown > 0 ? 'round' : 'butt'}
        color={colors[color]}
        unfilledColor={colors.track}
      />
      <View style={styles.middle}>{children}</View>
    </View>
  );
};

export const ProgressBar = ({ progress, label, color = 'action' }: Props): ReactElement => {
  const share = clampShare(progress);
  return (
    <View {...spoken(label, share)} style={styles.track}>
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  middle: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  track: {
    alignSelf: 'stretch',
    height: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.round },
});
