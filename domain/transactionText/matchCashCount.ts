import { Decimal } from "decimal.js";

import { CASH_NOUNS, DENOMINATIONS } from "./numberWords";
import { getWord, skipKinds, type Token } from "./token";
import type { Match } from "../categories/phraseIndex";

/** The token indexes of the parts of a phrase such as "2 500 rupee notes". */
interface CashPhrase {
    countIndex: number;
    denominationIndex: number;
    nounIndex: number;
}

function skipCurrency(tokens: readonly Token[], start: number): number {
    return skipKinds(tokens, start, 1, ["currency"]);
}

function locateParts(tokens: readonly Token[], start: number): CashPhrase {
    const nextIndex = skipCurrency(tokens, start + 1);
    // "500 ke do note"
    if (/^(?:ke|के)$/.test(getWord(tokens, nextIndex)))
        return { denominationIndex: start, countIndex: nextIndex + 1, nounIndex: nextIndex + 2 };
    // "2 notes of 500"
    if (getWord(tokens, start + 2) === "of")
        return {
            countIndex: start,
            nounIndex: start + 1,
            denominationIndex: skipCurrency(tokens, start + 3),
        };
    return {
        countIndex: start,
        denominationIndex: nextIndex,
        nounIndex: skipCurrency(tokens, nextIndex + 1),
    };
}

/** Reads a count of banknotes or coins as their total value. */
export function matchCashCount(tokens: readonly Token[], start: number): Match<Decimal> | undefined {
    if (!tokens[start]?.value) return undefined;
    // In "two hundred rupee notes", the count has merged with the denomination or is missing.
    if (getWord(tokens, start + 1) === "rupee" && /^(?:notes|coins)$/.test(getWord(tokens, start + 2)))
        return { value: new Decimal(NaN), start, end: start + 3 };

    const { countIndex, denominationIndex, nounIndex } = locateParts(tokens, start);
    const [count, denomination] = [tokens[countIndex]?.value, tokens[denominationIndex]?.value];
    const isCash = CASH_NOUNS.has(getWord(tokens, nounIndex)) && DENOMINATIONS.has(Number(denomination));
    if (!isCash || !denomination || !count?.isInteger()) return undefined;
    return { value: count.mul(denomination), start, end: Math.max(denominationIndex, nounIndex) + 1 };
}
