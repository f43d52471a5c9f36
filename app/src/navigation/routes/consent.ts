import { Privacy } from '../../screens/Privacy';
import type { Routes } from '../types';
import { Unbuilt } from '../Unbuilt';

declare global {
  interface RouteParams {
    Privacy: undefined;
    PrivacyPolicy: undefined;
  }
}

export const consentRoutes = {
  Privacy: { screen: Privacy, path: 'privacy' },
  PrivacyPolicy: { screen: Unbuilt, path: 'privacy-policy', access: 'anyone' },
} satisfies Routes;
