import { PREFERENCES_ID } from '@hct/domain/people';
import { joinDays, type Day } from '@hct/domain/samples';
import { useMemo } from 'react';
import { useRecord, useRecords } from '../sync';
import type { Units } from './measures';

/** The days on this device, oldest first, with the parts that the reader may see. */
export function useDays(ownerId?: string): Day[] {
  const [activity, vitals] = [useRecords('activityDay', ownerId), useRecords('vitalsDay', ownerId)];
  return useMemo(() => joinDays(activity, vitals), [activity, vitals]);
}

export function useUnits(): Units {
  const preferences = useRecord('preferences', PREFERENCES_ID);
  return { weightUnit: preferences?.weightUnit ?? 'kg', glucoseUnit: preferences?.glucoseUnit ?? 'mg/dL' };
}
