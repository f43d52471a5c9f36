import type { ReactElement } from 'react';
import { OpenAlertsCard, SosButton } from '../../alerts/cards';
import { BriefingLink } from '../../briefing/cards';
import { CareTile, Screen, TileGrid } from '../../components';
import { DosesTileNote } from '../../doses/cards';
import { t } from '../../i18n';
import { MealsTileNote } from '../../meals/cards';
import { navigate } from '../../navigation/navigate';
import { WatchWarning } from '../../watch/cards';
import { Apart } from './Apart';

export const CareHome = (): ReactElement => (
  <Screen title={t('shell.tabs.today')} action={{ label: t('shell.menu.title'), onPress: () => navigate('More') }}>
    <Apart>
      <OpenAlertsCard />
      <WatchWarning />
      <BriefingLink />
    </Apart>
    <TileGrid>
      <Apart>
        <CareTile icon="pill" color="doses" label={t('shell.tabs.meds')} onPress={() => navigate('Medications')}>
          <DosesTileNote />
        </CareTile>
        <CareTile icon="food-apple" color="meals" label={t('shell.tabs.meals')} onPress={() => navigate('Meals')}>
          <MealsTileNote />
        </CareTile>
        <SosButton tile />
        <CareTile
          icon="account-group"
          color="accent"
          label={t('shell.tabs.team')}
          onPress={() => navigate('CareTeam')}
        />
      </Apart>
    </TileGrid>
  </Screen>
);
