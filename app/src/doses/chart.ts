import { meets } from '@hct/domain/access';
import type { KindName, RecordOf } from '@hct/domain/catalog';
import {
  doseKinds,
  medicinesOf,
  type DoseEvent,
  type DoseRecords,
  type MedicationFields,
  type Medicine,
  type Regimen,
  type StockChange,
} from '@hct/domain/doses';
import type { Circle } from '@hct/domain/sync';
import { hasAccess } from '@hct/domain/teams';
import { localDateOf, SECOND, type Instant, type LocalDate, type Zone } from '@hct/domain/time';
import { useMemo } from 'react';
import { askConsent } from '../consent/askConsent';
import { addRecord, now as currentTime, removeRecord, saveRecord, syncNow, useNow, useRecords } from '../sync';
import { useCopy } from '../sync/copy';
import { shownRecords } from '../sync/view';

/** One owner's medicines at one moment, as one reader may use them. */
export type Chart = {
  ownerId: string;
  name: string;
  zone: Zone;
  /** Names for `loggedBy`. */
  names: Record<string, string>;
  readerId: string;
  isOwn: boolean;
  canLog: boolean;
  medicines: Medicine[];
  now: Instant;
  today: LocalDate;
};

/** The longest that a tap waits to hear what others have logged. */
const CHECK_PATIENCE = 2 * SECOND;

function accessTo(
  { account, teams }: Circle,
  ownerId: string,
  now: Instant,
): Omit<Chart, 'medicines' | 'now' | 'today'> | undefined {
  const isOwn = ownerId === account.id;
  const team = teams.find((each) => each.owner.id === ownerId && hasAccess(each, now));
  const [owner, standing] = isOwn ? [account, 'owner' as const] : [team?.owner, team?.permissions];
  if (!owner || !standing || !meets(standing, doseKinds.medication.read)) return undefined;
  const { name, zone, carers } = owner;
  const canLog = meets(standing, doseKinds.doseEvent.write);
  return { ownerId, name, zone, names: { ...carers, [ownerId]: name }, readerId: account.id, isOwn, canLog };
}

/** The reader's own chart, or that of `ofOwner`. Undefined without leave to see their medicines. */
export function useChart(ofOwner?: string): Chart | undefined {
  const circle = useCopy(({ server }) => server.circle);
  const ownerId = ofOwner ?? circle?.account.id;
  useNow();
  // The last tick can be older than a change just made, which would then not be in force yet.
  const now = currentTime();
  const access = circle && ownerId ? accessTo(circle, ownerId, now) : undefined;
  const zone = access?.zone;
  const medication = useRecords('medication', ownerId);
  const medicationChange = useRecords('medicationChange', ownerId);
  const doseEvent = useRecords('doseEvent', ownerId);
  const stockChange = useRecords('stockChange', ownerId);
  const supplyBalance = useRecords('supplyBalance', ownerId);
  const medicines = useMemo(
    () => (zone ? medicinesOf({ medication, medicationChange, doseEvent, stockChange, supplyBalance }, zone) : []),
    [medication, medicationChange, doseEvent, stockChange, supplyBalance, zone],
  );
  return access && { ...access, medicines, now, today: localDateOf(access.zone, now) };
}

const readRecords = <Kind extends KindName>(kind: Kind, ownerId: string): RecordOf<Kind>[] =>
  shownRecords(useCopy.getState(), kind, ownerId) as RecordOf<Kind>[];

/** The chart as it is this instant, for a handler that may have outlived its render. */
export function chartNow(chart: Chart): Chart {
  const { ownerId, zone } = chart;
  const records: DoseRecords = {
    medication: readRecords('medication', ownerId),
    medicationChange: readRecords('medicationChange', ownerId),
    doseEvent: readRecords('doseEvent', ownerId),
    stockChange: readRecords('stockChange', ownerId),
    supplyBalance: readRecords('supplyBalance', ownerId),
  };
  const now = currentTime();
  return { ...chart, medicines: medicinesOf(records, zone), now, today: localDateOf(zone, now) };
}

/** The same after a sync. Without a connection, or with a slow one, what the device knows has to do. */
export async function refreshChart(chart: Chart): Promise<Chart> {
  await Promise.race([
    Promise.allSettled([syncNow()]),
    new Promise<void>((resolve) => setTimeout(resolve, CHECK_PATIENCE)),
  ]);
  return chartNow(chart);
}

export async function logEvent({ ownerId }: Chart, event: DoseEvent): Promise<void> {
  await addRecord('doseEvent', event, ownerId);
}

export async function changeStock(
  { id, ownerId }: Medicine,
  action: StockChange['action'],
  amount: number,
): Promise<void> {
  await addRecord('stockChange', { medicationId: id, action, amount, at: currentTime() }, ownerId);
}

/** Resolves to false when the person declines to have health data kept. */
export async function addMedicine(fields: MedicationFields): Promise<boolean> {
  if (!(await askConsent('healthData'))) return false;
  await addRecord('medication', { ...fields, addedAt: currentTime() });
  return true;
}

export async function changeRegimen(
  { id }: Medicine,
  set: Partial<Regimen>,
  from: LocalDate | null = null,
): Promise<void> {
  await addRecord('medicationChange', { medicationId: id, at: currentTime(), from, set });
}

export const correctMedicine = (
  { id }: Medicine,
  fields: Partial<Pick<MedicationFields, 'name' | 'labelId' | 'refillAt'>>,
): Promise<void> => saveRecord('medication', id, fields);

export const cancelChange = (id: string): Promise<void> => removeRecord('medicationChange', id);

export const deleteMedicine = ({ id }: Medicine): Promise<void> => removeRecord('medication', id);
