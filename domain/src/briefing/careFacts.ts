import { compact, sortBy } from 'lodash-es';
import { dosesOn, refillsDue, type Dose, type DoseStatus, type Medicine } from '../doses';
import { totalsOfDay, type Meal, type WaterLog } from '../meals';
import { addDays, clockTimeOf, daysBetween, HOUR, localDateOf } from '../time';
import type { Appointment } from '../timeline/kinds';
import { coverAt, isPaused, lastDay, timeCovered, type Coverage } from '../watch';
import type { Morning } from './bodyFacts';
import type { Fact } from './facts';

const isPlanned = ({ slot, offSchedule }: Dose): boolean => slot !== null && !offSchedule;

export function doseFacts(medicines: readonly Medicine[], { date, now, zone }: Morning): Fact[] {
  const yesterday = dosesOn(medicines, addDays(date, -1), now).filter(isPlanned);
  const today = dosesOn(medicines, date, now).filter(isPlanned);
  const countOf = (status: DoseStatus): number => yesterday.filter((dose) => dose.status === status).length;
  const [taken, skipped, unrecorded] = [countOf('taken'), countOf('skipped'), countOf('missed')];
  const planned = taken + skipped + unrecorded;
  return compact<Fact>([
    planned > 0 && { topic: 'dosesYesterday', planned, taken, skipped, unrecorded },
    today[0] && { topic: 'dosesToday', planned: today.length, from: clockTimeOf(zone, today[0].scheduledAt) },
    ...refillsDue(medicines, now).map(({ medicine, runsOutOn }): Fact => ({
      topic: 'refill',
      medicine: medicine.name,
      daysLeft: runsOutOn ? Math.max(0, daysBetween(date, runsOutOn)) : undefined,
    })),
  ]);
}

export function mealFacts(
  logs: { meals: readonly Meal[]; waterLogs: readonly WaterLog[] },
  { date, zone }: Morning,
): Fact[] {
  const { mealCount, waterMl } = totalsOfDay(logs, zone, addDays(date, -1));
  return compact<Fact>([
    mealCount > 0 && { topic: 'meals', value: mealCount },
    waterMl > 0 && { topic: 'water', value: waterMl },
  ]);
}

/** Today's appointments, and tomorrow's, since a lift may need arranging. */
export const appointmentFacts = (appointments: readonly Appointment[], { date, zone }: Morning): Fact[] =>
  sortBy(appointments, 'startsAt', 'title').flatMap(({ title, startsAt }) => {
    const daysAhead = daysBetween(date, localDateOf(zone, startsAt));
    const from = clockTimeOf(zone, startsAt);
    return daysAhead === 0 || daysAhead === 1 ? { topic: 'appointment', title, from, tomorrow: daysAhead === 1 } : [];
  });

export function coverFacts(coverage: Coverage | undefined, { now }: Morning): Fact[] {
  const { state, watch } = coverAt(coverage, now, true);
  if (!coverage || state === 'noWatch' || state === 'noRecipient') return [];
  return [
    {
      topic: 'cover',
      state: state !== 'covered' && isPaused(coverage, now) ? 'paused' : state,
      hours: Math.round(timeCovered(lastDay(coverage, now)) / HOUR),
      ...(watch?.platform === 'simulator' && { simulator: true }),
    },
  ];
}
