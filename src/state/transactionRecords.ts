import { z } from "zod";

import { CATEGORIES } from "@dinkhata/domain/categories/category";
import type { PaymentKind } from "@dinkhata/domain/narration/paymentKind";
import { DIRECTIONS, TRANSACTION_SOURCES, transactionCollection } from "@dinkhata/domain/schemas/transaction";

import { originalFieldsSchema, toUneditedRow } from "./originalFields";
import {
    type BucketFields,
    DOUBLE_ALERT_WINDOW_MS,
    getBucketKey,
    SETTLEMENT_WINDOW_MS,
    storedAlertSchema,
} from "./storedAlert";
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
    originalFields: originalFieldsSchema.optional(),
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
    | "originalAmount"
    | "alertBucket"
    | "debitBucket"
    | "returnBucket"
    | "importBucket";
export type TransactionStore = RecordStore<StoredTransaction, TransactionIndexName>;
export type TransactionQueries = RecordQueries<StoredTransaction, TransactionIndexName>;

/** True for a kind that moves the user's own money even when the opposite half is unknown. */
export function isTransferKind(paymentKind: PaymentKind | undefined): boolean {
    return paymentKind === "walletTopUp" || paymentKind === "cardBillPayment";
}

export function isFromBank({ source }: StoredTransaction): boolean {
    return source === "sms" || source === "csv";
}

export function isReturn({ paymentKind }: StoredTransaction): boolean {
    return paymentKind === "reversal" || paymentKind === "refund";
}

/** Returns the payment as it was first reported, before any edit. */
export function getReportedPayment(row: StoredTransaction): BucketFields {
    const uneditedRow = toUneditedRow(row);
    return row.alerts?.[0] ?? { ...uneditedRow, receivedAtMs: Date.parse(uneditedRow.occurredAt) };
}

function listBucketKeys({ alerts = [] }: StoredTransaction, windowMs: number): string[] {
    return alerts.map((alert) => getBucketKey(alert, windowMs));
}

export const TRANSACTION_RECORDS: RecordDefinition<StoredTransaction, TransactionIndexName> = {
    collection: transactionCollection,
    schema: storedTransactionSchema,
    getTimestamp: (row) => row.occurredAt,
    // An index is built in one task on first use, so each covers only the rows that its queries need.
    indexes: {
        senderHeader: (row) => [row.senderHeader],
        mealId: (row) => [row.mealId],
        originalAmount: (row) => [row.originalFields?.amount],
        // `alertBucket` finds the rows that have alerts.
        dedupeKey: (row) => (row.alerts ? [] : [row.dedupeKey]),
        referenceHash: ({ referenceHash, alerts = [] }) => [
            referenceHash,
            ...alerts.map((alert) => alert.referenceHash),
        ],
        alertBucket: (row) => listBucketKeys(row, DOUBLE_ALERT_WINDOW_MS),
        debitBucket: (row) =>
            row.alerts?.[0]?.direction === "out" ? listBucketKeys(row, SETTLEMENT_WINDOW_MS) : [],
        returnBucket: (row) => (isReturn(row) ? listBucketKeys(row, SETTLEMENT_WINDOW_MS) : []),
        // Imported rows that no alert has matched yet.
        importBucket: (row) =>
            row.source === "csv" && !row.alerts
                ? [getBucketKey(getReportedPayment(row), SETTLEMENT_WINDOW_MS)]
                : [],
    },
};
