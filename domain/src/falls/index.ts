export * from './detect';
export * from './features';
export * from './gate';
export * from './model';
export { interpolator } from './motion';
export * from './recording';
