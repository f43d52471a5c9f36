import { Dashboard } from '../../screens/Dashboard';
import { HealthHub } from '../../screens/HealthHub';
import { More } from '../../screens/More';
import { Settings } from '../../screens/Settings';
import type { Routes } from '../types';

declare global {
  interface RouteParams {
    HealthHub: undefined;
    More: undefined;
    Settings: undefined;
  }
}

export const shellRoutes = {
  Dashboard: { screen: Dashboard, path: 'today' },
  HealthHub: { screen: HealthHub, path: 'health' },
  More: { screen: More, path: 'more' },
  Settings: { screen: Settings, path: 'settings' },
} satisfies Routes;
