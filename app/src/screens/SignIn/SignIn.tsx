import { signInForm } from '@hct/domain/accounts';
import type { ReactElement } from 'react';
import { EmailField, PasswordField } from '../../auth/fields';
import { enter } from '../../auth/requests';
import { useServerForm } from '../../auth/useServerForm';
import { Button, Screen } from '../../components';
import { t } from '../../i18n';
import { navigate } from '../../navigation/navigate';

export const SignIn = (): ReactElement => {
  const { control, submit, footer } = useServerForm(signInForm, { email: '', password: '' }, (values) =>
    enter('/auth/login', values),
  );
  return (
    <Screen title={t('accounts.signIn.title')} footer={footer(t('accounts.signIn.title'))}>
      <EmailField control={control} name="email" onSubmitEditing={submit} />
      <PasswordField control={control} name="password" onSubmitEditing={submit} />
      <Button tone="plain" label={t('accounts.signIn.forgot')} onPress={() => navigate('ResetPassword')} />
    </Screen>
  );
};
