import { CODE_LENGTH, isEmail } from '@hct/domain/accounts';
import { MINUTE } from '@hct/domain/time';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Db } from '../platform/database';
import type { Services } from '../platform/feature';
import { invalid, Refused } from '../platform/refusal';
import { digest, sameSecret } from './digest';
import { forgive, spend, type Attempt } from './limits';

const LIFETIME_MINUTES = 15;

const USES = {
  signIn: 'to sign in',
  setPassword: 'to set your password',
  addAddress: 'to confirm this address',
  confirm: 'to confirm that it is you',
};

/** A code is good for one use, at the attempt's address, and for one account if it names one. */
export type Challenge = Attempt & { use: keyof typeof USES; userId?: string };

const keyOf = (services: Services, { use, subject, userId }: Challenge): string =>
  digest(services, 'challenge', use, subject, userId);

function codeFrom(services: Services, seed: string): string {
  const number = Buffer.from(digest(services, 'code', seed), 'base64url').readUIntBE(0, 6);
  return String(number % 10 ** CODE_LENGTH).padStart(CODE_LENGTH, '0');
}

const wrongCode = (): Refused => invalid({ code: 'accounts.errors.codeWrong' });

export function canReach({ messenger: { routes } }: Services, address: string): boolean {
  const printsEverything = !routes.email && !routes.text;
  return printsEverything || (isEmail(address) ? routes.email : routes.text);
}

/** Asking again sends the same code, so it does not matter which of two slow texts is read. */
export async function sendCode(services: Services, challenge: Challenge): Promise<void> {
  const { db, now, messenger, api } = services;
  const to = challenge.subject;
  if (!canReach(services, to)) {
    throw new Refused(409, isEmail(to) ? 'noEmailRoute' : 'noTextRoute', 'This server cannot send to that address.');
  }
  await spend(services, 'message', challenge);
  const expires_at = now() + LIFETIME_MINUTES * MINUTE;
  const { seed } = await db
    .insertInto('codes')
    .values({ key: keyOf(services, challenge), seed: randomUUID(), expires_at })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        seed: sql`case when codes.expires_at > ${now()} then codes.seed else excluded.seed end`,
        expires_at,
      }),
    )
    .returning('seed')
    .executeTakeFirstOrThrow();

  const text =
    `${codeFrom(services, seed)} is your Health Care Tracking code ${USES[challenge.use]}. ` +
    `It works for ${LIFETIME_MINUTES} minutes. Do not share it with anyone.`;
  await messenger.send({ to, subject: 'Your Health Care Tracking code', text }).catch((err) => {
    api.log.warn({ err }, 'code not delivered');
    throw new Refused(424, 'codeNotSent', 'The code could not be sent. Check the address and try again.');
  });
}

/** Runs `work` if the code is right. The code is used up only if the work succeeds. */
export async function redeemCode<Result>(
  services: Services,
  challenge: Challenge,
  code: string,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  await spend(services, 'code', challenge);
  const result = await services.db.transaction().execute(async (tx) => {
    const { seed } = await tx
      .deleteFrom('codes')
      .where('key', '=', keyOf(services, challenge))
      .where('expires_at', '>', services.now())
      .returning('seed')
      .executeTakeFirstOrThrow(wrongCode);
    if (!sameSecret(code, codeFrom(services, seed))) throw wrongCode();
    return work(tx);
  });
  await forgive(services, 'code', challenge);
  await forgive(services, 'message', challenge);
  return result;
}
