export * from './days';
export * from './merge';
export * from './metrics';
export * from './plausible';
export * from './sample';
export { zoneOfSample } from './spans';
export * from './statistics';
export * from './summary';
export * from './units';
