import type { ReactElement } from 'react';

/** Today's meals, on the Dashboard and a member's view of a profile. */
export const MealsCard = (_props: { ownerId?: string }): ReactElement | null => null;

/** The water counter. */
export const WaterCard = (_props: { ownerId?: string }): ReactElement | null => null;

/** One of the Dashboard's row of three rings: a `Ring` over its caption. */
export const MealsRing = (_props: { ownerId?: string }): ReactElement | null => null;

/** One of the Dashboard's row of three rings: a `Ring` over its caption. */
export const WaterRing = (_props: { ownerId?: string }): ReactElement | null => null;

/** A line of `Text` in care mode's Meals tile. */
export const MealsTileNote = (): ReactElement | null => null;
