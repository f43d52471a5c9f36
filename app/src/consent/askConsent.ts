import type { Purpose } from '@hct/domain/consent';
import { useSession } from '../auth/session';
import { choose } from '../components';
import { t } from '../i18n';
import { request, syncNow } from '../sync';

/** The purposes that the app has a notice for. */
export const ASKED_PURPOSES = [
  'healthData',
  'location',
  'mealPhotos',
  'insights',
  'healthStore',
] as const satisfies Purpose[];
export type AskedPurpose = (typeof ASKED_PURPOSES)[number];

export async function sendConsent(purpose: AskedPurpose, granted: boolean): Promise<void> {
  await request('POST', '/consents', { purpose, granted });
  await syncNow();
}

/** Asks only if the answer is not already yes. Granting needs a connection. */
export async function askConsent(purpose: AskedPurpose): Promise<boolean> {
  if (useSession.getState().account?.purposes.includes(purpose)) return true;
  const granted = await choose({
    title: t(`consent.${purpose}.question`),
    message: t(`consent.${purpose}.notice`),
    answers: [
      { value: true, label: t('consent.yes') },
      { value: false, label: t('consent.no') },
    ],
  });
  if (granted) await sendConsent(purpose, true);
  return granted ?? false;
}
