import { ZERO_AMOUNT } from "@dinkhata/domain/money/amount";
import type { Direction, Transaction } from "@dinkhata/domain/schemas/transaction";

import { readBalanceSigns } from "./readBalanceSigns";
import type { RowFault } from "./rowError";
import {
    type AmountCell,
    type AmountSign,
    findCurrency,
    isBlankCell,
    parseAmountCell,
} from "../cells/parseAmountCell";
import { parseDirectionCell } from "../cells/parseDirectionCell";
import { type ColumnMapping, getCell, SIGN_RULES } from "../mapping/columnMapping";
import type { StatementTable } from "../table/readTable";

export type Money = Pick<Transaction, "amount" | "direction" | "currency">;
type MoneyReader = (cells: readonly string[]) => Money | RowFault;

const MISSING_AMOUNT: RowFault = { cause: "missingAmount", value: "" };

function readAmount(table: StatementTable, value: string): AmountCell | RowFault {
    if (isBlankCell(value)) return MISSING_AMOUNT;
    const cell = parseAmountCell(value, table.decimalSeparator);
    if (!cell) return { cause: "invalidAmount", value };
    return cell.amount === ZERO_AMOUNT ? MISSING_AMOUNT : cell;
}

function buildMoney(
    cells: readonly string[],
    mapping: ColumnMapping,
    cell: AmountCell,
    direction: Direction,
): Money {
    const currencyCell = getCell(cells, mapping, "currency");
    const rowCurrency = /^[A-Z]{3}$/.test(currencyCell) ? currencyCell : findCurrency(currencyCell);
    return { amount: cell.amount, direction, currency: cell.currency ?? rowCurrency ?? mapping.currency };
}

/** Returns null for a value of the direction column that has no known meaning. */
function readSign(cells: readonly string[], mapping: ColumnMapping, cell: AmountCell): AmountSign | null {
    if (mapping.amountLayout !== "directionColumn") return cell.sign;
    const marker = getCell(cells, mapping, "direction");
    if (mapping.outMarker !== undefined)
        return marker.toLowerCase() === mapping.outMarker.toLowerCase() ? "debit" : "credit";
    return parseDirectionCell(marker) ?? (isBlankCell(marker) ? cell.sign : null);
}

/** Returns the signs that occur with the amount column. */
export function collectSigns(table: StatementTable, mapping: ColumnMapping): Set<AmountSign> {
    return new Set(
        table.dataRows.flatMap(({ cells }) => {
            const cell = readAmount(table, getCell(cells, mapping, "amount"));
            return "cause" in cell ? [] : (readSign(cells, mapping, cell) ?? []);
        }),
    );
}

function createSingleColumnReader(table: StatementTable, mapping: ColumnMapping): MoneyReader {
    const signs = collectSigns(table, mapping);
    const balanceSigns = signs.size === 1 && signs.has("none") ? readBalanceSigns(table, mapping) : undefined;
    const isSignRequired = balanceSigns !== undefined || (signs.has("debit") && signs.has("credit"));
    return (cells) => {
        const cell = readAmount(table, getCell(cells, mapping, "amount"));
        if ("cause" in cell) return cell;
        const sign = balanceSigns?.get(cells) ?? readSign(cells, mapping, cell);
        if (sign === null) return { cause: "unknownDirection", value: getCell(cells, mapping, "direction") };
        if (sign === "none" && isSignRequired) return { cause: "unknownDirection", value: "" };
        return buildMoney(cells, mapping, cell, SIGN_RULES[mapping.signRule][sign]);
    };
}

function createDebitCreditReader(table: StatementTable, mapping: ColumnMapping): MoneyReader {
    // Some files write every debit as a negative number. In the others, a negative debit is a reversal.
    const [hasPositiveDebit, hasPositiveCredit] = (["debit", "credit"] as const).map((role) =>
        table.dataRows.some(({ cells }) => {
            const cell = readAmount(table, getCell(cells, mapping, role));
            return "sign" in cell && cell.sign !== "minus";
        }),
    );
    return (cells) => {
        const debit = readAmount(table, getCell(cells, mapping, "debit"));
        const credit = readAmount(table, getCell(cells, mapping, "credit"));
        const isDebit = debit !== MISSING_AMOUNT;
        const cell = isDebit ? debit : credit;
        if ("cause" in cell) return cell;
        if (isDebit && credit !== MISSING_AMOUNT)
            return "cause" in credit ? credit : { cause: "debitAndCredit", value: "" };
        const isReversal = cell.sign === "minus" && (isDebit ? hasPositiveDebit : hasPositiveCredit);
        return buildMoney(cells, mapping, cell, isDebit === isReversal ? "in" : "out");
    };
}

/** Returns a function that reads the amount, direction and currency of a row. */
export function createMoneyReader(table: StatementTable, mapping: ColumnMapping): MoneyReader {
    return mapping.amountLayout === "debitCredit"
        ? createDebitCreditReader(table, mapping)
        : createSingleColumnReader(table, mapping);
}
