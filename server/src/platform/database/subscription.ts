import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const RETRY_MS = 500;
const PATIENCE_MS = 10_000;

/** Listens on a connection of its own, and reconnects for as long as it takes. Resolves to the way to stop. */
export async function subscribe(
  url: string,
  channel: string,
  onPayload: (payload: string) => void,
  onGap: () => void,
): Promise<() => Promise<void>> {
  let stopped = false;
  let client: pg.Client;

  async function open(): Promise<void> {
    const next = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: PATIENCE_MS,
      query_timeout: PATIENCE_MS,
    });
    client = next;
    next.on('error', () => void next.end());
    next.on('notification', ({ payload }) => onPayload(payload ?? ''));
    try {
      await next.connect();
      await next.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      await next.end();
      throw error;
    }
    // A connection that only listens cannot tell a quiet database from a dead network.
    const probe = setInterval(() => next.query('select 1').catch(() => next.end()), PATIENCE_MS);
    next.once('end', () => {
      clearInterval(probe);
      void reopen();
    });
  }

  async function reopen(): Promise<void> {
    while (!stopped) {
      try {
        await open();
      } catch {
        await sleep(RETRY_MS);
        continue;
      }
      return onGap();
    }
  }

  await open();
  return () => {
    stopped = true;
    return client.end();
  };
}
