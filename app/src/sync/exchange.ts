import { MAX_OPERATIONS, syncReplySchema, type Feed, type SyncReply } from '@hct/domain/sync';
import { MINUTE, SECOND } from '@hct/domain/time';
import { isEqual, pickBy } from 'lodash-es';
import { create } from 'zustand';
import { request } from './client';
import { changeCopy, copyIdentity, recordKey, removalOf, useCopy, type Changes } from './copy';
import { RequestError } from './http';
import { queuedOperations } from './view';

/** Smaller differences are the network's delay, not the clock's fault. */
const CLOCK_TOLERANCE = 2 * SECOND;
const FINAL_STATUSES = [400, 403, 404, 409];

export const useConnection = create(() => ({ isOnline: true }));

/** Doubles up to a minute, with jitter so that devices do not all return at once. */
export const backoff = (failures: number): number =>
  Math.min(SECOND * 2 ** failures, MINUTE) * (0.5 + Math.random() / 2);

async function sendRestrictions(isCurrent: () => boolean): Promise<Changes> {
  const settled: Changes = {};
  for (const [id, { memberId, restriction }] of Object.entries(useCopy.getState().restrictions)) {
    if (!isCurrent()) break;
    try {
      await request('POST', `/memberships/${memberId}/restrict`, restriction);
    } catch (error) {
      if (!(error instanceof RequestError) || !error.refusal || !FINAL_STATUSES.includes(error.status ?? 0))
        throw error;
      settled.dropped = { ...settled.dropped, [id]: { id, kind: 'restriction', refusal: error.refusal } };
    }
    settled.restrictions = { ...settled.restrictions, [id]: undefined };
  }
  return settled;
}

function recordChanges(feeds: Feed[], visible: string[]): Changes['records'] {
  const held = useCopy.getState().records;
  const changes: Changes['records'] = {};
  const wipe = (isGone: (ownerId: string) => boolean): void => {
    for (const [key, record] of Object.entries({ ...held, ...changes })) {
      if (record && isGone(record.ownerId)) changes[key] = undefined;
    }
  };
  for (const feed of feeds) {
    if (feed.reset) wipe((ownerId) => ownerId === feed.ownerId);
    for (const record of feed.records) changes[recordKey(record.ownerId, record.kind, record.id)] = record;
  }
  wipe((ownerId) => !visible.includes(ownerId));
  return changes;
}

const cursorsOf = ({ feeds }: SyncReply): Record<string, string> =>
  Object.fromEntries(feeds.map(({ ownerId, cursor }) => [ownerId, cursor]));

/** Pages are applied together, so that no screen or reminder works from half a medicine list. */
async function exchange(isCurrent: () => boolean): Promise<void> {
  const settled = await sendRestrictions(isCurrent);
  const operations = queuedOperations(useCopy.getState()).slice(0, MAX_OPERATIONS);
  const post = async (body: object): Promise<SyncReply> => syncReplySchema.parse(await request('POST', '/sync', body));
  if (!isCurrent()) return;
  let reply = await post({ operations, cursors: useCopy.getState().server.cursors });
  const { results } = reply;
  const feeds = [...reply.feeds];
  while (isCurrent() && reply.feeds.some(({ more }) => more)) {
    reply = await post({ cursors: cursorsOf(reply) });
    feeds.push(...reply.feeds);
  }
  if (!isCurrent()) return;

  const dropped = { ...settled.dropped };
  for (const { id, kind } of operations) {
    const refusal = results.find((result) => result.id === id)?.refusal;
    if (refusal) dropped[id] = { id, kind, refusal };
  }
  const { account, members, teams } = reply;
  const offset = reply.now - Date.now();
  const cursors = cursorsOf(reply);
  const server = { circle: { account, members, teams }, cursors };
  const held: Record<string, unknown> = useCopy.getState().server;
  await changeCopy({
    records: recordChanges(feeds, Object.keys(cursors)),
    operations: removalOf(results.map(({ id }) => id)),
    restrictions: settled.restrictions,
    dropped,
    server: pickBy(
      { ...server, clockOffset: Math.abs(offset) < CLOCK_TOLERANCE ? 0 : offset },
      (value, key) => !isEqual(value, held[key]),
    ),
  });
  if (operations.length === MAX_OPERATIONS && results.length > 0) await exchange(isCurrent);
}

let failures = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

async function attempt(): Promise<void> {
  clearTimeout(retry);
  const identity = copyIdentity();
  if (!identity) return;
  const isCurrent = (): boolean => copyIdentity() === identity;
  const isOnline = await exchange(isCurrent).then(
    () => true,
    () => false,
  );
  if (!isCurrent()) return;
  useConnection.setState({ isOnline });
  const isSettled = isOnline && queuedOperations(useCopy.getState()).length === 0;
  failures = isSettled ? 0 : failures + 1;
  retry = setTimeout(syncNow, isSettled ? MINUTE : backoff(failures));
}

let running: Promise<void> = Promise.resolve();
let waiting: Promise<void> | undefined;

/** Resolves after a sync that began after this call. It never rejects: a failure is retried later. */
export function syncNow(): Promise<void> {
  waiting ??= running.then(() => {
    waiting = undefined;
    running = attempt();
    return running;
  });
  return waiting;
}
