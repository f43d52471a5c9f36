import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, type ColorName, type Tone } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { Card } from './Card';
import { IconBubble, type IconName } from './Icon';
import { Text } from './Text';

type Props = {
  icon: IconName;
  color?: ColorName;
  tone?: Tone;
  caption: string;
  value?: string;
  note?: string;
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
};

/** Sits in a `TileGrid`, two to a line until the text is too large. */
export const Tile = ({ icon, color, tone, caption, value, note, children, onPress, testID }: Props): ReactElement => {
  const { isCramped } = useLook();
  return (
    <Card tone={tone} onPress={onPress} testID={testID} style={[styles.tile, isCramped && styles.whole]}>
      <View style={styles.icon}>
        <IconBubble name={icon} color={color} size={20} />
      </View>
      <Text variant="secondary">{caption}</Text>
      {value !== undefined && <Text variant="heading">{value}</Text>}
      {!!note && (
        <Text variant="secondary" color="hint">
          {note}
        </Text>
      )}
      {children}
    </Card>
  );
};

export const TileGrid = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.grid}>{children}</View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2, padding: space.md, borderRadius: radii.tile },
  whole: { flexBasis: '100%' },
  icon: { alignSelf: 'flex-start', marginBottom: space.xs },
});
