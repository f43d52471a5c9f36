import { latestReading, manualTypeSchema, type ManualReading } from '@hct/domain/samples';
import { addDays, datesBetween, localDateOf } from '@hct/domain/time';
import { findLast, orderBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { describeOrigin, formatReading, MEASURES } from '../../briefing/measures';
import { NightChart } from '../../briefing/NightChart';
import { useDays, useUnits } from '../../briefing/useDays';
import { Card, Chips, confirm, IconButton, Row, RowGroup, Screen, Section, Text } from '../../components';
import { t } from '../../i18n';
import { formatDateTime, formatDay } from '../../i18n/format';
import { navigate } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/types';
import { removeRecord, useNow, usePerson, useRecords } from '../../sync';
import { DailyChart } from './DailyChart';

const PERIODS = [7, 30, 90];

export const VitalDetail = ({ route }: ScreenProps<'VitalDetail'>): ReactElement => {
  const { ownerId } = route.params;
  // The type comes from the address, where anything can be typed.
  const type = Object.hasOwn(MEASURES, route.params.type) ? route.params.type : 'steps';
  const [days, units, now, { name, zone }] = [useDays(ownerId), useUnits(), useNow(), usePerson(ownerId)];
  const [period, setPeriod] = useState(30);
  const today = localDateOf(zone, now);
  const dates = datesBetween(addDays(today, 1 - period), today);
  const latest = type === 'steps' || type === 'sleepStage' ? undefined : latestReading(days, type);
  const slept = type === 'sleepStage' ? findLast(days, (day) => Boolean(day.sleep?.night)) : undefined;
  const typeable = ownerId ? undefined : manualTypeSchema.safeParse(type).data;
  const typed = useRecords('manualReading').filter(
    (reading) => reading.type === typeable && localDateOf(zone, reading.at) >= dates[0]!,
  );

  const renderTyped = (reading: ManualReading & { id: string; pending?: boolean }): ReactElement => {
    const [amount, when] = [formatReading(type, reading, units), formatDateTime(zone, reading.at, now)];
    const remove = async (): Promise<void> => {
      const question = {
        title: t('samples.form.removeTitle'),
        message: `${amount}, ${when}`,
        confirmLabel: t('common.delete'),
        destructive: true,
      };
      if (await confirm(question)) await removeRecord('manualReading', reading.id);
    };
    return (
      <Row
        key={reading.id}
        title={amount}
        subtitle={when}
        trailing={
          <IconButton icon="delete-outline" label={t('samples.form.removeLabel', { amount, when })} onPress={remove} />
        }
      >
        {reading.pending && <Text variant="secondary">{t('common.pending')}</Text>}
      </Row>
    );
  };

  return (
    <Screen
      title={t(`samples.names.${type}`)}
      subtitle={ownerId && name}
      add={typeable && { label: t('samples.add'), onPress: () => navigate('VitalForm', { type: typeable }) }}
    >
      {latest && (
        <Card>
          <Text variant="title">{formatReading(type, latest, units)}</Text>
          <Text variant="secondary">{describeOrigin(latest, now)}</Text>
        </Card>
      )}
      <Chips
        label={t('samples.period')}
        options={PERIODS.map((count) => ({ value: count, label: t('common.days', { count }) }))}
        value={period}
        onChange={setPeriod}
      />
      <DailyChart type={type} days={days} dates={dates} units={units} />
      {slept?.sleep?.night && (
        <Section title={slept.date === today ? t('samples.lastNight') : formatDay(slept.date, today)}>
          <NightChart night={slept.sleep.night} zone={zone} />
        </Section>
      )}
      {typed.length > 0 && (
        <Section title={t('samples.manual')}>
          <RowGroup>{orderBy(typed, 'at', 'desc').map(renderTyped)}</RowGroup>
        </Section>
      )}
    </Screen>
  );
};
