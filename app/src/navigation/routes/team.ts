import type { Routes } from '../types';
import { Unbuilt } from '../Unbuilt';

declare global {
  interface RouteParams {
    CareTeam: undefined;
    TeamSwitcher: undefined;
    MemberProfile: { ownerId: string };
    CareLog: { ownerId: string };
  }
}

export const teamRoutes = {
  CareTeam: { screen: Unbuilt, path: 'team' },
  TeamSwitcher: { screen: Unbuilt, path: 'teams' },
  MemberProfile: { screen: Unbuilt, path: 'teams/:ownerId' },
  CareLog: { screen: Unbuilt, path: 'teams/:ownerId/log' },
} satisfies Routes;
