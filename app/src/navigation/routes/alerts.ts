import type { Routes } from '../types';
import { Unbuilt } from '../Unbuilt';

declare global {
  interface RouteParams {
    AlertsInbox: undefined;
    Sos: undefined;
  }
}

export const alertsRoutes = {
  AlertsInbox: { screen: Unbuilt, path: 'alerts' },
  Sos: { screen: Unbuilt, path: 'sos' },
} satisfies Routes;
