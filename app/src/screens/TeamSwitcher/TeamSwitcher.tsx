import type { Team } from '@hct/domain/teams';
import { useEffect, type ReactElement } from 'react';
import { UnconfirmedEmailNotice } from '../../auth/AccountSettings';
import { Avatar, Button, confirm, EmptyState, Inline, Row, Screen } from '../../components';
import { t } from '../../i18n';
import { navigate } from '../../navigation/navigate';
import { request, syncNow, useTeams } from '../../sync';

const TeamRow = ({ team: { id, owner, status, role } }: { team: Team }): ReactElement => {
  const { name } = owner;
  const isInvite = status === 'invited';
  const exitLabel = t(isInvite ? 'team.switcher.decline' : 'team.switcher.leave');
  const exitTitle = t(isInvite ? 'team.switcher.declineTitle' : 'team.switcher.leaveTitle', { name });

  const answer = async (action: 'accept' | 'leave'): Promise<void> => {
    await request('POST', `/teams/${id}/${action}`, {});
    await syncNow();
  };
  const leave = async (): Promise<void> => {
    const question = { title: exitTitle, message: t('team.switcher.leaveMessage'), confirmLabel: exitLabel };
    if (await confirm({ ...question, destructive: true })) await answer('leave');
  };

  const row = { title: name, leading: <Avatar name={name} />, testID: 'team-row' };
  const exit = <Button tone="plainDanger" label={exitLabel} aria-label={exitTitle} onPress={leave} />;
  if (status === 'active') {
    return (
      <Row
        {...row}
        subtitle={t(`team.roles.${role}`)}
        trailing={exit}
        onPress={() => navigate('MemberProfile', { ownerId: owner.id })}
      />
    );
  }
  if (!isInvite) return <Row {...row} subtitle={t('team.switcher.waiting', { name })} trailing={exit} />;
  return (
    <Row {...row} subtitle={t('team.switcher.invited')}>
      <Inline wrap>
        <Button
          label={t('team.switcher.accept')}
          aria-label={t('team.switcher.acceptFrom', { name })}
          onPress={() => answer('accept')}
        />
        {exit}
      </Inline>
    </Row>
  );
};

export const TeamSwitcher = (): ReactElement => {
  const teams = useTeams();
  useEffect(() => void syncNow(), []);
  return (
    <Screen title={t('team.switcher.title')}>
      <UnconfirmedEmailNotice />
      {teams.length === 0 && (
        <EmptyState
          icon="account-heart-outline"
          title={t('team.switcher.emptyTitle')}
          message={t('team.switcher.emptyMessage')}
        />
      )}
      {teams.map((team) => (
        <TeamRow key={team.id} team={team} />
      ))}
    </Screen>
  );
};
