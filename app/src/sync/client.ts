import { sessionTokensSchema, type SessionTokens } from '@hct/domain/accounts';
import { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { SESSION_KEYS, SESSION_STORE } from '../constants/storageKeys';
import { openVault } from '../device/storage';
import { isSignedOut, RequestError, send, type Method } from './http';

export type Tokens = SessionTokens & { accountId: string };

export const sessionVault = openVault(SESSION_STORE);
export const useTokens = create<{ tokens?: Tokens }>(() => ({}));
export const currentTokens = (): Tokens | undefined => useTokens.getState().tokens;

export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

export const storedTokens = async (): Promise<Tokens | undefined> =>
  (await sessionVault.read())[SESSION_KEYS.tokens] as Tokens | undefined;

export function keepTokens(tokens: Tokens | undefined): Promise<void> {
  const saved = sessionVault.write({ [SESSION_KEYS.tokens]: tokens });
  useTokens.setState({ tokens });
  return saved;
}

async function refresh(stale: Tokens): Promise<void> {
  // Another tab may have refreshed or signed out, and an old refresh token would end the session.
  const stored = await storedTokens();
  if (currentTokens() !== stale) return;
  if (stored?.accountId !== stale.accountId) return useTokens.setState({ tokens: undefined });
  try {
    const reply = await send('POST', '/auth/refresh', { refreshToken: stored.refreshToken });
    if (currentTokens() === stale) await keepTokens({ ...stale, ...sessionTokensSchema.parse(reply) });
  } catch (error) {
    if (isSignedOut(error) && currentTokens() === stale) await keepTokens(undefined);
    throw error;
  }
}

let refreshing: Promise<void> | undefined;

/** Calls the API as whoever is signed in. Requests that meet an expired token share one refresh. */
export async function request<Reply = unknown>(method: Method, path: string, body?: unknown): Promise<Reply> {
  const used = currentTokens();
  try {
    return await send<Reply>(method, path, body, used?.accessToken);
  } catch (error) {
    if (!used || !(error instanceof RequestError) || error.status !== 401) throw error;
    if (currentTokens() === used) await (refreshing ??= refresh(used).finally(() => (refreshing = undefined)));
    const fresh = currentTokens();
    if (fresh?.accountId !== used.accountId) throw error;
    return send<Reply>(method, path, body, fresh.accessToken);
  }
}
