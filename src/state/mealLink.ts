import type { StoreContext } from "./storeContext";
import type { StoredTransaction } from "./transactionRecords";
import type { WriteBatch } from "../storage/storageWriter";
import { reviseRecord } from "../storage/storedRecord";

/** Stages the change that keeps a meal's cost equal to the new version of its linked expense. */
export function stageLinkedMeal(
    { stores, dependencies }: StoreContext,
    batch: WriteBatch,
    expense: StoredTransaction,
): void {
    const meal = expense.mealId === null ? undefined : stores.meals.getState().findById(expense.mealId);
    const cost = expense.deletedAt === null ? expense.amount : null;
    if (meal?.deletedAt !== null || meal.cost === cost) return;
    batch.putRecords(stores.meals, [reviseRecord(meal, { cost }, dependencies.clock.getNow())]);
}
