import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

declare global {
  /** Every route and its parameters. Each file in `routes/` adds its own, so screens need not import them. */
  interface RouteParams {
    Dashboard: undefined;
  }
}

export type RouteName = keyof RouteParams;
export type ParamList = { [Name in RouteName]: RouteParams[Name] };
export type ScreenProps<Name extends RouteName> = Pick<StackScreenProps<ParamList, Name>, 'route' | 'navigation'>;

/** A route with its parameters, as `navigate` takes them. */
export type Destination = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? [Name, RouteParams[Name]?] : [Name, RouteParams[Name]];
}[RouteName];

export type Route<Name extends RouteName> = {
  screen: ComponentType<ScreenProps<Name>>;
  /** Its address under `/app/`, such as `team/:ownerId`. Other parameters go in the query, as strings. */
  path: string;
  /** Who can open it. By default, people who are signed in. */
  access?: 'signedOut' | 'anyone';
};

export type Routes = { [Name in RouteName]?: Route<Name> };
