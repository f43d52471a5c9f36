import { HealthHub } from '../../screens/HealthHub';
import { More } from '../../screens/More';
import type { Routes } from '../types';
import { Unbuilt } from '../Unbuilt';

declare global {
  interface RouteParams {
    HealthHub: undefined;
    More: undefined;
    Settings: undefined;
  }
}

export const shellRoutes = {
  Dashboard: { screen: Unbuilt, path: 'today' },
  HealthHub: { screen: HealthHub, path: 'health' },
  More: { screen: More, path: 'more' },
  Settings: { screen: Unbuilt, path: 'settings' },
} satisfies Routes;
