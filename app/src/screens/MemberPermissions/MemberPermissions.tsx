import { getsSafetyAlerts, restrictionBetween, widens, type Grant, type Member } from '@hct/domain/teams';
import { useState, type ReactElement } from 'react';
import { confirmIdentity } from '../../auth/confirmIdentity';
import { Button, confirm, EmptyState, Notice, Screen, toast } from '../../components';
import { t } from '../../i18n';
import { goBack } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/types';
import { request, restrictMember, syncNow, useMembers, useNow } from '../../sync';
import { GrantToggles } from '../../team/GrantToggles';
import { memberName, sendInvite } from '../../team/members';
import { SignatureForm } from './SignatureForm';

function finish(): void {
  toast(t('common.saved'));
  goBack();
}

const Editor = ({ member, isLastAlerted }: { member: Member; isLastAlerted: boolean }): ReactElement => {
  const { id, status, role, endsAt, inviteContact: contact, permissions, isEmergencyContact } = member;
  const [draft, setDraft] = useState<Grant>();
  const wanted = draft ?? { permissions, isEmergencyContact };
  const now = useNow();
  const name = memberName(member);
  const isWider = widens(member, wanted);
  const isNarrower = widens(wanted, member);

  const mayBecome = async (change: Partial<Member>): Promise<boolean> =>
    !isLastAlerted ||
    getsSafetyAlerts({ ...member, ...change }, now) ||
    confirm({
      title: t('team.member.lastTitle', { name }),
      message: t('team.member.lastMessage'),
      confirmLabel: t('common.continue'),
      destructive: true,
    });

  const narrow = async (): Promise<void> => {
    if (!(await mayBecome(wanted))) return;
    await restrictMember(id, restrictionBetween(member, wanted));
    finish();
  };

  const grant = async (signature: string): Promise<void> => {
    if (!(await mayBecome(wanted)) || !(await confirmIdentity())) return;
    // A queued pause or narrowing must arrive first, or it would undo this grant.
    await syncNow();
    await request('POST', `/memberships/${id}/grant`, { ...wanted, signature, endsAt });
    await syncNow();
    finish();
  };

  const pause = async (): Promise<void> => {
    if (!(await mayBecome({ status: 'paused' }))) return;
    await restrictMember(id, { status: 'paused' });
    finish();
  };

  const remove = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('team.member.removeTitle', { name }),
      message: t('team.member.removeMessage') + (isLastAlerted ? `\n\n${t('team.member.lastMessage')}` : ''),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!isSure) return;
    await restrictMember(id, { status: 'revoked' });
    goBack();
  };

  const inviteAgain = async (): Promise<void> => {
    await sendInvite({ ...wanted, contact, role });
    goBack();
  };

  return (
    <Screen
      title={name}
      subtitle={`${t(`team.roles.${role}`)} · ${t(`team.status.${status}`)}`}
      footer={isNarrower && !isWider ? <Button label={t('common.save')} onPress={narrow} /> : undefined}
    >
      {(status === 'accepted' || status === 'paused') && (
        <Notice message={t(`team.member.${status}`, { name, contact })} />
      )}
      <GrantToggles value={wanted} onChange={setDraft} />
      {status === 'invited' && <Button tone="secondary" label={t('team.invite.again')} onPress={inviteAgain} />}
      {status !== 'invited' && (status !== 'active' || isWider) && (
        <SignatureForm
          memberName={name}
          label={t(status === 'paused' ? 'team.member.resume' : 'team.member.confirm')}
          onSign={grant}
        />
      )}
      {status === 'active' && <Button tone="secondary" icon="pause" label={t('team.member.pause')} onPress={pause} />}
      <Button tone="plainDanger" label={t('team.member.remove')} onPress={remove} />
    </Screen>
  );
};

export const MemberPermissions = ({ route }: ScreenProps<'MemberPermissions'>): ReactElement => {
  const now = useNow();
  const members = useMembers();
  const member = members.find(({ id, status }) => id === route.params.id && status !== 'revoked');
  const alerted = members.filter((other) => getsSafetyAlerts(other, now));
  if (member)
    return <Editor key={member.id} member={member} isLastAlerted={alerted.length === 1 && alerted[0] === member} />;
  return (
    <Screen title={t('team.title')}>
      <EmptyState icon="account-off-outline" title={t('team.member.gone')} />
    </Screen>
  );
};
