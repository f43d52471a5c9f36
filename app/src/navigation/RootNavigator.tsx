import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { navigationTheme } from '../constants/libraryThemes';
import { useLook } from '../hooks/useLook';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { t } from '../i18n';
import { navigationRef, openDeferred } from './navigate';
import { routes } from './routes';
import { TabBar } from './TabBar';
import { isTab, TABS } from './tabs';
import type { RouteName } from './types';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const tabNames = Object.keys(TABS) as RouteName[];
const stackNames = (Object.keys(routes) as RouteName[]).filter((name) => !isTab(name) && name !== 'Welcome');

// Each route file has checked its screens' props against their routes.
const screenOf = (name: RouteName): ComponentType => routes[name].screen as ComponentType;
const pathsOf = (names: RouteName[]): Record<string, string> =>
  Object.fromEntries(names.map((name) => [name, routes[name].path]));

const linking: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: ['healthcaretracking://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabNames) }, ...pathsOf(['Welcome', ...stackNames]) },
  },
};

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;
const renderNothing = (): null => null;

const Tabs = (): ReactElement => (
  <Tab.Navigator tabBar={useLook().isCare ? renderNothing : renderTabBar} screenOptions={{ headerShown: false }}>
    {tabNames.map((name) => (
      <Tab.Screen key={name} name={name} component={screenOf(name)} />
    ))}
  </Tab.Navigator>
);

export const RootNavigator = ({ isSignedIn }: { isSignedIn: boolean }): ReactElement => {
  const isStill = useReducedMotion();
  const isOpen = (name: RouteName): boolean => {
    const { access } = routes[name];
    return access === 'anyone' || isSignedIn === (access !== 'signedOut');
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking as LinkingOptions<ParamListBase>}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={openDeferred}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: styles.card, ...(isStill && { animation: 'none' }) }}
      >
        {isSignedIn ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Welcome" component={screenOf('Welcome')} />
        )}
        <Stack.Group navigationKey={String(isSignedIn)}>
          {stackNames.filter(isOpen).map((name) => (
            <Stack.Screen key={name} name={name} component={screenOf(name)} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  // Without this a browser scrolls the whole page, header and all.
  card: { flex: 1 },
});
