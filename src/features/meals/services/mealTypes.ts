import type { Meal, MealType } from "@dinkhata/domain/schemas/meal";

export const MEAL_TYPE_LABELS: Record<MealType, string> = {
    breakfast: "Breakfast",
    lunch: "Lunch",
    dinner: "Dinner",
    snack: "Snack",
};

const USUAL_HOURS: { type: MealType; start: string; end: string }[] = [
    { type: "breakfast", start: "05:00", end: "11:30" },
    { type: "lunch", start: "11:30", end: "16:00" },
    { type: "dinner", start: "19:00", end: "24:00" },
];

/** `time` is "HH:mm". */
export function suggestMealType(time: string): MealType {
    return USUAL_HOURS.find(({ start, end }) => time >= start && time < end)?.type ?? "snack";
}

export function getMealTitle({ description, type }: Pick<Meal, "description" | "type">): string {
    return description || MEAL_TYPE_LABELS[type];
}
