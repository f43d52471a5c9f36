import { MINUTE, type Instant } from '@hct/domain/time';
import { PAIRING_CODE_DIGITS, withoutWatch, withWatch, type PairRequest } from '@hct/domain/watch';
import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { digest } from '../accounts/digest';
import { forgive, spend } from '../accounts/limits';
import type { Store } from '../gate';
import type { Services } from '../platform/feature';
import { Refused } from '../platform/refusal';
import { coverageOf, saveCoverage } from './coverage';

const CODE_LIFETIME = 10 * MINUTE;
const MOST_WATCHES = 5;

export type Wrist = { ownerId: string; watchId: string };

export const unpaired = (): Refused => new Refused(401, 'unpaired', 'This watch is not paired.');
const wrongCode = (): Refused => new Refused(400, 'pairingCode', 'That code is wrong, used or out of date.');

/** A new code replaces the owner's last. */
export async function issueCode(services: Services, store: Store): Promise<{ code: string; expiresAt: Instant }> {
  store.requireConsent('watch');
  if ((await coverageOf(store)).watches.length >= MOST_WATCHES) {
    throw new Refused(409, 'tooManyWatches', `At most ${MOST_WATCHES} watches can be paired. Unpair one first.`);
  }
  const { db, owner, now } = store;
  await db.deleteFrom('watch_codes').where('owner_id', '=', owner.id).execute();
  const expiresAt = now + CODE_LIFETIME;
  for (;;) {
    const code = String(randomInt(10 ** PAIRING_CODE_DIGITS)).padStart(PAIRING_CODE_DIGITS, '0');
    const isFree = await db
      .insertInto('watch_codes')
      .values({ owner_id: owner.id, digest: digest(services, 'watch code', code), expires_at: expiresAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('owner_id')
      .executeTakeFirst();
    if (isFree) return { code, expiresAt };
  }
}

export async function pair(
  services: Services,
  { code, ...watch }: PairRequest,
  ip: string,
): Promise<Wrist & { token: string }> {
  const attempt = { subject: `watch ${ip}`, ip, isKnownDevice: false };
  await spend(services, 'code', attempt);
  const { owner_id: ownerId } = await services.db
    .deleteFrom('watch_codes')
    .where('digest', '=', digest(services, 'watch code', code))
    .where('expires_at', '>', services.now())
    .returning('owner_id')
    .executeTakeFirstOrThrow(wrongCode);
  await forgive(services, 'code', attempt);
  return enrol(services, ownerId, watch);
}

export async function enrol(
  services: Services,
  ownerId: string,
  watch: Omit<PairRequest, 'code'>,
): Promise<Wrist & { token: string }> {
  const [watchId, token] = [randomUUID(), randomBytes(32).toString('base64url')];
  await services.gate.write('server', ownerId, async (store) => {
    await saveCoverage(store, withWatch(await coverageOf(store), { ...watch, id: watchId, pairedAt: store.now }));
    await store.db
      .insertInto('watch_tokens')
      .values({ digest: digest(services, 'watch token', token), owner_id: ownerId, watch_id: watchId })
      .execute();
  });
  return { ownerId, watchId, token };
}

export const identify = (services: Services, authorization = ''): Promise<Wrist> =>
  services.db
    .selectFrom('watch_tokens')
    .select(['owner_id as ownerId', 'watch_id as watchId'])
    .where('digest', '=', digest(services, 'watch token', authorization.replace(/^Bearer /i, '')))
    .executeTakeFirstOrThrow(unpaired);

export async function unpair(store: Store, watchId: string): Promise<void> {
  await store.db
    .deleteFrom('watch_tokens')
    .where((eb) => eb.and({ owner_id: store.owner.id, watch_id: watchId }))
    .execute();
  await saveCoverage(store, withoutWatch(await coverageOf(store), watchId, store.now));
}
