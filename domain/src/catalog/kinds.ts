import type { z } from 'zod';
import { meets, missingConsent, type Standing } from '../access';
import { billingKinds } from '../billing/kinds';
import { briefingKinds } from '../briefing/kinds';
import type { Purpose } from '../consent/purposes';
import { doseKinds } from '../doses/kinds';
import { mealKinds } from '../meals/kinds';
import { peopleKinds } from '../people/kinds';
import type { Logged, RecordKind } from '../records';
import { sampleKinds } from '../samples/kinds';
import { timelineKinds } from '../timeline/kinds';
import { watchKinds } from '../watch/kinds';
import { wellnessKinds } from '../wellness/kinds';

const kinds = {
  ...peopleKinds,
  ...billingKinds,
  ...doseKinds,
  ...mealKinds,
  ...sampleKinds,
  ...briefingKinds,
  ...watchKinds,
  ...timelineKinds,
  ...wellnessKinds,
};

export type KindName = keyof typeof kinds;
export type FieldsOf<Kind extends KindName> = z.output<(typeof kinds)[Kind]['schema']>;
export type RecordOf<Kind extends KindName> = Logged<FieldsOf<Kind>>;

export const RECORD_KINDS: Record<KindName, RecordKind> = kinds;
export const KIND_NAMES = Object.keys(kinds) as KindName[];

export const isKindName = (name: string): name is KindName => KIND_NAMES.includes(name as KindName);

/** The consent that the owner would have to give before this kind is kept, if any. */
export function consentNeededFor(kind: KindName, granted: readonly Purpose[]): Purpose | undefined {
  const { purpose } = RECORD_KINDS[kind];
  return purpose === 'account' ? undefined : missingConsent(granted, purpose);
}

/** After a withdrawal the owner can still read and export what was kept; members cannot. */
export const mayRead = (standing: Standing, granted: readonly Purpose[], kind: KindName): boolean =>
  meets(standing, RECORD_KINDS[kind].read) && (typeof standing === 'string' || !consentNeededFor(kind, granted));
