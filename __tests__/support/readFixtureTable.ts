import { readFileSync } from "node:fs";

import Papa from "papaparse";

/** Returns the rows of a TSV file with a header. `\n` in a cell is a line break, and quotes are literal. */
export function readFixtureTable(path) {
    return Papa.parse(readFileSync(path, "utf8"), {
        delimiter: "\t",
        header: true,
        fastMode: true,
        skipEmptyLines: true,
        transform: (cell) => cell.replaceAll("\\n", "\n"),
    }).data;
}
