import { serverForm } from '@hct/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useServerForm } from '../../auth/useServerForm';
import { Button, Sheet, TextField } from '../../components';
import { canChooseServer, serverAddress, setServerAddress } from '../../device/serverAddress';
import { t } from '../../i18n';
import { request } from '../../sync';

const AddressForm = ({ current, onSaved }: { current: string; onSaved: () => void }): ReactElement => {
  const { control, submit, footer } = useServerForm(serverForm, { address: current }, async ({ address }) => {
    const health = await request<{ status?: string }>('GET', `${address}/health`).catch(() => undefined);
    if (health?.status !== 'ok') throw new Error('accounts.errors.serverSilent');
    await setServerAddress(address);
    onSaved();
  });
  return (
    <>
      <TextField
        control={control}
        name="address"
        label={t('accounts.server.label')}
        hint={t('accounts.server.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {footer(t('common.save'))}
    </>
  );
};

export const ServerChoice = (): ReactElement | null => {
  const [current, setCurrent] = useState<string>();
  const close = (): void => setCurrent(undefined);
  if (!canChooseServer) return null;
  return (
    <>
      <Button tone="plain" label={t('accounts.server.title')} onPress={() => serverAddress().then(setCurrent)} />
      <Sheet visible={current !== undefined} title={t('accounts.server.title')} onClose={close}>
        <AddressForm current={current ?? ''} onSaved={close} />
      </Sheet>
    </>
  );
};
