export * from './kinds';
export * from './nutrition';
export * from './photo';
export * from './analysis';
export * from './logging';
