import { restrict, type Member, type Restriction } from '@hct/domain/teams';
import { isEqual } from 'lodash-es';
import { membersOf, type SharingChange, type Store } from '../gate';
import { notFound } from '../platform/refusal';

export const GRANT_END_TIMER = 'grantEnd';

export async function findMember(store: Store, id: string): Promise<Member> {
  const member = (await membersOf(store.db, store.owner.id)).find((each) => each.id === id);
  if (!member) throw notFound();
  return member;
}

/** Every change to a membership passes through here, so both sides and the consent record always hear of it. */
export async function changeMembership(store: Store, change: SharingChange): Promise<void> {
  const { before, after } = change;
  if (isEqual(before, after)) return;
  await store.db
    .updateTable('memberships')
    .set({
      member_id: after.userId,
      status: after.status,
      permissions: JSON.stringify(after.permissions),
      is_emergency_contact: after.isEmergencyContact,
      ends_at: after.endsAt,
      accepted_at: before.status === 'invited' && after.status === 'accepted' ? store.now : undefined,
      confirmed_at: change.signature ? store.now : undefined,
    })
    .where('id', '=', after.id)
    .execute();

  if (after.endsAt === null || after.status === 'revoked') await store.unschedule(GRANT_END_TIMER, after.id);
  else await store.schedule(GRANT_END_TIMER, after.id, after.endsAt);
  await store.publish([store.owner.id, ...(after.userId ? [after.userId] : [])], { type: 'membershipChanged' });
  await store.announce('sharingChanged', change);
}

export async function restrictMember(
  store: Store,
  id: string,
  restriction: Partial<Restriction>,
  by: SharingChange['by'],
): Promise<void> {
  const before = await findMember(store, id);
  const after = restrict(before, { permissions: [], emergencyContact: false, ...restriction });
  await changeMembership(store, { before, after, by });
}
