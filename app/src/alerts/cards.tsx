import type { ReactElement } from 'react';

/** The Dashboard's SOS button. With `tile` it is care mode's third tile: a `CareTile` with testID `care-tile`. */
export const SosButton = (_props: { tile?: boolean }): ReactElement | null => null;

/** Alerts that still need someone, at the top of the Dashboard in both modes. Nothing when there are none. */
export const OpenAlertsCard = (_props: { ownerId?: string }): ReactElement | null => null;
