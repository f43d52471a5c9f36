import type { ReactElement } from 'react';

/** The account's `Section` of Settings: profile, biometric unlock and signing out. */
export const AccountSettings = (): ReactElement | null => null;
