import { codeForm, newcomerForm, phoneForm } from '@hct/domain/accounts';
import { useState, type ReactElement } from 'react';
import { Affirmation } from '../../auth/Affirmation';
import { CodeSent } from '../../auth/CodeSent';
import { CodeField, NameField, PhoneField } from '../../auth/fields';
import { enter, refusalOf, sendPhoneCode } from '../../auth/requests';
import { useServerForm } from '../../auth/useServerForm';
import { Screen, Text } from '../../components';
import { t } from '../../i18n';

type StepProps = { phone: string; back: () => void };

const NewcomerStep = ({ phone, code, back }: StepProps & { code: string }): ReactElement => {
  const { control, footer } = useServerForm(newcomerForm, { name: '', adult: false }, (newcomer) =>
    enter('/auth/phone/verify', { phone, code, ...newcomer }),
  );
  return (
    <Screen title={t('accounts.signUp.title')} back={back} footer={footer(t('accounts.signUp.title'))}>
      <Text color="secondary">{t('accounts.byPhone.newcomer')}</Text>
      <NameField control={control} name="name" autoFocus />
      <Affirmation control={control} name="adult" />
    </Screen>
  );
};

const CodeStep = ({ phone, back }: StepProps): ReactElement => {
  const [newcomersCode, setNewcomersCode] = useState<string>();
  const { control, submit, footer } = useServerForm(codeForm, { code: '' }, ({ code }) =>
    enter('/auth/phone/verify', { phone, code }).catch((error) => {
      if (refusalOf(error)?.code !== 'noAccount') throw error;
      setNewcomersCode(code);
    }),
  );

  if (newcomersCode)
    return <NewcomerStep phone={phone} code={newcomersCode} back={() => setNewcomersCode(undefined)} />;
  return (
    <Screen title={t('accounts.byPhone.title')} back={back} footer={footer(t('common.continue'))}>
      <CodeSent address={phone} resend={() => sendPhoneCode(phone)}>
        <CodeField control={control} name="code" onSubmitEditing={submit} />
      </CodeSent>
    </Screen>
  );
};

export const PhoneSignIn = (): ReactElement => {
  const [sentTo, setSentTo] = useState<string>();
  const { control, submit, footer } = useServerForm(phoneForm, { phone: '' }, ({ phone }) =>
    sendPhoneCode(phone).then(() => setSentTo(phone)),
  );

  if (sentTo) return <CodeStep phone={sentTo} back={() => setSentTo(undefined)} />;
  return (
    <Screen title={t('accounts.byPhone.title')} footer={footer(t('accounts.code.send'))}>
      <PhoneField control={control} name="phone" onSubmitEditing={submit} />
    </Screen>
  );
};
