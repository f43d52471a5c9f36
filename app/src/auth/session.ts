import { sessionTokensSchema, type Admission } from '@hct/domain/accounts';
import type { Account } from '@hct/domain/people';
import { create } from 'zustand';
import { SESSION_KEYS } from '../constants/storageKeys';
import { clearNotifications } from '../device/notifications';
import { NOBODY } from '../sync/circle';
import { currentTokens, keepTokens, queryClient, sessionVault, storedTokens, useTokens } from '../sync/client';
import { changeCopy, closeCopy, eraseCopy, openCopy, useCopy } from '../sync/copy';
import { syncNow } from '../sync/exchange';
import { send } from '../sync/http';
import { stayLive } from '../sync/live';

export const useSession = create<{ isRestoring: boolean; account?: Account }>(() => ({ isRestoring: true }));

const NO_ACCOUNT: Account = {
  ...NOBODY,
  email: null,
  emailVerified: false,
  phone: null,
  phoneVerified: false,
  purposes: [],
  createdAt: 0,
};

/** For signed-in screens, which may draw once more as they close after sign-out. */
export const useAccount = (): Account => useSession(({ account }) => account) ?? NO_ACCOUNT;

/** Raises an SOS even when the access token has expired. */
export const sosToken = (): string | undefined => currentTokens()?.sosToken;

let leave: (() => void) | undefined;

async function enter(): Promise<void> {
  // Without the preferences, a second device would ask for the mode again.
  if (!useCopy.getState().server.cursors) await syncNow();
  const stopLive = await stayLive();
  if (!currentTokens()) return stopLive();
  const showAccount = (): void => useSession.setState({ account: useCopy.getState().server.circle?.account });
  const stopShowing = useCopy.subscribe((copy, last) => copy.server.circle !== last.server.circle && showAccount());
  leave?.();
  leave = () => [stopLive, stopShowing].forEach((stop) => stop());
  showAccount();
}

// However a session ends. Reminders and unsent writes stay, since an expiry must not cost a dose.
useTokens.subscribe(({ tokens }) => {
  if (tokens) return;
  leave?.();
  leave = undefined;
  useSession.setState({ account: undefined });
  queryClient.clear();
  void closeCopy();
});

async function forget(accountId: string): Promise<void> {
  await Promise.all([eraseCopy(accountId), clearNotifications()]);
}

export async function restoreSession(): Promise<void> {
  try {
    const tokens = await storedTokens();
    if (!tokens) return;
    await openCopy(tokens.accountId);
    useTokens.setState({ tokens });
    await enter();
  } finally {
    useSession.setState({ isRestoring: false });
  }
}

export async function beginSession(admission: Admission): Promise<void> {
  const { account } = admission;
  const lastAccount = (await sessionVault.read())[SESSION_KEYS.lastAccount];
  if (typeof lastAccount === 'string' && lastAccount !== account.id) await forget(lastAccount);
  await sessionVault.write({ [SESSION_KEYS.lastAccount]: account.id });
  await keepTokens({ ...sessionTokensSchema.parse(admission), accountId: account.id });
  await openCopy(account.id);
  await changeCopy({ server: { circle: { account, members: [], teams: [] }, cursors: undefined } });
  await enter();
}

/** Signs out on purpose, with or without a connection, and leaves nothing of the account on the device. */
export async function endSession(): Promise<void> {
  const tokens = currentTokens();
  if (!tokens) return;
  const told = send('POST', '/auth/logout', {}, tokens.sosToken).catch(() => undefined);
  await Promise.all([keepTokens(undefined), forget(tokens.accountId), told]);
}
