import { localDateOf } from '@hct/domain/time';
import type { ReactElement } from 'react';
import { OpenAlertsCard, SosButton } from '../../alerts/cards';
import { useAccount } from '../../auth/session';
import { ActivityTiles, BriefingCard, VitalsTiles } from '../../briefing/cards';
import { Avatar, Inline, Screen, TileGrid, WeekBar } from '../../components';
import { DosesCard, DosesRing } from '../../doses/cards';
import { t } from '../../i18n';
import { AppointmentsCard } from '../../imports/cards';
import { MealsCard, MealsRing, WaterCard, WaterRing } from '../../meals/cards';
import { navigate } from '../../navigation/navigate';
import { useNow, useRecords } from '../../sync';
import { WatchCard } from '../../watch/cards';
import { ActivityCard, DemosCard, ScoresCard } from '../../wellness/cards';
import { Apart } from './Apart';
import { FirstSteps } from './FirstSteps';
import { styles } from './styles';

export const WellnessHome = (): ReactElement => {
  const { name, zone } = useAccount();
  const today = localDateOf(zone, useNow());
  const isNew = [useRecords('meal'), useRecords('activityDay'), useRecords('vitalsDay')].every(
    (records) => records.length === 0,
  );
  return (
    <Screen
      title={name}
      leading={<Avatar name={name} />}
      action={[
        { icon: 'bell-outline', label: t('shell.menu.AlertsInbox.title'), onPress: () => navigate('AlertsInbox') },
        { icon: 'cog-outline', label: t('shell.settings.title'), onPress: () => navigate('Settings') },
      ]}
    >
      <Apart>
        <OpenAlertsCard />
        <WeekBar today={today} />
        <SosButton />
        {isNew ? <FirstSteps /> : <BriefingCard />}
        {!isNew && (
          <Inline wrap style={styles.rings}>
            <DosesRing />
            <MealsRing />
            <WaterRing />
          </Inline>
        )}
        <DosesCard />
        {!isNew && <MealsCard />}
        <WaterCard />
        <AppointmentsCard />
        <WatchCard />
        {!isNew && <ScoresCard />}
        <ActivityCard />
        {!isNew && (
          <TileGrid>
            <VitalsTiles />
            <ActivityTiles />
          </TileGrid>
        )}
        <DemosCard />
      </Apart>
    </Screen>
  );
};
