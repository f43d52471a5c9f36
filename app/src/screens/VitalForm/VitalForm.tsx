import { manualTypeSchema, typedReadingSchema, UNIT_OF, UNIT_CHOICES } from '@hct/domain/samples';
import { clockTimeOf, localDateOf } from '@hct/domain/time';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useUnits } from '../../briefing/useDays';
import { Button, ChoiceField, DateField, NumberField, Screen, TimeField, toast } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { goBack } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/types';
import { addRecord, useNow, usePerson } from '../../sync';

const asOptions = (units: readonly string[]): { value: string; label: string }[] =>
  units.map((unit) => ({ value: unit, label: unit }));

export const VitalForm = ({ route }: ScreenProps<'VitalForm'>): ReactElement => {
  const [{ zone }, now, units] = [usePerson(), useNow(), useUnits()];
  const today = localDateOf(zone, now);
  const form = useForm({
    resolver: zodResolver(typedReadingSchema(zone, now)),
    defaultValues: {
      type: manualTypeSchema.catch('bp').parse(route.params?.type),
      ...units,
      date: today,
      time: clockTimeOf(zone, now),
    },
  });
  useDiscardGuard(form);
  const { control } = form;
  const { type = 'bp', weightUnit = units.weightUnit, glucoseUnit = units.glucoseUnit } = useWatch({ control });
  const unit = type === 'weight' ? weightUnit : type === 'glucose' ? glucoseUnit : UNIT_OF[type];
  const labelOf = (name: string): string => t('samples.form.value', { name, unit });

  const save = form.handleSubmit(async (reading) => {
    await addRecord('manualReading', reading);
    toast(t('common.saved'), { tone: 'good' });
    goBack();
  });

  return (
    <Screen title={t('samples.add')} footer={<Button label={t('common.save')} onPress={save} />}>
      <ChoiceField
        control={control}
        name="type"
        label={t('samples.form.type')}
        options={manualTypeSchema.options.map((value) => ({ value, label: t(`samples.names.${value}`) }))}
      />
      {type === 'weight' && (
        <ChoiceField
          control={control}
          name="weightUnit"
          label={t('samples.form.unit')}
          options={asOptions(UNIT_CHOICES.weight)}
        />
      )}
      {type === 'glucose' && (
        <ChoiceField
          control={control}
          name="glucoseUnit"
          label={t('samples.form.unit')}
          options={asOptions(UNIT_CHOICES.glucose)}
        />
      )}
      <NumberField
        control={control}
        name="value"
        label={labelOf(t(type === 'bp' ? 'samples.form.systolic' : `samples.names.${type}`))}
      />
      {type === 'bp' && <NumberField control={control} name="value2" label={labelOf(t('samples.form.diastolic'))} />}
      <DateField control={control} name="date" label={t('samples.form.date')} latest={today} />
      <TimeField control={control} name="time" label={t('samples.form.time')} />
    </Screen>
  );
};
