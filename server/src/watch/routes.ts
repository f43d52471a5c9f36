import {
  answerSchema,
  faceSchema,
  fixSchema,
  LONGEST_PAUSE,
  openCheckIn,
  pairReplySchema,
  pairRequestSchema,
  reportsReplySchema,
  reportsRequestSchema,
} from '@hct/domain/watch';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Store } from '../gate';
import type { Services } from '../platform/feature';
import type { Bearer } from '../platform/tokens';
import { coverageOf, saveCoverage } from './coverage';
import { faceOf } from './face';
import { recentIncidents, takeFix, takeSignal } from './incidents';
import { identify, issueCode, pair, unpair } from './pairing';
import { admit, takeReports } from './reports';

/** What a watch calls. Its token is not an account's, so these routes check it themselves. */
export function mountWristRoutes(services: Services): void {
  const { api, gate } = services;
  const config = { auth: 'none' } as const;

  const pairing = { body: pairRequestSchema, response: { 200: pairReplySchema } };
  api.post('/watch/pair', { config, schema: pairing }, async ({ body, ip }) => {
    const { ownerId, ...paired } = await pair(services, body, ip);
    return { ...paired, face: await faceOf(await gate.read('server', ownerId)) };
  });

  const reporting = { body: reportsRequestSchema, response: { 200: reportsReplySchema } };
  api.post('/watch/reports', { config, schema: reporting }, async ({ body, headers }) =>
    takeReports(gate, await identify(services, headers.authorization), body),
  );

  api.get('/watch/face', { config, schema: { response: { 200: faceSchema } } }, async ({ headers }) => {
    const wrist = await identify(services, headers.authorization);
    const store = await gate.read('server', wrist.ownerId);
    await admit(store, wrist);
    return faceOf(store);
  });
}

/** What the owner's phone calls. */
export function mountOwnerRoutes(services: Services): void {
  const { api, gate } = services;
  const forOwner = (bearer: Bearer, work: (store: Store) => Promise<object | void>): Promise<object> =>
    gate.write(bearer, bearer.userId, async (store) => (await work(store.asServer())) ?? {});

  api.post('/watch/codes', ({ bearer }) => forOwner(bearer, (store) => issueCode(services, store)));

  api.delete('/watches/:id', { schema: { params: z.object({ id: z.uuid() }) } }, ({ bearer, params }) =>
    forOwner(bearer, (store) => unpair(store, params.id)),
  );

  const pause = z.object({ length: z.int().min(0).max(LONGEST_PAUSE) });
  api.post('/watch/pause', { schema: { body: pause } }, ({ bearer, body }) =>
    forOwner(bearer, async (store) =>
      saveCoverage(store, { ...(await coverageOf(store)), pausedUntil: store.now + body.length }),
    ),
  );

  api.post('/watch/drills', ({ bearer }) =>
    forOwner(bearer, async (store) => {
      if (openCheckIn(await recentIncidents(store))) return;
      await takeSignal(store, { id: randomUUID(), type: 'fall', resolution: 'detected', at: store.now }, 'drill');
    }),
  );

  // A check-in must be answerable while the app is locked.
  const config = { auth: 'sos' } as const;
  api.post('/watch/answers', { config, schema: { body: answerSchema } }, ({ bearer, body }) =>
    forOwner(bearer, (store) => takeSignal(store, { ...body, at: store.now }, 'watch')),
  );
  api.post('/watch/location', { config, schema: { body: fixSchema } }, ({ bearer, body }) =>
    forOwner(bearer, (store) => takeFix(store, { ...body, at: Math.min(body.at, store.now) })),
  );
}
