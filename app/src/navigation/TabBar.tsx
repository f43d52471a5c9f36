import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, Text, View } from 'react-native';
import { Icon, Touchable } from '../components';
import { colors, fonts, fontSizes, layout, motion, radii, space } from '../constants/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useWidth } from '../hooks/useWidth';
import { t } from '../i18n';
import { Glass } from './Glass';
import { TABS, type TabName } from './tabs';

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const [width, onLayout] = useWidth();
  const isStill = useReducedMotion();
  const position = useRef(new Animated.Value(state.index)).current;
  const tabWidth = width / state.routes.length;

  useEffect(() => {
    if (isStill) position.setValue(state.index);
    else
      Animated.spring(position, {
        toValue: state.index,
        ...motion.spring,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
  }, [isStill, position, state.index]);

  return (
    <View style={[styles.lane, { bottom: Math.max(insets.bottom, layout.tabBarInset) }]}>
      <View style={styles.capsule}>
        <Glass />
        <View role="tablist" onLayout={onLayout} style={styles.tabs}>
          <Animated.View
            style={[
              styles.pill,
              { width: tabWidth, transform: [{ translateX: Animated.multiply(position, tabWidth) }] },
            ]}
          />
          {state.routes.map(({ key, name }, index) => {
            const { icon, label } = TABS[name as TabName];
            const isOn = index === state.index;
            return (
              <Touchable
                key={key}
                role="tab"
                aria-selected={isOn}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={t(label)}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Icon name={icon} size={24} color={isOn ? 'text' : 'secondary'} />
                {/* Five labels must share one line, so they grow little. iOS enlarges one on a long press. */}
                <Text numberOfLines={1} maxFontSizeMultiplier={1.15} style={[styles.label, isOn && styles.labelOn]}>
                  {t(label)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.column,
    paddingHorizontal: layout.tabBarInset,
  },
  capsule: {
    height: layout.tabBarHeight,
    padding: space.sm - 2,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    overflow: 'hidden',
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  pill: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.capsule - 6, backgroundColor: colors.glassEdge },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radii.capsule - 6 },
  label: { color: colors.secondary, fontFamily: fonts.regular, fontSize: fontSizes.secondary },
  labelOn: { color: colors.text, fontFamily: fonts.bold },
});
