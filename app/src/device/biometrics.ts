import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { t } from '../i18n';

const GUARDS = {
  // A worn fingerprint must not come between someone and their medicines, so the passcode opens the app too.
  unlock: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  // A relative may know the passcode, or use it to add their own finger.
  identity: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
};

export type GuardedItem = { use: keyof typeof GUARDS; userId: string };

const serviceOf = ({ use, userId }: GuardedItem): { service: string } => ({ service: `${use}.${userId}` });

const guardOf = (item: GuardedItem) => ({
  ...serviceOf(item),
  accessControl: GUARDS[item.use],
  authenticationPrompt: {
    title: t(item.use === 'unlock' ? 'accounts.lock.prompt' : 'accounts.identity.title'),
    cancel: t('common.cancel'),
  },
});

export const hasBiometrics = async (): Promise<boolean> => (await getSupportedBiometryType()) !== null;

export async function keepGuarded(item: GuardedItem, secret: string): Promise<void> {
  const storage = { storage: STORAGE_TYPE.AES_GCM, accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY };
  await setGenericPassword(item.userId, secret, { ...guardOf(item), ...storage }).catch((cause) => {
    throw new Error('accounts.errors.biometrics', { cause });
  });
}

export const isGuarded = (item: GuardedItem): Promise<boolean> => hasGenericPassword(serviceOf(item));

/** Shows the system's prompt. A prompt that is cancelled or failed releases nothing. */
export const releaseGuarded = (item: GuardedItem): Promise<string | undefined> =>
  getGenericPassword(guardOf(item)).then(
    (found) => (found ? found.password : undefined),
    () => undefined,
  );

export const forgetGuarded = (item: GuardedItem): Promise<unknown> => resetGenericPassword(serviceOf(item));
