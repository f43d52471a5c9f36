export * from './contact';
export * from './forms';
export * from './replies';
