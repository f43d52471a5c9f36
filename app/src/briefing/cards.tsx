import type { ReactElement } from 'react';

/** The Dashboard's status card. Nothing until there is something to say. */
export const BriefingCard = (_props: { ownerId?: string }): ReactElement | null => null;

/** Care mode's greeting link, above the four tiles. */
export const BriefingLink = (): ReactElement | null => null;

/** `Tile`s (glucose and the like) for a `TileGrid`. */
export const VitalsTiles = (_props: { ownerId?: string }): ReactElement | null => null;

/** `Tile`s (steps, sleep) for a `TileGrid`. */
export const ActivityTiles = (_props: { ownerId?: string }): ReactElement | null => null;
