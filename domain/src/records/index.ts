export * from './kind';
export * from './merge';
export * from './stamp';
