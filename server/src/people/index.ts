import { accountSchema, personNameSchema } from '@hct/domain/people';
import { zoneNameSchema, zoneSchema } from '@hct/domain/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Store } from '../gate';
import type { Feature } from '../platform/feature';
import type { ZoneHistory } from '../platform/schema';
import { zoneFrom, zoneNamed } from '../platform/zones';
import { accountOf } from './circle';

async function moveZone(store: Store, name: string): Promise<void> {
  const move = JSON.stringify([{ name, since: store.now }] satisfies ZoneHistory);
  const { zones } = await store.db
    .updateTable('users')
    .set({ zones: sql`zones || ${move}::text::jsonb` })
    .where('id', '=', store.owner.id)
    .returning('zones')
    .executeTakeFirstOrThrow();
  store.owner.zone = zoneFrom(zones);
  await store.announce('zoneChanged', undefined);
}

export const people: Feature = {
  mount({ api, db, gate }) {
    const response = { 200: accountSchema };
    api.get('/account', { schema: { response } }, ({ bearer }) => accountOf(db, bearer.userId));

    const body = z.strictObject({ name: personNameSchema.optional(), zone: zoneNameSchema.optional() });
    api.patch('/account', { schema: { body, response } }, ({ bearer: { userId }, body: { name, zone } }) =>
      gate.write({ userId }, userId, async (store) => {
        if (name) await store.db.updateTable('users').set({ name }).where('id', '=', userId).execute();
        if (zone && zone !== store.owner.zone.name) await moveZone(store, zone);
        const members = await store.activeMembers();
        await store.publish([userId, ...members.map((member) => member.userId)], { type: 'changed' });
        return accountOf(store.db, userId);
      }),
    );

    const querystring = z.object({ name: zoneNameSchema });
    api.get('/zone', { schema: { querystring, response: { 200: zoneSchema } } }, ({ query }) => zoneNamed(query.name));
  },
};
