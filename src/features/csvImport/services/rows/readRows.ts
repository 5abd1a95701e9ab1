import {
    createRowReader,
    type RowOptions,
    type RowReader,
    type StatementTransaction,
} from "./createRowReader";
import type { RowError } from "./rowError";
import { isSummaryRow, readContinuation, resemblesTransaction } from "./rowKinds";
import { type ColumnMapping, getCell } from "../mapping/columnMapping";
import { hasDateAndAmount, isHeaderRow, isTextCell, listHeaderRoles } from "../table/classifyRow";
import type { StatementTable } from "../table/readTable";

export interface StatementRows {
    transactions: StatementTransaction[];
    errors: RowError[];
    /** The count of rows whose status says that no money has moved. */
    incompleteCount: number;
}

const LOAN_LABEL = /\b(?:loan|emi|tenure|instal+ments?)\b/i;
const INCOMPLETE_STATUS = /fail|declin|reject|cancel|unsuccess|expired|pending|void/i;

/** Reports transactions above the header or in a second table, which the mapping does not describe. */
function listOutsideErrors(table: StatementTable, mapping: ColumnMapping, readRow: RowReader): RowError[] {
    let isTransactionTable = false;
    return table.outsideRows.flatMap((row): RowError[] => {
        if (isHeaderRow(row))
            isTransactionTable =
                listHeaderRoles(row.cells).includes("description") && !LOAN_LABEL.test(row.cells.join());
        const result = readRow(row);
        const isTransaction =
            "narration" in result
                ? isTextCell(result.narration)
                : isTransactionTable && hasDateAndAmount(row);
        if (!isTransaction || isSummaryRow(row, mapping, true)) return [];
        return [{ cause: "outsideTable", value: "", lineNumber: row.lineNumber }];
    });
}

export function readRows(table: StatementTable, options: RowOptions): StatementRows {
    const { mapping } = options;
    const readRow = createRowReader(table, options);
    const entries = table.rows.map((row) => ({
        row,
        result: isSummaryRow(row, mapping, row === table.dataRows.at(-1)) ? null : readRow(row),
    }));
    const lastIndex = entries.map(({ result }) => result !== null && !("cause" in result)).lastIndexOf(true);
    const output: StatementRows = { transactions: [], errors: [], incompleteCount: 0 };
    let previousEntry: StatementTransaction | RowError | undefined;

    entries.forEach(({ row, result }, index) => {
        const adjacentEntry = row.followsBlankRow ? undefined : previousEntry;
        previousEntry = undefined;
        if (result === null) return;
        if (!("cause" in result)) {
            if (INCOMPLETE_STATUS.test(getCell(row.cells, mapping, "status"))) output.incompleteCount += 1;
            else output.transactions.push(result);
            previousEntry = result;
            return;
        }
        const isInsideTable = index < lastIndex;
        const continuation = readContinuation(row, mapping);
        // Below the table, text in the first column is the footer.
        if (continuation && adjacentEntry && (isInsideTable || mapping.columns.description !== 0)) {
            if ("narration" in adjacentEntry) adjacentEntry.narration += ` ${continuation}`;
            previousEntry = adjacentEntry;
        } else if (
            resemblesTransaction(row, mapping, isInsideTable, index === 0 || adjacentEntry !== undefined)
        ) {
            previousEntry = { ...result, lineNumber: row.lineNumber };
            output.errors.push(previousEntry);
        }
    });

    const errors = [...output.errors, ...listOutsideErrors(table, mapping, readRow)];
    return { ...output, errors: errors.sort((left, right) => left.lineNumber - right.lineNumber) };
}
