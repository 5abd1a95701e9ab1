import { readFileSync } from "node:fs";
import { join } from "node:path";

import Papa from "papaparse";

import { readStatement } from "./readStatement";

/** Each layout in the file holds the same three transactions. */
const LAYOUTS = readFileSync(join(__dirname, "layouts.txt"), "utf8")
    .split(/^## /m)
    .slice(1)
    .map((block) => ({
        name: block.slice(0, block.indexOf("\n")),
        text: block.slice(block.indexOf("\n") + 1),
    }));

/** Splits at commas, pads each row to one width, and writes a byte order mark and CRLF. */
function saveAsSpreadsheet(text: string, quotes: boolean) {
    const { data } = Papa.parse<string[]>(text.replace(/(^|,)[ =]"/gm, '$1"'), { delimiter: "," });
    const columnCount = Math.max(...data.map((cells) => cells.length));
    const rows = data.map((cells) => Array.from({ length: columnCount }, (_, index) => cells[index] ?? ""));
    return `\uFEFF${Papa.unparse(rows, { quotes })}`;
}

describe.each(LAYOUTS)("layout: $name", ({ text }) => {
    it.each([
        ["as downloaded", text],
        ["after a spreadsheet saved it", saveAsSpreadsheet(text, false)],
        ["with every cell quoted", saveAsSpreadsheet(text, true)],
    ])("parses %s", (_, variant) => {
        const { rows, narrations, faults, transactions } = readStatement(variant);
        expect({ rows, narrations, faults, currencies: transactions.map((row) => row.currency) }).toEqual({
            rows: ["2026-12-05 -1250.50", "2026-12-14 +112400.00", "2027-01-02 -20.00"],
            narrations: ["ZOMATO", "KAVERI EXPORTS", "RAMU"],
            faults: [],
            currencies: ["INR", "INR", "INR"],
        });
    });
});
