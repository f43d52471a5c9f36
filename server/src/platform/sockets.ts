import type { WebSocket } from '@fastify/websocket';
import { SOCKET_PING_INTERVAL, type ServerEvent } from '@hct/domain/sync';
import { sql } from 'kysely';
import { Cipher, deriveKey } from './cipher';
import type { Database } from './database';
import type { Db } from './database/tables';
import type { Bearer } from './tokens';

const CHANNEL = 'events';
export const SIGNED_OUT_CLOSE_CODE = 4401;

type Envelope = { to: string[]; event: ServerEvent } | { to: string[]; endedSessions: string[] };
type Connection = { socket: WebSocket; sessionId: string; answered: boolean };

/** Carries events to people's sockets, on whichever server process holds them. */
export class Sockets {
  private readonly byUser = new Map<string, Set<Connection>>();
  // The database may spill notifications to disk.
  private readonly cipher: Cipher;
  private readonly pinger = setInterval(() => this.ping(), SOCKET_PING_INTERVAL).unref();

  constructor(masterKey: Buffer) {
    this.cipher = new Cipher(deriveKey(masterKey, 'events'));
  }

  listen(database: Database): Promise<void> {
    return database.listen(
      CHANNEL,
      (payload) => this.deliver(this.cipher.openJson(Buffer.from(payload, 'base64'), CHANNEL)),
      () => this.connections().forEach(({ socket }) => send(socket, { type: 'ready' })),
    );
  }

  /** Sent when `db` commits. The event and its recipients must fit in 5 kB. */
  async publish(db: Db, to: string[], event: ServerEvent): Promise<void> {
    if (to.length > 0) await this.notify(db, { to, event });
  }

  endSessions(db: Db, userId: string, endedSessions: string[]): Promise<void> {
    return this.notify(db, { to: [userId], endedSessions });
  }

  add({ userId, sessionId }: Bearer, socket: WebSocket): void {
    const connection = { socket, sessionId, answered: true };
    const held = this.byUser.get(userId) ?? new Set();
    this.byUser.set(userId, held.add(connection));
    socket.on('pong', () => (connection.answered = true));
    socket.on('close', () => held.delete(connection) && held.size === 0 && this.byUser.delete(userId));
    send(socket, { type: 'ready' });
  }

  close(): void {
    clearInterval(this.pinger);
    this.connections().forEach(({ socket }) => socket.terminate());
  }

  private async notify(db: Db, envelope: Envelope): Promise<void> {
    await sql`select pg_notify(${CHANNEL}, ${this.cipher.sealJson(envelope, CHANNEL).toString('base64')})`.execute(db);
  }

  private deliver(envelope: Envelope): void {
    for (const { socket, sessionId } of this.connections(envelope.to)) {
      if ('event' in envelope) send(socket, envelope.event);
      else if (envelope.endedSessions.includes(sessionId)) socket.close(SIGNED_OUT_CLOSE_CODE);
    }
  }

  // Browsers hide protocol pings from the page, so the app also gets one that it can see.
  private ping(): void {
    for (const connection of this.connections()) {
      if (!connection.answered) connection.socket.terminate();
      connection.answered = false;
      connection.socket.ping();
      send(connection.socket, { type: 'ping' });
    }
  }

  private connections(userIds: Iterable<string> = this.byUser.keys()): Connection[] {
    return [...userIds].flatMap((userId) => [...(this.byUser.get(userId) ?? [])]);
  }
}

const send = (socket: WebSocket, event: ServerEvent): void => socket.send(JSON.stringify(event));
