import { HOUR } from '@hct/domain/time';
import type { Feature, Services } from '../platform/feature';
import { mountConfirmRoutes } from './confirmRoutes';
import { mountCredentialRoutes } from './credentialRoutes';
import { mountEmailRoutes } from './emailRoutes';
import { mountPhoneRoutes } from './phoneRoutes';
import { mountSessionRoutes } from './sessionRoutes';
import { migrations } from './tables';

async function sweepExpired({ db, now }: Services): Promise<void> {
  await db.deleteFrom('codes').where('expires_at', '<=', now()).execute();
  await db.deleteFrom('attempts').where('expires_at', '<=', now()).execute();
}

export const accounts: Feature = {
  migrations,
  mount(services) {
    mountEmailRoutes(services);
    mountPhoneRoutes(services);
    mountSessionRoutes(services);
    mountCredentialRoutes(services);
    mountConfirmRoutes(services);

    // Durable timers belong to an owner, and these rows have none.
    const { api } = services;
    const sweep = (): Promise<void> => sweepExpired(services).catch((err) => api.log.warn({ err }, 'sweep failed'));
    const sweeper = setInterval(sweep, HOUR).unref();
    api.addHook('onClose', async () => clearInterval(sweeper));
  },
};
