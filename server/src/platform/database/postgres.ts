import { sql } from 'kysely';
import { connect } from './pool';
import { subscribe } from './subscription';
import type { Database } from './tables';

export async function openPostgres(url: string): Promise<Database> {
  const db = connect({ connectionString: url, keepAlive: true });
  await sql`select 1`.execute(db);
  const unsubscribes: (() => Promise<void>)[] = [];
  return {
    db,
    async listen(channel, onPayload, onGap) {
      unsubscribes.push(await subscribe(url, channel, onPayload, onGap));
    },
    async close() {
      await Promise.all([...unsubscribes.map((unsubscribe) => unsubscribe()), db.destroy()]);
    },
  };
}
