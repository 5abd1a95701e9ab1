import { splitTerms } from "../categories/phraseIndex";

/** Reads a table whose terms are a value followed by its spellings. */
function createValueMap(table: string): ReadonlyMap<string, number> {
    return new Map(
        splitTerms(table).flatMap((row) => {
            const [valueText, ...spellings] = row.split(" ");
            return spellings.map((spelling): [string, number] => [spelling, Number(valueText)]);
        }),
    );
}

export const ENGLISH_CARDINALS = createValueMap(`
    0 zero, 1 one, 2 two, 3 three, 4 four, 5 five, 6 six, 7 seven, 8 eight, 9 nine, 10 ten, 11 eleven,
    12 twelve, 13 thirteen, 14 fourteen, 15 fifteen, 16 sixteen, 17 seventeen, 18 eighteen, 19 nineteen,
    20 twenty, 30 thirty, 40 forty, 50 fifty, 60 sixty, 70 seventy, 80 eighty, 90 ninety
`);

export const ENGLISH_SCALES = createValueMap(`
    100 hundred, 1000 thousand, 100000 lakh lakhs, 1000000 million, 10000000 crore crores
`);

/** Correctly spelled English number words and their values. */
export const ENGLISH_NUMBER_WORDS: ReadonlyMap<string, number> = new Map([
    ...ENGLISH_CARDINALS,
    ...ENGLISH_SCALES,
]);
