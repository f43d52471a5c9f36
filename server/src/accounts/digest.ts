import { createHmac, timingSafeEqual } from 'node:crypto';
import { deriveKey } from '../platform/cipher';
import type { Services } from '../platform/feature';

/** Can be made only with the master key, so a copy of the database yields no code, token or address. */
export const digest = ({ masterKey }: Services, ...parts: unknown[]): string =>
  createHmac('sha256', deriveKey(masterKey, 'accounts')).update(JSON.stringify(parts)).digest('base64url');

export function sameSecret(given: string, expected: string): boolean {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)];
  return left.length === right.length && timingSafeEqual(left, right);
}
