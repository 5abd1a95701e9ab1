import { z } from "zod";

import { CATEGORIES } from "@dinkhata/domain/categories/category";
import type { PaymentKind } from "@dinkhata/domain/narration/paymentKind";
import { DIRECTIONS, TRANSACTION_SOURCES, transactionCollection } from "@dinkhata/domain/schemas/transaction";

import { DOUBLE_ALERT_WINDOW_MS, getBucketKey, SETTLEMENT_WINDOW_MS, storedAlertSchema } from "./storedAlert";
import type { RecordDefinition, RecordQueries, RecordStore } from "../storage/recordStore";
import { storedRecordSchema } from "../storage/storedRecord";

const PAYMENT_KINDS = [
    "payment",
    "refund",
    "reversal",
    "cashWithdrawal",
    "walletTopUp",
    "cardBillPayment",
] satisfies PaymentKind[];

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
    /** Set once the row's opposite half is known. A transfer can still be returned; a return is final. */
    pairing: z.enum(["transfer", "return"]).optional(),
    paymentKind: z.enum(PAYMENT_KINDS).optional(),
    /** The messages that reported this payment, in scan order. */
    alerts: z.array(storedAlertSchema).optional(),
});
export type StoredTransaction = z.infer<typeof storedTransactionSchema>;

export type TransactionIndexName =
    | "dedupeKey"
    | "referenceHash"
    | "senderHeader"
    | "mealId"
    | "alertBucket"
    | "settlementBucket"
    | "importBucket";
export type TransactionStore = RecordStore<StoredTransaction, TransactionIndexName>;
export type TransactionQueries = RecordQueries<StoredTransaction, TransactionIndexName>;

export const TRANSACTION_RECORDS: RecordDefinition<StoredTransaction, TransactionIndexName> = {
    collection: transactionCollection,
    schema: storedTransactionSchema,
    getTimestamp: (row) => row.occurredAt,
    indexes: {
        dedupeKey: (row) => [row.dedupeKey],
        referenceHash: ({ referenceHash, alerts = [] }) => [
            referenceHash,
            ...alerts.map((alert) => alert.referenceHash),
        ],
        senderHeader: (row) => [row.senderHeader],
        mealId: (row) => [row.mealId],
        alertBucket: ({ alerts = [] }) => alerts.map((alert) => getBucketKey(alert, DOUBLE_ALERT_WINDOW_MS)),
        settlementBucket: ({ alerts = [] }) =>
            alerts.map((alert) => getBucketKey(alert, SETTLEMENT_WINDOW_MS)),
        // Imported rows that no alert has matched yet.
        importBucket: (row) =>
            row.source === "csv" && !row.alerts
                ? [getBucketKey({ ...row, receivedAtMs: Date.parse(row.occurredAt) }, SETTLEMENT_WINDOW_MS)]
                : [],
    },
};
