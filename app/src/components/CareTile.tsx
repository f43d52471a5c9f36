import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space, type ColorName } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & {
  icon: IconName;
  label: string;
  color?: ColorName;
  fill?: ColorName;
  children?: ReactNode;
};

/** One of the four large tiles of care mode's Dashboard. */
export const CareTile = ({
  icon,
  label,
  color = 'text',
  fill = 'card',
  children,
  style,
  ...rest
}: Props): ReactElement => {
  const { scale } = useLook();
  return (
    <Touchable
      testID="care-tile"
      {...rest}
      style={[
        styles.tile,
        { flexBasis: 100 * scale, backgroundColor: colors[fill], borderColor: colors[fill === 'card' ? color : fill] },
        style,
      ]}
    >
      <Icon name={icon} color={color} size={44} />
      <Text variant="header" center>
        {label}
      </Text>
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '40%',
    minHeight: 180,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radii.sheet,
    borderWidth: 2,
    overflow: 'hidden',
  },
});
