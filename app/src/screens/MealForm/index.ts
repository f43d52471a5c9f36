export { MealForm } from './MealForm';
