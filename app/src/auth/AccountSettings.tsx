import { useEffect, useState, type ReactElement } from 'react';
import { Notice, Row, RowGroup, Section, Sheet, toast, Toggle } from '../components';
import { hasBiometrics } from '../device/biometrics';
import { describeError, t } from '../i18n';
import { navigate } from '../navigation/navigate';
import { savePreferences } from '../sync';
import { NameForm, PasswordForm } from './accountForms';
import { turnLockOff, turnLockOn, useLockState } from './biometricLock';
import { confirmIdentity } from './confirmIdentity';
import { useAccount } from './session';
import { SignOutButton } from './SignOutButton';

/** Nothing once the email is confirmed. */
export const UnconfirmedEmailNotice = (): ReactElement | null => {
  const { email, emailVerified } = useAccount();
  if (!email || emailVerified) return null;
  const action = { label: t('accounts.verify.emailTitle'), onPress: () => navigate('VerifyAddress') };
  return <Notice tone="middling" icon="email-alert-outline" message={t('accounts.verify.emailWhy')} action={action} />;
};

async function setBiometrics(userId: string, biometricOn: boolean): Promise<void> {
  if (biometricOn && !(await confirmIdentity())) return;
  await (biometricOn ? turnLockOn(userId) : turnLockOff(userId));
  await savePreferences({ biometricOn });
}

/** The account's `Section` of Settings: profile, biometric unlock and signing out. */
export const AccountSettings = (): ReactElement => {
  const account = useAccount();
  const isLockOn = useLockState(({ isOn }) => isOn[account.id] ?? false);
  const [canLock, setCanLock] = useState(false);
  const [editing, setEditing] = useState<'name' | 'password'>();
  const close = (): void => setEditing(undefined);

  useEffect(() => void hasBiometrics().then(setCanLock), []);

  return (
    <Section title={t('accounts.settings.title')}>
      <UnconfirmedEmailNotice />
      <RowGroup>
        <Row
          icon="account-outline"
          title={t('accounts.settings.name')}
          subtitle={account.name}
          onPress={() => setEditing('name')}
        />
        {(['email', 'phone'] as const).map((kind) => (
          <Row
            key={kind}
            icon={`${kind}-outline`}
            title={t(`accounts.${kind}`)}
            subtitle={account[kind] ?? t('accounts.settings.notAdded')}
            onPress={() => navigate('VerifyAddress', { kind })}
          />
        ))}
        {!!account.email && (
          <Row
            icon="key-outline"
            title={t('accounts.settings.changePassword')}
            onPress={() => setEditing('password')}
          />
        )}
        <Row icon="devices" title={t('accounts.devices.title')} onPress={() => navigate('SignedInDevices')} />
        {(canLock || isLockOn) && (
          <Toggle
            label={t('accounts.settings.biometrics')}
            hint={t('accounts.settings.biometricsHint')}
            value={isLockOn}
            onChange={(on) =>
              setBiometrics(account.id, on).catch((error) => toast(describeError(error), { tone: 'danger' }))
            }
          />
        )}
      </RowGroup>
      <SignOutButton />
      <Sheet visible={editing === 'name'} title={t('accounts.settings.name')} onClose={close}>
        <NameForm name={account.name} onSaved={close} />
      </Sheet>
      <Sheet visible={editing === 'password'} title={t('accounts.settings.changePassword')} onClose={close}>
        <PasswordForm onSaved={close} />
      </Sheet>
    </Section>
  );
};
