import { manualSampleOf } from '@hct/domain/samples';
import type { Feature } from '../platform/feature';
import { mountSampleRoutes } from './routes';
import { addSamples, removeSamples } from './store';

export { readSamples, type SampleRange } from './blocks';
export { addManySamples, addSamples, removeManySamples, removeSamples, type Added, type Writer } from './store';
export { readDays } from './summaries';

export const samples: Feature = {
  mount(services) {
    mountSampleRoutes(services);

    services.gate.on('manualReading', async (store, { id, before, after }) => {
      if (before)
        await removeSamples(
          store,
          { types: [before.type], from: before.at, to: before.at + 1 },
          ({ sourceId }) => sourceId === id,
        );
      if (after) await addSamples(store, [manualSampleOf(after)]);
    });
  },
};
