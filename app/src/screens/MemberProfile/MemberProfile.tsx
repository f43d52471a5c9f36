import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { OpenAlertsCard } from '../../alerts/cards';
import { ActivityTiles, VitalsTiles } from '../../briefing/cards';
import { Button, Notice, Screen, Text, TileGrid } from '../../components';
import { DosesCard } from '../../doses/cards';
import { t } from '../../i18n';
import { formatAge } from '../../i18n/format';
import { AppointmentsCard } from '../../imports/cards';
import { MealsCard, WaterCard } from '../../meals/cards';
import { navigate } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/types';
import { useNow } from '../../sync';
import { NoAccess } from '../../team/NoAccess';
import { useOpenTeam } from '../../team/useOpenTeam';
import { WatchCard } from '../../watch/cards';
import { ActivityCard } from '../../wellness/cards';

export const MemberProfile = ({ route }: ScreenProps<'MemberProfile'>): ReactElement => {
  const { ownerId } = route.params;
  const now = useNow();
  const team = useOpenTeam(ownerId);
  if (!team) return <NoAccess title={t('team.profile.title')} />;

  const { name, phone, lastSyncAt } = team.owner;
  const may = team.permissions;
  return (
    <Screen
      title={name}
      footer={
        may.logCare ? (
          <Button icon="pencil-outline" label={t('team.log.title')} onPress={() => navigate('CareLog', { ownerId })} />
        ) : undefined
      }
    >
      {lastSyncAt !== null && (
        <Text variant="secondary">{t('team.profile.lastSync', { age: formatAge(lastSyncAt, now) })}</Text>
      )}
      {(may.receiveAlerts || team.isEmergencyContact) && <OpenAlertsCard ownerId={ownerId} />}
      {!Object.values(may).includes(true) && <Notice message={t('team.profile.nothingShared', { name })} />}
      {may.receiveAlerts && <WatchCard ownerId={ownerId} />}
      {may.viewMeds && <DosesCard ownerId={ownerId} />}
      {may.viewMeals && <MealsCard ownerId={ownerId} />}
      {may.viewMeals && <WaterCard ownerId={ownerId} />}
      <TileGrid>
        {may.viewVitals && <VitalsTiles ownerId={ownerId} />}
        {may.viewActivity && <ActivityTiles ownerId={ownerId} />}
      </TileGrid>
      {may.viewActivity && <ActivityCard ownerId={ownerId} />}
      {may.viewAppointments && <AppointmentsCard ownerId={ownerId} />}
      {!!phone && (
        <Button
          tone="secondary"
          icon="phone"
          label={t('team.call', { name })}
          onPress={() => Linking.openURL(`tel:${phone}`)}
        />
      )}
    </Screen>
  );
};
