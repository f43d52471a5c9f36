import { getsSafetyAlerts, inviteExpired, type Member } from '@hct/domain/teams';
import type { ReactElement } from 'react';
import { UnconfirmedEmailNotice } from '../../auth/AccountSettings';
import { useAccount } from '../../auth/session';
import { Avatar, Badge, Button, EmptyState, Inline, Notice, Row, RowGroup, Screen, Section } from '../../components';
import { t } from '../../i18n';
import { navigate } from '../../navigation/navigate';
import { useMembers, useNow, useTeams } from '../../sync';
import { memberName } from '../../team/members';

const STATUS_TONES = {
  invited: 'info',
  expired: 'poor',
  accepted: 'middling',
  active: 'good',
  paused: 'neutral',
  revoked: 'neutral',
} as const;

const MemberRow = ({ member, now }: { member: Member; now: number }): ReactElement => {
  const status = member.status === 'invited' && inviteExpired(member.invitedAt, now) ? 'expired' : member.status;
  return (
    <Row
      title={memberName(member)}
      subtitle={t(`team.roles.${member.role}`)}
      leading={<Avatar name={memberName(member)} />}
      onPress={() => navigate('MemberPermissions', { id: member.id })}
    >
      <Inline wrap gap="xs">
        <Badge label={t(`team.status.${status}`)} tone={STATUS_TONES[status]} />
        {member.isEmergencyContact && <Badge label={t('team.emergencyContact')} tone="neutral" icon="phone-alert" />}
      </Inline>
    </Row>
  );
};

export const CareTeam = (): ReactElement => {
  const now = useNow();
  const ownerId = useAccount().id;
  const members = useMembers().filter(({ status }) => status !== 'revoked');
  const teams = useTeams();
  const invitations = teams.filter(({ status }) => status === 'invited').length;
  const nobodyAlerted = members.length > 0 && !members.some((member) => getsSafetyAlerts(member, now));

  return (
    <Screen title={t('team.title')}>
      <UnconfirmedEmailNotice />
      <RowGroup>
        <Row
          icon="account-heart-outline"
          title={t('team.switcher.title')}
          subtitle={
            invitations > 0
              ? t('team.switcher.invitations', { count: invitations })
              : teams.map(({ owner }) => owner.name).join(', ')
          }
          onPress={() => navigate('TeamSwitcher')}
        />
        <Row icon="bell-outline" title={t('team.alerts')} onPress={() => navigate('AlertsInbox')} />
        <Row icon="note-text-outline" title={t('team.log.notes')} onPress={() => navigate('CareLog', { ownerId })} />
        <Row icon="alarm-light-outline" title={t('team.sos')} onPress={() => navigate('Sos')} />
      </RowGroup>
      <Section title={t('team.members')}>
        {nobodyAlerted && <Notice tone="middling" message={t('team.nobodyAlerted')} />}
        {members.length === 0 ? (
          <EmptyState icon="account-group-outline" title={t('team.emptyTitle')} message={t('team.emptyMessage')} />
        ) : (
          <RowGroup>
            {members.map((member) => (
              <MemberRow key={member.id} member={member} now={now} />
            ))}
          </RowGroup>
        )}
        <Button icon="account-plus-outline" label={t('team.invite.title')} onPress={() => navigate('InviteMember')} />
      </Section>
    </Screen>
  );
};
