import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { confirm } from '../components/confirm';
import { t } from '../i18n';

/** Asks before a changed form is left. Leaving from inside the submit handler, or after `reset()`, is free. */
export function useDiscardGuard<Values extends FieldValues, Output>({
  control,
}: UseFormReturn<Values, unknown, Output>): void {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });

  usePreventRemove(isDirty, async ({ data }) => {
    // A handler may leave before React has rendered the form's newest state.
    const newest = control._formState;
    const mayLeave =
      newest.isSubmitting ||
      !newest.isDirty ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
}
