export { healthStore } from './store';
export type * from './types';
