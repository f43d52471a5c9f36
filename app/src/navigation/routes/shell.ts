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
  HealthHub: { screen: Unbuilt, path: 'health' },
  More: { screen: Unbuilt, path: 'more' },
  Settings: { screen: Unbuilt, path: 'settings' },
} satisfies Routes;
