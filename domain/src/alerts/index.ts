export * from './alert';
export * from './events';
export * from './wording';
