import { MAX_TIMES_A_DAY, type MedicationFields, type MedicineDraft } from '@hct/domain/doses';
import { daysBetween, type ClockTime } from '@hct/domain/time';
import { range } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import {
  Button,
  ChoiceField,
  Column,
  DateField,
  FieldFrame,
  IconButton,
  Inline,
  MomentInput,
  MultiChoiceField,
  NumberField,
  useField,
} from '../../components';
import { weekdayName } from '../../doses/words';
import { t } from '../../i18n';

type Props = { form: UseFormReturn<MedicineDraft, unknown, MedicationFields> };

const FREQUENCIES = ['daily', 'weekdays', 'interval', 'asNeeded'] as const;

const TimeRows = ({ form: { control } }: Props): ReactElement => {
  const {
    value: times = [],
    onChange,
    error,
  } = useField<ClockTime[], MedicineDraft, MedicationFields>({ control, name: 'times' });
  const setTime = (index: number, time = ''): void => onChange(times.map((each, at) => (at === index ? time : each)));
  return (
    <FieldFrame error={error}>
      <Column>
        {times.map((time, index) => (
          <Inline key={index} style={styles.timeRow}>
            <Column grow>
              <MomentInput
                mode="time"
                label={t('doses.form.time', { number: index + 1 })}
                value={time || undefined}
                onChange={(next) => setTime(index, next)}
              />
            </Column>
            {times.length > 1 && (
              <IconButton
                icon="close"
                label={t('doses.form.removeTime', { number: index + 1 })}
                onPress={() => onChange(times.filter((_, at) => at !== index))}
              />
            )}
          </Inline>
        ))}
        {times.length < MAX_TIMES_A_DAY && (
          <Button
            tone="secondary"
            icon="plus"
            label={t('doses.form.addTime')}
            onPress={() => onChange([...times, ''])}
          />
        )}
      </Column>
    </FieldFrame>
  );
};

export const ScheduleFields = ({ form }: Props): ReactElement => {
  const { control } = form;
  const { type, startDate, endDate } = useWatch({
    control,
    compute: ({ frequency, ...dates }: MedicineDraft) => ({ type: frequency.type, ...dates }),
  });
  const days = startDate && endDate ? daysBetween(startDate, endDate) + 1 : 0;
  return (
    <>
      <ChoiceField
        control={control}
        name="frequency.type"
        label={t('doses.form.frequency')}
        options={FREQUENCIES.map((value) => ({ value, label: t(`doses.frequency.${value}`) }))}
      />
      {type === 'weekdays' && (
        <MultiChoiceField
          control={control}
          name="frequency.weekdays"
          label={t('doses.form.weekdays')}
          options={range(1, 8).map((value) => ({
            value,
            label: weekdayName(value, 'weekday'),
            spokenLabel: weekdayName(value, 'weekdayLong'),
          }))}
        />
      )}
      {type === 'interval' && (
        <NumberField
          whole
          control={control}
          name="frequency.days"
          label={t('doses.form.interval')}
          hint={t('doses.form.intervalHint')}
        />
      )}
      {type && type !== 'asNeeded' && (
        <>
          <TimeRows form={form} />
          <NumberField whole control={control} name="earlyWindowMin" label={t('doses.form.window')} />
        </>
      )}
      <DateField control={control} name="startDate" label={t('doses.form.startDate')} />
      <DateField
        optional
        control={control}
        name="endDate"
        label={t('doses.form.endDate')}
        hint={days > 1 ? t('doses.form.courseLength', { count: days }) : undefined}
      />
    </>
  );
};

const styles = StyleSheet.create({
  timeRow: { alignItems: 'flex-end' },
});
