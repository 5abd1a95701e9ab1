import { splitTerms } from "../categories/phraseIndex";

export function createTermSet(table: string): ReadonlySet<string> {
    return new Set(splitTerms(table));
}

/** Reads a table in which each term is a value followed by its one-word spellings. */
export function createValueMap(table: string): ReadonlyMap<string, number> {
    return new Map(
        splitTerms(table).flatMap((row) => {
            const [valueText, ...spellings] = row.split(/\s+/);
            return spellings.map((spelling): [string, number] => [spelling, Number(valueText)]);
        }),
    );
}
