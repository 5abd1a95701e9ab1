import { z } from "zod";

import { CATEGORIES } from "@dinkhata/domain/categories/category";
import { DIRECTIONS, TRANSACTION_SOURCES, transactionCollection } from "@dinkhata/domain/schemas/transaction";

import type { RecordDefinition, RecordQueries, RecordStore } from "../storage/recordStore";
import { storedRecordSchema } from "../storage/storedRecord";

const storedTransactionSchema = storedRecordSchema.extend({
    amount: z.string(),
    direction: z.enum(DIRECTIONS),
    currency: z.string(),
    merchant: z.string(),
    category: z.enum(CATEGORIES),
    occurredAt: z.string(),
    source: z.enum(TRANSACTION_SOURCES),
    dedupeKey: z.string(),
    hidden: z.boolean(),
    mealId: z.string().nullable(),

    // The remaining fields stay on the device.
    senderHeader: z.string().optional(),
    /** `hashText` of the normalised bank reference. */
    referenceHash: z.string().optional(),
    /** The row moves the user's own money, and was hidden for that reason. */
    isTransfer: z.boolean().optional(),
});
export type StoredTransaction = z.infer<typeof storedTransactionSchema>;

type TransactionIndexName = "dedupeKey" | "referenceHash" | "senderHeader" | "mealId";
export type TransactionStore = RecordStore<StoredTransaction, TransactionIndexName>;
export type TransactionQueries = RecordQueries<StoredTransaction, TransactionIndexName>;

export const TRANSACTION_RECORDS: RecordDefinition<StoredTransaction, TransactionIndexName> = {
    collection: transactionCollection,
    schema: storedTransactionSchema,
    getTimestamp: (row) => row.occurredAt,
    indexes: {
        dedupeKey: (row) => [row.dedupeKey],
        referenceHash: (row) => [row.referenceHash],
        senderHeader: (row) => [row.senderHeader],
        mealId: (row) => [row.mealId],
    },
};
