export * from './buildZone';
export * from './calendar';
export * from './zone';
