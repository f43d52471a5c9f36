import type { ReactElement, ReactNode } from 'react';
import { Button, Text, toast } from '../components';
import { t } from '../i18n';

type Props = { address: string; resend: () => Promise<unknown>; children: ReactNode };

/** Says where a code went, around the fields that take it. */
export const CodeSent = ({ address, resend, children }: Props): ReactElement => (
  <>
    <Text color="secondary">{t('accounts.code.sentTo', { address })}</Text>
    {children}
    <Button
      tone="plain"
      label={t('accounts.code.resend')}
      onPress={() => resend().then(() => toast(t('accounts.code.resent')))}
    />
  </>
);
