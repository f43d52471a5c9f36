import type { Routes } from '../types';
import { Unbuilt } from '../Unbuilt';

declare global {
  interface RouteParams {
    Welcome: undefined;
  }
}

export const accountsRoutes = {
  Welcome: { screen: Unbuilt, path: 'welcome', access: 'signedOut' },
} satisfies Routes;
