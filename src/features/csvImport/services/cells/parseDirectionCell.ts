const DEBIT_MARKER =
    /^(?:[dw−-]|(?:money |cash )?out|sale|purchase)\.?$|\b(?:dr|db|debit(?:ed)?|withdrawal|expenses?|outflow|paid(?! in\b)|sent|spent)\b/i;
const CREDIT_MARKER =
    /^(?:[c+]|(?:money |cash |paid )?in|return)\.?$|\b(?:cr|credit(?:ed)?|deposit|income|inflow|received|added|refund|cashback)\b/i;
/** "Debit card" names an instrument, and a longer text is a narration. */
const NON_MARKER = /card|\d|.{21}/i;

/** Parses a cell of a Dr/Cr column. */
export function parseDirectionCell(cell: string): "debit" | "credit" | null {
    const isDebit = DEBIT_MARKER.test(cell);
    if (isDebit === CREDIT_MARKER.test(cell) || NON_MARKER.test(cell)) return null;
    return isDebit ? "debit" : "credit";
}
