import { pauseSchema, type Medicine } from '@hct/domain/doses';
import type { LocalDate } from '@hct/domain/time';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, DateField, Sheet, Text } from '../components';
import { t } from '../i18n';
import { changeRegimen, type Chart } from './chart';

type Props = { chart: Chart; title: string; medicines: readonly Medicine[]; onClose: () => void };

export const PauseSheet = ({ chart, title, medicines, onClose }: Props): ReactElement => {
  const { today } = chart;
  const schema = z
    .custom<{ from: LocalDate; to?: LocalDate }>()
    .transform(({ from, to }) => ({ from, to: to ?? null }))
    .pipe(pauseSchema)
    .refine(({ from }) => from >= today, { path: ['from'], message: 'doses.errors.past' });
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { from: today } });
  const save = handleSubmit(async (pause) => {
    await Promise.all(medicines.map((medicine) => changeRegimen(medicine, { pause })));
    onClose();
  });
  return (
    <Sheet visible title={title} onClose={onClose}>
      <Text color="secondary">{t('doses.detail.pauseHint')}</Text>
      <DateField control={control} name="from" label={t('doses.detail.pauseFrom')} earliest={today} />
      <DateField control={control} name="to" label={t('doses.detail.pauseTo')} earliest={today} optional />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
};
