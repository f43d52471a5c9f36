import { MINUTE } from '@hct/domain/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { forgetGuarded, isGuarded, keepGuarded, releaseGuarded } from '../device/biometrics';
import { request } from '../sync';

const LOCK_AFTER = MINUTE;

type LockState = {
  /** Whether each account has turned the lock on, once the keychain has said. */
  isOn: Record<string, boolean | undefined>;
  /** Who has proved themselves since the app was last put away. */
  openFor?: string;
};

export const useLockState = create<LockState>(() => ({ isOn: {} }));

const setOn = (userId: string, on: boolean): void =>
  useLockState.setState(({ isOn }) => ({ isOn: { ...isOn, [userId]: on } }));

export const openLock = (userId: string): void => useLockState.setState({ openFor: userId });

export async function unlock(userId: string): Promise<void> {
  if (await releaseGuarded({ use: 'unlock', userId })) openLock(userId);
}

async function keepIdentitySecret(userId: string): Promise<void> {
  const { unlockSecret } = await request<{ unlockSecret: string }>('POST', '/auth/unlock-secret', {});
  await keepGuarded({ use: 'identity', userId }, unlockSecret);
}

/** The secret ends with its session. If a new one cannot be kept, the password is asked for instead. */
export async function renewIdentitySecret(userId: string): Promise<void> {
  const item = { use: 'identity', userId } as const;
  if (await isGuarded(item)) await keepIdentitySecret(userId).catch(() => forgetGuarded(item));
}

export async function turnLockOn(userId: string): Promise<void> {
  await keepIdentitySecret(userId);
  await keepGuarded({ use: 'unlock', userId }, userId);
  openLock(userId);
  setOn(userId, true);
}

export async function turnLockOff(userId: string): Promise<void> {
  await Promise.all([forgetGuarded({ use: 'identity', userId }), forgetGuarded({ use: 'unlock', userId })]);
  setOn(userId, false);
}

/** `covered` hides the screens without asking anything: from the app switcher, and until the keychain answers. */
export function useLockStatus(userId: string | undefined): 'open' | 'covered' | 'locked' {
  const { isOn, openFor } = useLockState();
  const [isAway, setAway] = useState(AppState.currentState === 'background');

  useEffect(() => {
    if (!userId) return;
    // A keychain that cannot answer must not leave the app open.
    void isGuarded({ use: 'unlock', userId })
      .catch(() => true)
      .then((on) => setOn(userId, on));
  }, [userId]);

  useEffect(() => {
    let leftAt: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= Date.now();
      if (state === 'active') {
        // A clock that was set back counts as time away.
        if (leftAt && Math.abs(Date.now() - leftAt) >= LOCK_AFTER) useLockState.setState({ openFor: undefined });
        leftAt = undefined;
      }
      setAway(state !== 'active');
    });
    return () => subscription.remove();
  }, []);

  if (!userId || isOn[userId] === false) return 'open';
  if (openFor === userId) return isAway && isOn[userId] ? 'covered' : 'open';
  return isOn[userId] ? 'locked' : 'covered';
}
