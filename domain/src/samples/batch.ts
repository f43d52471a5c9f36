import { z } from 'zod';
import { sampleJsonSchema, sampleTypeSchema } from './sample';

export const MAX_BATCH = 10_000;

/** The body of `POST /samples`. Sending it again changes nothing. */
export const sampleBatchSchema = z.object({
  // The length is checked first, so that an oversized batch is refused without reading it.
  samples: z.array(z.unknown()).max(MAX_BATCH, 'samples.errors.tooMany').pipe(z.array(sampleJsonSchema)).default([]),
  /** Samples that their source has since deleted, by its own ids. */
  removed: z.object({ type: sampleTypeSchema, sourceIds: z.array(z.string().max(100)).max(MAX_BATCH) }).optional(),
  /** Set for what was read from the phone's health store, which takes a consent of its own. */
  fromHealthStore: z.boolean().optional(),
});
