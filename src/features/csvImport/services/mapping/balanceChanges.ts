import { SAMPLE_SIZE } from "./selectColumn";
import { parseMinorUnits } from "../cells/parseAmountCell";
import type { StatementTable } from "../table/readTable";

/** Returns the signed values of the first SAMPLE_SIZE data rows in minor units, with 0 for any other cell. */
export function readMinorUnits(table: StatementTable, columnIndex: number): number[] {
    return table.dataRows
        .slice(0, SAMPLE_SIZE)
        .map(({ cells }) => parseMinorUnits(cells[columnIndex] ?? "", table.decimalSeparator) ?? 0);
}

/** Counts the adjacent rows whose balances differ by the later row's amount, oldest or newest first. */
export function countBalanceMatches(balances: readonly number[], amounts: readonly number[]): number {
    const changes = balances.slice(1).map((balance, index) => balance - (balances[index] ?? 0));
    return Math.max(
        changes.filter((change, index) => change !== 0 && change === amounts[index + 1]).length,
        changes.filter((change, index) => change !== 0 && -change === amounts[index]).length,
    );
}

/** True when most changes of `balances` have the size of a value of `otherColumns` in one of the two rows. */
export function isRunningBalance(balances: readonly number[], otherColumns: readonly number[][]): boolean {
    const explainedChanges = balances.slice(1).filter((balance, index) => {
        const previousBalance = balances[index] ?? 0;
        const change = Math.abs(balance - previousBalance);
        if (change === 0 || balance === 0 || previousBalance === 0) return false;
        return otherColumns.some((amounts) =>
            amounts
                .slice(index, index + 2)
                .map(Math.abs)
                .includes(change),
        );
    });
    return explainedChanges.length > (balances.length - 1) / 2;
}
