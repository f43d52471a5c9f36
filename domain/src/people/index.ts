export * from './account';
export * from './kinds';
