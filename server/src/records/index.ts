import type { Feature } from '../platform/feature';
import { mountRecordRoutes } from './routes';
import { mountSocket } from './socket';
import { mountSync } from './sync';

export const records: Feature = {
  mount(services) {
    mountRecordRoutes(services);
    mountSync(services);
    mountSocket(services);
  },
};
