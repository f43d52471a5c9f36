import { newcomerForm, newPasswordForm } from '@hct/domain/accounts';
import type { ReactElement } from 'react';
import { Notice, toast } from '../components';
import { t } from '../i18n';
import { request, syncNow } from '../sync';
import { confirmIdentity } from './confirmIdentity';
import { NameField, PasswordField } from './fields';
import { post } from './requests';
import { useServerForm } from './useServerForm';

const nameForm = newcomerForm.pick({ name: true });

export const NameForm = ({ name, onSaved }: { name: string; onSaved: () => void }): ReactElement => {
  const { control, submit, footer } = useServerForm(nameForm, { name }, async (values) => {
    await request('PATCH', '/account', values);
    await syncNow();
    onSaved();
  });
  return (
    <>
      <NameField control={control} name="name" autoFocus onSubmitEditing={submit} />
      {footer(t('common.save'))}
    </>
  );
};

export const PasswordForm = ({ onSaved }: { onSaved: () => void }): ReactElement => {
  const { control, submit, footer } = useServerForm(newPasswordForm, { password: '' }, async (values) => {
    if (!(await confirmIdentity())) return;
    await post('/account/password', values);
    toast(t('accounts.settings.passwordChanged'));
    onSaved();
  });
  return (
    <>
      <PasswordField
        control={control}
        name="password"
        label={t('accounts.newPassword')}
        isNew
        onSubmitEditing={submit}
      />
      <Notice message={t('accounts.reset.effect')} />
      {footer(t('common.save'))}
    </>
  );
};
