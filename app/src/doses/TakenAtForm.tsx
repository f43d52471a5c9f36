import { quantitySchema } from '@hct/domain/doses';
import { clockTimeOf, clockTimeSchema, instantOf, localDateOf, localDateSchema, type Instant } from '@hct/domain/time';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, DateField, NumberField, TimeField } from '../components';
import { t } from '../i18n';
import { chartNow, type Chart } from './chart';

type Props = {
  chart: Chart;
  suggested: Instant;
  earliest: Instant;
  /** Asks how many, starting from this. */
  quantity?: number;
  onSave: (at: Instant, quantity: number) => Promise<void>;
};

/** Asks when a dose was taken, on the owner's clock. */
export const TakenAtForm = ({ chart, suggested, earliest, quantity, onSave }: Props): ReactElement => {
  const { zone } = chart;
  const defaults = { date: localDateOf(zone, suggested), time: clockTimeOf(zone, suggested) };
  const schema = z
    .object({ date: localDateSchema, time: clockTimeSchema, quantity: quantitySchema })
    .transform(({ date, time, ...rest }) => ({
      ...rest,
      // A clock time can repeat, and drops the seconds.
      at: date === defaults.date && time === defaults.time ? suggested : instantOf(zone, date, time),
    }))
    .refine(({ at }) => at <= chartNow(chart).now, { path: ['time'], message: 'doses.errors.future' })
    .refine(({ at }) => at >= earliest, { path: ['date'], message: 'doses.errors.tooEarly' });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...defaults, quantity: quantity ?? 1 },
  });
  return (
    <>
      {quantity !== undefined && <NumberField control={control} name="quantity" label={t('doses.asNeeded.quantity')} />}
      <DateField control={control} name="date" label={t('doses.sheet.day')} latest={chart.today} />
      <TimeField control={control} name="time" label={t('doses.sheet.time')} />
      <Button
        label={t('doses.sheet.saveEarlier')}
        onPress={handleSubmit((values) => onSave(values.at, values.quantity))}
      />
    </>
  );
};
