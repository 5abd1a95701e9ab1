import { type Amount, sumAmounts } from "./amount";
import type { Direction, Transaction } from "../schemas/transaction";

type TotalInput = Pick<Transaction, "amount" | "direction" | "currency" | "hidden" | "deletedAt">;

/** Totals cover visible rows in the account's currency. Nothing is converted. */
export function isCountedInTotals(transaction: TotalInput, accountCurrency: string): boolean {
    return !transaction.hidden && transaction.deletedAt === null && transaction.currency === accountCurrency;
}

export function sumTransactions(
    transactions: readonly TotalInput[],
    direction: Direction,
    accountCurrency: string,
): Amount {
    return sumAmounts(
        transactions
            .filter((row) => row.direction === direction && isCountedInTotals(row, accountCurrency))
            .map((row) => row.amount),
    );
}
