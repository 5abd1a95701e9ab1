import type { LucideIcon } from "lucide-react-native";
import Coffee from "lucide-react-native/icons/coffee";
import Cookie from "lucide-react-native/icons/cookie";
import Soup from "lucide-react-native/icons/soup";
import Utensils from "lucide-react-native/icons/utensils";

import type { MealType } from "@dinkhata/domain/schemas/meal";

export const MEAL_TYPE_ICONS: Record<MealType, LucideIcon> = {
    breakfast: Coffee,
    lunch: Utensils,
    dinner: Soup,
    snack: Cookie,
};
