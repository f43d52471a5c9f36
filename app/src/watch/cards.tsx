import type { ReactElement } from 'react';

/** The state of watch monitoring. Nothing when no watch is paired. */
export const WatchCard = (_props: { ownerId?: string }): ReactElement | null => null;

/** Shown in care mode above the tiles, only when monitoring has stopped. */
export const WatchWarning = (): ReactElement | null => null;
