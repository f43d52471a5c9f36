import { MINUTE, type Instant } from '@hct/domain/time';
import { Refused } from '../platform/refusal';
import type { Bearer } from '../platform/tokens';

const RECENT = 5 * MINUTE;

export const isRecentAuth = ({ authenticatedAt }: Bearer, now: Instant): boolean => now - authenticatedAt < RECENT;

/** Guards what someone holding another's unlocked phone must not do. `POST /auth/confirm` satisfies it. */
export function requireRecentAuth(bearer: Bearer, now: Instant): void {
  if (!isRecentAuth(bearer, now)) throw new Refused(403, 'confirmIdentity', 'Please confirm that it is you.');
}
