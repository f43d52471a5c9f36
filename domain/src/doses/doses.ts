import { groupBy, minBy, partition, sortBy } from 'lodash-es';
import { LOCAL_HISTORY } from '../records';
import {
  addDays,
  datesBetween,
  DAY,
  instantOf,
  localDateOf,
  MINUTE,
  type ClockTime,
  type Instant,
  type LocalDate,
} from '../time';
import { phaseAt, regimenAt, type Medicine } from './medicine';
import { intakeOf, standing, type EventOf, type Intake, type Report } from './reports';
import { minutesApart, MISSED_AFTER, slotsAfter, slotsOn, type Slot } from './schedule';

/** `upcoming` until the early window opens. `missed` means not recorded, which is not the same as not taken. */
export type DoseStatus = 'upcoming' | 'due' | 'taken' | 'skipped' | 'missed';

export type Dose = Intake & {
  key: string;
  medicine: Medicine;
  date: LocalDate;
  /** Null when taken as needed; `scheduledAt` is then when it was taken. */
  slot: ClockTime | null;
  scheduledAt: Instant;
  opensAt: Instant;
  status: DoseStatus;
  /** The strength and quantity that were taken, or else that are planned. */
  dose: string;
  quantity: number;
  instructions?: string | null;
  reports: Report[];
  late: boolean;
  /** One person says Taken and another Skipped. */
  disputed: boolean;
  /** Taken although it had been stopped, paused or taken off the schedule. */
  offSchedule: boolean;
};

/** How many past days a device holds whole. Before them, a taken dose would look missed. */
export const HISTORY_DAYS = LOCAL_HISTORY / DAY - 2;

/** Two people who log an as-needed dose this close together may mean the same one. */
const SAME_OCCASION = 30 * MINUTE;

type Place = Omit<Slot, 'slot'> & { slot: ClockTime | null };

function statusOf(place: Place, opensAt: Instant, reports: Report[], now: Instant): DoseStatus {
  if (reports.length > 0) return reports.some(({ action }) => action === 'taken') ? 'taken' : 'skipped';
  if (now >= place.scheduledAt + MISSED_AFTER) return 'missed';
  return now >= opensAt ? 'due' : 'upcoming';
}

function doseAt(
  medicine: Medicine,
  place: Place,
  reports: Report[],
  allAnswers: EventOf<'answer'>[],
  now: Instant,
): Dose {
  const { date, slot, scheduledAt, regimen, withdrawnAt = Infinity } = place;
  const { taken, doubling, answers } = intakeOf(reports, allAnswers);
  const [first] = taken;
  const opensAt = scheduledAt - regimen.earlyWindowMin * MINUTE;
  return {
    key: `${medicine.id}:${date}:${slot ?? reports[0]?.id}`,
    medicine,
    date,
    slot,
    scheduledAt,
    opensAt,
    status: statusOf(place, opensAt, reports, now),
    dose: (first ?? regimen).dose,
    quantity: (first ?? regimen).quantity,
    instructions: regimen.instructions,
    reports,
    taken,
    doubling,
    answers,
    late: Boolean(first && first.at >= scheduledAt + MISSED_AFTER),
    disputed: Boolean(first) && reports.some(({ action }) => action === 'skipped'),
    offSchedule: taken.some(({ at }) => at >= withdrawnAt || phaseAt(medicine, at) === 'stopped'),
  };
}

function occasionsOf(reports: Report[]): Report[][] {
  const occasions: Report[][] = [];
  for (const report of reports) {
    const last = occasions.at(-1);
    const near = last && report.at - last[0]!.at < SAME_OCCASION;
    if (near && last.every(({ loggedBy }) => loggedBy !== report.loggedBy)) last.push(report);
    else occasions.push([report]);
  }
  return occasions;
}

/** One medicine's doses for a date. Every report shows in exactly one of them. */
export function dosesOf(medicine: Medicine, date: LocalDate, now: Instant): Dose[] {
  const slots = slotsOn(medicine, date);
  const { reports, answers } = standing(medicine.events[date] ?? []);
  const [timed, asNeeded] = partition(reports, ({ slot }) => slot !== null);
  // A device that missed an edit reports under the old time, which must not leave the new time asking for a dose.
  const bySlot = groupBy(timed, ({ slot }) => minBy(slots, (each) => minutesApart(each.slot, slot!))?.slot ?? slot);

  const planned = slots
    .filter(({ slot, withdrawnAt }) => withdrawnAt === undefined || bySlot[slot])
    .map((slot) => doseAt(medicine, slot, bySlot[slot.slot] ?? [], answers, now));
  const unplanned = Object.entries(slots.length === 0 ? bySlot : {}).map(([slot, own]) => {
    const scheduledAt = instantOf(medicine.zone, date, slot);
    const place = { date, slot, scheduledAt, regimen: regimenAt(medicine, scheduledAt), withdrawnAt: -Infinity };
    return doseAt(medicine, place, own, answers, now);
  });
  const needed = occasionsOf(asNeeded).map((own) => {
    const scheduledAt = own[0]!.at;
    const withdrawnAt = phaseAt(medicine, scheduledAt) === 'active' ? undefined : scheduledAt;
    const place = { date, slot: null, scheduledAt, regimen: regimenAt(medicine, scheduledAt), withdrawnAt };
    return doseAt(medicine, place, own, answers, now);
  });
  return sortBy([...planned, ...unplanned, ...needed], 'scheduledAt');
}

/** The doses of one of the owner's days, with their status at `now`, in order of time. */
export const dosesOn = (medicines: readonly Medicine[], date: LocalDate, now: Instant): Dose[] =>
  sortBy(
    medicines.flatMap((medicine) => dosesOf(medicine, date, now)),
    'scheduledAt',
  );

/** The doses from the owner's day `back` days ago to their day `ahead` days on, in order of time. */
export const dosesAround = (medicines: readonly Medicine[], now: Instant, back: number, ahead: number): Dose[] =>
  sortBy(
    medicines.flatMap((medicine) => {
      const today = localDateOf(medicine.zone, now);
      return datesBetween(addDays(today, -back), addDays(today, ahead)).flatMap((date) => dosesOf(medicine, date, now));
    }),
    'scheduledAt',
  );

/** Whether a scheduled dose is between its early window and being missed, recorded or not. */
export const isOpen = ({ slot, opensAt, scheduledAt }: Dose, now: Instant): boolean =>
  slot !== null && now >= opensAt && now < scheduledAt + MISSED_AFTER;

/** Today's doses, with last night's or tomorrow's while they are open. */
export const dosesToday = (medicines: readonly Medicine[], now: Instant): Dose[] =>
  dosesAround(medicines, now, 1, 1).filter(
    (dose) => dose.date === localDateOf(dose.medicine.zone, now) || isOpen(dose, now),
  );

/** The slots later than `after` that nobody has recorded yet, soonest first. */
export function* unrecordedAfter(medicine: Medicine, after: Instant): Generator<Slot, undefined> {
  for (const next of slotsAfter(medicine, after)) {
    const known = medicine.events[next.date] ? dosesOf(medicine, next.date, after) : [];
    if (!known.some(({ slot, reports }) => slot === next.slot && reports.length > 0)) yield next;
  }
}

/** Scheduled doses only, since an as-needed dose is never owed. */
export function tally(doses: readonly Dose[]): { taken: number; planned: number } {
  const planned = doses.filter(({ slot, offSchedule }) => slot !== null && !offSchedule);
  return { taken: planned.filter(({ status }) => status === 'taken').length, planned: planned.length };
}
