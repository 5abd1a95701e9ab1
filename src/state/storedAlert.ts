import { z } from "zod";

import { SENDER_KINDS } from "@dinkhata/domain/schemas/smsSenderRule";
import { DIRECTIONS } from "@dinkhata/domain/schemas/transaction";
import { DAY_MS, MINUTE_MS } from "@dinkhata/domain/time/localDay";

/** A bank and a payment app report the same payment within this time. */
export const DOUBLE_ALERT_WINDOW_MS = 3 * MINUTE_MS;
/** A payment reaches the statement, or is reversed, within this time. */
export const SETTLEMENT_WINDOW_MS = 7 * DAY_MS;

/** What one SMS reported. No edit changes it, so a rescan recognises the message whatever became of its row. */
export const storedAlertSchema = z.object({
    senderHeader: z.string(),
    senderKind: z.enum(SENDER_KINDS),
    /** Absent for a sender that the allowlist does not name. */
    institution: z.string().optional(),
    receivedAtMs: z.number(),
    /** 16 bits of the body's hash: enough to tell simultaneous messages apart, too few to recover any text. */
    checksum: z.string(),
    amount: z.string(),
    direction: z.enum(DIRECTIONS),
    currency: z.string(),
    referenceHash: z.string().optional(),
});
export type StoredAlert = z.infer<typeof storedAlertSchema>;

export type BucketFields = Pick<StoredAlert, "amount" | "direction" | "currency" | "receivedAtMs">;

export function getBucketKey(fields: BucketFields, windowMs: number, bucketOffset = 0): string {
    const bucketIndex = Math.floor(fields.receivedAtMs / windowMs) + bucketOffset;
    return `${fields.amount}|${fields.direction}|${fields.currency}|${bucketIndex}`;
}

/** An equal payment that is at most `windowMs` from `fields` is in one of these buckets. */
export function listNearbyBucketKeys(fields: BucketFields, windowMs: number): string[] {
    return [-1, 0, 1].map((bucketOffset) => getBucketKey(fields, windowMs, bucketOffset));
}
