export { ModeChoice } from './ModeChoice';
