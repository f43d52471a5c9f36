import { groupBy, pick, sortBy } from 'lodash-es';
import type { Logged } from '../records';
import { instantOf, localDateOf, type Instant, type LocalDate, type Zone } from '../time';
import {
  regimenSchema,
  type DoseEvent,
  type MedicationChange,
  type MedicationFields,
  type Regimen,
  type StockChange,
  type SupplyBalance,
} from './schemas';

/** One owner's records, by kind. */
export type DoseRecords = {
  medication: readonly Logged<MedicationFields>[];
  medicationChange: readonly Logged<MedicationChange>[];
  doseEvent: readonly Logged<DoseEvent>[];
  stockChange: readonly Logged<StockChange>[];
  supplyBalance: readonly (SupplyBalance & { id: string })[];
};

/** A regimen and when it came into force. `id` is that of the record that brought it. */
export type Version = { id: string; since: Instant; from: LocalDate | null; regimen: Regimen };

/** What decides when doses fall. There is at least one version, and the oldest comes first. */
export type Schedule = { zone: Zone; versions: Version[] };

/** Everything known about one medicine, ordered and indexed for the rules. */
export type Medicine = Pick<Logged<MedicationFields>, 'id' | 'ownerId' | 'name' | 'labelId' | 'unit' | 'refillAt'> &
  Schedule & {
    events: Partial<Record<LocalDate, Logged<DoseEvent>[]>>;
    stockChanges: Logged<StockChange>[];
    /** Where counting starts: the server's latest balance, or else the supply that the medicine was added with. */
    balance: SupplyBalance;
  };

export const REGIMEN_FIELDS = regimenSchema.keyof().options;

/** Nothing happened later than the server heard of it, whatever the device's clock said. */
const notAfterReceipt = <Dated extends Logged<{ at: Instant }>>(record: Dated): Dated =>
  record.at > record.receivedAt ? { ...record, at: record.receivedAt } : record;

const addedAtOf = ({ addedAt, receivedAt }: Logged<MedicationFields>): Instant => Math.min(addedAt, receivedAt);

function versionsOf(medication: Logged<MedicationFields>, changes: Logged<MedicationChange>[], zone: Zone): Version[] {
  const addedAt = addedAtOf(medication);
  const dated = changes.map((change) => ({
    ...change,
    since: Math.max(addedAt, change.at, change.from ? instantOf(zone, change.from) : 0),
  }));
  let regimen: Regimen = pick(medication, REGIMEN_FIELDS);
  const versions: Version[] = [{ id: medication.id, since: addedAt, from: null, regimen }];
  for (const { id, since, from, set } of sortBy(dated, 'since', 'at', 'id')) {
    regimen = { ...regimen, ...set };
    versions.push({ id, since, from, regimen });
  }
  return versions;
}

/** The owner's medicines by name. The order of the records never matters. */
export function medicinesOf(records: DoseRecords, zone: Zone): Medicine[] {
  const changes = groupBy(records.medicationChange.map(notAfterReceipt), 'medicationId');
  const events = groupBy(records.doseEvent.map(notAfterReceipt), 'medicationId');
  const stockChanges = groupBy(records.stockChange.map(notAfterReceipt), 'medicationId');
  return sortBy(records.medication, ({ name }) => name.toLowerCase(), 'id').map((medication) => ({
    ...pick(medication, 'id', 'ownerId', 'name', 'labelId', 'unit', 'refillAt'),
    zone,
    versions: versionsOf(medication, changes[medication.id] ?? [], zone),
    events: groupBy(events[medication.id], 'date'),
    stockChanges: sortBy(stockChanges[medication.id], 'at', 'id'),
    balance: records.supplyBalance.find(({ id }) => id === medication.id) ?? {
      asOf: addedAtOf(medication),
      left: medication.supply,
      needsRecount: false,
    },
  }));
}

/** The place of the version in force, or -1 before the medicine was added. */
export function versionIndexAt({ versions }: Schedule, at: Instant): number {
  let index = versions.length - 1;
  while (index >= 0 && versions[index]!.since > at) index--;
  return index;
}

export const regimenAt = (schedule: Schedule, at: Instant): Regimen =>
  schedule.versions[Math.max(0, versionIndexAt(schedule, at))]!.regimen;

export type Phase = 'active' | 'notStarted' | 'paused' | 'finished' | 'stopped';

export function phaseOn({ stopped, startDate, endDate, pause }: Regimen, date: LocalDate): Phase {
  if (stopped) return 'stopped';
  if (endDate && date > endDate) return 'finished';
  if (pause && date >= pause.from && (!pause.to || date <= pause.to)) return 'paused';
  return date < startDate ? 'notStarted' : 'active';
}

export const phaseAt = (medicine: Medicine, at: Instant): Phase =>
  phaseOn(regimenAt(medicine, at), localDateOf(medicine.zone, at));

export const isOver = (phase: Phase): boolean => phase === 'stopped' || phase === 'finished';

/** The pause that is under way or still to come, if any. */
export function pauseAhead(medicine: Medicine, now: Instant): Regimen['pause'] {
  const { pause } = regimenAt(medicine, now);
  return pause?.to && pause.to < localDateOf(medicine.zone, now) ? undefined : pause;
}
