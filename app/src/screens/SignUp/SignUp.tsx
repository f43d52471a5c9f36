import { codeForm, signUpForm } from '@hct/domain/accounts';
import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { Affirmation } from '../../auth/Affirmation';
import { CodeSent } from '../../auth/CodeSent';
import { CodeField, EmailField, NameField, PasswordField } from '../../auth/fields';
import { enter, refusalOf, sendEmailCode } from '../../auth/requests';
import { useServerForm } from '../../auth/useServerForm';
import { choose, Screen } from '../../components';
import { t } from '../../i18n';
import { replace } from '../../navigation/navigate';

type Details = z.output<typeof signUpForm>;

/** For someone whose address another person has typed, by mistake or not. */
const Claim = ({ details, back }: { details: Details; back: () => void }): ReactElement => {
  const { control, submit, footer } = useServerForm(codeForm, { code: '' }, ({ code }) =>
    enter('/auth/signup', { ...details, code }),
  );
  return (
    <Screen title={t('accounts.verify.emailTitle')} back={back} footer={footer(t('accounts.signUp.title'))}>
      <CodeSent address={details.email} resend={() => sendEmailCode(details.email)}>
        <CodeField control={control} name="code" onSubmitEditing={submit} />
      </CodeSent>
    </Screen>
  );
};

export const SignUp = (): ReactElement => {
  const [claim, setClaim] = useState<Details>();

  const offerWaysIn = async (details: Details): Promise<void> => {
    const way = await choose({
      title: t('accounts.signUp.taken'),
      answers: [
        { value: 'SignIn', label: t('accounts.signIn.title') },
        { value: 'ResetPassword', label: t('accounts.reset.title') },
        { value: 'claim', label: t('accounts.signUp.claim') },
      ],
    });
    if (way === 'claim') await sendEmailCode(details.email).then(() => setClaim(details));
    else if (way) replace(way);
  };

  const blank = { name: '', email: '', password: '', adult: false };
  const { control, submit, footer } = useServerForm(signUpForm, blank, (details) =>
    enter('/auth/signup', details).catch((error) => {
      if (refusalOf(error)?.code !== 'addressTaken') throw error;
      return offerWaysIn(details);
    }),
  );

  if (claim) return <Claim details={claim} back={() => setClaim(undefined)} />;
  return (
    <Screen title={t('accounts.signUp.title')} footer={footer(t('accounts.signUp.title'))}>
      <NameField control={control} name="name" />
      <EmailField control={control} name="email" />
      <PasswordField control={control} name="password" isNew onSubmitEditing={submit} />
      <Affirmation control={control} name="adult" />
    </Screen>
  );
};
