export { CareLog } from './CareLog';
