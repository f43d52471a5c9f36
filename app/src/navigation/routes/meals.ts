import { MealCapture } from '../../screens/MealCapture';
import { MealDetail } from '../../screens/MealDetail';
import { MealForm } from '../../screens/MealForm';
import { Meals } from '../../screens/Meals';
import type { Routes } from '../types';

declare global {
  interface RouteParams {
    Meals: undefined;
    MemberMeals: { ownerId: string };
    MealCapture: { ownerId?: string; date?: string } | undefined;
    MealDetail: { id: string; ownerId?: string };
    MealForm: { id?: string; ownerId?: string; date?: string } | undefined;
  }
}

export const mealsRoutes = {
  Meals: { screen: Meals, path: 'meals' },
  MemberMeals: { screen: Meals, path: 'teams/:ownerId/meals' },
  MealCapture: { screen: MealCapture, path: 'meals/add' },
  MealDetail: { screen: MealDetail, path: 'meals/view/:id' },
  MealForm: { screen: MealForm, path: 'meals/edit/:id?' },
} satisfies Routes;
