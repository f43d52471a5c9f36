import { useState, type ReactElement } from 'react';
import { Button, EmptyState, Screen, TextTabs } from '../../components';
import { useChart } from '../../doses/chart';
import { ClockNote } from '../../doses/ClockNote';
import { DoubleDoses } from '../../doses/DoubleDoses';
import { NoAccess } from '../../doses/NoAccess';
import { useLook } from '../../hooks/useLook';
import { t } from '../../i18n';
import { navigate } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/types';
import { AllMedicines } from './AllMedicines';
import { DaySchedule } from './DaySchedule';

const TABS = ['schedule', 'all'] as const;

const MedicationsOf = ({ ownerId }: { ownerId?: string }): ReactElement => {
  const chart = useChart(ownerId);
  const { isCare } = useLook();
  const [tab, setTab] = useState<(typeof TABS)[number]>('schedule');
  if (!chart) return <NoAccess />;

  const { isOwn, name, medicines } = chart;
  const heading = { title: t('doses.title'), subtitle: isOwn ? undefined : name };
  const add = { label: t('doses.add'), onPress: () => navigate('MedicineForm') };
  if (medicines.length === 0)
    return (
      <Screen {...heading}>
        <ClockNote chart={chart} />
        <EmptyState
          icon="pill"
          title={t('doses.empty.title')}
          message={isOwn ? t('doses.empty.own') : t('doses.empty.member', { name })}
        >
          {isOwn && <Button icon="plus" {...add} />}
        </EmptyState>
      </Screen>
    );

  // With large text the floating button would cover the doses.
  const mayAdd = isOwn && (!isCare || tab === 'all');
  return (
    <Screen {...heading} add={mayAdd ? add : undefined}>
      <TextTabs
        options={TABS.map((value) => ({ value, label: t(`doses.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <ClockNote chart={chart} />
      <DoubleDoses chart={chart} />
      {tab === 'schedule' ? <DaySchedule chart={chart} /> : <AllMedicines chart={chart} />}
    </Screen>
  );
};

export const Medications = (): ReactElement => <MedicationsOf />;

export const TeamMedications = ({ route }: ScreenProps<'TeamMedications'>): ReactElement => (
  <MedicationsOf ownerId={route.params.ownerId} />
);
