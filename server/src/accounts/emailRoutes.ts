import { codeForm, deviceSchema, emailForm, resetForm, signInForm, signUpForm } from '@hct/domain/accounts';
import { createUser } from '../people/createUser';
import type { Db } from '../platform/database';
import type { Services } from '../platform/feature';
import { invalid, Refused } from '../platform/refusal';
import { redeemCode, sendCode } from './codes';
import { ADMITS, newDeviceSchema, OPEN } from './entry';
import { addressTaken, attemptAt, holdersOf, refuseTakenAddress, wasUsedOn } from './holders';
import { forgive, spend } from './limits';
import { hashPassword, matchPassword } from './passwords';
import { admit, endSessions } from './sessions';

const signUpBody = signUpForm.extend(codeForm.partial().shape).extend(newDeviceSchema.shape);
const signInBody = signInForm.extend(deviceSchema.shape);
const startBody = emailForm.extend(deviceSchema.shape);
const resetBody = startBody.extend(resetForm.shape);

export function mountEmailRoutes(services: Services): void {
  const { api, db } = services;

  // With a code from /auth/email/start, an address's real owner gets past an account that has only typed it.
  api.post('/auth/signup', { config: OPEN, schema: { body: signUpBody, response: ADMITS } }, async (request) => {
    const { name, email, password, code, zone } = request.body;
    const attempt = await attemptAt(services, email, request);
    await spend(services, 'signUp', { ...attempt, isKnownDevice: false });

    const holders = await holdersOf(db, email);
    if (holders.length > 0 && !code) {
      // A repeat of a sign-up whose reply was lost signs in.
      const own = await matchPassword(services, attempt, holders, password);
      if (!own) throw addressTaken();
      return admit(db, services, own.id, request.body);
    }

    const user = { name, email, zone, email_verified: Boolean(code), password_hash: await hashPassword(password) };
    const create = async (tx: Db) =>
      admit(tx, services, await createUser(tx, services, user).catch(refuseTakenAddress), request.body);
    return code ? redeemCode(services, { ...attempt, use: 'setPassword' }, code, create) : create(db);
  });

  api.post('/auth/login', { config: OPEN, schema: { body: signInBody, response: ADMITS } }, async (request) => {
    const { email, password } = request.body;
    const attempt = await attemptAt(services, email, request);
    const own = await matchPassword(services, attempt, await holdersOf(db, email), password);
    if (!own) throw invalid({ password: 'accounts.errors.credentials' });
    return admit(db, services, own.id, request.body);
  });

  // Sent whether or not there is an account, so only the reader of the mail learns which.
  api.post('/auth/email/start', { config: OPEN, schema: { body: startBody } }, async (request) => {
    await sendCode(services, { ...(await attemptAt(services, request.body.email, request)), use: 'setPassword' });
    return {};
  });

  api.post('/auth/password/reset', { config: OPEN, schema: { body: resetBody, response: ADMITS } }, async (request) => {
    const { email, code, password } = request.body;
    const attempt = await attemptAt(services, email, request);
    const admission = await redeemCode(services, { ...attempt, use: 'setPassword' }, code, async (tx) => {
      const [holder] = await holdersOf(tx, email);
      if (!holder) throw new Refused(404, 'noAccount', 'No account uses this address.');
      // A mistyped address must not hand someone's records to a stranger, nor a prepared account to its victim.
      if (!holder.verified && !wasUsedOn(services, holder, request.body)) {
        throw new Refused(409, 'neverConfirmed', 'This address was never confirmed. Reset on a device that you used.');
      }
      const changes = { email_verified: true, password_hash: await hashPassword(password) };
      await tx.updateTable('users').set(changes).where('id', '=', holder.id).execute();
      await endSessions(tx, services, holder.id);
      return admit(tx, services, holder.id, request.body);
    });
    await forgive(services, 'password', attempt);
    return admission;
  });
}
