import { hasPremium, SUBSCRIPTION_ID } from '@hct/domain/billing';
import { buildBriefing, type Briefing } from '@hct/domain/briefing';
import { medicinesOf } from '@hct/domain/doses';
import { localDateOf, MINUTE } from '@hct/domain/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../auth/session';
import { request, useNow, useRecord, useRecords } from '../sync';

export type OwnBriefing = {
  briefing?: Briefing;
  needsConsent: boolean;
  /** Whether anything is recorded that a briefing could draw on. */
  hasSources: boolean;
  compares: boolean;
};

/** Today's briefing, built from the device's own copy, so that it is current with no signal too. */
export function useOwnBriefing(): OwnBriefing {
  const { zone, purposes } = useAccount();
  const now = useNow();
  const [activityDay, vitalsDay] = [useRecords('activityDay'), useRecords('vitalsDay')];
  const [meal, waterLog, appointment] = [useRecords('meal'), useRecords('waterLog'), useRecords('appointment')];
  const [medication, medicationChange] = [useRecords('medication'), useRecords('medicationChange')];
  const [doseEvent, stockChange, supplyBalance] = [
    useRecords('doseEvent'),
    useRecords('stockChange'),
    useRecords('supplyBalance'),
  ];
  const medicines = useMemo(
    () => medicinesOf({ medication, medicationChange, doseEvent, stockChange, supplyBalance }, zone),
    [medication, medicationChange, doseEvent, stockChange, supplyBalance, zone],
  );
  const compares = hasPremium(useRecord('subscription', SUBSCRIPTION_ID), now);
  const needsConsent = !purposes.includes('insights');

  return useMemo(() => {
    const sources = { activityDay, vitalsDay, medicines, meal, waterLog, appointment };
    const morning = { date: localDateOf(zone, now), now, zone };
    const briefing = needsConsent ? undefined : buildBriefing(sources, morning, { standing: 'owner', compares });
    return { briefing, needsConsent, compares, hasSources: Object.values(sources).some(({ length }) => length > 0) };
  }, [activityDay, vitalsDay, medicines, meal, waterLog, appointment, zone, now, needsConsent, compares]);
}

/** The server builds a member's briefing, since only it knows the owner's consent and subscription. */
export const useMemberBriefing = (ownerId: string | undefined): UseQueryResult<Briefing | null> =>
  useQuery({
    queryKey: [ownerId, 'briefing'],
    queryFn: async () =>
      (await request<{ briefing?: Briefing }>('GET', `/briefing?ownerId=${ownerId}`)).briefing ?? null,
    enabled: ownerId !== undefined,
    refetchInterval: 5 * MINUTE,
  });
