export * from './kinds';
export * from './nutrition';
