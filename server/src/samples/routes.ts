import { sampleBatchSchema, sampleTypeSchema, toSampleJson, type Sample } from '@hct/domain/samples';
import { chunk } from 'lodash-es';
import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';
import type { Services } from '../platform/feature';
import { Refused } from '../platform/refusal';
import { ownerQuerySchema } from '../records/routes';
import { blockIdsIn, loadBlocks, requireSampleAccess, within } from './blocks';
import { addManySamples, removeManySamples } from './store';

const MAX_BATCH_BYTES = 4 * 2 ** 20;
const MAX_READ = 100_000;
const BLOCKS_AT_ONCE = 10;
const tags = ['samples'];

const readQuerySchema = ownerQuerySchema.extend({
  type: sampleTypeSchema,
  from: z.coerce.number().int().optional(),
  to: z.coerce.number().int().optional(),
  /** An ECG's trace is a hundred kilobytes, so lists leave it out. */
  traces: z.stringbool().default(false),
});

const withoutTrace = (sample: Sample): Sample =>
  sample.ecg ? { ...sample, ecg: { ...sample.ecg, microvolts: [] } } : sample;

export function mountSampleRoutes({ api, gate }: Services): void {
  api.post(
    '/samples',
    { bodyLimit: MAX_BATCH_BYTES, schema: { tags, body: sampleBatchSchema } },
    async ({ bearer, body }) => {
      const purpose = body.fromHealthStore ? 'healthStore' : undefined;
      const writer = { gate, caller: bearer, ownerId: bearer.userId, purpose } as const;
      const ids = new Set(body.removed?.sourceIds);
      const isDeleted = ({ sourceId }: Sample): boolean => sourceId !== undefined && ids.has(sourceId);
      const removed = body.removed
        ? await removeManySamples(writer, { types: [body.removed.type] }, isDeleted, ids.size)
        : 0;
      return { ...(await addManySamples(writer, body.samples)), removed };
    },
  );

  api.get('/samples', { schema: { tags, querystring: readQuerySchema } }, async ({ bearer, query }) => {
    const store = await gate.read(bearer, query.ownerId ?? bearer.userId);
    const range = { types: [query.type], from: query.from, to: query.to };
    await requireSampleAccess(store, range.types);
    let samples: Sample[] = [];
    for (const ids of chunk(await blockIdsIn(store, range), BLOCKS_AT_ONCE)) {
      const found = within(await loadBlocks(store, ids), range);
      samples = samples.concat(query.traces ? found : found.map(withoutTrace));
      if (samples.length > MAX_READ)
        throw new Refused(413, 'tooLarge', `That range holds over ${MAX_READ} samples. Ask for a shorter one.`);
      await setImmediate();
    }
    return samples.map(toSampleJson);
  });
}
