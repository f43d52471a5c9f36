import type { SignedInDevice } from '@hct/domain/accounts';
import { useQuery } from '@tanstack/react-query';
import { partition } from 'lodash-es';
import type { ReactElement } from 'react';
import { post } from '../../auth/requests';
import { Button, confirm, QueryView, Row, RowGroup, Screen, Text } from '../../components';
import { t } from '../../i18n';
import { formatAge } from '../../i18n/format';
import { request, useNow } from '../../sync';

const nameOf = ({ name }: SignedInDevice): string => name || t('accounts.devices.unnamed');

export const SignedInDevices = (): ReactElement => {
  const now = useNow();
  const query = useQuery({
    queryKey: ['signedInDevices'],
    queryFn: () => request<SignedInDevice[]>('GET', '/account/sessions'),
    staleTime: 0,
  });

  const signOut = async (title: string, path: string): Promise<void> => {
    const question = { title, message: t('accounts.devices.effect'), confirmLabel: t('accounts.signOut.action') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await post(`/account/sessions/${path}`);
    await query.refetch();
  };

  const renderOther = (device: SignedInDevice): ReactElement => (
    <Row
      key={device.id}
      icon="devices"
      title={nameOf(device)}
      subtitle={t('accounts.devices.lastUsed', { age: formatAge(device.lastUsedAt, now) })}
      trailing={
        <Button
          tone="plainDanger"
          label={t('accounts.signOut.action')}
          aria-label={t('accounts.devices.signOutOne', { name: nameOf(device) })}
          onPress={() => signOut(t('accounts.devices.ask', { name: nameOf(device) }), `${device.id}/end`)}
        />
      }
    />
  );

  const renderAll = (devices: SignedInDevice[]): ReactElement => {
    const [[own], others] = partition(devices, 'isThisDevice');
    return (
      <>
        <RowGroup>
          {own && (
            <Row icon="cellphone-check" iconColor="good" title={nameOf(own)} subtitle={t('accounts.devices.current')} />
          )}
          {others.map(renderOther)}
        </RowGroup>
        {others.length > 1 && (
          <Button
            tone="secondary"
            label={t('accounts.devices.signOutOthers')}
            onPress={() => signOut(t('accounts.devices.askOthers'), 'end-others')}
          />
        )}
      </>
    );
  };

  return (
    <Screen title={t('accounts.devices.title')}>
      <Text color="secondary">{t('accounts.devices.intro')}</Text>
      <QueryView query={query}>{renderAll}</QueryView>
    </Screen>
  );
};
