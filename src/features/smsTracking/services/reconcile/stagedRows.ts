import {
    type BucketFields,
    DOUBLE_ALERT_WINDOW_MS,
    getBucketKey,
    SETTLEMENT_WINDOW_MS,
} from "../../../../state/storedAlert";
import {
    type StoredTransaction,
    TRANSACTION_RECORDS,
    type TransactionIndexName,
    type TransactionQueries,
} from "../../../../state/transactionRecords";
import { createKeyIndex, type KeyIndex } from "../../../../storage/keyIndex";
import { reviseRecord } from "../../../../storage/storedRecord";

const BUCKET_WINDOWS_MS = {
    alertBucket: DOUBLE_ALERT_WINDOW_MS,
    debitBucket: SETTLEMENT_WINDOW_MS,
    returnBucket: SETTLEMENT_WINDOW_MS,
    importBucket: SETTLEMENT_WINDOW_MS,
};

/** The stored rows with a page's unsaved changes on top, so that a rule works alike within and across pages. */
export interface StagedRows {
    /** Includes tombstones. */
    findByKey(indexName: TransactionIndexName, key: string | undefined): StoredTransaction[];
    /** Returns at least the rows of an equal payment within the index's window. A row can repeat. */
    findNearby(indexName: keyof typeof BUCKET_WINDOWS_MS, fields: BucketFields): StoredTransaction[];
    /** Stages a new row, or a change to device-only fields, and returns it. */
    putRow(row: StoredTransaction): StoredTransaction;
    /** Stages a change that must be synced, and returns the new version. */
    reviseRow(row: StoredTransaction, changes: Partial<StoredTransaction>): StoredTransaction;
    listChangedRows(): StoredTransaction[];
}

export function createStagedRows(transactions: TransactionQueries, now: Date): StagedRows {
    const changedRows = new Map<string, StoredTransaction>();
    const indexes = new Map<TransactionIndexName, KeyIndex<StoredTransaction>>();

    function findByKey(indexName: TransactionIndexName, key: string | undefined): StoredTransaction[] {
        if (key === undefined) return [];
        const index =
            indexes.get(indexName) ??
            createKeyIndex(changedRows.values(), TRANSACTION_RECORDS.indexes[indexName]);
        indexes.set(indexName, index);
        const unchangedRows = transactions.findByKey(indexName, key).filter(({ id }) => !changedRows.has(id));
        return [...unchangedRows, ...index.findRows(key)];
    }

    function putRow(row: StoredTransaction): StoredTransaction {
        const previousRow = changedRows.get(row.id);
        changedRows.set(row.id, row);
        for (const index of indexes.values()) {
            if (previousRow) index.removeRow(previousRow);
            index.insertRow(row);
        }
        return row;
    }

    return {
        findByKey,
        findNearby: (indexName, fields) =>
            [-1, 0, 1].flatMap((bucketOffset) =>
                findByKey(indexName, getBucketKey(fields, BUCKET_WINDOWS_MS[indexName], bucketOffset)),
            ),
        putRow,
        reviseRow: (row, changes) => putRow(reviseRecord(row, changes, now)),
        listChangedRows: () => [...changedRows.values()],
    };
}
