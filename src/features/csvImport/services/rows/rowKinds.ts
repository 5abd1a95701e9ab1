import { isAmountCell, isBlankCell } from "../cells/parseAmountCell";
import { isDateCell, parseDateCell } from "../cells/parseDateCell";
import { type ColumnMapping, getCell, LAYOUT_ROLES } from "../mapping/columnMapping";
import type { TextRow } from "../table/splitRows";

/** The whole cell must match, so that a merchant such as "BALANCE GYM" is a transaction. */
const BALANCE_LABEL =
    /^\W*(?:(?:(?:opening|closing|previous|beginning|ending|available) )?bal(?:ance)?(?: forward| as (?:on|of|at)\b.*)?|(?:(?:opening )?bal(?:ance)? )?(?:[bc]\/f(?:wd)?|(?:brought|carried) forward))(?:[^a-z]|\b(?:inr|rs|cr|dr)\b)*$/i;
const TOTAL_LABEL = /^(?:grand )?totals?\W*$/i;
/** Enough for a row that has no date. */
const SUMMARY_WORD =
    /\b(?:(?:sub)?totals?|balance|bal|[bc]\/f|(?:brought|carried) forward|summary)\b|^(?:sum|net)\b/i;
const PAGE_HEADING = /^(?:page(?: no)?\W+\d|(?:card|account) (?:no|number)\b)/i;
const EMBEDDED_DATE = /\d[-/.](?:\d\d?|[a-z]{3})[-/.]\d\d|\d [a-z]{3,9} \d\d/i;
/** A longer cell in the date column is a sentence of the footer. */
const MAX_MISTYPED_DATE_LENGTH = 24;

/** A dated "TOTAL" is a merchant unless `isLastRow`. */
export function isSummaryRow({ cells }: TextRow, mapping: ColumnMapping, isLastRow: boolean): boolean {
    const dateText = getCell(cells, mapping, "date");
    const narration = getCell(cells, mapping, "description");
    if (BALANCE_LABEL.test(narration) || (isLastRow && TOTAL_LABEL.test(narration))) return true;
    const hasDate = /^\d/.test(dateText) || parseDateCell(dateText, mapping.dateOrder) !== null;
    return !hasDate && cells.some((cell) => SUMMARY_WORD.test(cell));
}

/** Tells a transaction with a fault from a heading, note or footer. */
export function resemblesTransaction(
    { cells }: TextRow,
    mapping: ColumnMapping,
    isInsideTable: boolean,
    isAdjacent: boolean,
): boolean {
    const dateText = getCell(cells, mapping, "date");
    const amountCells = LAYOUT_ROLES[mapping.amountLayout].map((role) => getCell(cells, mapping, role));
    const hasAmount = amountCells.some(isAmountCell);
    if (cells.some((cell) => PAGE_HEADING.test(cell))) return false;
    if (isDateCell(dateText))
        return (
            !amountCells.every(isBlankCell) ||
            ((isInsideTable || isAdjacent) && cells.filter((cell) => !isBlankCell(cell)).length > 1)
        );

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
export function readContinuation({ cells }: TextRow, mapping: ColumnMapping): string {
    const narration = getCell(cells, mapping, "description");
    if (PAGE_HEADING.test(narration)) return "";
    return cells.every((cell) => cell === narration || isBlankCell(cell)) ? narration : "";
}
