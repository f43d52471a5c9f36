import type { Feature } from '../platform/feature';
import { mountDelivery } from './delivery';
import { mountAlertRoutes } from './routes';
import { migrations } from './tables';

export { alertProgress, locateAlert, raiseAlert, resolveAlert } from './raise';

export const alerts: Feature = {
  migrations,
  mount(services) {
    mountAlertRoutes(services);
    mountDelivery(services);
  },
};
