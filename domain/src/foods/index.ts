export * from './food';
export * from './list';
export * from './search';
