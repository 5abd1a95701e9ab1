import { type MatchableTransaction, matchDuplicates } from "@dinkhata/domain/duplicates/matchDuplicates";

import { hasSameReference } from "./compareRows";
import type { ParsedAlert } from "./parsedAlert";
import type { StagedRows } from "./stagedRows";
import { toUneditedRow } from "../../../../state/originalFields";
import type { StoredTransaction } from "../../../../state/transactionRecords";

/**
 * Returns the imported row that records the payment of `parsed` and has no alert yet. Later `knownAlerts`
 * compete for the same rows, so that it does not take the next day's row from that day's alert.
 */
export function findImportedRow(
    rows: StagedRows,
    parsed: ParsedAlert,
    knownAlerts: readonly ParsedAlert[],
    timezone: string,
): StoredTransaction | undefined {
    const { alert } = parsed;
    const candidates = [
        ...rows.findByKey("referenceHash", alert.referenceHash),
        ...rows.findNearby("importBucket", alert),
    ].filter((row) => row.source === "csv" && !row.alerts);
    if (candidates.length === 0) return undefined;

    // The row of a payment app's alert has no reference. It gets one where the statement prints the same.
    function toMatchable(other: ParsedAlert): MatchableTransaction {
        const isOnStatement = candidates.some((row) => hasSameReference(row, other.alert));
        return isOnStatement ? { ...other.row, referenceHash: other.alert.referenceHash } : other.row;
    }

    const competingAlerts = knownAlerts
        .slice(knownAlerts.indexOf(parsed))
        .filter((other) => other.alert.senderKind === alert.senderKind)
        .filter((other) => other.alert.amount === alert.amount || hasSameReference(other.alert, alert));
    const uneditedRows = [...new Set(candidates)].map(toUneditedRow);
    const [match] = matchDuplicates(competingAlerts.map(toMatchable), uneditedRows, timezone);
    return candidates.find(({ id }) => id === match?.id);
}
