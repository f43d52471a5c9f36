export * from './coverage';
export * from './faults';
export * from './gait';
export * from './incident';
export { WATCH_RECORD_ID } from './kinds';
export * from './protocol';
export * from './settings';
