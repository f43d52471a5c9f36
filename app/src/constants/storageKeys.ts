export const SESSION_STORE = 'session';
export const accountStore = (accountId: string): string => `account-${accountId}`;

/** In the session store. The last account outlives an expired session, since its unsent writes do. */
export const SESSION_KEYS = { tokens: 'tokens', lastAccount: 'lastAccount' } as const;
