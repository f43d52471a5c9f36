import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space, tones, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName };

export const Badge = ({ label, tone = 'neutral', icon }: Props): ReactElement => {
  const { color, tint } = tones[tone];
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} color={color} size={16} />}
      <Text variant="secondary" bold color={color}>
        {label}
      </Text>
    </Inline>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.track,
  },
});
