import { z } from 'zod';
import { permissionsSchema, PERMISSIONS } from '../access';
import { personNameSchema, personSchema } from '../people/account';
import { DAY, instantSchema, type Instant } from '../time';

export const INVITE_LIFETIME = 7 * DAY;
export const MAX_TEAM_SIZE = 50;

export const roleSchema = z.enum(['family', 'friend', 'professional']);
export type Role = z.infer<typeof roleSchema>;

/** Only `active` gives access: the invitee has accepted, and the owner has confirmed who they are. */
export const membershipStatusSchema = z.enum(['invited', 'accepted', 'active', 'paused', 'revoked']);
export type MembershipStatus = z.infer<typeof membershipStatusSchema>;

export const grantSchema = z.object({ permissions: permissionsSchema, isEmergencyContact: z.boolean() });
export type Grant = z.infer<typeof grantSchema>;

/** The owner's signature on a grant: their typed name, and the end date if they chose one. */
export const signedGrantSchema = grantSchema.extend({
  signature: personNameSchema,
  endsAt: instantSchema.nullable().default(null),
});
export type SignedGrant = z.infer<typeof signedGrantSchema>;

/** A change that can only take access away, so it is safe to queue and to deliver late. */
export const restrictionSchema = z.strictObject({
  permissions: z.array(permissionsSchema.keyof()).default([]),
  emergencyContact: z.boolean().default(false),
  status: z.enum(['paused', 'revoked']).optional(),
});
export type Restriction = z.infer<typeof restrictionSchema>;

/** Someone on my team, as I see them. */
export const memberSchema = grantSchema.extend({
  id: z.string(),
  userId: z.string().nullable(),
  name: z.string().nullable(),
  inviteContact: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  role: roleSchema,
  status: membershipStatusSchema,
  invitedAt: z.number(),
  endsAt: z.number().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

/** A team that I am on or invited to. Until it is active, it holds only the owner's name. */
export const teamSchema = grantSchema.extend({
  id: z.string(),
  role: roleSchema,
  status: membershipStatusSchema,
  endsAt: z.number().nullable(),
  owner: personSchema.extend({ phone: z.string().nullable(), lastSyncAt: z.number().nullable() }),
});
export type Team = z.infer<typeof teamSchema>;

type Term = { status: MembershipStatus; endsAt: Instant | null };

export const hasAccess = ({ status, endsAt }: Term, now: Instant): boolean =>
  status === 'active' && (endsAt === null || now < endsAt);

export const inviteExpired = (invitedAt: Instant, now: Instant): boolean => now >= invitedAt + INVITE_LIFETIME;

/** Who hears of a fall or an SOS. */
export const getsSafetyAlerts = (member: Term & Grant, now: Instant): boolean =>
  hasAccess(member, now) && (member.isEmergencyContact || member.permissions.receiveAlerts);

export function restrict<Held extends Grant & { status: MembershipStatus }>(held: Held, by: Restriction): Held {
  const permissions = { ...held.permissions };
  for (const name of by.permissions) permissions[name] = false;
  const status = by.status === 'revoked' || (by.status && held.status === 'active') ? by.status : held.status;
  return { ...held, permissions, isEmergencyContact: held.isEmergencyContact && !by.emergencyContact, status };
}

/** What `wanted` takes away from `held`. */
export const restrictionBetween = (held: Grant, wanted: Grant): Restriction => ({
  permissions: PERMISSIONS.filter((name) => held.permissions[name] && !wanted.permissions[name]),
  emergencyContact: held.isEmergencyContact && !wanted.isEmergencyContact,
});

export function widens(held: Grant, wanted: Grant): boolean {
  const added = restrictionBetween(wanted, held);
  return added.emergencyContact || added.permissions.length > 0;
}
