import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radii, space } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { t } from '../i18n';
import { goBack } from '../navigation/navigate';
import { Button, IconButton } from './Button';
import type { IconName } from './Icon';
import { Column, Inline } from './layout';
import { BottomClearance } from './List';
import { Text } from './Text';

type Action = { label: string; icon?: IconName; onPress: () => unknown };

type Props = {
  title: string;
  /** Whose data this is, when it is not the reader's own. */
  subtitle?: string;
  /** Before the title, where there is no back button. */
  leading?: ReactNode;
  /** `false` hides the back button, and a function replaces what it does. */
  back?: false | (() => void);
  /** A header button, or several. In care mode they are always labelled. */
  action?: Action | Action[];
  /** The floating add button. */
  add?: Action;
  /** Stays under the content and above the keyboard: a form's save button. */
  footer?: ReactNode;
  /** `false` for a `List`, or anything else that fills the screen itself. */
  scroll?: boolean;
  children?: ReactNode;
  testID?: string;
};

/** What every screen shows above its content: the state of the connection. */
export const ScreenNotices = createContext<ReactNode>(null);

const ADD_BUTTON_ROOM = 72;

export const Screen = ({
  title,
  subtitle,
  leading,
  back,
  action = [],
  add,
  footer,
  scroll = true,
  children,
  testID,
}: Props): ReactElement => {
  const { isCare, isCramped } = useLook();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const notices = useContext(ScreenNotices);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined && !isCare;
  const isHome = !navigation || hasTabBar || navigation.getState().routeNames[0] === route?.name;
  const onBack = back ?? (!isHome && goBack);
  const bottom = insets.bottom + (hasTabBar ? layout.tabBarHeight + layout.tabBarInset : 0) + space.md;
  const clearance = (footer ? 0 : bottom) + (add ? ADD_BUTTON_ROOM : 0) + space.md;

  useEffect(() => navigation?.setOptions({ title }), [navigation, title]);

  const heading = (
    <View style={!isCramped && styles.fill}>
      <Text variant="header" role="heading" aria-level={1}>
        {title}
      </Text>
      {!!subtitle && (
        <Text bold color="accent">
          {subtitle}
        </Text>
      )}
    </View>
  );
  const actions = [action]
    .flat()
    .map(({ icon, ...button }) =>
      icon && !isCare ? (
        <IconButton key={button.label} icon={icon} {...button} />
      ) : (
        <Button key={button.label} tone={isCare ? 'secondary' : 'plain'} {...button} />
      ),
    );
  const hasBar = !isCramped || onBack || actions.length > 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {hasBar && (
        <Inline wrap={isCramped} style={[styles.column, styles.header]}>
          {onBack ? (
            <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} style={styles.back} />
          ) : (
            leading
          )}
          {isCramped ? <View style={styles.fill} /> : heading}
          {actions}
        </Inline>
      )}
      <View style={styles.fill}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content, { paddingBottom: clearance }]}
          >
            {isCramped && heading}
            {notices}
            {children}
          </ScrollView>
        ) : (
          <Column grow style={styles.column}>
            {isCramped && heading}
            {notices}
            <BottomClearance value={clearance}>{children}</BottomClearance>
          </Column>
        )}
        {add && (
          <View style={[styles.column, styles.addLane, { bottom: footer ? space.md : bottom }]}>
            <Button icon="plus" {...add} style={styles.add} />
          </View>
        )}
      </View>
      {footer && (
        <Column gap="sm" style={[styles.column, styles.footer, { paddingBottom: bottom }]}>
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: layout.column, paddingHorizontal: space.gutter },
  header: { minHeight: 64, paddingVertical: space.sm },
  back: { marginLeft: -space.md },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.xs },
  addLane: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  add: {
    minHeight: 56,
    paddingHorizontal: space.gutter,
    borderRadius: radii.capsule,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  footer: { paddingTop: space.sm },
});
