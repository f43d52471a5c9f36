import {
  get,
  useController,
  useWatch,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { translateKey, type TextKey } from '../../i18n';

export type FieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

type Field<Value> = Pick<ControllerRenderProps, 'onBlur' | 'ref'> & {
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  error: string | undefined;
};

/** For a rule that has no message of its own. */
function plainComplaint(value: unknown, rule: string): TextKey {
  if (value == null || value === '') return 'errors.required';
  return typeof value === 'string' && rule === 'too_big' ? 'errors.tooLong' : 'errors.invalid';
}

/** One field of a form, with its error in the reader's words. */
export function useField<Value, Values extends FieldValues, Output>({
  control,
  name,
}: FieldProps<Values, Output>): Field<Value> {
  const { field, fieldState } = useController({ control, name });
  // The controller's own value turns back into the default once a field is emptied.
  const { value } = useWatch({
    control,
    compute: (values: Values) => ({ value: get(values, name) as Value | undefined }),
  });
  const problem = fieldState.error?.root ?? fieldState.error;
  const key = Number.isNaN(value) ? 'errors.number' : problem?.message;
  return {
    value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    ref: field.ref,
    error: problem && translateKey(key, plainComplaint(value, String(problem.type))),
  };
}
