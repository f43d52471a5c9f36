import type { ReactElement } from 'react';

/** Today's medicines, on the Dashboard and a member's view of a profile. */
export const DosesCard = (_props: { ownerId?: string }): ReactElement | null => null;

/** One of the Dashboard's row of three rings: a `Ring` over its caption. */
export const DosesRing = (_props: { ownerId?: string }): ReactElement | null => null;

/** A line of `Text` in care mode's Meds tile, such as the next dose. */
export const DosesTileNote = (): ReactElement | null => null;
