import { doubledDoses, dosesToday, isOpen, refillsDue, tally, type Dose } from '@hct/domain/doses';
import { partition } from 'lodash-es';
import type { ReactElement } from 'react';
import { Button, Column, Ring, Row, Section, Text } from '../components';
import type { ColorName } from '../constants/theme';
import { t } from '../i18n';
import { formatTime } from '../i18n/format';
import { navigate } from '../navigation/navigate';
import { useChart, type Chart } from './chart';
import { ClockNote } from './ClockNote';
import { DoseList } from './DoseList';
import { DoubleDoses } from './DoubleDoses';
import { OpenDoses } from './OpenDoses';
import { amountText } from './words';

type Props = { ownerId?: string };

function headlineOf(chart: Chart, doses: Dose[]): { text: string; color: ColorName } {
  const having = (status: Dose['status']): Dose[] => doses.filter((dose) => dose.status === status);
  const [due, missed, [next]] = [having('due').length, having('missed').length, having('upcoming')];
  if (due > 0) return { text: t('doses.card.due', { count: due }), color: 'middling' };
  if (missed > 0) return { text: t('doses.missedCount', { count: missed }), color: 'poor' };
  if (next)
    return { text: t('doses.card.next', { time: formatTime(chart.zone, next.scheduledAt) }), color: 'secondary' };
  return { text: t(doses.length > 0 ? 'doses.card.done' : 'doses.card.nothingToday'), color: 'secondary' };
}

/** What needs doing now, on the Dashboard and a member's view of a profile. The whole day is one tap away. */
export const DosesCard = ({ ownerId }: Props): ReactElement | null => {
  const chart = useChart(ownerId);
  if (!chart) return null;
  const { medicines, now, isOwn } = chart;
  const title = t('doses.card.title');
  if (medicines.length === 0)
    return (
      <Section title={title} testID="doses-card">
        {isOwn ? (
          <Row
            icon="pill"
            iconColor="doses"
            title={t('doses.add')}
            subtitle={t('doses.empty.own')}
            onPress={() => navigate('MedicineForm')}
          />
        ) : (
          <Text color="secondary">{t('doses.empty.member', { name: chart.name })}</Text>
        )}
      </Section>
    );

  const doses = dosesToday(medicines, now);
  const [open, rest] = partition(doses, (dose) => isOpen(dose, now));
  const nextAt = rest.find(({ status }) => status === 'upcoming')?.scheduledAt;
  const shown = rest.filter(
    ({ status, scheduledAt }) => status === 'missed' || (open.length === 0 && scheduledAt === nextAt),
  );
  const seeAll = (): void =>
    isOwn ? navigate('Medications') : navigate('TeamMedications', { ownerId: chart.ownerId });
  const counts = tally(doses);
  return (
    <Section
      title={title}
      testID="doses-card"
      hint={counts.planned > 0 ? t('doses.tally', counts) : t('doses.empty.day')}
      action={
        <Button tone="plain" label={t('doses.card.open')} aria-label={t('doses.card.openNamed')} onPress={seeAll} />
      }
    >
      <ClockNote chart={chart} />
      <DoubleDoses chart={chart} />
      {open.length > 0 && <OpenDoses chart={chart} doses={open} />}
      {shown.length > 0 && <DoseList chart={chart} doses={shown} />}
      {refillsDue(medicines, now).map(({ medicine: { id, name, unit }, left }) => (
        <Row
          key={id}
          icon="package-variant"
          iconColor="middling"
          title={t('doses.supply.lowNamed', { name })}
          subtitle={t('doses.supply.left', { amount: amountText(unit, left) })}
          onPress={() => navigate('MedicineDetail', { id, ownerId: chart.ownerId })}
        />
      ))}
    </Section>
  );
};

/** One of the Dashboard's row of three rings. */
export const DosesRing = ({ ownerId }: Props): ReactElement | null => {
  const chart = useChart(ownerId);
  if (!chart) return null;
  const counts = tally(dosesToday(chart.medicines, chart.now));
  return (
    <Column center gap="xs">
      <Ring color="doses" progress={counts.taken / counts.planned} label={t('doses.tally', counts)}>
        <Text bold>{counts.planned > 0 ? t('doses.share', counts) : '–'}</Text>
      </Ring>
      <Text variant="secondary">{t('doses.card.ring')}</Text>
    </Column>
  );
};

/** The line in care mode's Meds tile. */
export const DosesTileNote = (): ReactElement | null => {
  const chart = useChart();
  if (!chart || chart.medicines.length === 0) return null;
  const { text, color } =
    doubledDoses(chart.medicines, chart.now).length > 0
      ? ({ text: t('doses.card.question'), color: 'danger' } as const)
      : headlineOf(chart, dosesToday(chart.medicines, chart.now));
  return (
    <Text center bold color={color}>
      {text}
    </Text>
  );
};
