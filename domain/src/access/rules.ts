import type { Purpose } from '../consent/purposes';
import type { Permission, Permissions } from './permissions';

/** Who stands before an owner's data: the owner, the server acting for them, or an active member. */
export type Standing = 'owner' | 'server' | Permissions;

/** The least standing that something needs. A list admits members who hold all of it, and the owner. */
export type Requirement = 'owner' | 'server' | readonly [Permission, ...Permission[]];

export function meets(standing: Standing, requirement: Requirement): boolean {
  if (standing === 'server') return true;
  if (standing === 'owner') return requirement !== 'server';
  return typeof requirement !== 'string' && requirement.every((permission) => standing[permission]);
}

/** The consent still missing for a purpose, if any. Whatever touches health data also needs leave to keep it. */
export function missingConsent(granted: readonly Purpose[], purpose: Purpose): Purpose | undefined {
  const needed: Purpose[] = purpose === 'location' || purpose === 'crashReports' ? [purpose] : ['healthData', purpose];
  return needed.find((each) => !granted.includes(each));
}
