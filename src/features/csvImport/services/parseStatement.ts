import { MAX_CSV_ROWS } from "@dinkhata/domain/limits";
import { DEFAULT_CURRENCY } from "@dinkhata/domain/money/currencies";
import { addDays, type LocalDate } from "@dinkhata/domain/time/localDay";

import type { ColumnMapping } from "./mapping/columnMapping";
import { suggestMapping } from "./mapping/suggestMapping";
import { readRows, type StatementRows } from "./rows/readRows";
import { StatementError } from "./statementError";
import { readTable, type TableColumn } from "./table/readTable";

export interface StatementOptions {
    timezone: string;
    /** Defaults to the suggested mapping. */
    mapping?: ColumnMapping;
    /** Applies when the file names no currency. */
    defaultCurrency?: string;
    /** When given, a row with a future date is an error. */
    today?: LocalDate;
}

export interface ParsedStatement extends StatementRows {
    errorCount: number;
    mapping: ColumnMapping;
    columns: TableColumn[];
}

const MAX_DATE: LocalDate = "9999-12-31";

/** Throws a `StatementError` when `text` is not a table of transactions or exceeds a limit. */
export function parseStatement(text: string, options: StatementOptions): ParsedStatement {
    const { timezone, defaultCurrency = DEFAULT_CURRENCY, today } = options;
    // The bank's time zone can be a day ahead of the phone's.
    const lastDate = today ? addDays(today, 1) : MAX_DATE;
    const table = readTable(text);
    const mapping = options.mapping ?? suggestMapping(table, defaultCurrency, lastDate);
    const rows = readRows(table, { mapping, timezone, lastDate });
    const rowCount = rows.transactions.length + rows.errors.length + rows.incompleteCount;
    if (rowCount > MAX_CSV_ROWS)
        throw new StatementError("tooManyRows", `rowCount=${rowCount} exceeds MAX_CSV_ROWS=${MAX_CSV_ROWS}`);
    return { ...rows, errorCount: rows.errors.length, mapping, columns: table.columns };
}
