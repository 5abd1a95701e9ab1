import type { LocalDate } from "@dinkhata/domain/time/localDay";

import type { AmountLayout, ColumnMapping } from "./columnMapping";
import { hasMostly, SAMPLE_SIZE, selectLabelledColumn } from "./selectColumn";
import { type AmountColumns, suggestAmountColumns } from "./suggestAmountColumns";
import { suggestDateOrder } from "./suggestDateOrder";
import { suggestDirections } from "./suggestDirections";
import { findCurrency } from "../cells/parseAmountCell";
import { isDateCell } from "../cells/parseDateCell";
import { findMaximum } from "../findMaximum";
import { isTextCell } from "../table/classifyRow";
import type { StatementTable, TableColumn } from "../table/readTable";

const CURRENCY_LINE = /\bcurrency\W+([a-z]{3})\b/i;
/** A column of such values names the source of funds, whatever its header says. */
const OWN_ACCOUNT = /^(?:(?!to |from )\w+ ){0,2}(?:wallet|account)$/i;

/** Without a clear label, it returns the column of text that has the most letters in its distinct values. */
function selectDescriptionColumn(columns: readonly TableColumn[]): TableColumn | undefined {
    const candidates = columns.filter((column) => !hasMostly(column, (value) => OWN_ACCOUNT.test(value)));
    const textColumns = candidates.filter(
        (column) =>
            [undefined, "remark", "type", "reference"].includes(column.role) && hasMostly(column, isTextCell),
    );
    return (
        selectLabelledColumn(candidates, "description") ??
        findMaximum(
            textColumns,
            ({ values }) =>
                [...new Set(values.slice(0, SAMPLE_SIZE).map((value) => value.replace(/\d/g, "")))].join("")
                    .length,
        )
    );
}

function selectAmountLayout({ debit, credit, direction }: AmountColumns): AmountLayout {
    if (debit ?? credit) return "debitCredit";
    return direction ? "directionColumn" : "signed";
}

function findPreambleCurrency({ outsideRows }: StatementTable): string | null {
    return findCurrency(
        outsideRows.map(({ cells }) => CURRENCY_LINE.exec(cells.join(" "))?.[1] ?? "").join(" "),
    );
}

export function suggestMapping(
    table: StatementTable,
    defaultCurrency: string,
    lastDate: LocalDate,
): ColumnMapping {
    const amountColumns = suggestAmountColumns(table);
    const { amount, debit, credit, direction, balance } = amountColumns;
    const columns = table.columns.filter(
        (column) => (column !== direction || column.role === "type") && column.values.length > 0,
    );
    const date =
        selectLabelledColumn(columns, "date") ?? columns.find((column) => hasMostly(column, isDateCell));
    const description = selectDescriptionColumn(columns);
    const otherColumns = columns.filter((column) => column !== date && column !== description);
    // Beside "Amount (INR)", a currency column gives the currency of the purchase and not of the amount.
    const labelCurrency = findCurrency((amount ?? debit ?? credit)?.label ?? "");

    const mapping: ColumnMapping = {
        columns: {
            date: date?.index,
            description: description?.index,
            amount: amount?.index,
            debit: debit?.index,
            credit: credit?.index,
            direction: direction?.index,
            payer: selectLabelledColumn(otherColumns, "payer")?.index,
            time: selectLabelledColumn(otherColumns, "time")?.index,
            reference: selectLabelledColumn(otherColumns, "reference")?.index,
            type: selectLabelledColumn(otherColumns, "type")?.index,
            status: selectLabelledColumn(otherColumns, "status")?.index,
            currency: labelCurrency ? undefined : selectLabelledColumn(otherColumns, "currency")?.index,
        },
        balanceIndex: balance?.index,
        dateOrder: suggestDateOrder(date?.values ?? [], lastDate),
        amountLayout: selectAmountLayout(amountColumns),
        signRule: "negativeOut",
        currency: labelCurrency ?? findPreambleCurrency(table) ?? defaultCurrency,
    };
    return suggestDirections(table, mapping);
}
