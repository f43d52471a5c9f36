import type { ReactElement } from 'react';

/** Mounted for as long as someone is signed in, also while the app is locked. */
export const WatchBackground = (): ReactElement | null => null;
