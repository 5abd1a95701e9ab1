import { getWordingSign } from "../cells/getWordingSign";
import { type AmountSign, parseMinorUnits } from "../cells/parseAmountCell";
import { parseDateCell } from "../cells/parseDateCell";
import { type ColumnMapping, getCell } from "../mapping/columnMapping";
import type { StatementTable } from "../table/readTable";

/** The sign of each row's amount, by the row's cells. */
type RowSigns = Map<readonly string[], AmountSign>;

/** `amount` and `balance` are in minor units. */
interface BalanceRow {
    cells: readonly string[];
    /** Null for a row that only states the balance. */
    amount: number | null;
    balance: number;
}

/** Applies to cells that are joined by commas, which also restores an amount that was split at its own. */
const OPENING_BALANCE =
    /\b(?:opening bal(?:ance)?|brought forward|b\/f)\b[ :,]*([^\d,]{0,6}\d+(?:,\d{2,3}\b)*[^,]*)/i;

function findOpeningBalance({ outsideRows, rows, decimalSeparator }: StatementTable): number | undefined {
    for (const { cells } of [...outsideRows, ...rows]) {
        const amountText = OPENING_BALANCE.exec(cells.join())?.[1];
        if (amountText) return parseMinorUnits(amountText, decimalSeparator) ?? undefined;
    }
    return undefined;
}

/** `rows` are oldest first. A row whose amount differs from its balance change gets no entry. */
function matchBalanceChanges(rows: readonly BalanceRow[], openingBalance = NaN): RowSigns {
    const signs: RowSigns = new Map();
    rows.forEach(({ cells, amount, balance }, index) => {
        const change = balance - (rows[index - 1]?.balance ?? openingBalance);
        if (change !== 0 && Math.abs(change) === amount) signs.set(cells, change < 0 ? "minus" : "plus");
    });
    return signs;
}

/**
 * Gives each unsigned amount the sign of its change to the running balance, or else that of its wording.
 * Returns undefined unless the balance explains at least half of the rows.
 */
export function readBalanceSigns(table: StatementTable, mapping: ColumnMapping): RowSigns | undefined {
    const { balanceIndex, dateOrder } = mapping;
    if (balanceIndex === undefined) return undefined;
    const rows = table.rows.flatMap(({ cells }) => {
        const amount = parseMinorUnits(getCell(cells, mapping, "amount"), table.decimalSeparator);
        const balance = parseMinorUnits(cells[balanceIndex] ?? "", table.decimalSeparator);
        return balance === null ? [] : [{ cells, amount, balance }];
    });
    const dates = rows.flatMap(
        ({ cells }) => parseDateCell(getCell(cells, mapping, "date"), dateOrder)?.date ?? [],
    );
    if ((dates[0] ?? "") > (dates.at(-1) ?? "")) rows.reverse();
    const openingBalance = findOpeningBalance(table);
    // The dates do not show the order of a single day's rows.
    const forwardSigns = matchBalanceChanges(rows, openingBalance);
    const reverseSigns = matchBalanceChanges([...rows].reverse(), openingBalance);
    const signs = reverseSigns.size > forwardSigns.size ? reverseSigns : forwardSigns;
    if (signs.size === 0 || signs.size < rows.filter(({ amount }) => amount).length / 2) return undefined;

    for (const { cells } of rows) {
        const wordingSign = signs.has(cells) ? 0 : getWordingSign(getCell(cells, mapping, "description"));
        if (wordingSign !== 0) signs.set(cells, wordingSign < 0 ? "debit" : "credit");
    }
    return signs;
}
