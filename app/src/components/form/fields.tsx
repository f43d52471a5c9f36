import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { readTypedNumber } from '../../utils/typedNumber';
import { Chips, MultiChips, type Option } from '../Chips';
import { Toggle } from '../Toggle';
import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { MomentInput } from './MomentInput';
import type { MomentInputProps } from './MomentInput.types';
import { useField, type FieldProps } from './useField';

type Labelled = { label: string; hint?: string };
type TypedProps = Omit<InputProps, 'value' | 'onChangeText' | 'error' | 'ref'>;
type MomentProps = Labelled & Pick<MomentInputProps, 'optional' | 'earliest' | 'latest'>;

export const TextField = <Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<Values, Output> & TypedProps): ReactElement => {
  const { value, onChange, ...field } = useField<string, Values, Output>({ control, name });
  return <Input {...field} {...input} value={value ?? ''} onChangeText={onChange} />;
};

/** Holds a number: `undefined` while empty, and `NaN`, which no schema accepts, while the text is not one. */
export const NumberField = <Values extends FieldValues, Output>({
  control,
  name,
  whole,
  ...input
}: FieldProps<Values, Output> & TypedProps & { whole?: boolean }): ReactElement => {
  const { value, onChange, ...field } = useField<number, Values, Output>({ control, name });
  const [typed, setTyped] = useState('');
  const text = Object.is(readTypedNumber(typed), value) ? typed : String(value ?? '');
  const type = (next: string): void => {
    setTyped(next);
    onChange(readTypedNumber(next));
  };
  return <Input inputMode={whole ? 'numeric' : 'decimal'} {...field} {...input} value={text} onChangeText={type} />;
};

export const SwitchField = <Values extends FieldValues, Output>({
  control,
  name,
  ...toggle
}: FieldProps<Values, Output> & Labelled): ReactElement => {
  const { value, onChange, error } = useField<boolean, Values, Output>({ control, name });
  return (
    <FieldFrame error={error}>
      <Toggle {...toggle} value={value ?? false} onChange={onChange} />
    </FieldFrame>
  );
};

export const ChoiceField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & Labelled & { options: readonly Option<string | number | boolean>[] }): ReactElement => {
  const { value, onChange, error } = useField<string | number | boolean, Values, Output>({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Chips label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
};

export const MultiChoiceField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & Labelled & { options: readonly Option<string | number>[] }): ReactElement => {
  const { value, onChange, error } = useField<(string | number)[], Values, Output>({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <MultiChips label={label} options={options} value={value ?? []} onChange={onChange} />
    </FieldFrame>
  );
};

export const DateField = <Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<Values, Output> & MomentProps): ReactElement => {
  const { value, onChange, error } = useField<string, Values, Output>({ control, name });
  return <MomentInput mode="date" {...input} value={value} onChange={onChange} error={error} />;
};

export const TimeField = <Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<Values, Output> & MomentProps): ReactElement => {
  const { value, onChange, error } = useField<string, Values, Output>({ control, name });
  return <MomentInput mode="time" {...input} value={value} onChange={onChange} error={error} />;
};
