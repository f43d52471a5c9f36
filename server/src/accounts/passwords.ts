import { hash, verify } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import type { Services } from '../platform/feature';
import { forgive, spend, type Attempt } from './limits';

/** Argon2id with 19 MiB and two passes, the library's defaults. */
export const hashPassword = (password: string): Promise<string> => hash(password);

let decoy: Promise<string> | undefined;

/** The account that the password opens, if any. It takes as long when there is no account. */
export async function matchPassword<Account extends { passwordHash: string | null }>(
  services: Services,
  attempt: Attempt,
  accounts: Account[],
  password: string,
): Promise<Account | undefined> {
  await spend(services, 'password', attempt);
  const candidates = accounts.filter(({ passwordHash }) => passwordHash);
  if (candidates.length === 0) await verify(await (decoy ??= hashPassword(randomUUID())), password);
  for (const account of candidates) {
    if (!(await verify(account.passwordHash!, password))) continue;
    // Otherwise someone who had typed another's address could wipe the count of their own guesses.
    if (account === accounts[0]) await forgive(services, 'password', attempt);
    return account;
  }
  return undefined;
}
