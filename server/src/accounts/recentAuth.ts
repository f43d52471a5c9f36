import { MINUTE, type Instant } from '@hct/domain/time';
import { Refused } from '../platform/refusal';
import type { Bearer } from '../platform/tokens';

const RECENT = 5 * MINUTE;

/** Guards what a relative holding the unlocked phone must not do, such as adding access. */
export function requireRecentAuth({ authenticatedAt }: Bearer, now: Instant): void {
  if (now - authenticatedAt > RECENT) throw new Refused(403, 'confirmIdentity', 'Please confirm that it is you.');
}
