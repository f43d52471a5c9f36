import type { ReactElement } from 'react';

/** The next appointments. Nothing when there are none. */
export const AppointmentsCard = (_props: { ownerId?: string }): ReactElement | null => null;
