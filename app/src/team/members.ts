import type { Grant, Member, Role } from '@hct/domain/teams';
import { toast } from '../components';
import { t } from '../i18n';
import { request, syncNow } from '../sync';

export const memberName = ({ name, inviteContact }: Member): string => name ?? inviteContact;

export async function sendInvite(invite: Grant & { contact: string; role: Role }): Promise<void> {
  const { delivered } = await request<{ delivered: boolean }>('POST', '/memberships', invite);
  if (delivered) toast(t('team.invite.sent'));
  else toast(t('team.invite.undelivered', { contact: invite.contact }), { tone: 'middling', sticky: true });
  void syncNow();
}
