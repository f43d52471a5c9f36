import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type Control, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { Button, Notice } from '../components';
import { describeError, translateKey } from '../i18n';
import { refusalOf } from './requests';

type ServerForm<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  submit: () => Promise<void>;
  /** The submit button, under whatever went wrong that belongs to no field. */
  footer: (label: string) => ReactElement;
};

/** A form that the server has the last word on. Its complaints appear beside their fields. */
export function useServerForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
  send: (values: Output) => Promise<unknown>,
): ServerForm<Values, Output> {
  const { control, handleSubmit, setError, formState } = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { errors, isSubmitting } = formState;

  const sendValues = handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      const fields = refusalOf(error)?.fields;
      if (!fields) return setError('root', { message: describeError(error) });
      for (const [name, message] of Object.entries(fields)) {
        if (name in defaultValues) setError(name as Path<Values>, { message }, { shouldFocus: true });
        else setError('root', { message: translateKey(message) });
      }
    }
  });
  const submit = async (): Promise<void> => (isSubmitting ? undefined : sendValues());

  const footer = (label: string): ReactElement => (
    <>
      {!!errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
      <Button label={label} busy={isSubmitting} onPress={submit} />
    </>
  );
  return { control, submit, footer };
}
