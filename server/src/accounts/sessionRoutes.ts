import { sessionTokensSchema, signedInDeviceSchema } from '@hct/domain/accounts';
import { z } from 'zod';
import type { Services } from '../platform/feature';
import { OPEN } from './entry';
import { endSessions, refreshSession } from './sessions';

const refreshSchema = {
  body: z.object({ refreshToken: z.string().max(1000) }),
  response: { 200: sessionTokensSchema },
};

export function mountSessionRoutes(services: Services): void {
  const { api, db } = services;

  api.post('/auth/refresh', { config: OPEN, schema: refreshSchema }, ({ body }) =>
    refreshSession(services, body.refreshToken),
  );

  // The SOS token does not expire, so a device can sign out without refreshing first.
  api.post('/auth/logout', { config: { auth: 'sos' } }, async ({ bearer }) => {
    await endSessions(db, services, bearer.userId, { only: bearer.sessionId });
    return {};
  });

  api.get('/account/sessions', { schema: { response: { 200: z.array(signedInDeviceSchema) } } }, async ({ bearer }) => {
    const sessions = await db
      .selectFrom('sessions')
      .leftJoin('session_devices', 'session_id', 'id')
      .select(({ fn }) => [
        'id',
        'name',
        'created_at as signedInAt',
        fn.coalesce('refreshed_at', 'created_at').as('lastUsedAt'),
      ])
      .where('user_id', '=', bearer.userId)
      .orderBy('lastUsedAt', 'desc')
      .execute();
    return sessions.map((session) => ({ ...session, isThisDevice: session.id === bearer.sessionId }));
  });

  api.post(
    '/account/sessions/:id/end',
    { schema: { params: z.object({ id: z.uuid() }) } },
    async ({ bearer, params }) => {
      await endSessions(db, services, bearer.userId, { only: params.id });
      return {};
    },
  );

  api.post('/account/sessions/end-others', async ({ bearer }) => {
    await endSessions(db, services, bearer.userId, { except: bearer.sessionId });
    return {};
  });
}
