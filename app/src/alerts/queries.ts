import type { Alert } from '@hct/domain/alerts';
import { getsSafetyAlerts, type Member } from '@hct/domain/teams';
import { SECOND } from '@hct/domain/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient, request, useMembers, useNow } from '../sync';

const queryKey = ['alerts'];

/** Polls as well as listening, since a socket can drop without a sign. */
export const useAlerts = (): UseQueryResult<Alert[]> =>
  useQuery({
    queryKey,
    queryFn: () => request<Alert[]>('GET', '/alerts'),
    refetchInterval: 30 * SECOND,
    refetchIntervalInBackground: true,
  });

export const refreshAlerts = (): Promise<void> => queryClient.invalidateQueries({ queryKey });

export async function answerAlert(id: string, answer: 'ack' | 'resolve'): Promise<void> {
  await request('POST', `/alerts/${id}/${answer}`);
  await refreshAlerts();
}

export function useSafetyContacts(): Member[] {
  const now = useNow();
  return useMembers().filter((member) => getsSafetyAlerts(member, now));
}
