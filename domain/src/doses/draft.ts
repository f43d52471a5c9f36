import { isEqual, pick, pickBy } from 'lodash-es';
import { z } from 'zod';
import { instantOf, type ClockTime, type Instant, type LocalDate, type Zone } from '../time';
import { regimenAt, REGIMEN_FIELDS, type Medicine } from './medicine';
import { formatQuantity, typedNumberSchema } from './quantity';
import { nextDates } from './schedule';
import { medicationSchema, type Frequency, type MedicationFields, type Regimen, type Unit } from './schemas';

/** The medicine form's values, as typed. */
export type MedicineDraft = {
  name: string;
  labelId: string | null;
  dose: string;
  unit: Unit;
  quantity: string;
  instructions: string;
  frequency: { type: Frequency['type'] | null; weekdays: number[]; days: string };
  times: ClockTime[];
  earlyWindowMin: string;
  startDate: LocalDate;
  endDate: LocalDate | null;
  supply: string;
  refillAt: string;
};

/** No frequency is chosen for the person: a weekly medicine taken daily can kill. */
export const blankDraft = (today: LocalDate): MedicineDraft => ({
  name: '',
  labelId: null,
  dose: '',
  unit: 'tablet',
  quantity: '1',
  instructions: '',
  frequency: { type: null, weekdays: [], days: '' },
  times: ['08:00'],
  earlyWindowMin: '30',
  startDate: today,
  endDate: null,
  supply: '',
  refillAt: '7',
});

export function draftOf(medicine: Medicine, regimen: Regimen): MedicineDraft {
  const { frequency } = regimen;
  return {
    ...pick(medicine, 'name', 'unit'),
    ...pick(regimen, 'dose', 'times', 'startDate'),
    labelId: medicine.labelId ?? null,
    quantity: formatQuantity(regimen.quantity),
    instructions: regimen.instructions ?? '',
    frequency: {
      type: frequency.type,
      weekdays: frequency.type === 'weekdays' ? frequency.days : [],
      days: frequency.type === 'interval' ? String(frequency.days) : '',
    },
    earlyWindowMin: String(regimen.earlyWindowMin),
    endDate: regimen.endDate ?? null,
    supply: '',
    refillAt: formatQuantity(medicine.refillAt),
  };
}

function frequencyIn({ type, weekdays, days }: MedicineDraft['frequency']): unknown {
  if (type === 'weekdays') return { type, days: [...weekdays].sort() };
  return type === 'interval' ? { type, days: Number(days) } : { type };
}

/** Reads what was typed, then applies the rules that the server applies. Reports every field's error at once. */
export const draftSchema = (addedAt: Instant): z.ZodType<MedicationFields, MedicineDraft> =>
  z.custom<MedicineDraft>().transform((draft, context) => {
    const unreadable = new Set<PropertyKey | undefined>();
    const number = (field: 'quantity' | 'earlyWindowMin' | 'supply' | 'refillAt'): number | undefined => {
      const { data, error } = typedNumberSchema.safeParse(draft[field]);
      if (error) unreadable.add(field);
      if (error) context.addIssue({ code: 'custom', path: [field], message: error.issues[0]!.message });
      return data;
    };
    const { data, error } = medicationSchema.safeParse({
      ...draft,
      addedAt,
      instructions: draft.instructions.trim() || null,
      frequency: frequencyIn(draft.frequency),
      times: draft.frequency.type === 'asNeeded' ? [] : [...draft.times].sort(),
      quantity: number('quantity'),
      earlyWindowMin: number('earlyWindowMin'),
      supply: draft.supply.trim() ? number('supply') : null,
      refillAt: number('refillAt'),
    });
    for (const { path, message } of error?.issues ?? []) {
      if (!unreadable.has(path[0])) context.addIssue({ code: 'custom', path: path.slice(0, 1), message });
    }
    return data ?? z.NEVER;
  });

/** The regimen that an edit from `from` (or at once, if null) starts with. */
export const regimenFrom = (medicine: Medicine, from: LocalDate | null, now: Instant): Regimen =>
  regimenAt(medicine, from ? Math.max(now, instantOf(medicine.zone, from)) : now);

/** What an edit changes. Times are kept while a medicine is taken as needed, so no merge leaves a schedule without any. */
export const regimenChanges = (before: Regimen, edited: MedicationFields): Partial<Regimen> =>
  pickBy(pick(edited, REGIMEN_FIELDS), (value, field) =>
    field === 'times' && edited.times.length === 0 ? false : !isEqual(value, before[field as keyof Regimen] ?? null),
  );

/** The next dates on which doses would fall if the draft were saved. Empty while its schedule is incomplete. */
export function readBack(
  draft: MedicineDraft,
  { zone, now, editing, from = null }: { zone: Zone; now: Instant; editing?: Medicine; from?: LocalDate | null },
): LocalDate[] {
  const schedule = pick(draft, 'frequency', 'times', 'endDate');
  const { data } = draftSchema(now).safeParse({ ...blankDraft(draft.startDate), ...schedule, name: '-', dose: '-' });
  if (!data) return [];
  const since = from ? Math.max(now, instantOf(zone, from)) : now;
  const version = { id: '', since, from, regimen: { ...(editing && regimenAt(editing, since)), ...data } };
  const earlier = editing?.versions.filter((each) => each.since <= since) ?? [];
  return nextDates({ zone, versions: [...earlier, version] }, since, 3);
}
