import type { Store } from '../gate';
import type { Feature } from '../platform/feature';
import { coverageOf, REVIEW_TIMER, saveCoverage } from './coverage';
import { GAIT_TIMER, noteWalking, reviewGait } from './gait';
import { CHECK_IN_TIMER, dropCheckIns, endCheckIn } from './incidents';
import { mountOwnerRoutes, mountWristRoutes } from './routes';
import { migrations } from './tables';
import { endFault } from './telling';

/** Time without consent is not a fault, so monitoring starts afresh when it is given again. */
async function followConsent(store: Store): Promise<void> {
  const coverage = await coverageOf(store);
  if (store.consents('watch')) {
    if (coverage.watches.length > 0) await saveCoverage(store, { ...coverage, coveredAt: store.now, fault: null });
    return;
  }
  await store.unschedule(REVIEW_TIMER);
  await dropCheckIns(store);
  await endFault(store, coverage);
}

export const watch: Feature = {
  migrations,
  mount(services) {
    const { gate, timers } = services;
    mountWristRoutes(services);
    mountOwnerRoutes(services);

    timers.handle(CHECK_IN_TIMER, { fire: (store, { key }) => endCheckIn(store, key) });
    timers.handle(REVIEW_TIMER, { fire: async (store) => saveCoverage(store, await coverageOf(store)) });
    timers.handle(GAIT_TIMER, { fire: reviewGait });

    gate.on('vitalsDay', noteWalking);
    gate.on('consentChanged', async (store, { purpose }) => {
      if (purpose === 'watch' || purpose === 'healthData') await followConsent(store);
    });
  },
};
