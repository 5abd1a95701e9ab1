import { CATEGORIES, type Category } from "../categories/category";
import { type Amount, compareAmounts, ZERO_AMOUNT } from "../money/amount";
import { isCountedInTotals, sumTransactions } from "../money/totals";
import type { Transaction } from "../schemas/transaction";

export interface DaySummary {
    spentTotal: Amount;
    receivedTotal: Amount;
    /** The category with the largest spend; a tie goes to the earlier entry of CATEGORIES. */
    topCategory: Category | null;
}

export function summarizeDay(transactions: readonly Transaction[], currency: string): DaySummary {
    let topCategory: Category | null = null;
    let topTotal = ZERO_AMOUNT;
    for (const category of CATEGORIES) {
        const categoryRows = transactions.filter((row) => row.category === category);
        const total = sumTransactions(categoryRows, "out", currency);
        if (compareAmounts(total, topTotal) > 0) [topCategory, topTotal] = [category, total];
    }
    return {
        spentTotal: sumTransactions(transactions, "out", currency),
        receivedTotal: sumTransactions(transactions, "in", currency),
        topCategory,
    };
}

export function isEmptyDay({ spentTotal, receivedTotal }: DaySummary): boolean {
    return spentTotal === ZERO_AMOUNT && receivedTotal === ZERO_AMOUNT;
}

/** Counts the rows that only their currency keeps out of the totals. */
export function countOtherCurrencyRows(transactions: readonly Transaction[], currency: string): number {
    return transactions.filter((row) => row.currency !== currency && isCountedInTotals(row, row.currency))
        .length;
}

/** `dayText` is "yesterday" or a phrase such as "on Tue, 5 Jan". */
export function describeEmptyDay(dayText: string, currency: string, otherCurrencyCount: number): string {
    return otherCurrencyCount === 0
        ? `Nothing logged ${dayText}.`
        : `Nothing logged in ${currency} ${dayText}.`;
}
