export * from './alert';
export * from './events';
