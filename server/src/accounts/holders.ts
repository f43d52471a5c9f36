import { isEmail, type DeviceFacts } from '@hct/domain/accounts';
import type { Db } from '../platform/database';
import type { Services } from '../platform/feature';
import { Refused } from '../platform/refusal';
import { digest, sameSecret } from './digest';
import type { Attempt } from './limits';

export type Holder = { id: string; verified: boolean; passwordHash: string | null };

export const addressTaken = (): Refused => new Refused(409, 'addressTaken', 'Another account uses this address.');

/** Turns a race for one address into the refusal that its loser would have had a moment later. */
export function refuseTakenAddress(error: Error & { code?: string }): never {
  const UNIQUE_VIOLATION = '23505';
  throw error.code === UNIQUE_VIOLATION ? addressTaken() : error;
}

/** At most two accounts: first the one that has proved the address, then one that has only typed it. */
export function holdersOf(db: Db, address: string): Promise<Holder[]> {
  const column = isEmail(address) ? 'email' : 'phone';
  const holding = (verified: boolean) =>
    db
      .selectFrom('users')
      .select(['id', `${column}_verified as verified`, 'password_hash as passwordHash'])
      .where((eb) => eb(column, '=', address).and(`${column}_verified`, '=', eb.lit(verified)));
  // Each half of the email lookup has an index of its own. A phone number is held only once proved.
  return (isEmail(address) ? holding(true).unionAll(holding(false)) : holding(true))
    .orderBy('verified', 'desc')
    .execute();
}

/** Kept by a device after signing out. It opens nothing alone, and shows only that the account was used there. */
export const deviceProofFor = (services: Services, userId: string): string => digest(services, 'device', userId);

export const wasUsedOn = (services: Services, { id }: Holder, { deviceProofs }: DeviceFacts): boolean =>
  deviceProofs.some((proof) => sameSecret(proof, deviceProofFor(services, id)));

export async function attemptAt(
  services: Services,
  address: string,
  { ip, body }: { ip: string; body: DeviceFacts },
): Promise<Attempt> {
  const [holder] = await holdersOf(services.db, address);
  return { subject: address, ip, isKnownDevice: holder !== undefined && wasUsedOn(services, holder, body) };
}
