import { contactSchema } from '@hct/domain/accounts';
import {
  grantSchema,
  memberSchema,
  restrictionSchema,
  roleSchema,
  signedGrantSchema,
  teamSchema,
  type SignedGrant,
} from '@hct/domain/teams';
import { z } from 'zod';
import { requireRecentAuth } from '../accounts/recentAuth';
import type { Store } from '../gate';
import { circleOf } from '../people/circle';
import type { Feature, Services } from '../platform/feature';
import { invalid, noAccess, Refused } from '../platform/refusal';
import { acceptInvite, createInvite, inviteMessage, ownMembership } from './invites';
import { changeMembership, findMember, GRANT_END_TIMER, restrictMember } from './memberships';

const params = z.object({ id: z.uuid() });
const inviteSchema = grantSchema.extend({ contact: contactSchema, role: roleSchema });

/** Confirms, resumes or widens a membership. A removed member must be invited again. */
async function grantAccess(store: Store, id: string, { signature, ...grant }: SignedGrant): Promise<void> {
  const before = await findMember(store, id);
  if (before.status === 'invited' || before.status === 'revoked') {
    throw new Refused(409, 'notAccepted', 'This person has no accepted invitation.');
  }
  if (grant.endsAt !== null && grant.endsAt <= store.now) throw invalid({ endsAt: 'team.errors.endsInPast' });
  await changeMembership(store, { before, after: { ...before, ...grant, status: 'active' }, by: 'owner', signature });
}

function mountOwnerRoutes({ api, db, gate, now, messenger, settings }: Services): void {
  api.get('/memberships', { schema: { response: { 200: z.array(memberSchema) } } }, async ({ bearer }) => {
    return (await circleOf(db, bearer.userId, now())).members;
  });

  const response = { 200: memberSchema.extend({ delivered: z.boolean() }) };
  api.post('/memberships', { schema: { body: inviteSchema, response } }, async ({ bearer, body, log }) => {
    const { member, message } = await gate.write(bearer, bearer.userId, async (store) => ({
      member: await createInvite(store, body),
      message: inviteMessage(store.owner.name, body.contact, settings.publicUrl),
    }));
    // The invite stands even if its message fails: the owner is asked to pass the word on.
    const delivered = await messenger.send(message).then(
      () => true,
      (err) => (log.warn({ err }, 'invite not delivered'), false),
    );
    return { ...member, delivered };
  });

  api.post('/memberships/:id/grant', { schema: { params, body: signedGrantSchema } }, async (request) => {
    const { bearer, body } = request;
    requireRecentAuth(bearer, now());
    await gate.write(bearer, bearer.userId, (store) => grantAccess(store, request.params.id, body));
    return {};
  });

  api.post('/memberships/:id/restrict', { schema: { params, body: restrictionSchema } }, async (request) => {
    const { bearer, body } = request;
    await gate.write(bearer, bearer.userId, (store) => restrictMember(store, request.params.id, body, 'owner'));
    return {};
  });
}

function mountMemberRoutes({ api, db, gate, now }: Services): void {
  const inTeamOf = async (id: string, work: (store: Store) => Promise<void>): Promise<object> => {
    const membership = db.selectFrom('memberships').select('owner_id').where('id', '=', id);
    await gate.write('server', (await membership.executeTakeFirstOrThrow(noAccess)).owner_id, work);
    return {};
  };

  api.get('/teams', { schema: { response: { 200: z.array(teamSchema) } } }, async ({ bearer }) => {
    return (await circleOf(db, bearer.userId, now())).teams;
  });

  api.post('/teams/:id/accept', { schema: { params } }, ({ bearer, params: { id } }) =>
    inTeamOf(id, (store) => acceptInvite(store, id, bearer.userId)),
  );

  api.post('/teams/:id/leave', { schema: { params } }, ({ bearer, params: { id } }) =>
    inTeamOf(id, async (store) => {
      await ownMembership(store, id, bearer.userId);
      await restrictMember(store, id, { status: 'revoked' }, 'member');
    }),
  );
}

export const teams: Feature = {
  mount(services) {
    mountOwnerRoutes(services);
    mountMemberRoutes(services);
    services.timers.handle(GRANT_END_TIMER, {
      fire: (store, { key }) => restrictMember(store, key, { status: 'revoked' }, 'server'),
    });
  },
};
