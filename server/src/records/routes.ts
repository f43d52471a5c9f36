import { KIND_NAMES, RECORD_KINDS } from '@hct/domain/catalog';
import { recordIdSchema } from '@hct/domain/records';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { listRecords, putRecord } from '../gate';
import type { Services } from '../platform/feature';

/** `?ownerId=` names whose data is meant; without it, the caller's own. */
export const ownerQuerySchema = z.object({ ownerId: z.uuid().optional() });

const rangeQuerySchema = ownerQuerySchema.extend({
  from: z.coerce.number().int().optional(),
  to: z.coerce.number().int().optional(),
  limit: z.coerce.number().int().min(1).max(5000).default(1000),
});

/** A `GET` for each record kind, and a `POST` for each that people write. */
export function mountRecordRoutes({ api, gate }: Services): void {
  for (const kind of KIND_NAMES) {
    const { route, schema, write } = RECORD_KINDS[kind];
    const tags = [route];

    api.get(
      `/${route}`,
      { schema: { tags, querystring: rangeQuerySchema, response: { 200: z.array(schema) } } },
      async ({ bearer, query }) => listRecords(await gate.read(bearer, query.ownerId ?? bearer.userId), kind, query),
    );

    if (write === 'server') continue;
    const querystring = ownerQuerySchema.extend({ id: recordIdSchema.optional() });
    // The gate validates the merged record, so the body is only documented by its schema here.
    const anyObject = z.record(z.string(), z.unknown());
    api.post(
      `/${route}`,
      {
        schema: { tags, querystring, body: schema, response: { 200: schema } },
        validatorCompiler: (part) =>
          validatorCompiler({ ...part, schema: part.httpPart === 'body' ? anyObject : querystring }),
      },
      ({ bearer, query, body }) =>
        gate.write(bearer, query.ownerId ?? bearer.userId, (store) =>
          putRecord(store, kind, query.id ?? randomUUID(), body as never),
        ),
    );
  }
}
