import { hasAccess, type Team } from '@hct/domain/teams';
import { useNow, useTeams } from '../sync';

/** My place on this owner's team, for as long as it gives access. */
export function useOpenTeam(ownerId: string): Team | undefined {
  const now = useNow();
  return useTeams().find((team) => team.owner.id === ownerId && hasAccess(team, now));
}
