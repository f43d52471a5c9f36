import type { Member } from '@hct/domain/teams';
import { sql } from 'kysely';
import type { Db } from '../platform/database/tables';

/** An owner's team, past members included, oldest first. An unverified email address is never used. */
export const membersOf = (db: Db, ownerId: string): Promise<Member[]> =>
  db
    .selectFrom('memberships as m')
    .leftJoin('users', 'users.id', 'm.member_id')
    .select([
      'm.id',
      'm.member_id as userId',
      'users.name',
      'm.invite_contact as inviteContact',
      sql<string | null>`case when users.email_verified then users.email end`.as('email'),
      'users.phone',
      'm.role',
      'm.status',
      'm.permissions',
      'm.is_emergency_contact as isEmergencyContact',
      'm.invited_at as invitedAt',
      'm.ends_at as endsAt',
    ])
    .where('m.owner_id', '=', ownerId)
    .orderBy('m.invited_at')
    .orderBy('m.id')
    .execute();
