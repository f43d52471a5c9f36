export { HealthHub } from './HealthHub';
