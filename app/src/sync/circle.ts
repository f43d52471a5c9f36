import type { Person } from '@hct/domain/people';
import { restrict, restrictionSchema, type Member, type Restriction, type Team } from '@hct/domain/teams';
import { useMemo } from 'react';
import { v4 as uuid } from 'uuid';
import { changeCopy, useCopy } from './copy';
import { syncNow } from './exchange';

const NO_TEAMS: Team[] = [];

/** Stands in while a screen closes after access has ended. */
export const NOBODY: Person = {
  id: '',
  name: '',
  zone: { name: 'UTC', offsets: [{ since: 0, minutes: 0 }] },
  carers: {},
};

export const useTeams = (): Team[] => useCopy(({ server }) => server.circle?.teams ?? NO_TEAMS);

export const usePerson = (ownerId?: string): Person =>
  useCopy(({ server: { circle } }) =>
    !ownerId || ownerId === circle?.account.id
      ? circle?.account
      : circle?.teams.find(({ owner }) => owner.id === ownerId)?.owner,
  ) ?? NOBODY;

/** My team, with the restrictions that still wait in the queue. */
export function useMembers(): Member[] {
  const members = useCopy(({ server }) => server.circle?.members);
  const restrictions = useCopy((copy) => copy.restrictions);
  return useMemo(
    () =>
      (members ?? []).map((member) =>
        Object.values(restrictions)
          .filter(({ memberId }) => memberId === member.id)
          .reduce((held, { restriction }) => restrict(held, restriction), member),
      ),
    [members, restrictions],
  );
}

/** Works offline, and reaches the server before any queued record does. */
export async function restrictMember(memberId: string, change: Partial<Restriction>): Promise<void> {
  await changeCopy({ restrictions: { [uuid()]: { memberId, restriction: restrictionSchema.parse(change) } } });
  void syncNow();
}
