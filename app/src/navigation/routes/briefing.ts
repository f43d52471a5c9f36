import type { Routes } from '../types';
import { Unbuilt } from '../Unbuilt';

declare global {
  interface RouteParams {
    Briefing: undefined;
    Devices: undefined;
    Vitals: undefined;
  }
}

export const briefingRoutes = {
  Briefing: { screen: Unbuilt, path: 'briefing' },
  Devices: { screen: Unbuilt, path: 'devices' },
  Vitals: { screen: Unbuilt, path: 'vitals' },
} satisfies Routes;
