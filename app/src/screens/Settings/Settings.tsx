import type { ReactElement } from 'react';
import { AccountSettings } from '../../auth/AccountSettings';
import { Chips, FieldFrame, Notice, Screen, Section, Text } from '../../components';
import { t } from '../../i18n';
import { MenuSection } from '../../navigation/Menu';
import { savePreferences, usePreferences } from '../../sync';
import { NotificationStatus } from './NotificationStatus';

const MODES = ['wellness', 'care'] as const;

type UnitProps<Unit> = { label: string; units: readonly Unit[]; value: Unit; onChange: (unit: Unit) => void };

const UnitChoice = <Unit extends string>({ units, ...chips }: UnitProps<Unit>): ReactElement => (
  <FieldFrame label={chips.label}>
    <Chips {...chips} options={units.map((unit) => ({ value: unit, label: unit }))} />
  </FieldFrame>
);

export const Settings = (): ReactElement => {
  const { mode = 'wellness', weightUnit = 'kg', glucoseUnit = 'mg/dL' } = usePreferences();
  return (
    <Screen title={t('shell.settings.title')}>
      <Section title={t('shell.settings.mode')}>
        <Chips
          label={t('shell.settings.mode')}
          options={MODES.map((value) => ({ value, label: t(`shell.modes.${value}.name`) }))}
          value={mode}
          onChange={(chosen) => savePreferences({ mode: chosen })}
        />
        <Text variant="secondary">{t(`shell.modes.${mode}.about`)}</Text>
      </Section>
      <Section title={t('shell.settings.units')}>
        <UnitChoice
          label={t('shell.settings.weight')}
          units={['kg', 'lb'] as const}
          value={weightUnit}
          onChange={(unit) => savePreferences({ weightUnit: unit })}
        />
        <UnitChoice
          label={t('shell.settings.glucose')}
          units={['mg/dL', 'mmol/L'] as const}
          value={glucoseUnit}
          onChange={(unit) => savePreferences({ glucoseUnit: unit })}
        />
      </Section>
      <NotificationStatus />
      <MenuSection group="app" />
      <AccountSettings />
      <Notice tone="neutral" title={t('shell.settings.disclaimerTitle')} message={t('shell.settings.disclaimer')} />
    </Screen>
  );
};
