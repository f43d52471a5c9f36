import type { FieldsOf } from '@hct/domain/catalog';
import { joinDays, NIGHT_TYPES, summariseDays, zoneOfSample, type Day, type Sample } from '@hct/domain/samples';
import { addDays, DAY, datesBetween, HOUR, instantOf, localDateOf, type LocalDate } from '@hct/domain/time';
import { isEmpty, isEqual, keyBy, maxBy, minBy, omit, pick, union, uniq } from 'lodash-es';
import { canRead, listRecords, putRecord, removeRecord, type Store } from '../gate';
import { readSamples } from './blocks';

/** The owner's days from one date to another, both included, with only the parts that the caller may see. */
export async function readDays(store: Store, first: LocalDate, last: LocalDate): Promise<Day[]> {
  const range = { from: Date.parse(first), to: Date.parse(last) + DAY };
  return joinDays(
    canRead(store, 'activityDay') ? await listRecords(store, 'activityDay', range) : [],
    canRead(store, 'vitalsDay') ? await listRecords(store, 'vitalsDay', range) : [],
  );
}

/** Storage drops undefined fields, which must not then look like a change. */
const asStored = (value: object): object => JSON.parse(JSON.stringify(value));

async function keep<Kind extends 'activityDay' | 'vitalsDay'>(
  store: Store,
  kind: Kind,
  held: Day,
  parts: Omit<FieldsOf<Kind>, 'date'>,
): Promise<void> {
  const [before, after] = [pick(held, Object.keys(parts)), parts].map(asStored) as [object, object];
  const isBlank = (fields: object): boolean => Object.values(fields).every(isEmpty);
  if (isEqual(before, after) || (isBlank(before) && isBlank(after))) return;
  if (isBlank(after)) await removeRecord(store, kind, held.date);
  else await putRecord(store, kind, held.date, { date: held.date, ...parts } as Partial<FieldsOf<Kind>>);
}

/** Brings up to date the summaries that these added or removed samples, which lie within a few days, can touch. */
export async function refreshSummaries(caller: Store, changed: Sample[]): Promise<void> {
  if (changed.length === 0) return;
  const store = caller.asServer();
  const { zone } = store.owner;
  const touched = uniq(changed.map(({ type }) => type));
  const isNight = touched.some((type) => NIGHT_TYPES.includes(type));
  const types = isNight ? union(touched, NIGHT_TYPES) : touched;

  // An evening's readings belong to the next date's night, and new sleep can join up with the previous date's.
  const [earliest, latest] = [minBy(changed, 'at')!, maxBy(changed, ({ at, endAt }) => endAt ?? at)!];
  const first = localDateOf(zoneOfSample(earliest, zone), earliest.at - (touched.includes('sleepStage') ? DAY : HOUR));
  const last = addDays(localDateOf(zoneOfSample(latest, zone), latest.endAt ?? latest.at), 1);
  const [from, to] = [instantOf(zone, first) - DAY, instantOf(zone, addDays(last, 1)) + DAY / 2];
  const samples = await readSamples(store, { types, from, to });
  const fresh = keyBy(summariseDays(samples, zone), 'date');
  const stored = keyBy(await readDays(store, first, last), 'date');

  for (const date of datesBetween(first, last)) {
    const [held, day] = [stored[date] ?? { date }, fresh[date]];
    await keep(store, 'activityDay', held, {
      steps: (types.includes('steps') ? day : held)?.steps ?? null,
      sleep: (isNight ? day : held)?.sleep ?? null,
    });
    await keep(store, 'vitalsDay', held, {
      overnight: (isNight ? day?.overnight : held.overnight) ?? {},
      vitals: { ...omit(held.vitals, types), ...day?.vitals },
    });
  }
}
