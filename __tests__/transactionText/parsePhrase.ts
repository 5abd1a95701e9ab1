import { parseTransactionText } from "@dinkhata/domain/transactionText/parseTransactionText";

/** A Wednesday. */
export const CONTEXT = { now: new Date("2026-03-11T15:30:20+05:30"), timezone: "Asia/Kolkata" };

export function parsePhrase(text: string) {
    return parseTransactionText(text, CONTEXT);
}
