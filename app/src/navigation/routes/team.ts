import { CareLog } from '../../screens/CareLog';
import { CareTeam } from '../../screens/CareTeam';
import { InviteMember } from '../../screens/InviteMember';
import { MemberPermissions } from '../../screens/MemberPermissions';
import { MemberProfile } from '../../screens/MemberProfile';
import { TeamSwitcher } from '../../screens/TeamSwitcher';
import type { Routes } from '../types';

declare global {
  interface RouteParams {
    CareTeam: undefined;
    InviteMember: undefined;
    MemberPermissions: { id: string };
    TeamSwitcher: undefined;
    MemberProfile: { ownerId: string };
    CareLog: { ownerId: string };
  }
}

export const teamRoutes = {
  CareTeam: { screen: CareTeam, path: 'team' },
  InviteMember: { screen: InviteMember, path: 'team/invite' },
  MemberPermissions: { screen: MemberPermissions, path: 'team/member/:id' },
  TeamSwitcher: { screen: TeamSwitcher, path: 'teams' },
  MemberProfile: { screen: MemberProfile, path: 'teams/:ownerId' },
  CareLog: { screen: CareLog, path: 'teams/:ownerId/log' },
} satisfies Routes;
