export type KeySelector<Row> = (row: Row) => readonly (string | null | undefined)[];

export interface KeyIndex<Row> {
    insertRow(row: Row): void;
    removeRow(row: Row): void;
    findRows(key: string): ReadonlySet<Row>;
}

/** A multimap from each key that `selectKeys` returns to the rows that have it. */
export function createKeyIndex<Row>(initialRows: Iterable<Row>, selectKeys: KeySelector<Row>): KeyIndex<Row> {
    const rowsByKey = new Map<string, Set<Row>>();

    function insertRow(row: Row): void {
        for (const key of selectKeys(row))
            if (key) rowsByKey.set(key, (rowsByKey.get(key) ?? new Set<Row>()).add(row));
    }
    for (const row of initialRows) insertRow(row);

    return {
        insertRow,
        removeRow(row) {
            for (const key of selectKeys(row)) if (key) rowsByKey.get(key)?.delete(row);
        },
        findRows: (key) => rowsByKey.get(key) ?? new Set(),
    };
}

/** Returns the first `limit` of `rows` without visiting the rest. `limit` is at least 1. */
export function takeRows<Row>(rows: Iterable<Row>, limit: number): Row[] {
    const firstRows: Row[] = [];
    for (const row of rows) if (firstRows.push(row) === limit) break;
    return firstRows;
}
