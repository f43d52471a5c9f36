import type { HealthStore } from './types';

/** Only an iPhone has one. Android's health data comes through the watch. */
export const healthStore: HealthStore | undefined = undefined;
