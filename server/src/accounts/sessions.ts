import type { Admission, DeviceFacts, SessionTokens } from '@hct/domain/accounts';
import { MINUTE } from '@hct/domain/time';
import { chunk } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import { accountOf } from '../people/circle';
import type { Db } from '../platform/database';
import type { Services } from '../platform/feature';
import { signedOut } from '../platform/refusal';
import { digest, sameSecret } from './digest';
import { deviceProofFor } from './holders';

/** Two tabs that refresh together are given the same token. */
const SAME_REPLY_WITHIN = MINUTE;
const SESSIONS_PER_EVENT = 100;

const refreshTokenFor = (services: Services, sessionId: string, generation: number): string =>
  [sessionId, generation, digest(services, 'refresh', sessionId, generation)].join('.');

const tokensFor = async (services: Services, sessionId: string, generation: number): Promise<SessionTokens> => ({
  accessToken: await services.tokens.sign(sessionId),
  sosToken: await services.tokens.sign(sessionId, 'sos'),
  refreshToken: refreshTokenFor(services, sessionId, generation),
});

export async function admit(db: Db, services: Services, userId: string, device: DeviceFacts): Promise<Admission> {
  const [id, at] = [randomUUID(), services.now()];
  await db
    .with('opened', (query) =>
      query.insertInto('sessions').values({ id, user_id: userId, created_at: at, authenticated_at: at }),
    )
    .insertInto('session_devices')
    .values({ session_id: id, name: device.deviceName, generation: 0, parent: 0, refreshed_at: at })
    .execute();
  return {
    ...(await tokensFor(services, id, 0)),
    account: await accountOf(db, userId),
    deviceProof: deviceProofFor(services, userId),
  };
}

/** Ends one session, or all but one, or all, and closes their sockets. */
export async function endSessions(
  db: Db,
  { sockets }: Services,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  const ended = await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .$if(only !== undefined, (query) => query.where('id', '=', only!))
    .$if(except !== undefined, (query) => query.where('id', '<>', except!))
    .returning('id')
    .execute();
  const ids = ended.map(({ id }) => id);
  for (const some of chunk(ids, SESSIONS_PER_EVENT)) await sockets.endSessions(db, userId, some);
}

/**
 * Trades a refresh token for the next. A token stays good until its successor is used, since the reply may never
 * have arrived. Any other old token shows that two parties hold the session, which then ends.
 */
export async function refreshSession(services: Services, token: string): Promise<SessionTokens> {
  const [sessionId = '', number] = token.split('.');
  const presented = Number(number);
  if (!sameSecret(token, refreshTokenFor(services, sessionId, presented))) throw signedOut();

  const issued = await services.db.transaction().execute(async (tx) => {
    const { generation, parent, refreshed_at, user_id } = await tx
      .selectFrom('sessions')
      .innerJoin('session_devices', 'session_id', 'id')
      .select(['generation', 'parent', 'refreshed_at', 'user_id'])
      .where('id', '=', sessionId)
      .forUpdate()
      .executeTakeFirstOrThrow(signedOut);
    if (presented !== generation) {
      if (presented !== parent) return endSessions(tx, services, user_id, { only: sessionId });
      if (services.now() - refreshed_at < SAME_REPLY_WITHIN) return generation;
    }
    const next = { generation: generation + 1, parent: presented, refreshed_at: services.now() };
    await tx.updateTable('session_devices').set(next).where('session_id', '=', sessionId).execute();
    return next.generation;
  });
  if (issued === undefined) throw signedOut();
  return tokensFor(services, sessionId, issued);
}
