import type { ReactElement, ReactNode } from 'react';

/** Wraps every screen, from outside the navigator. */
export const Lock = ({ children }: { children: ReactNode }): ReactElement => <>{children}</>;
