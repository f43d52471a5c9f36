import { createNavigationContainerRef, StackActions, type ParamListBase } from '@react-navigation/native';
import { isTab } from './tabs';
import type { Destination } from './types';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

let deferred: Destination | undefined;

/** Opens a route from anywhere. One asked for too early, as by a notification that starts the app, opens when it can. */
export function navigate(...destination: Destination): void {
  const [name, params]: [string, object?] = destination;
  if (!navigationRef.isReady()) deferred = destination;
  else if (isTab(name)) navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
  else navigationRef.navigate(name, params);
}

/** Opens a route in place of the current one, so that Back skips it. */
export function replace(...destination: Destination): void {
  const [name, params]: [string, object?] = destination;
  if (isTab(name)) navigate(...destination);
  else navigationRef.dispatch(StackActions.replace(name, params));
}

/** A screen opened by its address may have nothing behind it, and then gives way to the first screen. */
export function goBack(): void {
  if (navigationRef.canGoBack()) return navigationRef.goBack();
  const [home] = navigationRef.getRootState()?.routeNames ?? [];
  if (home) navigationRef.dispatch(StackActions.replace(home));
}

export function openDeferred(): void {
  const destination = deferred;
  deferred = undefined;
  if (destination) navigate(...destination);
}
