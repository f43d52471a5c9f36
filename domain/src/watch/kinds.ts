import { defineKind } from '../records';
import { coverageSchema } from './coverage';
import { gaitChangeSchema } from './gait';
import { incidentSchema } from './incident';
import { watchSettingsSchema } from './settings';

/** Each owner has one coverage record and one of settings, under this id. */
export const WATCH_RECORD_ID = 'mine';

export const watchKinds = {
  coverage: defineKind({
    route: 'coverage',
    schema: coverageSchema,
    purpose: 'watch',
    read: ['receiveAlerts'],
    write: 'server',
    live: true,
  }),
  watchSettings: defineKind({
    route: 'watch-settings',
    schema: watchSettingsSchema,
    purpose: 'healthData',
    read: 'owner',
    write: 'owner',
  }),
  /** The owner's alone: a stumble answered with "I'm OK" is nobody else's business. */
  incident: defineKind({
    route: 'incidents',
    schema: incidentSchema,
    purpose: 'watch',
    read: 'owner',
    write: 'server',
    datedAt: ({ reportedAt }) => reportedAt,
    live: true,
  }),
  /** The team's copy of an incident that raised an alert. */
  raisedIncident: defineKind({
    route: 'raised-incidents',
    schema: incidentSchema,
    purpose: 'watch',
    read: ['receiveAlerts'],
    write: 'server',
    datedAt: ({ reportedAt }) => reportedAt,
    live: true,
  }),
  gaitChange: defineKind({
    route: 'gait-changes',
    schema: gaitChangeSchema,
    purpose: 'healthData',
    read: 'owner',
    write: 'server',
    datedAt: ({ date }) => Date.parse(date),
    live: true,
  }),
};
