import type { Routes } from '../types';
import { Unbuilt } from '../Unbuilt';

declare global {
  interface RouteParams {
    Safety: undefined;
  }
}

export const watchRoutes = {
  Safety: { screen: Unbuilt, path: 'safety' },
} satisfies Routes;
