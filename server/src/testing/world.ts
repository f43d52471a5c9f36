import { only, type Permission } from '@hct/domain/access';
import type { KindName } from '@hct/domain/catalog';
import type { Purpose } from '@hct/domain/consent';
import type { Operation } from '@hct/domain/records';
import type { ServerEvent } from '@hct/domain/sync';
import type { Instant } from '@hct/domain/time';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { setConsent } from '../consent/setConsent';
import { createUser } from '../people/createUser';
import { newKey } from '../platform/cipher';
import type { Database } from '../platform/database';
import { openTestDatabase } from '../platform/database/testing';
import type { Parts } from '../platform/feature';
import type { Message } from '../platform/messenger';
import type { Env } from '../platform/settings';
import { startServer, type Server } from '../server';

/** Monday 1 March 2027, 06:00 in New York. */
export const START = Date.parse('2027-03-01T11:00:00Z');

export type WorldOptions = {
  start?: Instant;
  ticking?: boolean;
  env?: Env;
  parts?: Partial<Parts>;
  database?: Database;
};
export type PersonOptions = { zone?: string; purposes?: Purpose[]; phone?: string; password_hash?: string };
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read replies freely
export type Reply = { status: number; body: any };

/** The real server on loopback, with a clock that tests move and an outbox that they read. */
export class World {
  readonly outbox: Message[] = [];
  readonly masterKey = newKey();
  server!: Server;
  database!: Database;
  private time: Instant;
  private setAt = performance.now();
  private people = 0;

  private constructor(private readonly options: WorldOptions) {
    this.time = options.start ?? START;
  }

  static async start(options: WorldOptions = {}): Promise<World> {
    const world = new World(options);
    world.database = options.database ?? (await openTestDatabase());
    await world.listen('0');
    return world;
  }

  now = (): Instant => this.time + (this.options.ticking ? Math.floor(performance.now() - this.setAt) : 0);

  /** Jumps the clock and fires nothing by itself. */
  setClock(at: Instant | string): void {
    this.time = new Date(at).getTime();
    this.setAt = performance.now();
  }

  /** Moves the clock forward, firing each timer on the way at its own time. */
  async advanceTo(at: Instant | string): Promise<void> {
    const target = new Date(at).getTime();
    for (;;) {
      await this.server.timers.settle();
      const timers = this.server.db.selectFrom('timers').select('due_at').where('due_at', '>', this.now());
      const next = await timers.orderBy('due_at').limit(1).executeTakeFirst();
      if (this.now() >= target) return;
      this.setClock(Math.min(next?.due_at ?? target, target));
    }
  }

  advance(span: number): Promise<void> {
    return this.advanceTo(this.now() + span);
  }

  /** A new server on the same database and port. */
  async restart(whileDown?: () => unknown): Promise<void> {
    await this.server.close();
    await whileDown?.();
    await this.listen(new URL(this.server.address).port);
  }

  async close(): Promise<void> {
    await this.server.close();
    await this.database.close();
  }

  async request(method: string, path: string, body?: unknown, token?: string): Promise<Reply> {
    const response = await this.server.api.inject({
      method: method as 'GET',
      url: path,
      body: body as object,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    const isJson = String(response.headers['content-type']).includes('json');
    return { status: response.statusCode, body: isJson ? response.json() : response.rawPayload };
  }

  /** Someone signed in, with a verified email address, who has agreed to keep health data. */
  async person(name: string, options: PersonOptions = {}): Promise<TestPerson> {
    const { zone = 'America/New_York', purposes = ['healthData'], ...rest } = options;
    const email = `${name.toLowerCase().replace(/\W/g, '')}${++this.people}@example.com`;
    const user = { name, email, email_verified: true, phone_verified: Boolean(rest.phone), zone, ...rest };
    const id = await createUser(this.server.db, this.server, user);
    const session = { id: randomUUID(), user_id: id, created_at: this.now(), authenticated_at: this.now() };
    await this.server.db.insertInto('sessions').values(session).execute();
    const person = new TestPerson(this, id, name, email, session.id);
    for (const purpose of purposes) await person.consent(purpose);
    return person;
  }

  private async listen(PORT: string): Promise<void> {
    const messenger = {
      routes: { email: true, text: true },
      send: async (sent: Message) => void this.outbox.push(sent),
    };
    const env = { PORT, LOG_LEVEL: 'error', ...this.options.env };
    const parts = { now: this.now, messenger, ...this.options.parts };
    this.server = await startServer(env, this.database, this.masterKey, parts);
  }
}

export class TestPerson {
  constructor(
    private readonly world: World,
    readonly id: string,
    readonly name: string,
    readonly email: string,
    readonly sessionId: string,
  ) {}

  token(): Promise<string> {
    return this.world.server.tokens.sign(this.sessionId);
  }

  async request(method: string, path: string, body?: unknown): Promise<Reply> {
    return this.world.request(method, path, body, await this.token());
  }

  get(path: string): Promise<Reply> {
    return this.request('GET', path);
  }

  post(path: string, body: unknown = {}): Promise<Reply> {
    return this.request('POST', path, body);
  }

  consent(purpose: Purpose, granted = true): Promise<void> {
    return this.world.server.gate.write({ userId: this.id }, this.id, (store) => setConsent(store, purpose, granted));
  }

  /** A write as a device would queue it. */
  operation(kind: KindName, fields: object, more: Partial<Operation> = {}): Operation {
    const stamp = { at: this.world.now(), count: 0 };
    return { id: randomUUID(), ownerId: this.id, kind, recordId: randomUUID(), fields: { ...fields }, stamp, ...more };
  }

  async sync(...operations: Operation[]): Promise<Reply['body']> {
    return (await this.post('/sync', { operations })).body;
  }

  /** Invites, accepts and confirms. Returns the membership's id. */
  async addMember(member: TestPerson, granted: Permission[], isEmergencyContact = false): Promise<string> {
    const grant = { permissions: only(...granted), isEmergencyContact };
    const { body: invite } = await this.post('/memberships', { ...grant, contact: member.email, role: 'family' });
    await member.post(`/teams/${invite.id}/accept`);
    await this.reauthenticate();
    const { status, body } = await this.post(`/memberships/${invite.id}/grant`, { ...grant, signature: this.name });
    if (status !== 200) throw new Error(`Could not add the member: ${body.message}`);
    return invite.id;
  }

  async reauthenticate(): Promise<void> {
    const sessions = this.world.server.db.updateTable('sessions').set({ authenticated_at: this.world.now() });
    await sessions.where('id', '=', this.sessionId).execute();
  }

  /** Opens `/ws`. The list fills with the events that follow `ready`. */
  async listen(): Promise<ServerEvent[] & { socket: WebSocket }> {
    const socket = new WebSocket(`${this.world.server.address.replace('http', 'ws')}/ws`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: await this.token() }));
    await once(socket, 'message');
    const events: ServerEvent[] = [];
    socket.on('message', (message) => events.push(JSON.parse(String(message))));
    return Object.defineProperty(events, 'socket', { value: socket }) as never;
  }
}
