import { isOver, phaseAt, type MedicationFields, type Medicine, type MedicineDraft } from '@hct/domain/doses';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Input, Notice, Row, RowGroup, useField } from '../../components';
import type { Chart } from '../../doses/chart';
import { t } from '../../i18n';
import { useDrugNames } from './useDrugNames';

type Props = { form: UseFormReturn<MedicineDraft, unknown, MedicationFields>; chart: Chart; editing?: Medicine };

const MOST_SUGGESTIONS = 5;

/** Suggests names while one is typed. Whatever is typed stands unless a suggestion is tapped. */
export const NameField = ({ form, chart, editing }: Props): ReactElement => {
  const {
    value = '',
    onChange,
    ...field
  } = useField<string, MedicineDraft, MedicationFields>({ control: form.control, name: 'name' });
  const [query, setQuery] = useState('');
  const suggestions = useDrugNames(query).slice(0, MOST_SUGGESTIONS);
  const setName = (name: string, labelId: string | null, nextQuery: string): void => {
    onChange(name);
    form.setValue('labelId', labelId, { shouldDirty: true });
    setQuery(nextQuery);
  };
  const twin = chart.medicines.find(
    (medicine) =>
      medicine.id !== editing?.id &&
      medicine.name.toLowerCase() === value.trim().toLowerCase() &&
      !isOver(phaseAt(medicine, chart.now)),
  );
  return (
    <>
      <Input
        {...field}
        label={t('doses.form.name')}
        hint={editing && t('doses.form.renameHint')}
        autoCorrect={false}
        value={value}
        onChangeText={(text) => setName(text, null, text)}
      />
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map(({ name, labelId = null }) => (
            <Row key={name} title={name} onPress={() => setName(name, labelId, '')} />
          ))}
        </RowGroup>
      )}
      {twin && !form.formState.isSubmitting && (
        <Notice tone="middling" message={t('doses.form.duplicate', { name: twin.name })} />
      )}
    </>
  );
};
