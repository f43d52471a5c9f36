import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { colors, radii, space, type ColorName } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { Icon, IconBubble, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** In place of the icon: an avatar or a photo. */
  leading?: ReactNode;
  /** A status stripe down the left edge. */
  stripe?: ColorName;
  value?: string;
  /** A button or badge at the end, outside the row's own tap area. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
};

export const Row = ({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  stripe,
  value,
  trailing,
  children,
  onPress,
  testID,
}: Props): ReactElement => {
  const { target, isCramped } = useLook();
  const valueText = value !== undefined && (
    <Text color="secondary" style={!isCramped && styles.value}>
      {value}
    </Text>
  );
  const body = (
    <>
      {leading ?? (icon && !isCramped && <IconBubble name={icon} color={iconColor} />)}
      <View style={styles.words}>
        <Text bold>{title}</Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        {isCramped && valueText}
        {children}
      </View>
      {!isCramped && valueText}
      {onPress && !trailing && <Icon name="chevron-right" color="hint" />}
    </>
  );
  const bodyStyle = [styles.body, { minHeight: target }, !isCramped && styles.wide];
  return (
    <View testID={testID} style={[styles.row, !isCramped && styles.sideBySide]}>
      {stripe && <View style={[styles.stripe, { backgroundColor: colors[stripe] }]} />}
      {onPress ? (
        <Touchable onPress={onPress} style={bodyStyle}>
          {body}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {trailing && <View>{trailing}</View>}
    </View>
  );
};

/** Rows and toggles in one card, with dividers between them. */
export const RowGroup = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.group}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: space.xs },
  body: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wide: { flex: 1 },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
  group: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
});
