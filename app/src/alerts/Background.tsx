import type { ReactElement } from 'react';

/** Mounted for as long as someone is signed in, also while the app is locked. */
export const AlertsBackground = (): ReactElement | null => null;
