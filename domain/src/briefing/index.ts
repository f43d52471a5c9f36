export type { Morning } from './bodyFacts';
export * from './build';
export * from './english';
export * from './facts';
export * from './headline';
export * from './kinds';
export * from './series';
export * from './wording';
