import { dosesOn, dosesToday, HISTORY_DAYS, isOpen, phaseAt, regimenAt, tally, type Dose } from '@hct/domain/doses';
import { addDays, type LocalDate } from '@hct/domain/time';
import { partition, uniqBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { Card, Column, Inline, Ring, Section, Text, WeekBar, type DayMarks } from '../../components';
import { AsNeededRow } from '../../doses/AsNeededRow';
import type { Chart } from '../../doses/chart';
import { DoseList } from '../../doses/DoseList';
import { OpenDoses } from '../../doses/OpenDoses';
import { ReminderNotice } from '../../doses/ReminderNotice';
import { STATUS_LOOKS } from '../../doses/words';
import { useLook } from '../../hooks/useLook';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';

function summaryOf(doses: Dose[]): string {
  const counts = tally(doses);
  const missed = doses.filter(({ status }) => status === 'missed').length;
  if (counts.planned === 0) return t('doses.empty.day');
  return [t('doses.tally', counts), missed > 0 && t('doses.missedCount', { count: missed })].filter(Boolean).join(', ');
}

const marksOf = (doses: Dose[]): DayMarks => ({
  dots: (doses.length > 4 ? uniqBy(doses, 'status') : doses).map(({ status }) => STATUS_LOOKS[status].color),
  label: summaryOf(doses),
});

export const DaySchedule = ({ chart }: { chart: Chart }): ReactElement => {
  const { medicines, now, today } = chart;
  const { isCare } = useLook();
  // Unset, it follows the day, so a screen left open overnight shows the morning's doses.
  const [chosen, setChosen] = useState<LocalDate>();
  const date = chosen ?? today;
  const ofDate = dosesOn(medicines, date, now);
  const [open, restOfToday] = partition(dosesToday(medicines, now), (dose) => isOpen(dose, now));
  const isToday = date === today;
  const rest = isToday ? restOfToday : ofDate;
  const asNeeded = medicines.filter(
    (medicine) => regimenAt(medicine, now).frequency.type === 'asNeeded' && phaseAt(medicine, now) === 'active',
  );
  const counts = tally(ofDate);

  const dueNow = open.length > 0 && (
    <Section title={t('doses.now')}>
      <OpenDoses chart={chart} doses={open} />
    </Section>
  );
  return (
    <>
      {isCare && dueNow}
      <WeekBar
        today={today}
        selected={date}
        earliest={addDays(today, -HISTORY_DAYS)}
        onSelect={(day) => setChosen(day === today ? undefined : day)}
        marksOf={(day) => marksOf(dosesOn(medicines, day, now))}
      />
      <Card>
        <Inline spread>
          <Column grow gap="xs">
            <Text variant="heading">{formatDay(date, today)}</Text>
            <Text color="secondary">{summaryOf(ofDate)}</Text>
          </Column>
          {counts.planned > 0 && (
            <Ring size={56} color="doses" progress={counts.taken / counts.planned} label={t('doses.tally', counts)}>
              <Text variant="secondary" bold color="text">
                {t('doses.share', counts)}
              </Text>
            </Ring>
          )}
        </Inline>
      </Card>
      {!isCare && isToday && dueNow}
      {rest.length > 0 &&
        (isToday && open.length > 0 ? (
          <Section title={t('doses.restOfDay')}>
            <DoseList chart={chart} doses={rest} />
          </Section>
        ) : (
          <DoseList chart={chart} doses={rest} />
        ))}
      {isToday && asNeeded.length > 0 && (
        <Section title={t('doses.asNeeded.title')}>
          {asNeeded.map((medicine) => (
            <AsNeededRow key={medicine.id} chart={chart} medicine={medicine} />
          ))}
        </Section>
      )}
      {chart.isOwn && <ReminderNotice />}
    </>
  );
};
