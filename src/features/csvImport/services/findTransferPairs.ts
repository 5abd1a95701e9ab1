import type { StoredTransaction, TransactionQueries } from "../../../state/transactionRecords";

function getPairKey({ referenceHash, amount, currency }: StoredTransaction): string {
    return [referenceHash, amount, currency].join("|");
}

/** The user counts such a row in the totals, so its opposite half must count too. */
function isUnhiddenTransfer({ isTransfer = false, hidden }: StoredTransaction): boolean {
    return isTransfer && !hidden;
}

/**
 * Returns the rows, new or stored, that form an out and an in with one reference and amount: a reversal,
 * or a transfer between the user's own accounts. Each pair includes a row of `newRows`.
 */
export function findTransferPairs(
    transactions: TransactionQueries,
    newRows: readonly StoredTransaction[],
): Set<StoredTransaction> {
    const unpairedRowsByKey = new Map<string, Record<"out" | "in", StoredTransaction[]>>();
    function getUnpairedRows(row: StoredTransaction): Record<"out" | "in", StoredTransaction[]> {
        const unpairedRows = unpairedRowsByKey.get(getPairKey(row)) ?? { out: [], in: [] };
        unpairedRowsByKey.set(getPairKey(row), unpairedRows);
        return unpairedRows;
    }

    const referencedRows = newRows.filter((row) => row.referenceHash);
    for (const referenceHash of new Set(referencedRows.map((row) => row.referenceHash ?? ""))) {
        for (const row of transactions.findByKey("referenceHash", referenceHash))
            if (row.deletedAt === null && !isUnhiddenTransfer(row))
                getUnpairedRows({ ...row, referenceHash })[row.direction].push(row);
    }

    const pairedRows = new Set<StoredTransaction>();
    for (const row of referencedRows) {
        const unpairedRows = getUnpairedRows(row);
        const counterpart = unpairedRows[row.direction === "out" ? "in" : "out"].pop();
        if (counterpart) pairedRows.add(row).add(counterpart);
        else unpairedRows[row.direction].push(row);
    }
    return pairedRows;
}
