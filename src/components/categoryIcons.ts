import type { LucideIcon } from "lucide-react-native";
import Briefcase from "lucide-react-native/icons/briefcase";
import Bus from "lucide-react-native/icons/bus";
import CircleEllipsis from "lucide-react-native/icons/circle-ellipsis";
import House from "lucide-react-native/icons/house";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Utensils from "lucide-react-native/icons/utensils";

import type { Category } from "@dinkhata/domain/categories/category";

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
    food: Utensils,
    transport: Bus,
    shopping: ShoppingBag,
    bills: ReceiptText,
    rent: House,
    income: Briefcase,
    other: CircleEllipsis,
};
