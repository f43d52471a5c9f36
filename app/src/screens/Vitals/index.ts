export { Vitals } from './Vitals';
