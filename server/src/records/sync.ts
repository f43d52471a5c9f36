import type { Operation } from '@hct/domain/records';
import { syncReplySchema, syncRequestSchema, type Feed, type SyncReply } from '@hct/domain/sync';
import { MINUTE } from '@hct/domain/time';
import { setImmediate } from 'node:timers/promises';
import { applyOperation, readFeed, type Caller } from '../gate';
import { circleOf } from '../people/circle';
import type { Services } from '../platform/feature';
import { Refused } from '../platform/refusal';

async function applyInOrder(
  { gate, api }: Services,
  caller: Caller,
  operations: Operation[],
): Promise<SyncReply['results']> {
  const results: SyncReply['results'] = [];
  // After a fault of ours, that owner's later writes stay queued behind it; other owners' go on.
  const stalled = new Set<string>();
  for (const operation of operations) {
    const { id, ownerId } = operation;
    if (stalled.has(ownerId)) continue;
    try {
      await gate.write(caller, ownerId, (store) => applyOperation(store, operation));
      results.push({ id });
    } catch (err) {
      if (err instanceof Refused) results.push({ id, refusal: err.body });
      else {
        api.log.error({ err }, 'operation failed');
        stalled.add(ownerId);
      }
    }
    await setImmediate();
  }
  return results;
}

async function feedUnlessRefused(
  { gate }: Services,
  caller: Caller,
  ownerId: string,
  cursor?: string,
): Promise<Feed[]> {
  try {
    return [await readFeed(await gate.read(caller, ownerId), cursor)];
  } catch (error) {
    if (error instanceof Refused) return [];
    throw error;
  }
}

export function mountSync(services: Services): void {
  const { api, db, now } = services;
  const schema = { body: syncRequestSchema, response: { 200: syncReplySchema } };

  api.post('/sync', { schema }, async ({ bearer, body: { operations, cursors } }) => {
    const results = await applyInOrder(services, bearer, operations);
    await db
      .updateTable('users')
      .set({ last_sync_at: now() })
      .where('id', '=', bearer.userId)
      .where((eb) => eb('last_sync_at', 'is', null).or('last_sync_at', '<=', now() - MINUTE))
      .execute();

    const circle = await circleOf(db, bearer.userId, now());
    const visible = circle.teams.filter(({ status }) => status === 'active').map(({ owner }) => owner.id);
    const feeds: Feed[] = [];
    for (const ownerId of [bearer.userId, ...visible]) {
      feeds.push(...(await feedUnlessRefused(services, bearer, ownerId, cursors[ownerId])));
    }
    return { ...circle, now: now(), results, feeds };
  });
}
