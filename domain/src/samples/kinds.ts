import { z } from 'zod';
import { defineKind } from '../records';
import { instantSchema } from '../time';
import { sampleBlockSchema } from './block';
import { manualReadingSchema } from './manual';
import { sampleTypeSchema } from './sample';
import { activityDaySchema, vitalsDaySchema } from './summary';

/** Each owner has one list of sources, under this id. */
export const SOURCES_ID = 'mine';

const sourceSchema = z.object({
  name: z.string(),
  types: z.array(sampleTypeSchema),
  /** When its newest sample was measured, and when it last sent anything new. */
  latestAt: instantSchema,
  syncedAt: instantSchema,
});
export type SampleSource = z.infer<typeof sourceSchema>;

export const sampleKinds = {
  /** Members read samples through `GET /samples`, which checks the permission for each type. */
  sampleBlock: defineKind({
    route: 'sample-blocks',
    schema: sampleBlockSchema,
    purpose: 'healthData',
    read: 'owner',
    write: 'server',
    datedAt: ({ date }) => Date.parse(date),
    serverOnly: true,
  }),
  sampleSources: defineKind({
    route: 'sample-sources',
    schema: z.object({ sources: z.array(sourceSchema) }),
    purpose: 'healthData',
    read: 'owner',
    write: 'server',
  }),
  manualReading: defineKind({
    route: 'manual-readings',
    schema: manualReadingSchema,
    purpose: 'healthData',
    read: 'owner',
    write: 'owner',
    datedAt: ({ at }) => at,
  }),
  /** Steps and sleep, under the date as id. */
  activityDay: defineKind({
    route: 'activity-days',
    schema: activityDaySchema,
    purpose: 'healthData',
    read: ['viewActivity'],
    write: 'server',
    datedAt: ({ date }) => Date.parse(date),
    live: true,
  }),
  /** Every other type, under the date as id. */
  vitalsDay: defineKind({
    route: 'vitals-days',
    schema: vitalsDaySchema,
    purpose: 'healthData',
    read: ['viewVitals'],
    write: 'server',
    datedAt: ({ date }) => Date.parse(date),
    live: true,
  }),
};
