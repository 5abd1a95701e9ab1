import { listMerchantWords } from "@dinkhata/domain/duplicates/merchantWords";

import type { BucketFields } from "../../../../state/storedAlert";
import type { StoredTransaction } from "../../../../state/transactionRecords";

/** Lower values are better, and an earlier item outweighs all later ones. Undefined means no match. */
export type MatchRank = readonly number[] | undefined;

/** Returns the payment as it was first reported, before any edit. An imported row has only its current values. */
export function getReportedPayment(row: StoredTransaction): BucketFields {
    return row.alerts?.[0] ?? { ...row, receivedAtMs: Date.parse(row.occurredAt) };
}

export function hasSameAmount(left: BucketFields, right: BucketFields): boolean {
    return left.amount === right.amount && left.currency === right.currency;
}

export function hasSharedMerchantWord(left: StoredTransaction, right: StoredTransaction): boolean {
    const rightWords = listMerchantWords(right.merchant);
    return listMerchantWords(left.merchant).some((word) => rightWords.includes(word));
}

/** Index order differs after a restart, so the content of the rows breaks a tie. */
function getTieBreaker({ alerts, dedupeKey }: StoredTransaction): string {
    return JSON.stringify([
        alerts?.[0]?.receivedAtMs,
        alerts?.[0]?.checksum,
        alerts?.[0]?.senderHeader,
        dedupeKey,
    ]);
}

export function selectBestMatch(
    rows: readonly StoredTransaction[],
    rankMatch: (row: StoredTransaction) => MatchRank,
): StoredTransaction | undefined {
    let best: { row: StoredTransaction; rank: readonly number[] } | undefined;
    for (const row of rows) {
        const rank = rankMatch(row);
        if (!rank) continue;
        const difference = rank.map((value, index) => value - (best?.rank[index] ?? 0)).find(Boolean);
        if (!best || (difference ? difference < 0 : getTieBreaker(row) < getTieBreaker(best.row)))
            best = { row, rank };
    }
    return best?.row;
}
