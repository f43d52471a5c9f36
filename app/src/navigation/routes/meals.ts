import type { Routes } from '../types';
import { Unbuilt } from '../Unbuilt';

declare global {
  interface RouteParams {
    Meals: undefined;
  }
}

export const mealsRoutes = {
  Meals: { screen: Unbuilt, path: 'meals' },
} satisfies Routes;
