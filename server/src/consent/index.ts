import { purposeSchema } from '@hct/domain/consent';
import { z } from 'zod';
import type { Feature } from '../platform/feature';
import { setConsent } from './setConsent';

export const consent: Feature = {
  mount({ api, gate }) {
    const body = z.object({ purpose: purposeSchema, granted: z.boolean() });
    api.post('/consents', { schema: { body } }, async ({ bearer, body: { purpose, granted } }) => {
      await gate.write(bearer, bearer.userId, (store) => setConsent(store, purpose, granted));
      return {};
    });
  },
};
