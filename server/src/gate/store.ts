import { meets, missingConsent, type Requirement, type Standing } from '@hct/domain/access';
import type { Purpose } from '@hct/domain/consent';
import type { ServerEvent } from '@hct/domain/sync';
import { hasAccess, type Member } from '@hct/domain/teams';
import { HOUR, type Instant, type Zone } from '@hct/domain/time';
import type { Cipher } from '../platform/cipher';
import type { Db } from '../platform/database/tables';
import { noAccess, Refused } from '../platform/refusal';
import type { Sockets } from '../platform/sockets';
import type { Happenings } from './happenings';
import { membersOf } from './members';

export type Caller = 'server' | { userId: string };

export type Owner = {
  id: string;
  name: string;
  zone: Zone;
  purposes: Purpose[];
  seq: number;
  lastSyncAt: Instant | null;
};

export type Surroundings = {
  db: Db;
  now: Instant;
  owner: Owner;
  cipher: Cipher;
  sockets: Sockets;
  dueTimers?: Set<string>;
  react<Name extends keyof Happenings>(store: Store, name: Name, what: Happenings[Name]): Promise<void>;
};

/** One caller's reach into one owner's data. */
export class Store {
  /** Inside `gate.write`, use no other handle: the embedded database has one connection. */
  readonly db: Db;
  readonly now: Instant;
  readonly owner: Owner;
  /** The owner's own key, for the tables that a feature keeps. */
  readonly cipher: Cipher;

  constructor(
    private readonly surroundings: Surroundings,
    readonly caller: Caller,
    readonly standing: Standing,
  ) {
    ({ db: this.db, now: this.now, owner: this.owner, cipher: this.cipher } = surroundings);
  }

  get callerId(): string | null {
    return this.caller === 'server' ? null : this.caller.userId;
  }

  /** For work that the server does on the owner's behalf, after the caller's own rights were checked. */
  asServer(): Store {
    return new Store(this.surroundings, 'server', 'server');
  }

  require(requirement: Requirement): void {
    if (!meets(this.standing, requirement)) throw noAccess();
  }

  consents(purpose: Purpose): boolean {
    return !missingConsent(this.owner.purposes, purpose);
  }

  requireConsent(purpose: Purpose): void {
    const missing = missingConsent(this.owner.purposes, purpose);
    if (missing) throw new Refused(403, 'consentNeeded', `This needs the owner's consent: ${missing}.`);
  }

  /** Notes what a member did, for the owner to see. Repeats within an hour share a row. */
  async logAccess(action: 'viewed' | 'logged', subject: string): Promise<void> {
    if (typeof this.standing === 'string') return;
    const { now } = this;
    const entry = { owner_id: this.owner.id, hour: now - (now % HOUR), actor_id: this.callerId!, action, subject };
    await this.db
      .insertInto('access_log')
      .values({ ...entry, times: 1, last_at: now })
      .onConflict((conflict) =>
        conflict
          .constraint('access_log_pkey')
          .doUpdateSet((eb) => ({ times: eb('access_log.times', '+', 1), last_at: now })),
      )
      .execute();
  }

  /** The members who have access right now. */
  async activeMembers(): Promise<(Member & { userId: string })[]> {
    const members = await membersOf(this.db, this.owner.id);
    return members.filter((member): member is Member & { userId: string } => hasAccess(member, this.now));
  }

  /** Reaches the people's open sockets once the transaction commits. */
  publish(userIds: string[], event: ServerEvent): Promise<void> {
    return this.surroundings.sockets.publish(this.db, userIds, event);
  }

  announce<Name extends keyof Happenings>(name: Name, what: Happenings[Name]): Promise<void> {
    return this.surroundings.react(this.asServer(), name, what);
  }

  /** Sets a durable timer, replacing the owner's earlier one of the same name and key. */
  async schedule(name: string, key: string, dueAt: Instant, payload: unknown = null): Promise<void> {
    const timer = { due_at: Math.ceil(dueAt), attempts: 0, payload: this.cipher.sealJson(payload, `timer/${name}`) };
    await this.db
      .insertInto('timers')
      .values({ owner_id: this.owner.id, name, key, ...timer })
      .onConflict((conflict) => conflict.constraint('timers_pkey').doUpdateSet(timer))
      .execute();
    if (dueAt <= this.now) this.surroundings.dueTimers?.add(name);
  }

  /** Without a key, cancels all the owner's timers of that name. */
  async unschedule(name: string, key?: string): Promise<void> {
    await this.db
      .deleteFrom('timers')
      .where((eb) => eb.and({ owner_id: this.owner.id, name, key }))
      .execute();
  }
}
