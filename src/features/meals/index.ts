export function MealsScreen(): null {
    return null;
}

export function MealFormScreen(): null {
    return null;
}

export type MealFormParams = { mealId: string } | undefined;
