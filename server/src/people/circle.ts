import { only } from '@hct/domain/access';
import type { Circle } from '@hct/domain/sync';
import { hasAccess, INVITE_LIFETIME, type Team } from '@hct/domain/teams';
import { UTC, type Instant } from '@hct/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { membersOf } from '../gate';
import type { Db } from '../platform/database/tables';
import { signedOut } from '../platform/refusal';
import { zoneFrom } from '../platform/zones';

type Contacts = { email: string | null; emailVerified: boolean; phone: string | null; phoneVerified: boolean };

export const verifiedContacts = ({ email, emailVerified, phone, phoneVerified }: Contacts): string[] =>
  [emailVerified && email, phoneVerified && phone].filter((contact) => typeof contact === 'string');

/** Everyone who has ever been allowed to log for the selected user, by id. */
const carerNames: RawBuilder<Record<string, string>> = sql`(
  select coalesce(jsonb_object_agg(carer.id, carer.name), '{}') from memberships past
  join users carer on carer.id = past.member_id where past.owner_id = users.id and past.confirmed_at is not null)`;

export async function accountOf(db: Db, userId: string): Promise<Circle['account']> {
  const { zones, ...account } = await db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'phone', 'purposes', 'zones', 'created_at as createdAt'])
    .select(['email_verified as emailVerified', 'phone_verified as phoneVerified', carerNames.as('carers')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signedOut);
  return { ...account, zone: zoneFrom(zones) };
}

/** A paused team is left out, like one that ended: the member is not told which it was. */
async function teamsOf(db: Db, account: Circle['account'], now: Instant): Promise<Team[]> {
  const rows = await db
    .selectFrom('memberships as m')
    .innerJoin('users', 'users.id', 'm.owner_id')
    .select(['m.id', 'm.role', 'm.status', 'm.permissions', 'm.ends_at as endsAt', 'm.is_emergency_contact'])
    .select(['m.owner_id', 'name', 'phone', 'zones', 'last_sync_at as lastSyncAt', carerNames.as('carers')])
    .where((eb) =>
      eb.or([
        eb('m.member_id', '=', account.id).and('m.status', 'in', ['accepted', 'active']),
        eb('m.status', '=', sql.lit('invited' as const))
          .and('m.invite_contact', '=', sql<string>`any(${verifiedContacts(account)})`)
          .and('m.invited_at', '>', now - INVITE_LIFETIME),
      ]),
    )
    .orderBy('name')
    .execute();

  return rows.flatMap(({ owner_id: id, name, zones, phone, lastSyncAt, carers, is_emergency_contact, ...team }) => {
    if (team.status !== 'active') {
      const owner = { id, name, zone: UTC, phone: null, lastSyncAt: null, carers: {} };
      return { ...team, permissions: only(), isEmergencyContact: false, owner };
    }
    const seesCareLogs = team.permissions.viewMeds || team.permissions.viewMeals || team.permissions.logCare;
    const owner = { id, name, zone: zoneFrom(zones), phone, lastSyncAt, carers: seesCareLogs ? carers : {} };
    return hasAccess(team, now) ? { ...team, isEmergencyContact: is_emergency_contact, owner } : [];
  });
}

export async function circleOf(db: Db, userId: string, now: Instant): Promise<Circle> {
  const account = await accountOf(db, userId);
  const [members, teams] = await Promise.all([membersOf(db, userId), teamsOf(db, account, now)]);
  return { account, members: members.filter(({ status }) => status !== 'revoked'), teams };
}
