import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
// Installs TextDecoder.
import 'expo';
import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';

export type Cipher = { seal(text: string): Promise<string>; open(sealed: string): Promise<string> };

const service = 'storageKey';

async function loadKey(): Promise<Uint8Array> {
  const held = await getGenericPassword({ service });
  if (held) return toByteArray(held.password);
  const key = randomBytes(32);
  // Reminders are answered while the phone is locked.
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  await setGenericPassword(service, fromByteArray(key), { service, accessible });
  return key;
}

export async function loadCipher(): Promise<Cipher> {
  const key = await loadKey();
  const aes = managedNonce(gcm);
  return {
    seal: async (text) => fromByteArray(aes(key).encrypt(new TextEncoder().encode(text))),
    open: async (sealed) => new TextDecoder().decode(aes(key).decrypt(toByteArray(sealed))),
  };
}
