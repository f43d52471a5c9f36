import { localDateOf, type Instant } from '../time';
import type { Dose } from './doses';
import { regimenAt, type Medicine } from './medicine';
import { MISSED_AFTER } from './schedule';
import type { DoseEvent } from './schemas';

const about = ({ medicine, date, slot }: Dose, at: Instant) => ({ medicationId: medicine.id, date, slot, at });

/** Keeps the strength and quantity that the person saw, whatever edits they had not heard of. */
export function takenEvent(dose: Dose, at: Instant): DoseEvent {
  const { dose: strength, quantity } = at >= dose.scheduledAt + MISSED_AFTER ? regimenAt(dose.medicine, at) : dose;
  return { ...about(dose, at), action: 'taken', dose: strength, quantity };
}

export const asNeededEvent = (medicine: Medicine, quantity: number, at: Instant): DoseEvent => ({
  medicationId: medicine.id,
  date: localDateOf(medicine.zone, at),
  slot: null,
  at,
  action: 'taken',
  dose: regimenAt(medicine, at).dose,
  quantity,
});

export const skippedEvent = (dose: Dose, now: Instant): DoseEvent => ({ ...about(dose, now), action: 'skipped' });

export const undoEvent = (dose: Dose, events: readonly { id: string }[], now: Instant): DoseEvent => ({
  ...about(dose, now),
  action: 'undo',
  about: events.map(({ id }) => id),
});

export const answerEvent = (dose: Dose, separate: boolean, now: Instant): DoseEvent => ({
  ...about(dose, now),
  action: 'answer',
  about: dose.reports.filter(({ action }) => action === 'taken').map(({ id }) => id),
  separate,
});
