import type { Standing } from '@hct/domain/access';
import { hasAccess } from '@hct/domain/teams';
import type { Instant } from '@hct/domain/time';
import { Cipher } from '../platform/cipher';
import type { Db } from '../platform/database/tables';
import { keyWrapper } from '../platform/masterKey';
import { noAccess } from '../platform/refusal';
import type { Sockets } from '../platform/sockets';
import { zoneFrom } from '../platform/zones';
import type { Happenings } from './happenings';
import { Store, type Caller, type Surroundings } from './store';

type Enter = (caller: Caller, ownerId: string) => Promise<Store>;
type Reaction<Name extends keyof Happenings> = (store: Store, what: Happenings[Name]) => Promise<unknown>;

/** The only way to an owner's data. A caller with no standing, or an owner who does not exist, is "No access". */
export class Gate {
  onTimerDue?: (name: string) => void;
  private readonly reactions = new Map<keyof Happenings, Reaction<never>[]>();
  private readonly wrapper: Cipher;

  constructor(
    masterKey: Buffer,
    private readonly db: Db,
    private readonly sockets: Sockets,
    private readonly now: () => Instant,
  ) {
    this.wrapper = keyWrapper(masterKey);
  }

  /** The reaction gets the server's own store, whoever caused the change. Throwing undoes the change. */
  on<Name extends keyof Happenings>(name: Name, reaction: Reaction<Name>): void {
    this.reactions.set(name, [...(this.reactions.get(name) ?? []), reaction]);
  }

  /** For reading only: it takes no lock. */
  read(caller: Caller, ownerId: string): Promise<Store> {
    return this.enter(this.db, caller, ownerId);
  }

  /** One transaction that holds the owner's lock, so that their writes, timers and revocations happen in turn. */
  write<Result>(caller: Caller, ownerId: string, work: (store: Store) => Promise<Result>): Promise<Result> {
    return this.transaction(async (_, enter) => work(await enter(caller, ownerId)));
  }

  async transaction<Result>(work: (tx: Db, enter: Enter) => Promise<Result>): Promise<Result> {
    const dueTimers = new Set<string>();
    const result = await this.db
      .transaction()
      .execute((tx) => work(tx, (caller, ownerId) => this.enter(tx, caller, ownerId, dueTimers)));
    dueTimers.forEach((name) => this.onTimerDue?.(name));
    return result;
  }

  private async enter(db: Db, caller: Caller, ownerId: string, dueTimers?: Set<string>): Promise<Store> {
    const { zones, wrapped, ...owner } = await db
      .selectFrom('users')
      .innerJoin('data_keys', 'data_keys.owner_id', 'users.id')
      .select(['id', 'name', 'purposes', 'seq', 'last_sync_at as lastSyncAt', 'zones', 'wrapped'])
      .where('id', '=', ownerId)
      .$if(db.isTransaction, (query) => query.forNoKeyUpdate('users'))
      .executeTakeFirstOrThrow(noAccess);
    const standing = await this.standingOf(db, caller, owner.id);
    const surroundings: Surroundings = {
      db,
      now: this.now(),
      owner: { ...owner, zone: zoneFrom(zones) },
      cipher: new Cipher(this.wrapper.open(wrapped, owner.id)),
      sockets: this.sockets,
      dueTimers,
      react: async (store, name, what) => {
        for (const reaction of this.reactions.get(name) ?? []) await reaction(store, what as never);
      },
    };
    return new Store(surroundings, caller, standing);
  }

  // A query of its own, after the lock: a join would not see a revocation that we had waited for.
  private async standingOf(db: Db, caller: Caller, ownerId: string): Promise<Standing> {
    if (caller === 'server') return 'server';
    if (caller.userId === ownerId) return 'owner';
    const membership = await db
      .selectFrom('memberships')
      .select(['permissions', 'status', 'ends_at as endsAt'])
      .where('owner_id', '=', ownerId)
      .where('member_id', '=', caller.userId)
      .where('status', '=', 'active')
      .executeTakeFirst();
    if (!membership || !hasAccess(membership, this.now())) throw noAccess();
    return membership.permissions;
  }
}
