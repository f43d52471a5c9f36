import { codeForm, emailSchema, phoneSchema } from '@hct/domain/accounts';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { CodeSent } from '../../auth/CodeSent';
import { confirmIdentity } from '../../auth/confirmIdentity';
import { CodeField, EmailField, PhoneField } from '../../auth/fields';
import { post } from '../../auth/requests';
import { useAccount } from '../../auth/session';
import { useServerForm } from '../../auth/useServerForm';
import { Screen, Text, toast } from '../../components';
import { t } from '../../i18n';
import { goBack } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/types';
import { syncNow } from '../../sync';

const KINDS = {
  email: { schema: z.object({ contact: emailSchema }), Field: EmailField },
  phone: { schema: z.object({ contact: phoneSchema }), Field: PhoneField },
};

type CodeStepProps = { title: string; contact: string; resend: () => Promise<unknown>; back: () => void };

const CodeStep = ({ title, contact, resend, back }: CodeStepProps): ReactElement => {
  const { control, submit, footer } = useServerForm(codeForm, { code: '' }, async ({ code }) => {
    await post('/account/addresses/verify', { contact, code });
    await syncNow();
    toast(t('accounts.verify.done'));
    goBack();
  });
  return (
    <Screen title={title} back={back} footer={footer(t('accounts.verify.confirm'))}>
      <CodeSent address={contact} resend={resend}>
        <CodeField control={control} name="code" onSubmitEditing={submit} />
      </CodeSent>
    </Screen>
  );
};

export const VerifyAddress = ({ route }: ScreenProps<'VerifyAddress'>): ReactElement => {
  const kind = route.params?.kind === 'phone' ? 'phone' : 'email';
  const { schema, Field } = KINDS[kind];
  const account = useAccount();
  const [sentTo, setSentTo] = useState<string>();
  const title = t(account[`${kind}Verified`] ? `accounts.verify.${kind}Change` : `accounts.verify.${kind}Title`);

  const send = async (contact: string): Promise<void> => {
    if (contact !== account.email && !(await confirmIdentity())) return;
    await post('/account/addresses/start', { contact });
    setSentTo(contact);
  };
  const typed = { contact: account[kind] ?? '' };
  const { control, submit, footer } = useServerForm(schema, typed, ({ contact }) => send(contact));

  if (sentTo) {
    return <CodeStep title={title} contact={sentTo} resend={() => send(sentTo)} back={() => setSentTo(undefined)} />;
  }
  return (
    <Screen title={title} footer={footer(t('accounts.code.send'))}>
      <Text color="secondary">{t(`accounts.verify.${kind}Why`)}</Text>
      <Field control={control} name="contact" onSubmitEditing={submit} />
    </Screen>
  );
};
