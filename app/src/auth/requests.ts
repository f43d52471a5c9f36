import { MAX_DEVICE_PROOFS, type Admission, type DeviceFacts } from '@hct/domain/accounts';
import type { Refusal } from '@hct/domain/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { uniq } from 'lodash-es';
import { deviceName } from '../device/deviceName';
import { request } from '../sync';
import { openLock, renewIdentitySecret } from './biometricLock';
import { beginSession } from './session';

const PROOFS_KEY = 'deviceProofs';

export const refusalOf = (error: unknown): Refusal | undefined => (error as { refusal?: Refusal } | undefined)?.refusal;

/** A refusal is rethrown under the key of its words, which `describeError` reads. */
export const post = <Reply>(path: string, body: object = {}): Promise<Reply> =>
  request<Reply>('POST', path, body).catch((error: Error) => {
    const refusal = refusalOf(error);
    throw refusal ? Object.assign(new Error(`accounts.refusals.${refusal.code}`), { refusal }) : error;
  });

/** The proofs outlive signing out, and name nobody. */
const deviceFacts = async (): Promise<DeviceFacts> => ({
  deviceName: deviceName(),
  deviceProofs: (await AsyncStorage.getItem(PROOFS_KEY))?.split(' ') ?? [],
});

export const sendEmailCode = async (email: string): Promise<unknown> =>
  post('/auth/email/start', { email, ...(await deviceFacts()) });

export const sendPhoneCode = async (phone: string): Promise<unknown> =>
  post('/auth/phone/start', { phone, ...(await deviceFacts()) });

/** Posts to a route that signs someone in, and begins their session. */
export async function enter(path: string, values: object): Promise<void> {
  const device = await deviceFacts();
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const admission = await post<Admission>(path, { ...values, ...device, zone });
  const proofs = uniq([admission.deviceProof, ...device.deviceProofs]).slice(0, MAX_DEVICE_PROOFS);
  await AsyncStorage.setItem(PROOFS_KEY, proofs.join(' '));
  openLock(admission.account.id);
  await beginSession(admission);
  await renewIdentitySecret(admission.account.id);
}
