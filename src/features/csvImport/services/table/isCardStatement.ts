import type { StatementTable } from "./readTable";

const CARD_HEADING =
    /credit limit|reward ?points?|(?:amount|payment) due|card ?(?:member|holder|no\b|number|statement)/i;
/** The narrations of a bank account can name a debit card, so they are not tested with CARD_HEADING. */
const PAYMENT_ACKNOWLEDGEMENT = /(?:payment|received|autopay)\W+thank/i;

export function isCardStatement({ outsideRows, columns, rows, dataRows }: StatementTable): boolean {
    const dataRowSet = new Set(dataRows);
    return (
        columns.some(({ label }) => CARD_HEADING.test(label)) ||
        [...outsideRows, ...rows].some((row) =>
            (dataRowSet.has(row) ? PAYMENT_ACKNOWLEDGEMENT : CARD_HEADING).test(row.cells.join(" ")),
        )
    );
}
