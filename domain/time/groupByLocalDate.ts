import { type LocalDate, type Timestamp, toLocalDate } from "./localDay";

interface DayGroup<Row> {
    date: LocalDate;
    rows: Row[];
}

/** `rows` are sorted by time, in either direction. */
export function groupByLocalDate<Row>(
    rows: readonly Row[],
    getTimestamp: (row: Row) => Timestamp,
    timezone: string,
): DayGroup<Row>[] {
    const groups: DayGroup<Row>[] = [];
    for (const row of rows) {
        const date = toLocalDate(getTimestamp(row), timezone);
        const lastGroup = groups.at(-1);
        if (lastGroup?.date === date) lastGroup.rows.push(row);
        else groups.push({ date, rows: [row] });
    }
    return groups;
}
