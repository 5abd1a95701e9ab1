import { isRunningBalance, readMinorUnits } from "./balanceChanges";
import { hasMostly, selectLabelledColumn } from "./selectColumn";
import { isAmountCell, parseAmountCell } from "../cells/parseAmountCell";
import { parseDirectionCell } from "../cells/parseDirectionCell";
import { findMaximum } from "../findMaximum";
import type { StatementTable, TableColumn } from "../table/readTable";

export type AmountColumns = Partial<
    Record<"amount" | "debit" | "credit" | "direction" | "balance", TableColumn>
>;

interface NumericColumn {
    column: TableColumn;
    numbers: number[];
}

/** A cheque, account or reference number. */
const IDENTIFIER = /^(?:0\d+|\d{8,})$/;

function isRowCounter({ values }: TableColumn): boolean {
    const isConsecutive = values.every((value, index) => value === String(Number(values[0]) + index));
    return isConsecutive && (values.length > 2 || values[0] === "1");
}

/** Returns the columns of amounts whose header, if any, gives them no other role. */
function listNumericColumns(table: StatementTable): NumericColumn[] {
    return table.columns
        .filter((column) => [undefined, "direction"].includes(column.role) && hasMostly(column, isAmountCell))
        .filter((column) => !isRowCounter(column) && !hasMostly(column, (value) => IDENTIFIER.test(value)))
        .map((column) => ({ column, numbers: readMinorUnits(table, column.index) }))
        .filter(({ numbers }) => numbers.some(Boolean));
}

/** True when nearly every row has a value in exactly one of the two columns. */
function areComplementary(left: NumericColumn, right: NumericColumn): boolean {
    const leftCount = left.numbers.filter(Boolean).length;
    const rightCount = right.numbers.filter(Boolean).length;
    const sharedCount = left.numbers.filter((value, index) => value && right.numbers[index]).length;
    return (
        sharedCount < Math.min(leftCount, rightCount) / 2 &&
        leftCount + rightCount >= 0.75 * left.numbers.length
    );
}

function inferFromValues(table: StatementTable): AmountColumns {
    const numericColumns = listNumericColumns(table);
    const balance = [...numericColumns].reverse().find((candidate) =>
        isRunningBalance(
            candidate.numbers,
            numericColumns.filter((other) => other !== candidate).map((other) => other.numbers),
        ),
    )?.column;
    const candidates = numericColumns.filter(({ column }) => column !== balance);
    for (const [index, left] of candidates.entries()) {
        const right = candidates[index + 1];
        if (right && areComplementary(left, right))
            return { debit: left.column, credit: right.column, balance };
    }
    const amount = findMaximum(candidates, ({ column, numbers }) => {
        const hasMoneyFormat = column.values.some((value) => /\D/.test(value));
        return numbers.filter(Boolean).length * (hasMoneyFormat || column === candidates[0]?.column ? 2 : 1);
    });
    return { amount: amount?.column, balance };
}

/** The balance can have a Dr/Cr column of its own, which follows it and seldom varies. */
function findDirectionColumn(
    table: StatementTable,
    amount: TableColumn,
    balance?: TableColumn,
): TableColumn | undefined {
    function hasMarker({ values }: TableColumn, marker: "debit" | "credit"): boolean {
        return values.some((value) => parseDirectionCell(value) === marker);
    }
    const signs = new Set(
        amount.values.flatMap((value) => parseAmountCell(value, table.decimalSeparator)?.sign ?? []),
    );
    // Amounts that differ in sign give their own direction, which a type such as "Interest paid" does not overrule.
    const roles = signs.size > 1 ? ["direction"] : ["direction", "type", undefined];
    const candidates = table.columns
        .filter((column) => column !== amount && roles.includes(column.role))
        .filter((column) => hasMostly(column, column.role === "direction" ? Boolean : parseDirectionCell))
        .filter((column) => column.index - 1 !== balance?.index || hasMarker(column, "debit"))
        .sort((left, right) => Math.abs(left.index - amount.index) - Math.abs(right.index - amount.index));
    return (
        candidates.find((column) => hasMarker(column, "debit") && hasMarker(column, "credit")) ??
        candidates[0]
    );
}

/** Uses the header where it names the columns, and otherwise the values. */
export function suggestAmountColumns(table: StatementTable): AmountColumns {
    const [debit, credit, amount, balance] = (["debit", "credit", "amount", "balance"] as const).map((role) =>
        selectLabelledColumn(table.columns, role),
    );
    const hasAmounts = [debit, credit].some((column) => column?.values.some(isAmountCell));
    if (debit && credit && (hasAmounts || !amount)) return { debit, credit, balance };

    const columns: AmountColumns = amount ? { amount } : inferFromValues(table);
    columns.balance = balance ?? columns.balance;
    if (!amount && hasAmounts) {
        // One side has a known label. The other side, if the file has it, is the adjacent column of amounts.
        const isAdjacent = Math.abs((columns.amount?.index ?? NaN) - ((debit ?? credit)?.index ?? NaN)) === 1;
        const isPartial = (columns.amount?.values.length ?? 0) < table.dataRows.length;
        const otherSide = isAdjacent && isPartial ? columns.amount : undefined;
        return { debit: debit ?? otherSide, credit: credit ?? otherSide, balance: columns.balance };
    }
    return columns.amount
        ? { ...columns, direction: findDirectionColumn(table, columns.amount, columns.balance) }
        : columns;
}
