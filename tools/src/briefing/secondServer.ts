// Another server process on the benchmark's PostgreSQL. It starts when it is sent what it needs, and ends with its parent.
import { openPostgres } from '@hct/server/platform/database/postgres';
import { startServer } from '@hct/server/server';

export type Orders = { url: string; masterKey: string; now: number };

let clock = 0;

process.once('message', async ({ url, masterKey, now }: Orders) => {
  clock = now;
  const messenger = { routes: { email: false, text: false }, send: async () => undefined };
  const env = { PORT: '0', LOG_LEVEL: 'error' };
  await startServer(env, await openPostgres(url), Buffer.from(masterKey, 'hex'), {
    now: () => clock,
    messenger,
  } as never);
  process.on('message', (orders: Orders) => (clock = orders.now));
  process.send!('ready');
});
process.on('disconnect', () => process.exit());
