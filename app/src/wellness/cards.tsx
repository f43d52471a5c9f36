import type { ReactElement } from 'react';

/** Stress, energy and metabolic scores. Nothing until there is a score. */
export const ScoresCard = (_props: { ownerId?: string }): ReactElement | null => null;

/** Activity rings and workouts. Nothing until there is activity. */
export const ActivityCard = (_props: { ownerId?: string }): ReactElement | null => null;

/** The guided demos, at the foot of the Dashboard. */
export const DemosCard = (): ReactElement | null => null;
