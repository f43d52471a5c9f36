import { addressForm, codeForm, isEmail, newPasswordForm } from '@hct/domain/accounts';
import { accountSchema } from '@hct/domain/people';
import type { FastifyRequest } from 'fastify';
import { accountOf } from '../people/circle';
import type { Services } from '../platform/feature';
import { redeemCode, sendCode, type Challenge } from './codes';
import { refuseTakenAddress } from './holders';
import { spend } from './limits';
import { hashPassword } from './passwords';
import { requireRecentAuth } from './recentAuth';
import { endSessions } from './sessions';

const verifySchema = { body: addressForm.extend(codeForm.shape), response: { 200: accountSchema } };

const challengeFor = ({ bearer: { userId }, ip }: FastifyRequest, contact: string): Challenge => ({
  use: 'addAddress',
  subject: contact,
  userId,
  ip,
  isKnownDevice: false,
});

/** A new address is a new way in, so it joins the account only once its code comes back. */
export function mountCredentialRoutes(services: Services): void {
  const { api, db, now, sockets } = services;

  api.post('/account/addresses/start', { schema: { body: addressForm } }, async (request) => {
    const { bearer, body, ip } = request;
    if (body.contact !== (await accountOf(db, bearer.userId)).email) {
      requireRecentAuth(bearer, now());
      await spend(services, 'message', { subject: bearer.userId, ip, isKnownDevice: true });
    }
    await sendCode(services, challengeFor(request, body.contact));
    return {};
  });

  api.post('/account/addresses/verify', { schema: verifySchema }, (request) => {
    const { userId } = request.bearer;
    const { contact, code } = request.body;
    return redeemCode(services, challengeFor(request, contact), code, async (tx) => {
      const proved = isEmail(contact)
        ? { email: contact, email_verified: true }
        : { phone: contact, phone_verified: true };
      await tx.updateTable('users').set(proved).where('id', '=', userId).execute().catch(refuseTakenAddress);
      // Invitations to this address are now theirs to see.
      await sockets.publish(tx, [userId], { type: 'membershipChanged' });
      return accountOf(tx, userId);
    });
  });

  api.post('/account/password', { schema: { body: newPasswordForm } }, async ({ bearer, body }) => {
    requireRecentAuth(bearer, now());
    const password_hash = await hashPassword(body.password);
    await db.transaction().execute(async (tx) => {
      await tx.updateTable('users').set({ password_hash }).where('id', '=', bearer.userId).execute();
      await endSessions(tx, services, bearer.userId, { except: bearer.sessionId });
    });
    return {};
  });
}
