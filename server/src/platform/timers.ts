import { MINUTE, SECOND, type Instant } from '@hct/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { expressionBuilder, sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import type { Gate } from '../gate/gate';
import type { Store } from '../gate/store';
import type { Db, Tables } from './database/tables';

const POLL_INTERVAL = 250;

export type Due<Payload> = { ownerId: string; key: string; payload: Payload; dueAt: Instant; attempts: number };

/** A deadline that survives restarts, set with `store.schedule`. One that throws is tried again, ever more slowly. */
export type TimerHandler<Payload = never> = { concurrency?: number } & (
  | {
      /** Runs exactly once, in the transaction that removes the timer. It must not wait on anything outside. */
      fire(store: Store, due: Due<Payload>): Promise<void>;
    }
  | {
      /** Slow or outside work. Runs at least once, with no transaction open, and again if it outlasts its lease. */
      work(due: Due<Payload>): Promise<void>;
      lease?: number;
    }
);

type Row = Selectable<Tables['timers']>;

/** Scheduling again seals a new payload, so this never matches a timer that was set anew meanwhile. */
const sameTimer = ({ owner_id, name, key, payload }: Row) =>
  expressionBuilder<Tables, 'timers'>().and({ owner_id, name, key, payload });

const remove = async (db: Db, which: Expression<SqlBool>): Promise<boolean> =>
  (await db.deleteFrom('timers').where(which).executeTakeFirst()).numDeletedRows > 0;

const postpone = async (db: Db, which: Expression<SqlBool>, due_at: Instant, attempts: number): Promise<boolean> =>
  (await db.updateTable('timers').set({ due_at, attempts }).where(which).executeTakeFirst()).numUpdatedRows > 0;

/** Each name drains on its own, so that a flood of one kind of timer never holds up another. */
export class Timers {
  private readonly handlers = new Map<string, TimerHandler>();
  private readonly draining = new Map<Promise<void>, string>();
  private poller?: NodeJS.Timeout;

  constructor(
    private readonly db: Db,
    private readonly gate: Gate,
    private readonly now: () => Instant,
    private readonly log: FastifyBaseLogger,
  ) {
    gate.onTimerDue = (name) => this.drain(name);
  }

  handle<Payload>(name: string, handler: TimerHandler<Payload>): void {
    this.handlers.set(name, handler);
  }

  start(): void {
    const poll = async (): Promise<void> => {
      await this.drainDue().catch((err) => this.log.error({ err }, 'could not read timers'));
      this.poller?.refresh();
    };
    this.poller = setTimeout(poll, POLL_INTERVAL);
  }

  async stop(): Promise<void> {
    clearTimeout(this.poller);
    this.poller = undefined;
    await Promise.all(this.draining.keys());
  }

  /** Resolves once nothing is due or running. */
  async settle(): Promise<void> {
    do await Promise.all(this.draining.keys());
    while ((await this.drainDue()) || this.draining.size > 0);
  }

  private async drainDue(): Promise<boolean> {
    const { rows: due } = await sql<{ name: string }>`
      select name from unnest(${[...this.handlers.keys()]}::text[]) as known (name)
      where exists (select from timers where timers.name = known.name and due_at <= ${this.now()})
    `.execute(this.db);
    due.forEach(({ name }) => this.drain(name));
    return due.length > 0;
  }

  private drain(name: string): void {
    const handler = this.handlers.get(name);
    const running = [...this.draining.values()].filter((each) => each === name).length;
    if (!handler || !this.poller || running >= (handler.concurrency ?? 1)) return;
    const loop = async (): Promise<void> => {
      while (this.poller && (await this.runNext(name, handler))) await setImmediate();
    };
    const drained: Promise<void> = loop()
      .catch((err) => this.log.error({ err, timer: name }, 'could not run timers'))
      .finally(() => this.draining.delete(drained));
    this.draining.set(drained, name);
  }

  private async runNext(name: string, handler: TimerHandler): Promise<boolean> {
    let row: Row | undefined;
    try {
      const leased = await this.gate.transaction(async (tx, enter) => {
        row = await this.claim(tx, name);
        if (!row) return;
        this.drain(name);
        const store = await enter('server', row.owner_id);
        const payload = store.cipher.openJson<never>(row.payload, `timer/${name}`);
        const due = { ownerId: row.owner_id, key: row.key, payload, dueAt: row.due_at, attempts: row.attempts };
        // Another process may have run or leased it between our read and our lock.
        const mine = sameTimer(row).and('due_at', '=', row.due_at);
        if ('fire' in handler) {
          if (await remove(tx, mine)) await handler.fire(store, due);
          return;
        }
        const until = this.now() + (handler.lease ?? MINUTE);
        return (await postpone(tx, mine, until, row.attempts)) && (() => handler.work(due));
      });
      if (leased) await leased().then(() => remove(this.db, sameTimer(row!)));
    } catch (err) {
      if (!row) throw err;
      this.log.error({ err, timer: name }, 'timer failed');
      const retryAt = this.now() + Math.min(2 ** row.attempts * SECOND, 10 * MINUTE);
      await postpone(this.db, sameTimer(row), retryAt, row.attempts + 1);
    }
    return row !== undefined;
  }

  /** Locks the owner, not the timer: requests take that lock first too, so the two can never deadlock. */
  private async claim(tx: Db, name: string): Promise<Row | undefined> {
    return tx
      .selectFrom('timers')
      .innerJoin('users', 'users.id', 'timers.owner_id')
      .selectAll('timers')
      .where('timers.name', '=', name)
      .where('due_at', '<=', this.now())
      .orderBy('due_at')
      .limit(1)
      .forNoKeyUpdate('users')
      .skipLocked()
      .executeTakeFirst();
  }
}
