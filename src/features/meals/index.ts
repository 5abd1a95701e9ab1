export { type MealFormParams, MealFormScreen } from "./screens/MealFormScreen";
export { MealsScreen } from "./screens/MealsScreen";
