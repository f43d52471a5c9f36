import { codeForm, passwordForm } from '@hct/domain/accounts';
import { useState, type ReactElement } from 'react';
import { Button, Sheet, Text } from '../components';
import { t } from '../i18n';
import { CodeSent } from './CodeSent';
import { dismissIdentityQuestion, useIdentityQuestion, type IdentityQuestion } from './confirmIdentity';
import { CodeField, PasswordField } from './fields';
import { post } from './requests';
import { useServerForm } from './useServerForm';

type Prove = (proof: object) => Promise<void>;

const sendCode = (): Promise<unknown> => post('/auth/confirm/start');

const ByPassword = ({ prove }: { prove: Prove }): ReactElement => {
  const { control, submit, footer } = useServerForm(passwordForm, { password: '' }, prove);
  return (
    <>
      <PasswordField control={control} name="password" autoFocus onSubmitEditing={submit} />
      {footer(t('common.continue'))}
    </>
  );
};

const ByCode = ({ prove, address }: { prove: Prove; address: string }): ReactElement => {
  const { control, submit, footer } = useServerForm(codeForm, { code: '' }, prove);
  return (
    <CodeSent address={address} resend={sendCode}>
      <CodeField control={control} name="code" onSubmitEditing={submit} />
      {footer(t('common.continue'))}
    </CodeSent>
  );
};

const Proofs = ({ hasPassword, codeGoesTo, answer }: IdentityQuestion): ReactElement => {
  const [isCodeSent, setCodeSent] = useState(false);
  const prove: Prove = (proof) => post('/auth/confirm', proof).then(() => answer(true));

  if (isCodeSent && codeGoesTo) return <ByCode prove={prove} address={codeGoesTo} />;
  return (
    <>
      <Text color="secondary">{t('accounts.identity.why')}</Text>
      {hasPassword && <ByPassword prove={prove} />}
      {codeGoesTo && (
        <Button
          tone={hasPassword ? 'plain' : 'primary'}
          label={t('accounts.identity.byCode', { address: codeGoesTo })}
          onPress={() => sendCode().then(() => setCodeSent(true))}
        />
      )}
    </>
  );
};

export const IdentitySheet = (): ReactElement => {
  const { question } = useIdentityQuestion();
  return (
    <Sheet visible={Boolean(question)} title={t('accounts.identity.title')} onClose={dismissIdentityQuestion}>
      {question && <Proofs {...question} />}
    </Sheet>
  );
};
