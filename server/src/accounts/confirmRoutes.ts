import { codeForm, identityCheckSchema, passwordForm } from '@hct/domain/accounts';
import { MINUTE } from '@hct/domain/time';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { accountOf, verifiedContacts } from '../people/circle';
import type { Db } from '../platform/database';
import type { Services } from '../platform/feature';
import { invalid, Refused } from '../platform/refusal';
import type { Bearer } from '../platform/tokens';
import { canReach, redeemCode, sendCode, type Challenge } from './codes';
import { digest, sameSecret } from './digest';
import { matchPassword } from './passwords';
import { isRecentAuth, requireRecentAuth } from './recentAuth';

/** The app is told to ask a little early, so that the request which follows is still in time. */
const HEADROOM = MINUTE;

const proofBody = passwordForm
  .extend(codeForm.shape)
  .extend({ unlockSecret: z.string().max(64) })
  .partial();

/** Ways for someone who is signed in to prove again who they are. */
export function mountConfirmRoutes(services: Services): void {
  const { api, db, now } = services;

  const unlockSecretOf = ({ sessionId }: Bearer): string => digest(services, 'unlock', sessionId);

  const passwordOf = ({ userId }: Bearer) =>
    db.selectFrom('users').select('password_hash as passwordHash').where('id', '=', userId).executeTakeFirstOrThrow();

  const codeAddressOf = async ({ userId }: Bearer): Promise<string | null> =>
    verifiedContacts(await accountOf(db, userId)).findLast((address) => canReach(services, address)) ?? null;

  async function challengeFor({ bearer, ip }: FastifyRequest): Promise<Challenge> {
    const subject = await codeAddressOf(bearer);
    if (!subject) throw new Refused(409, 'noAddress', 'This account has no confirmed address to send a code to.');
    return { use: 'confirm', subject, userId: bearer.userId, ip, isKnownDevice: true };
  }

  const renew = (tx: Db, { sessionId }: Bearer): Promise<unknown> =>
    tx.updateTable('sessions').set({ authenticated_at: now() }).where('id', '=', sessionId).execute();

  api.get('/auth/confirm', { schema: { response: { 200: identityCheckSchema } } }, async ({ bearer }) => ({
    needed: !isRecentAuth(bearer, now() + HEADROOM),
    hasPassword: (await passwordOf(bearer)).passwordHash !== null,
    codeGoesTo: await codeAddressOf(bearer),
  }));

  api.post('/auth/confirm/start', async (request) => {
    await sendCode(services, await challengeFor(request));
    return {};
  });

  api.post('/auth/confirm', { schema: { body: proofBody } }, async (request) => {
    const { bearer, ip } = request;
    const { password, code, unlockSecret = '' } = request.body;
    if (code) {
      await redeemCode(services, await challengeFor(request), code, (tx) => renew(tx, bearer));
      return {};
    }
    const attempt = { subject: bearer.userId, ip, isKnownDevice: true };
    const proved = password
      ? await matchPassword(services, attempt, [await passwordOf(bearer)], password)
      : sameSecret(unlockSecret, unlockSecretOf(bearer));
    if (!proved) throw invalid({ password: 'accounts.errors.passwordWrong' });
    await renew(db, bearer);
    return {};
  });

  // The phone keeps this where only a face or fingerprint releases it.
  api.post(
    '/auth/unlock-secret',
    { schema: { response: { 200: z.object({ unlockSecret: z.string() }) } } },
    ({ bearer }) => {
      requireRecentAuth(bearer, now());
      return { unlockSecret: unlockSecretOf(bearer) };
    },
  );
}
