export const mealKinds = {};
