import { findDuplicates } from "./findDuplicates";
import { findTransferPairs } from "./findTransferPairs";
import type { StoreContext } from "../../../state/storeContext";
import type { StoredTransaction } from "../../../state/transactionRecords";
import { reviseRecord } from "../../../storage/storedRecord";

export interface PlannedRow {
    /** The row as it would be stored. */
    transaction: StoredTransaction;
    duplicateOf: StoredTransaction | undefined;
    isIncluded: boolean;
}

export interface ImportPlan {
    rows: PlannedRow[];
    /** Stored rows that turn out to be one half of a transfer. */
    revisedRows: StoredTransaction[];
}

export interface ImportCounts {
    /** Includes the transfers. */
    importedCount: number;
    duplicateCount: number;
    transferCount: number;
}

const TRANSFER_FIELDS = { hidden: true, isTransfer: true };

/** Decides what an import would store, without writing. `forcedIds` are duplicates to import anyway. */
export function planImport(
    { stores, dependencies: { clock } }: StoreContext,
    rows: readonly StoredTransaction[],
    forcedIds: ReadonlySet<string> = new Set(),
): ImportPlan {
    const transactions = stores.transactions.getState();
    const duplicates = findDuplicates(transactions, rows, clock.getTimezone());
    const includedRows = new Set(rows.filter((row, index) => !duplicates[index] || forcedIds.has(row.id)));
    const pairedRows = findTransferPairs(transactions, [...includedRows]);
    return {
        rows: rows.map((row, index) => ({
            transaction: pairedRows.has(row) ? { ...row, ...TRANSFER_FIELDS } : row,
            duplicateOf: duplicates[index],
            isIncluded: includedRows.has(row),
        })),

        revisedRows: [...pairedRows]
            .filter((row) => !includedRows.has(row) && !row.isTransfer)
            .map((row) => reviseRecord(row, TRANSFER_FIELDS, clock.getNow())),
    };
}

/** Stores all new rows or none. It plans again under the write lock, because a scan can follow the preview. */
export function importRows(
    context: StoreContext,
    rows: readonly StoredTransaction[],
    forcedIds?: ReadonlySet<string>,
): Promise<ImportCounts> {
    return context.stores.writer.runBatch((batch) => {
        const plan = planImport(context, rows, forcedIds);
        const newRows = plan.rows.filter((row) => row.isIncluded).map((row) => row.transaction);
        batch.putRecords(context.stores.transactions, [...newRows, ...plan.revisedRows]);
        return {
            importedCount: newRows.length,
            duplicateCount: rows.length - newRows.length,
            transferCount: newRows.filter((row) => row.isTransfer).length,
        };
    });
}
