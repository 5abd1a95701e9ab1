import { findMaximum } from "../findMaximum";
import type { HeaderRole } from "../table/headerRoles";
import type { TableColumn } from "../table/readTable";

/** The count of values or rows that a content heuristic examines. */
export const SAMPLE_SIZE = 200;

export function hasMostly({ values }: TableColumn, isMatch: (value: string) => unknown): boolean {
    const sampleValues = values.slice(0, SAMPLE_SIZE);
    return sampleValues.filter((value) => isMatch(value)).length > sampleValues.length / 2;
}

/** Returns the column whose header fits `role` best. A column with values precedes an empty one. */
export function selectLabelledColumn(
    columns: readonly TableColumn[],
    role: HeaderRole,
): TableColumn | undefined {
    const candidates = columns.filter((column) => column.role === role);
    const filledCandidates = candidates.filter(({ values }) => values.length > 0);
    return findMaximum(filledCandidates, ({ rank = 0 }) => -rank) ?? candidates[0];
}
