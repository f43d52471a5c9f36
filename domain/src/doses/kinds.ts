import { defineKind } from '../records';
import {
  doseEventSchema,
  medicationChangeSchema,
  medicationSchema,
  openDoseAlertsSchema,
  stockChangeSchema,
  supplyBalanceSchema,
} from './schemas';

const shared = { purpose: 'healthData', read: ['viewMeds'], live: true } as const;
const references = { medicationId: 'medication' };
const report = { ...shared, references, write: ['logCare', 'viewMeds'], appendOnly: true } as const;

export const doseKinds = {
  medication: defineKind({ ...shared, route: 'medications', schema: medicationSchema, write: 'owner' }),
  medicationChange: defineKind({
    ...shared,
    route: 'medication-changes',
    schema: medicationChangeSchema,
    write: 'owner',
    references,
  }),
  doseEvent: defineKind({ ...report, route: 'dose-events', schema: doseEventSchema, datedAt: ({ at }) => at }),
  stockChange: defineKind({ ...report, route: 'stock-changes', schema: stockChangeSchema, datedAt: ({ at }) => at }),
  supplyBalance: defineKind({ ...shared, route: 'supply-balances', schema: supplyBalanceSchema, write: 'server' }),
  openDoseAlerts: defineKind({
    route: 'open-dose-alerts',
    schema: openDoseAlertsSchema,
    purpose: 'healthData',
    read: 'owner',
    write: 'server',
    serverOnly: true,
  }),
};
