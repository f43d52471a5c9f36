import { isEqual, pick, pickBy } from 'lodash-es';
import { z } from 'zod';
import { instantOf, type Instant, type LocalDate, type Zone } from '../time';
import { regimenAt, REGIMEN_FIELDS, type Medicine } from './medicine';
import { nextDates } from './schedule';
import { medicationSchema, type Frequency, type MedicationFields, type Regimen } from './schemas';

/** The medicine form's values. A field is undefined while it is empty. */
export type MedicineDraft = Partial<Pick<MedicationFields, 'quantity' | 'earlyWindowMin' | 'refillAt' | 'startDate'>> &
  Pick<MedicationFields, 'name' | 'labelId' | 'dose' | 'unit' | 'times'> & {
    instructions: string;
    frequency: { type?: Frequency['type']; weekdays: number[]; days?: number };
    endDate?: LocalDate;
    supply?: number;
  };

/** No frequency is chosen for the person: a weekly medicine taken daily can kill. */
export const blankDraft = (today: LocalDate): MedicineDraft => ({
  name: '',
  labelId: null,
  dose: '',
  unit: 'tablet',
  quantity: 1,
  instructions: '',
  frequency: { weekdays: [] },
  times: ['08:00'],
  earlyWindowMin: 30,
  startDate: today,
  refillAt: 7,
});

export const draftOf = (medicine: Medicine, { frequency, ...regimen }: Regimen): MedicineDraft => ({
  ...pick(medicine, 'name', 'labelId', 'unit', 'refillAt'),
  ...pick(regimen, 'dose', 'quantity', 'times', 'earlyWindowMin', 'startDate'),
  instructions: regimen.instructions ?? '',
  frequency: {
    type: frequency.type,
    weekdays: frequency.type === 'weekdays' ? frequency.days : [],
    days: frequency.type === 'interval' ? frequency.days : undefined,
  },
  endDate: regimen.endDate ?? undefined,
});

/** Applies the rules that the server applies, and puts each error on the field that the form shows. */
export const draftSchema = (addedAt: Instant): z.ZodType<MedicationFields, MedicineDraft> =>
  z.custom<MedicineDraft>().transform((draft, context) => {
    const { type, weekdays, days } = draft.frequency;
    const { data, error } = medicationSchema.safeParse({
      ...draft,
      addedAt,
      instructions: draft.instructions.trim() || null,
      frequency: { type, days: type === 'weekdays' ? weekdays : days },
      times: type === 'asNeeded' ? [] : draft.times,
      endDate: draft.endDate ?? null,
      supply: draft.supply ?? null,
    });
    for (const { path, message } of error?.issues ?? []) {
      const isWeekdays = type === 'weekdays' && path[0] === 'frequency';
      context.addIssue({
        code: 'custom',
        path: isWeekdays ? ['frequency', 'weekdays'] : path[0] === 'times' ? ['times'] : path,
        message,
      });
    }
    return data ? { ...data, times: data.times.sort() } : z.NEVER;
  });

/** The regimen that an edit from `from` (or at once, if null) starts with. */
export const regimenFrom = (medicine: Medicine, from: LocalDate | null, now: Instant): Regimen =>
  regimenAt(medicine, from ? Math.max(now, instantOf(medicine.zone, from)) : now);

/** What an edit changes. Times are kept while a medicine is taken as needed, so no merge leaves a schedule without any. */
export const regimenChanges = (before: Regimen, edited: MedicationFields): Partial<Regimen> =>
  pickBy(pick(edited, REGIMEN_FIELDS), (value, field) =>
    field === 'times' && edited.times.length === 0 ? false : !isEqual(value, before[field as keyof Regimen] ?? null),
  );

/** The next dates on which doses would fall if the draft were saved. Undefined while it has no whole schedule. */
export function readBack(
  draft: MedicineDraft,
  { zone, now, editing, from = null }: { zone: Zone; now: Instant; editing?: Medicine; from?: LocalDate | null },
): LocalDate[] | undefined {
  const schedule = pick(draft, 'frequency', 'times', 'startDate', 'endDate');
  const { data } = draftSchema(now).safeParse({ ...blankDraft(''), ...schedule, name: '-', dose: '-' });
  if (!data || data.frequency.type === 'asNeeded') return undefined;
  const since = from ? Math.max(now, instantOf(zone, from)) : now;
  const version = { id: '', since, from, regimen: { ...(editing && regimenAt(editing, since)), ...data } };
  const earlier = editing?.versions.filter((each) => each.since <= since) ?? [];
  return nextDates({ zone, versions: [...earlier, version] }, since, 3);
}
