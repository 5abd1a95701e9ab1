import { classifyCategory } from "@dinkhata/domain/categories/classifyCategory";

import { DEFAULT_MERCHANTS, type ParsedAlert } from "./parsedAlert";
import type { StagedRows } from "./stagedRows";
import type { StoredTransaction } from "../../../../state/transactionRecords";

/** Bounds the size of a row. A further alert changes nothing, so it needs no record. */
const MAX_ALERTS_PER_ROW = 4;

/** A UPI id, a masked number or a terminal id. */
const MACHINE_IDENTIFIER = /^\S*(?:@|\d{4})\S*$/;
/** A bank often names the app or gateway that collected the money instead of the shop. */
const INTERMEDIARY =
    /^(?:paytm|one ?97|phone ?pe|amazon ?pay|mobikwik|freecharge|payu|cashfree|razorpay|billdesk)(?: (?:communications?|india|limited|ltd|payments?|private|pvt|services|software))*$/i;

function scoreMerchant(merchant: string): number {
    if (merchant === "") return 0;
    if (Object.values(DEFAULT_MERCHANTS).includes(merchant)) return 1;
    return MACHINE_IDENTIFIER.test(merchant) || INTERMEDIARY.test(merchant) ? 1 : 2;
}

/** Records `parsed` as another report of `existing`. A name or category that the user entered is kept. */
export function mergeAlert(
    rows: StagedRows,
    existing: StoredTransaction,
    { alert, row }: ParsedAlert,
): StoredTransaction {
    const { alerts = [], paymentKind = "payment" } = existing;
    if (alerts.length >= MAX_ALERTS_PER_ROW) return existing;
    const mergedRow = rows.putRow({
        ...existing,
        senderHeader: existing.source === "sms" ? (existing.senderHeader ?? alert.senderHeader) : undefined,
        referenceHash: existing.referenceHash ?? row.referenceHash,
        paymentKind: paymentKind === "payment" ? row.paymentKind : paymentKind,
        alerts: [...alerts, alert],
    });
    if (existing.deletedAt !== null || scoreMerchant(row.merchant) <= scoreMerchant(existing.merchant))
        return mergedRow;
    const isCategoryAutomatic = existing.category === classifyCategory(existing.merchant, existing.direction);
    return rows.reviseRow(mergedRow, {
        merchant: row.merchant,
        category: isCategoryAutomatic ? row.category : existing.category,
    });
}
