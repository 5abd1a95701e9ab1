import { z } from "zod";

import { MAX_MEAL_DESCRIPTION_LENGTH } from "../limits";
import { amountSchema, createTextSchema, timestampSchema } from "./fields";
import { type Collection, syncRecordSchema } from "./sync";

export const MEAL_TYPES = ["breakfast", "lunch", "dinner", "snack"] as const;
export type MealType = (typeof MEAL_TYPES)[number];

const mealSchema = syncRecordSchema.extend({
    type: z.enum(MEAL_TYPES),
    description: createTextSchema(MAX_MEAL_DESCRIPTION_LENGTH),
    eatenAt: timestampSchema,
    cost: amountSchema.nullable(),
});
export type Meal = z.infer<typeof mealSchema>;

export const mealCollection: Collection<Meal> = {
    name: "meals",
    schema: mealSchema,
    erasedFields: { description: "" },
};
