import type { TimeRange, Timestamp } from "@dinkhata/domain/time/localDay";

export interface TimeIndex<Row> {
    /** Oldest first. */
    rows: readonly Row[];
    insertRow(row: Row): void;
    removeRow(row: Row): void;
    /** Oldest first. */
    listRange(range: TimeRange): Row[];
}

/** An array sorted by timestamp, then by id so that the order is the same after a restart. */
export function createTimeIndex<Row extends { id: string }>(
    initialRows: readonly Row[],
    getTimestamp: (row: Row) => Timestamp,
): TimeIndex<Row> {
    function isBefore(row: Row, timestamp: Timestamp, id: string): boolean {
        const rowTimestamp = getTimestamp(row);
        return rowTimestamp === timestamp ? row.id < id : rowTimestamp < timestamp;
    }

    const rows = [...initialRows].sort((left, right) =>
        isBefore(left, getTimestamp(right), right.id) ? -1 : 1,
    );

    function findLowerBound(timestamp: Timestamp, id = ""): number {
        let [low, high] = [0, rows.length];
        while (low < high) {
            const middle = (low + high) >>> 1;
            if (isBefore(rows[middle] as Row, timestamp, id)) low = middle + 1;
            else high = middle;
        }
        return low;
    }

    return {
        rows,
        insertRow: (row) => void rows.splice(findLowerBound(getTimestamp(row), row.id), 0, row),
        removeRow: (row) => void rows.splice(findLowerBound(getTimestamp(row), row.id), 1),
        listRange: ({ start, end }) => rows.slice(findLowerBound(start), findLowerBound(end)),
    };
}
