import { Children, type ReactNode } from 'react';
import { ErrorBoundary } from '../../components/ErrorBoundary';

/** Lets each card fail alone. */
export const Apart = ({ children }: { children: ReactNode }): ReactNode =>
  Children.map(children, (card) => <ErrorBoundary size="card">{card}</ErrorBoundary>);
