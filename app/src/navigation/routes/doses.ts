import type { Routes } from '../types';
import { Unbuilt } from '../Unbuilt';

declare global {
  interface RouteParams {
    Medications: undefined;
  }
}

export const dosesRoutes = {
  Medications: { screen: Unbuilt, path: 'meds' },
} satisfies Routes;
