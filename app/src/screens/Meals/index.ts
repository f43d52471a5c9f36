export { Meals } from './Meals';
