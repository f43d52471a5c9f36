import { inviteExpired, MAX_TEAM_SIZE, type Grant, type Member, type Role } from '@hct/domain/teams';
import { DAY } from '@hct/domain/time';
import { randomUUID } from 'node:crypto';
import { membersOf, type Store } from '../gate';
import { accountOf, verifiedContacts } from '../people/circle';
import type { Message } from '../platform/messenger';
import { invalid, noAccess, Refused } from '../platform/refusal';
import { changeMembership, findMember, restrictMember } from './memberships';

const MAX_INVITES_A_DAY = 30;

export type Invite = Grant & { contact: string; role: Role };

/** The link carries no secret: only someone who has verified the invited address is shown the invite. */
export const inviteMessage = (ownerName: string, to: string, publicUrl: string): Message => ({
  to,
  subject: 'An invitation to a care team',
  text:
    `${ownerName} has invited you to their care team in Health Care Tracking. Joining is free. ` +
    `Open ${publicUrl} within 7 days and sign in as ${to}.`,
});

/** Inviting an address again replaces its unanswered invite. */
export async function createInvite(store: Store, { contact, role, ...grant }: Invite): Promise<Member> {
  const { db, owner, now } = store;
  const account = await accountOf(db, owner.id);
  if ([account.email, account.phone].includes(contact)) throw invalid({ contact: 'team.errors.self' });

  const everyone = await membersOf(db, owner.id);
  if (everyone.filter(({ invitedAt }) => invitedAt > now - DAY).length >= MAX_INVITES_A_DAY) {
    throw new Refused(429, 'tooManyInvites', `You can send ${MAX_INVITES_A_DAY} invitations a day.`);
  }
  const current = everyone.filter(({ status }) => status !== 'revoked');
  const earlier = current.find((member) => [member.inviteContact, member.email].includes(contact));
  if (earlier && earlier.status !== 'invited') throw invalid({ contact: 'team.errors.alreadyMember' });
  if (earlier) await restrictMember(store, earlier.id, { status: 'revoked' }, 'owner');
  else if (current.length >= MAX_TEAM_SIZE) {
    throw new Refused(409, 'teamFull', `A team holds up to ${MAX_TEAM_SIZE} people. Remove someone first.`);
  }

  const id = randomUUID();
  await db
    .insertInto('memberships')
    .values({
      id,
      owner_id: owner.id,
      invite_contact: contact,
      role,
      status: 'invited',
      permissions: JSON.stringify(grant.permissions),
      is_emergency_contact: grant.isEmergencyContact,
      invited_at: now,
    })
    .execute();
  const invitees = await db
    .selectFrom('users')
    .select('id')
    .where((eb) =>
      eb.and({ email: contact, email_verified: true }).or(eb.and({ phone: contact, phone_verified: true })),
    )
    .execute();
  await store.publish([owner.id, ...invitees.map((user) => user.id)], { type: 'membershipChanged' });
  return findMember(store, id);
}

/** The membership, if it is this person's or is waiting for an address that they have verified. */
export async function ownMembership(store: Store, id: string, userId: string): Promise<Member> {
  const member = await findMember(store, id);
  const theirs = member.userId
    ? member.userId === userId
    : verifiedContacts(await accountOf(store.db, userId)).includes(member.inviteContact);
  if (!theirs) throw noAccess();
  return member;
}

export async function acceptInvite(store: Store, id: string, userId: string): Promise<void> {
  const before = await ownMembership(store, id, userId);
  if (before.status !== 'invited') throw new Refused(409, 'inviteUsed', 'This invitation is no longer open.');
  if (inviteExpired(before.invitedAt, store.now)) {
    throw new Refused(410, 'inviteExpired', 'This invitation has expired. Ask for a new one.');
  }
  const team = await membersOf(store.db, store.owner.id);
  if (userId === store.owner.id || team.some((member) => member.userId === userId && member.status !== 'revoked')) {
    throw new Refused(409, 'alreadyMember', 'You are already on this team.');
  }
  await changeMembership(store, { before, after: { ...before, userId, status: 'accepted' }, by: 'member' });
}
