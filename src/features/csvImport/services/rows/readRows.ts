import { createRowReader, type RowOptions, type StatementTransaction } from "./createRowReader";
import type { RowError } from "./rowError";
import { isAmountCell, isBlankCell } from "../cells/parseAmountCell";
import { isDateCell } from "../cells/parseDateCell";
import { type ColumnMapping, getCell, LAYOUT_ROLES } from "../mapping/columnMapping";
import type { StatementTable } from "../table/readTable";
import type { TextRow } from "../table/splitRows";

export interface StatementRows {
    transactions: StatementTransaction[];
    errors: RowError[];
    /** The count of rows whose status says that no money has moved. */
    incompleteCount: number;
}

/** The whole label must match, so that a merchant such as "TOTAL FUELS" is a transaction. */
const SUMMARY_LABEL =
    /^\W*(?:(?:opening|closing|previous|beginning|ending|available) bal(?:ance)?(?: as (?:on|of|at)\b.*)?|(?:bal(?:ance)? )?(?:[bc]\/f(?:wd)?|(?:brought|carried) forward)|balance(?: forward)?|(?:grand |sub ?-?|page |transaction )?totals?(?: (?:amount|debits?|credits?|withdrawals?|deposits?|dues?))*)(?:[^a-z]|\b(?:inr|rs|cr|dr)\b)*$/i;
const INCOMPLETE_STATUS = /fail|declin|reject|cancel|unsuccess|expired|pending|void/i;
const EMBEDDED_DATE = /\d[-/.](?:\d\d?|[a-z]{3})[-/.]\d\d|\d [a-z]{3,9} \d\d/i;
/** A longer cell in the date column is a sentence of the footer. */
const MAX_MISTYPED_DATE_LENGTH = 24;

function isSummaryRow({ cells }: TextRow, mapping: ColumnMapping): boolean {
    if (SUMMARY_LABEL.test(getCell(cells, mapping, "description"))) return true;
    return cells.some((cell) => SUMMARY_LABEL.test(cell)) && !isDateCell(getCell(cells, mapping, "date"));
}

/** Tells a transaction with a fault from a heading, note or footer. */
function resemblesTransaction(
    { cells }: TextRow,
    mapping: ColumnMapping,
    isInsideTable: boolean,
    isAdjacent: boolean,
): boolean {
    const dateText = getCell(cells, mapping, "date");
    const filledCount = cells.filter((cell) => !isBlankCell(cell)).length;
    if (isDateCell(dateText)) return filledCount > 1;

    const amountCells = LAYOUT_ROLES[mapping.amountLayout].map((role) => getCell(cells, mapping, role));
    const hasAmount = amountCells.some(isAmountCell);
    const hasNarration = !isBlankCell(getCell(cells, mapping, "description"));
    if (hasAmount && /^\d/.test(dateText) && !isAmountCell(dateText)) return true;
    if (!isInsideTable && !isAdjacent) return false;
    // The cells of the row are in other columns, or it has another delimiter.
    const isMisaligned = /^\d/.test(cells.join("")) && cells.some((cell) => EMBEDDED_DATE.test(cell));
    if (isMisaligned || (isInsideTable && hasAmount && dateText !== "")) return true;
    const hasContent = hasAmount || (dateText !== "" && !amountCells.every(isBlankCell));
    return hasNarration && hasContent && dateText.length <= MAX_MISTYPED_DATE_LENGTH;
}

/** Returns the text of a row that only continues the narration of the row above, or "". */
function readContinuation({ cells }: TextRow, mapping: ColumnMapping): string {
    const narration = getCell(cells, mapping, "description");
    return cells.every((cell) => cell === narration || isBlankCell(cell)) ? narration : "";
}

export function readRows(table: StatementTable, options: RowOptions): StatementRows {
    const { mapping } = options;
    const readRow = createRowReader(table, options);
    const entries = table.rows.map((row) => ({
        row,
        result: isSummaryRow(row, mapping) ? null : readRow(row),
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

    for (const row of table.outsideRows) {
        const result = readRow(row);
        if ("narration" in result && /[a-z]{3}/i.test(result.narration) && !isSummaryRow(row, mapping))
            output.errors.push({ cause: "outsideTable", value: "", lineNumber: row.lineNumber });
    }
    output.errors.sort((left, right) => left.lineNumber - right.lineNumber);
    return output;
}
