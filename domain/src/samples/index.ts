export * from './sample';
export * from './units';
