import { z } from 'zod';
import type { Feature } from '../platform/feature';
import { MAX_QUERY_LENGTH, searchDrugs } from './search';

export const drugs: Feature = {
  mount({ api }) {
    const querystring = z.object({ q: z.string().max(MAX_QUERY_LENGTH, 'errors.tooLong') });
    const response = { 200: z.array(z.object({ name: z.string(), labelId: z.string().optional() })) };
    api.get('/drugs', { schema: { querystring, response } }, ({ query }) => searchDrugs(query.q));
  },
};
