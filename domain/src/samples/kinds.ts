import { defineKind } from '../records';
import { activityDaySchema, vitalsDaySchema } from './summary';

export const sampleKinds = {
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
