import type { Meal, MealReason, ModelState } from '@hct/domain/meals';
import { LOCAL_HISTORY } from '@hct/domain/records';
import { MINUTE } from '@hct/domain/time';
import { isPremium } from '../billing/premium';
import { findRecord, listRecords, putRecord, type Store } from '../gate';
import type { Services } from '../platform/feature';
import type { Due } from '../platform/timers';
import type { Analyser } from './analyser';
import { readPhoto } from './storedPhotos';

const TIMER = 'mealAnalysis';
const MODEL_RETRY = MINUTE;

type Progress = Pick<Meal, 'status' | 'reason' | 'estimate'>;

const PROGRESS_BY_MODEL: Record<ModelState['status'], Progress> = {
  ready: { status: 'analysing' },
  loading: { status: 'pending', reason: 'modelLoading' },
  unavailable: { status: 'pending', reason: 'modelUnavailable' },
};

/** Writes nothing for a meal that was deleted, or whose owner no longer lets us keep health data. */
export async function markMeal(store: Store, id: string, progress: Progress): Promise<void> {
  const server = store.asServer();
  if (!store.consents('healthData') || !(await findRecord(server, 'meal', id))) return;
  await putRecord(server, 'meal', id, { reason: null, ...progress });
}

export async function queueAnalysis(store: Store, id: string): Promise<void> {
  await markMeal(store, id, { status: 'pending' });
  await store.schedule(TIMER, id, store.now);
}

async function obstacleOf(store: Store): Promise<MealReason | undefined> {
  if (!store.consents('mealPhotos')) return 'consent';
  return (await isPremium(store)) ? undefined : 'locked';
}

async function resumeWaiting(store: Store): Promise<void> {
  if (await obstacleOf(store)) return;
  for (const { id, reason } of await listRecords(store, 'meal', { from: store.now - LOCAL_HISTORY })) {
    if (reason === 'consent' || reason === 'locked') await queueAnalysis(store, id);
  }
}

/** Each analysis is a durable timer, so it survives a restart and runs in its turn. */
export function mountAnalysis({ api, db, gate, timers, now }: Services, analyser: Analyser): void {
  let isClosing = false;
  api.addHook('preClose', async () => {
    isClosing = true;
    analyser.stop();
  });

  async function wakeOnceReady(): Promise<void> {
    await analyser.prepare();
    if (isClosing || (await analyser.state()).status !== 'ready') return;
    await db.updateTable('timers').set({ due_at: now() }).where('name', '=', TIMER).execute();
  }

  async function analyse(photo: Buffer): Promise<Progress> {
    try {
      const estimate = await analyser.analyse(photo);
      return estimate ? { status: 'done', estimate } : { status: 'failed', reason: 'notFood' };
    } catch (err) {
      // Throwing keeps the timer for the next start.
      if (isClosing) throw err;
      api.log.error({ err }, 'meal analysis failed');
      return { status: 'failed', reason: 'error' };
    }
  }

  /** Marks the meal unless something stands in the way, which is checked again after each slow step. */
  const advance = (ownerId: string, id: string, progress: Progress): Promise<boolean> =>
    gate.write('server', ownerId, async (store) => {
      const reason = await obstacleOf(store);
      await markMeal(store, id, reason ? { status: 'pending', reason } : progress);
      // In the same transaction, so that a retry asked for meanwhile is not postponed.
      if (!reason && progress.status === 'pending') await store.schedule(TIMER, id, store.now + MODEL_RETRY);
      return !reason;
    });

  async function work({ ownerId, key: id }: Due<null>): Promise<void> {
    const photo = await readPhoto(await gate.read('server', ownerId), id);
    if (!photo) return;
    const { status } = await analyser.state();
    if (!(await advance(ownerId, id, PROGRESS_BY_MODEL[status]))) return;
    if (status === 'ready') {
      await advance(ownerId, id, await analyse(photo));
    } else {
      wakeOnceReady().catch((err) => api.log.error({ err }, 'could not resume meal analyses'));
    }
  }

  timers.handle(TIMER, { work, lease: 3 * MINUTE });
  gate.on('consentChanged', resumeWaiting);
  gate.on('subscription', resumeWaiting);
}
