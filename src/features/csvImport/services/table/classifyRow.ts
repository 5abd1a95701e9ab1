import { type HeaderRole, matchHeaderRole } from "./headerRoles";
import type { TextRow } from "./splitRows";
import { isAmountCell } from "../cells/parseAmountCell";
import { isDateCell } from "../cells/parseDateCell";

const CONTENT_ROLES: readonly HeaderRole[] = ["amount", "debit", "credit", "description"];

export function isTextCell(cell: string): boolean {
    return /[a-z\u00C0-\u1FFF]/i.test(cell) && !isAmountCell(cell) && !isDateCell(cell);
}

export function hasDateAndAmount({ cells }: TextRow): boolean {
    return cells.some(isDateCell) && cells.some(isAmountCell);
}

/** True for a row of 2 or more cells of which none is a date or a number. */
export function isLabelRow({ cells }: TextRow): boolean {
    return !cells.some((cell) => isAmountCell(cell) || isDateCell(cell)) && cells.filter(Boolean).length >= 2;
}

export function listHeaderRoles(labels: readonly string[]): (HeaderRole | undefined)[] {
    return labels.map((label) => matchHeaderRole(label)?.role);
}

export function isHeaderRow(row: TextRow): boolean {
    if (!isLabelRow(row)) return false;
    const roles = listHeaderRoles(row.cells);
    return roles.includes("date") && CONTENT_ROLES.some((role) => roles.includes(role));
}
