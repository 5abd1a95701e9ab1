import { hasDateAndAmount, isHeaderRow, isLabelRow, listHeaderRoles } from "./classifyRow";
import type { TextRow } from "./splitRows";
import { isDateCell, parseDateCell } from "../cells/parseDateCell";
import { findMaximum } from "../findMaximum";

interface TableSection {
    /** Empty when the table has no header. */
    labels: string[];
    /** The rows below the header, including any footer. */
    rows: TextRow[];
}

/** Joins a header of two rows, such as "Amount" above "Debit" and "Credit". */
function mergeLabels(upperLabels: string[], lowerLabels: string[]): string[] {
    return Array.from({ length: Math.max(upperLabels.length, lowerLabels.length) }, (_, index) =>
        `${upperLabels[index] ?? ""} ${lowerLabels[index] ?? ""}`.trim(),
    );
}

function isLowerHeaderRow(row: TextRow): boolean {
    if (!isLabelRow(row) || isHeaderRow(row)) return false;
    const roles = listHeaderRoles(row.cells);
    return roles.includes("debit") && roles.includes("credit");
}

/** Headers with the same roles in the same columns, as on each page of a statement, share a section. */
function splitSections(rows: readonly TextRow[]): [preamble: TableSection, ...TableSection[]] {
    const preamble: TableSection = { labels: [], rows: [] };
    const sectionsByRoles = new Map<string, TableSection>();
    let section = preamble;
    let lowerHeaderRow: TextRow | undefined;
    rows.forEach((row, index) => {
        if (row === lowerHeaderRow) return;
        if (!isHeaderRow(row)) return void section.rows.push(row);
        const nextRow = rows[index + 1];
        lowerHeaderRow = nextRow && isLowerHeaderRow(nextRow) ? nextRow : undefined;
        const labels = mergeLabels(row.cells, lowerHeaderRow?.cells ?? []);
        const rolesKey = listHeaderRoles(labels).join();
        section = sectionsByRoles.get(rolesKey) ?? { labels, rows: [] };
        sectionsByRoles.set(rolesKey, section);
    });
    return [preamble, ...sectionsByRoles.values()];
}

/** A summary above the table has dates and amounts too, but no description and few rows. */
function scoreSection({ labels, rows }: TableSection): number {
    const roles = listHeaderRoles(labels);
    const dateIndex = roles.indexOf("date");
    const datedRows = rows.filter(
        (row) => parseDateCell(row.cells[dateIndex] ?? "", "dayFirst") !== null || hasDateAndAmount(row),
    );
    return datedRows.length * (roles.includes("description") ? 10 : 1);
}

/** Finds the table among rows that have no header with known labels. */
function trimPreamble({ rows }: TableSection): TableSection {
    const dataRows = rows.filter(hasDateAndAmount);
    const typicalCells = dataRows[dataRows.length >> 1]?.cells ?? [];
    const dateIndex = typicalCells.findIndex(isDateCell);
    const hasTableWidth = ({ cells }: TextRow): boolean =>
        Boolean(cells[dateIndex]) && cells.filter(Boolean).length >= typicalCells.filter(Boolean).length;

    let startIndex = rows.findIndex((row) => isDateCell(row.cells[dateIndex] ?? "") && hasDateAndAmount(row));
    // Rows of the same width above the first valid date are a header, or have an invalid date.
    for (let row = rows[startIndex - 1]; row && hasTableWidth(row); row = rows[startIndex - 1]) {
        if (isLabelRow(row)) return { labels: row.cells, rows: rows.slice(startIndex) };
        startIndex -= 1;
    }
    return { labels: [], rows: rows.slice(startIndex) };
}

/** Returns the table of transactions, or undefined when no row has a date and no header is known. */
export function locateTable(rows: readonly TextRow[]): TableSection | undefined {
    const [preamble, ...sections] = splitSections(rows);
    const section = findMaximum([...sections, preamble], scoreSection);
    if (section !== preamble) return section;
    return preamble.rows.some(hasDateAndAmount) ? trimPreamble(preamble) : undefined;
}
