import type { Routes } from '../types';
import { Unbuilt } from '../Unbuilt';

declare global {
  interface RouteParams {
    Timeline: undefined;
    Appointments: undefined;
    FileImport: undefined;
    Sleep: undefined;
  }
}

export const importsRoutes = {
  Timeline: { screen: Unbuilt, path: 'timeline' },
  Appointments: { screen: Unbuilt, path: 'appointments' },
  FileImport: { screen: Unbuilt, path: 'import' },
  Sleep: { screen: Unbuilt, path: 'sleep' },
} satisfies Routes;
