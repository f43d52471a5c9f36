import type { Routes } from '../types';
import { Unbuilt } from '../Unbuilt';

declare global {
  interface RouteParams {
    Scores: undefined;
    Supplements: undefined;
    Workouts: undefined;
    DrivingCheck: undefined;
    Subscription: undefined;
    Demos: undefined;
  }
}

export const wellnessRoutes = {
  Scores: { screen: Unbuilt, path: 'scores' },
  Supplements: { screen: Unbuilt, path: 'supplements' },
  Workouts: { screen: Unbuilt, path: 'workouts' },
  DrivingCheck: { screen: Unbuilt, path: 'driving-check' },
  Subscription: { screen: Unbuilt, path: 'subscription' },
  Demos: { screen: Unbuilt, path: 'demos', access: 'anyone' },
} satisfies Routes;
