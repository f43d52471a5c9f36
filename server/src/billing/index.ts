import { SUBSCRIPTION_ID, TRIAL_LENGTH } from '@hct/domain/billing';
import { findRecord, putRecord } from '../gate';
import type { Feature } from '../platform/feature';

export const billing: Feature = {
  mount({ gate }) {
    // Agreeing to keep health data is when a person first sets up their own tracking.
    gate.on('consentChanged', async (store, { purpose, granted }) => {
      if (purpose !== 'healthData' || !granted || (await findRecord(store, 'subscription', SUBSCRIPTION_ID))) return;
      await putRecord(store, 'subscription', SUBSCRIPTION_ID, {
        trialEndsAt: store.now + TRIAL_LENGTH,
        paidUntil: null,
      });
    });
  },
};
