import { CATEGORIES_BY_DIRECTION, type Category } from "@dinkhata/domain/categories/category";
import type { TransactionDraft } from "@dinkhata/domain/schemas/transaction";

/** A category that only the other direction has reverses the direction, so one chip corrects both. */
export function applyCategoryChoice(draft: TransactionDraft, category: Category): TransactionDraft {
    if (CATEGORIES_BY_DIRECTION[draft.direction].includes(category)) return { ...draft, category };
    return { ...draft, category, direction: draft.direction === "out" ? "in" : "out" };
}
