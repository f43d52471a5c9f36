import {
  coverageSchema,
  newCoverage,
  reviewFault,
  USUAL_SLEEP,
  WATCH_RECORD_ID,
  type Coverage,
} from '@hct/domain/watch';
import { findRecord, putRecord, type Store } from '../gate';
import { endFault, tellOfFault } from './telling';

export const REVIEW_TIMER = 'watchReview';

export async function coverageOf(store: Store): Promise<Coverage> {
  const record = await findRecord(store, 'coverage', WATCH_RECORD_ID);
  return record ? coverageSchema.parse(record) : newCoverage(store.now);
}

/** Saves the coverage, tells whoever should now hear of a fault, and sets the time to look again. */
export async function saveCoverage(store: Store, coverage: Coverage): Promise<void> {
  const { sleep = USUAL_SLEEP } = (await findRecord(store, 'watchSettings', WATCH_RECORD_ID)) ?? {};
  const review = reviewFault(coverage, store.now, { zone: store.owner.zone, sleep });
  let { fault } = review;
  if (review.action) await endFault(store, coverage);
  if (review.action && fault) fault = { ...fault, alertId: await tellOfFault(store, coverage, fault.told) };

  await putRecord(store, 'coverage', WATCH_RECORD_ID, { ...coverage, fault });
  if (review.reviewAt) await store.schedule(REVIEW_TIMER, '', review.reviewAt);
  else await store.unschedule(REVIEW_TIMER);
}
