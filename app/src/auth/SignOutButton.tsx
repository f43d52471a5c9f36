import type { ReactElement } from 'react';
import { Button, confirm } from '../components';
import { t } from '../i18n';
import { useSyncStatus } from '../sync';
import { endSession } from './session';

export const SignOutButton = ({ label = t('accounts.signOut.action') }: { label?: string }): ReactElement => {
  const { pendingCount } = useSyncStatus();
  const signOut = async (): Promise<void> => {
    const unsent = pendingCount > 0 ? ` ${t('accounts.signOut.unsent', { count: pendingCount })}` : '';
    const isSure = await confirm({
      title: t('accounts.signOut.ask'),
      message: t('accounts.signOut.effect') + unsent,
      confirmLabel: t('accounts.signOut.action'),
      destructive: true,
    });
    if (isSure) await endSession();
  };
  return <Button tone="plainDanger" label={label} onPress={signOut} />;
};
