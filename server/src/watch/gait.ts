import { addDays, DAY, instantOf, localDateOf } from '@hct/domain/time';
import { findGaitChange, GAIT_HISTORY_DAYS, GAIT_METRICS, gaitSeries, WATCH_RECORD_ID } from '@hct/domain/watch';
import { findRecord, listRecords, putRecord, type RecordChange, type Store } from '../gate';
import { tellOfGait } from './telling';

export const GAIT_TIMER = 'gaitReview';
/** Whole days are judged the next morning, since a change in walking is no reason to wake anyone. */
const REVIEW_TIME = '10:00';
const RECENT_DAYS = 7;

function reviewTomorrow(store: Store): Promise<void> {
  const { zone } = store.owner;
  const tomorrow = addDays(localDateOf(zone, store.now), 1);
  return store.schedule(GAIT_TIMER, tomorrow, instantOf(zone, tomorrow, REVIEW_TIME));
}

export async function noteWalking(store: Store, { before, after }: RecordChange<'vitalsDay'>): Promise<void> {
  const isNew = GAIT_METRICS.some((metric) => after?.vitals[metric]?.count !== before?.vitals[metric]?.count);
  if (isNew) await reviewTomorrow(store);
}

export async function reviewGait(store: Store): Promise<void> {
  if (!store.consents('healthData')) return;
  const date = addDays(localDateOf(store.owner.zone, store.now), -1);
  const range = { from: Date.parse(date) - GAIT_HISTORY_DAYS * DAY };
  const days = await listRecords(store, 'vitalsDay', range);
  const earlier = await listRecords(store, 'gaitChange', range);
  const series = GAIT_METRICS.flatMap((metric) => gaitSeries(days, metric));

  const [change] = series.flatMap((each) => findGaitChange(each, date, earlier) ?? []);
  if (change) {
    await putRecord(store, 'gaitChange', `${change.metric}:${date}`, change);
    const settings = await findRecord(store, 'watchSettings', WATCH_RECORD_ID);
    await tellOfGait(store, settings?.shareGait ? 'team' : 'wearer');
  }
  if (series.some(({ values }) => values.at(-1)!.date > addDays(date, -RECENT_DAYS))) await reviewTomorrow(store);
}
