import { emailForm, resetForm } from '@hct/domain/accounts';
import { useState, type ReactElement } from 'react';
import { CodeSent } from '../../auth/CodeSent';
import { CodeField, EmailField, PasswordField } from '../../auth/fields';
import { enter, sendEmailCode } from '../../auth/requests';
import { useServerForm } from '../../auth/useServerForm';
import { Notice, Screen, Text } from '../../components';
import { t } from '../../i18n';

const NewPasswordStep = ({ email, back }: { email: string; back: () => void }): ReactElement => {
  const { control, submit, footer } = useServerForm(resetForm, { code: '', password: '' }, (values) =>
    enter('/auth/password/reset', { email, ...values }),
  );
  return (
    <Screen title={t('accounts.reset.title')} back={back} footer={footer(t('accounts.reset.save'))}>
      <CodeSent address={email} resend={() => sendEmailCode(email)}>
        <CodeField control={control} name="code" />
        <PasswordField
          control={control}
          name="password"
          label={t('accounts.newPassword')}
          isNew
          onSubmitEditing={submit}
        />
        <Notice message={t('accounts.reset.effect')} />
      </CodeSent>
    </Screen>
  );
};

export const ResetPassword = (): ReactElement => {
  const [sentTo, setSentTo] = useState<string>();
  const { control, submit, footer } = useServerForm(emailForm, { email: '' }, ({ email }) =>
    sendEmailCode(email).then(() => setSentTo(email)),
  );

  if (sentTo) return <NewPasswordStep email={sentTo} back={() => setSentTo(undefined)} />;
  return (
    <Screen title={t('accounts.reset.title')} footer={footer(t('accounts.code.send'))}>
      <Text color="secondary">{t('accounts.reset.intro')}</Text>
      <EmailField control={control} name="email" onSubmitEditing={submit} />
    </Screen>
  );
};
