import type { IdentityCheck } from '@hct/domain/accounts';
import { create } from 'zustand';
import { releaseGuarded } from '../device/biometrics';
import { request } from '../sync';
import { post } from './requests';
import { useSession } from './session';

export type IdentityQuestion = IdentityCheck & { answer: (confirmed: boolean) => void };

export const useIdentityQuestion = create<{ question?: IdentityQuestion }>(() => ({}));

export const dismissIdentityQuestion = (): void => useIdentityQuestion.getState().question?.answer(false);

async function confirmByBiometrics(): Promise<boolean> {
  const userId = useSession.getState().account?.id;
  const unlockSecret = userId && (await releaseGuarded({ use: 'identity', userId }));
  if (!unlockSecret) return false;
  return post('/auth/confirm', { unlockSecret }).then(
    () => true,
    () => false,
  );
}

const ask = (check: IdentityCheck): Promise<boolean> =>
  new Promise((resolve) => {
    dismissIdentityQuestion();
    const answer = (confirmed: boolean): void => {
      useIdentityQuestion.setState({ question: undefined });
      resolve(confirmed);
    };
    useIdentityQuestion.setState({ question: { ...check, answer } });
  });

/**
 * Call before a request that needs a recent proof. It asks only when the server would, and resolves to false if the
 * person backs out. Offline, it rejects.
 */
export async function confirmIdentity(): Promise<boolean> {
  const check = await request<IdentityCheck>('GET', '/auth/confirm');
  return !check.needed || (await confirmByBiometrics()) || ask(check);
}
