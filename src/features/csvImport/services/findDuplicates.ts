import { matchDuplicates } from "@dinkhata/domain/duplicates/matchDuplicates";
import { addDays, getDateRange, isInRange, toLocalDate } from "@dinkhata/domain/time/localDay";

import type { StoredTransaction, TransactionQueries } from "../../../state/transactionRecords";

/** Returns the stored rows that can match by amount, date and merchant. */
function listNearbyRows(
    transactions: TransactionQueries,
    rows: readonly StoredTransaction[],
    timezone: string,
): StoredTransaction[] {
    const timestamps = rows.map((row) => row.occurredAt).sort();
    const [firstDate, lastDate] = [timestamps[0], timestamps.at(-1)].map(
        (timestamp) => timestamp && toLocalDate(timestamp, timezone),
    );
    if (!firstDate || !lastDate) return [];
    const statementRange = getDateRange(firstDate, lastDate, timezone);
    const amounts = new Set(rows.map((row) => row.amount));
    return (
        transactions
            .listWithTombstones(getDateRange(addDays(firstDate, -1), addDays(lastDate, 1), timezone))
            .filter((row) => amounts.has(row.amount))
            // The fare on the last day of one statement is not the fare on the first day of the next.
            .filter((row) => row.source !== "csv" || isInRange(row.occurredAt, statementRange))
    );
}

/** Returns, for each of `rows`, the stored transaction that it duplicates, or undefined. */
export function findDuplicates(
    transactions: TransactionQueries,
    rows: readonly StoredTransaction[],
    timezone: string,
): (StoredTransaction | undefined)[] {
    // These keys still find a row after the user has changed its amount or date.
    const keyedRows = (["dedupeKey", "referenceHash"] as const).flatMap((indexName) =>
        [...new Set(rows.map((row) => row[indexName]))].flatMap((key) =>
            key ? transactions.findByKey(indexName, key) : [],
        ),
    );
    // A deleted alert or statement row stays deleted. A deleted manual entry says nothing about the statement.
    const candidates = [...new Set([...keyedRows, ...listNearbyRows(transactions, rows, timezone)])].filter(
        (row) => row.deletedAt === null || row.source === "sms" || row.source === "csv",
    );
    return matchDuplicates(rows, candidates, timezone);
}
