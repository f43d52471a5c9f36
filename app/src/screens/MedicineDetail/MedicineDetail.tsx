import { isOver, nextDates, pauseAhead, phaseAt, regimenAt, type Medicine } from '@hct/domain/doses';
import { useState, type ReactElement } from 'react';
import { Badge, Button, Card, confirm, Notice, Screen, Text } from '../../components';
import { AsNeededRow } from '../../doses/AsNeededRow';
import { cancelChange, changeRegimen, deleteMedicine, useChart, type Chart } from '../../doses/chart';
import { ClockNote } from '../../doses/ClockNote';
import { NoAccess } from '../../doses/NoAccess';
import { PauseSheet } from '../../doses/PauseSheet';
import { regimenText, scheduleText, servingText } from '../../doses/words';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { goBack, navigate } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/types';
import { History } from './History';
import { SupplyCard } from './SupplyCard';

type Props = { chart: Chart; medicine: Medicine };

const Regimen = ({ chart, medicine }: Props): ReactElement => {
  const { now, today, isOwn } = chart;
  const day = (date: string): string => formatDay(date, today);
  const regimen = regimenAt(medicine, now);
  const phase = phaseAt(medicine, now);
  const pause = isOver(phase) ? undefined : pauseAhead(medicine, now);
  const next = nextDates(medicine, now, 3);
  const resume = { label: t('doses.detail.resume'), onPress: () => changeRegimen(medicine, { pause: null }) };
  return (
    <>
      <Card>
        {phase !== 'active' && <Badge tone="info" label={t(`doses.phase.${phase}`)} />}
        <Text variant="heading">{servingText(medicine.unit, regimen)}</Text>
        <Text>{scheduleText(regimen)}</Text>
        {!!regimen.instructions && <Text>{regimen.instructions}</Text>}
        {!!regimen.endDate && (
          <Text color="secondary">
            {t('doses.detail.course', { from: day(regimen.startDate), to: day(regimen.endDate) })}
          </Text>
        )}
        {next.length > 0 && (
          <Text color="secondary">{t('doses.detail.next', { dates: next.map(day).join(', ') })}</Text>
        )}
      </Card>
      {pause && (
        <Notice
          icon="pause"
          message={
            pause.to
              ? t('doses.detail.pausedBetween', { from: day(pause.from), to: day(pause.to) })
              : t('doses.detail.pausedFrom', { from: day(pause.from) })
          }
          action={isOwn ? resume : undefined}
        />
      )}
      {medicine.versions
        .filter(({ since }) => since > now)
        .map(
          ({ id, from, regimen: later }) =>
            from && (
              <Notice
                key={id}
                icon="calendar-arrow-right"
                title={t('doses.detail.upcoming', { date: day(from) })}
                message={regimenText(medicine.unit, later)}
                action={isOwn ? { label: t('doses.detail.cancelChange'), onPress: () => cancelChange(id) } : undefined}
              />
            ),
        )}
      {regimen.frequency.type === 'asNeeded' && phase === 'active' && <AsNeededRow chart={chart} medicine={medicine} />}
    </>
  );
};

const OwnerActions = ({ chart, medicine }: Props): ReactElement => {
  const [isPausing, setPausing] = useState(false);
  const { name } = medicine;
  const phase = phaseAt(medicine, chart.now);

  const stop = async (): Promise<void> => {
    const question = { title: t('doses.detail.stopTitle', { name }), message: t('doses.detail.stopMessage') };
    if (await confirm({ ...question, confirmLabel: t('doses.detail.stop'), destructive: true }))
      await changeRegimen(medicine, { stopped: true });
  };
  const restart = async (): Promise<void> => {
    const message = regimenText(medicine.unit, regimenAt(medicine, chart.now));
    if (
      await confirm({
        title: t('doses.detail.restartTitle', { name }),
        message,
        confirmLabel: t('doses.detail.restart'),
      })
    )
      await changeRegimen(medicine, { stopped: false });
  };
  const remove = async (): Promise<void> => {
    const question = { title: t('doses.detail.deleteTitle', { name }), message: t('doses.detail.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    await deleteMedicine(medicine);
    goBack();
  };

  if (isOver(phase))
    return (
      <>
        {phase === 'stopped' && (
          <Button tone="secondary" icon="play" label={t('doses.detail.restart')} onPress={restart} />
        )}
        <Button tone="plainDanger" label={t('common.delete')} onPress={remove} />
      </>
    );
  return (
    <>
      {!pauseAhead(medicine, chart.now) && (
        <Button tone="secondary" icon="pause" label={t('doses.detail.pause')} onPress={() => setPausing(true)} />
      )}
      <Button tone="plainDanger" label={t('doses.detail.stop')} onPress={stop} />
      {isPausing && (
        <PauseSheet
          chart={chart}
          title={t('doses.detail.pause')}
          medicines={[medicine]}
          onClose={() => setPausing(false)}
        />
      )}
    </>
  );
};

export const MedicineDetail = ({ route: { params } }: ScreenProps<'MedicineDetail'>): ReactElement => {
  const chart = useChart(params.ownerId);
  const medicine = chart?.medicines.find(({ id }) => id === params.id);
  if (!chart || !medicine) return <NoAccess isGone={Boolean(chart)} />;
  const edit = { label: t('common.edit'), onPress: () => navigate('MedicineForm', { id: medicine.id }) };
  return (
    <Screen
      title={medicine.name}
      subtitle={chart.isOwn ? undefined : chart.name}
      action={chart.isOwn ? edit : undefined}
    >
      <ClockNote chart={chart} />
      <Regimen chart={chart} medicine={medicine} />
      <SupplyCard chart={chart} medicine={medicine} />
      {chart.isOwn && <OwnerActions chart={chart} medicine={medicine} />}
      <History chart={chart} medicine={medicine} />
    </Screen>
  );
};
