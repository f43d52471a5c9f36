export { MealCapture } from './MealCapture';
