import {
  blankDraft,
  draftOf,
  draftSchema,
  readBack,
  regimenChanges,
  regimenFrom,
  unitSchema,
  type MedicationFields,
  type Medicine,
  type MedicineDraft,
} from '@hct/domain/doses';
import type { LocalDate } from '@hct/domain/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { isEmpty, pick, pickBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import {
  Button,
  ChoiceField,
  MomentInput,
  Notice,
  NumberField,
  Screen,
  Section,
  TextField,
  toast,
} from '../../components';
import { askToNotify } from '../../device/notifications';
import { addMedicine, changeRegimen, correctMedicine, useChart, type Chart } from '../../doses/chart';
import { NoAccess } from '../../doses/NoAccess';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { goBack } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/types';
import { now } from '../../sync';
import { NameField } from './NameField';
import { ScheduleFields } from './ScheduleFields';

type Context = { chart: Chart; editing?: Medicine };
type ReadBackProps = Context & { control: Control<MedicineDraft, unknown, MedicationFields>; from: LocalDate | null };

const ReadBack = ({ control, chart: { zone, now }, editing, from }: ReadBackProps): ReactElement | null => {
  const draft = useWatch({ control, compute: (values: MedicineDraft) => values });
  const dates = readBack(draft, { zone, now, editing, from });
  if (!dates) return null;
  const message = dates.map((date) => formatDate(date, 'long')).join('\n') || t('doses.form.noDoses');
  return <Notice testID="read-back" icon="calendar-check-outline" title={t('doses.form.readBack')} message={message} />;
};

async function saveEdit(medicine: Medicine, fields: MedicationFields, from: LocalDate | null): Promise<void> {
  const set = regimenChanges(regimenFrom(medicine, from, now()), fields);
  const corrections = pickBy(
    pick(fields, 'name', 'labelId', 'refillAt'),
    (value, name) => value !== medicine[name as keyof Medicine],
  );
  if (!isEmpty(set)) await changeRegimen(medicine, set, from);
  if (!isEmpty(corrections)) await correctMedicine(medicine, corrections);
}

const Form = ({ chart, editing }: Context): ReactElement => {
  const [chosenFrom, setFrom] = useState<LocalDate>();
  const from = chosenFrom && chosenFrom > chart.today ? chosenFrom : null;
  // Fields that were not touched follow the saved regimen, so an edit never undoes another that it had not seen.
  const values = editing && draftOf(editing, regimenFrom(editing, from, chart.now));
  const form = useForm({
    resolver: zodResolver(draftSchema(chart.now)),
    defaultValues: values ?? blankDraft(chart.today),
    values,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { control } = form;
  useDiscardGuard(form);

  const submit = form.handleSubmit(
    async (fields) => {
      if (editing) await saveEdit(editing, fields, from);
      else if (!(await addMedicine(fields))) return;
      goBack();
      if (!editing && fields.times.length > 0) void askToNotify(t('doses.reminder.why'));
    },
    () => toast(t('doses.form.fix'), { tone: 'danger' }),
  );

  return (
    <Screen
      title={t(editing ? 'doses.form.editTitle' : 'doses.form.addTitle')}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <NameField form={form} chart={chart} editing={editing} />
      {editing && (
        <MomentInput
          mode="date"
          optional
          label={t('doses.form.from')}
          hint={t('doses.form.fromHint')}
          earliest={chart.today}
          value={chosenFrom}
          onChange={setFrom}
        />
      )}
      <TextField
        control={control}
        name="dose"
        label={t('doses.form.dose')}
        hint={t('doses.form.doseHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {!editing && (
        <ChoiceField
          control={control}
          name="unit"
          label={t('doses.form.unit')}
          options={unitSchema.options.map((value) => ({ value, label: t(`doses.units.${value}`) }))}
        />
      )}
      <NumberField
        control={control}
        name="quantity"
        label={t('doses.form.quantity')}
        hint={t('doses.form.quantityHint')}
      />
      <TextField
        control={control}
        name="instructions"
        label={t('doses.form.instructions')}
        hint={t('doses.form.instructionsHint')}
      />
      <Section title={t('doses.form.when')} />
      <ScheduleFields form={form} />
      <ReadBack control={control} chart={chart} editing={editing} from={from} />
      <Section title={t('doses.supply.title')} />
      {!editing && <NumberField control={control} name="supply" label={t('doses.form.supply')} />}
      <NumberField control={control} name="refillAt" label={t('doses.form.refillAt')} />
    </Screen>
  );
};

export const MedicineForm = ({ route }: ScreenProps<'MedicineForm'>): ReactElement => {
  const chart = useChart();
  const id = route.params?.id;
  const editing = chart?.medicines.find((medicine) => medicine.id === id);
  return chart && (editing || !id) ? <Form chart={chart} editing={editing} /> : <NoAccess isGone />;
};
