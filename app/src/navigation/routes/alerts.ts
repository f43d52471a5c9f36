import { AlertsInbox } from '../../screens/AlertsInbox';
import { Sos } from '../../screens/Sos';
import type { Routes } from '../types';

declare global {
  interface RouteParams {
    AlertsInbox: undefined;
    Sos: undefined;
  }
}

export const alertsRoutes = {
  AlertsInbox: { screen: AlertsInbox, path: 'alerts' },
  Sos: { screen: Sos, path: 'sos' },
} satisfies Routes;
