import { hasPremium } from '@hct/domain/billing';
import { buildBriefing, englishText, HISTORY_DAYS, withLateData, type Briefing } from '@hct/domain/briefing';
import { medicinesOf } from '@hct/domain/doses';
import { addDays, DAY, localDateOf, spanOfDay, type LocalDate } from '@hct/domain/time';
import { isPremium } from '../billing/premium';
import { findRecord, putRecord, removeRecord, type Store } from '../gate';
import { listPermitted } from '../gate/readingMany';

/** A morning's briefing from what the caller may see. There is none without the owner's consent to insights. */
export async function briefingFor(store: Store, date: LocalDate): Promise<Briefing | undefined> {
  if (!store.consents('insights')) return undefined;
  const { now, standing } = store;
  const { zone } = store.owner;
  const weeks = { from: Date.parse(date) - HISTORY_DAYS * DAY };
  const yesterday = spanOfDay(zone, addDays(date, -1));
  const records = await listPermitted(store, {
    activityDay: weeks,
    vitalsDay: weeks,
    medication: {},
    medicationChange: {},
    supplyBalance: {},
    doseEvent: weeks,
    stockChange: weeks,
    meal: yesterday,
    waterLog: yesterday,
    appointment: { from: yesterday.to, to: yesterday.to + 3 * DAY },
    coverage: {},
    subscription: {},
  });
  // A member may not read the subscription, but their briefing follows it.
  const compares = typeof standing === 'string' ? hasPremium(records.subscription[0], now) : await isPremium(store);
  return buildBriefing(
    { ...records, medicines: medicinesOf(records, zone) },
    { date, now, zone },
    { standing, compares },
  );
}

/** Writes a date's briefing into the owner's history, or brings it up to date. */
export async function keepBriefing(store: Store, date: LocalDate): Promise<void> {
  const built = await briefingFor(store, date);
  if (!built) return store.consents('insights') ? removeRecord(store, 'briefing', date) : undefined;
  const isPast = date < localDateOf(store.owner.zone, store.now);
  const briefing = isPast ? withLateData(await findRecord(store, 'briefing', date), built) : built;
  await putRecord(store, 'briefing', date, { ...briefing, text: englishText(briefing) });
}
