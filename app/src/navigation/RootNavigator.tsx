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
import { ErrorBoundary } from '../components/ErrorBoundary';
import { navigationTheme } from '../constants/libraryThemes';
import { useLook } from '../hooks/useLook';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { t } from '../i18n';
import { ModeChoice } from '../screens/ModeChoice';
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

const linking: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase>; ModeChoice: undefined }> = {
  prefixes: ['healthcaretracking://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabNames) }, ModeChoice: 'mode', ...pathsOf(['Welcome', ...stackNames]) },
  },
};

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;
const renderNothing = (): null => null;

const guarded = ({ children }: { children: ReactElement }): ReactElement => (
  <ErrorBoundary size="screen">{children}</ErrorBoundary>
);

const Tabs = (): ReactElement => (
  <Tab.Navigator
    screenLayout={guarded}
    tabBar={useLook().isCare ? renderNothing : renderTabBar}
    screenOptions={{ headerShown: false }}
  >
    {tabNames.map((name) => (
      <Tab.Screen key={name} name={name} component={screenOf(name)} />
    ))}
  </Tab.Navigator>
);

const HOMES = {
  signedOut: { name: 'Welcome', component: screenOf('Welcome') },
  choosingMode: { name: 'ModeChoice', component: ModeChoice },
  signedIn: { name: 'Tabs', component: Tabs },
};

export const RootNavigator = ({ stage }: { stage: keyof typeof HOMES }): ReactElement => {
  const isStill = useReducedMotion();
  const isOpen = (name: RouteName): boolean => ['anyone', stage].includes(routes[name].access ?? 'signedIn');
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking as LinkingOptions<ParamListBase>}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={openDeferred}
    >
      <Stack.Navigator
        // A link that was opened while signed out, such as an invitation, is followed after signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenLayout={guarded}
        screenOptions={{ headerShown: false, cardStyle: styles.card, ...(isStill && { animation: 'none' }) }}
      >
        <Stack.Screen {...HOMES[stage]} />
        <Stack.Group navigationKey={stage}>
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
