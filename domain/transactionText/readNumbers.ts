import { Decimal } from "decimal.js";

import { matchCashCount } from "./matchCashCount";
import { matchNumber } from "./matchNumber";
import { isQuantity, MAX_COUNT, MIN_USUAL_PRICE } from "./numberRoles";
import { ADDITION_WORDS, MULTIPLICATION_WORDS, PAISE_WORDS } from "./numberWords";
import { getWord, mergeTokens, skipKinds, type Token } from "./token";
import { collectMatches, type Match } from "../categories/phraseIndex";

type NumberMatcher = (tokens: readonly Token[], start: number) => Match<Decimal> | undefined;

const PAISE_PER_RUPEE = 100;

/** Reads "50 paise" and "40 rupees and 50 paise". */
function matchPaise(tokens: readonly Token[], start: number): Match<Decimal> | undefined {
    const firstValue = tokens[start]?.value;
    if (!firstValue) return undefined;
    const hasRupees = !PAISE_WORDS.has(getWord(tokens, start + 1));
    let index = hasRupees ? skipKinds(tokens, start + 1, 1, ["currency", "punctuation"]) : start;
    if (/^(?:and|aur)$/.test(getWord(tokens, index))) index += 1;
    const paise = tokens[index]?.value;
    // "paise" also means money: "500 paise diye".
    if (!paise?.lt(PAISE_PER_RUPEE) || !PAISE_WORDS.has(getWord(tokens, index + 1))) return undefined;
    return { value: paise.div(PAISE_PER_RUPEE).plus(hasRupees ? firstValue : 0), start, end: index + 2 };
}

/** Reads "99 rupees 50". */
function matchUnmarkedPaise(tokens: readonly Token[], start: number): Match<Decimal> | undefined {
    const [rupees, paise] = [tokens[start]?.value, tokens[start + 2]?.value];
    if (!rupees || !paise || !/^(?:rup|रुप)/.test(getWord(tokens, start + 1))) return undefined;
    // "80 rupees 80" repeats the amount, and "200 rupees 30 roti" adds a count.
    const isSeparate =
        paise.eq(rupees) || ["content", "unit", "currency"].includes(tokens[start + 3]?.kind ?? "");
    if (isSeparate || !/^\d\d$/.test(paise.toFixed())) return undefined;
    // "samosa 2 rupees 40" could also be a count and a price.
    const isAmbiguous = rupees.lt(MIN_USUAL_PRICE) && tokens[start - 1]?.kind === "content";
    return { value: paise.div(PAISE_PER_RUPEE).plus(isAmbiguous ? NaN : rupees), start, end: start + 3 };
}

function createOperationMatcher(operators: ReadonlySet<string>, operation: "mul" | "add"): NumberMatcher {
    return function matchOperation(tokens, start): Match<Decimal> | undefined {
        const left = tokens[start]?.value;
        if (!left) return undefined;
        const operatorIndex = skipKinds(tokens, start + 1, 1, ["currency"]);
        const rightIndex = skipKinds(tokens, operatorIndex + 1, 1, ["currency"]);
        const right = tokens[rightIndex]?.value;
        if (!right || !operators.has(getWord(tokens, operatorIndex))) return undefined;
        // "500 + 18% GST" and "thali 120 + 2 roti" add no rupees.
        if (operation === "add" && isQuantity(tokens, rightIndex)) return undefined;
        const rest = matchOperation(tokens, rightIndex);
        // The unit of "28 x 30 days" is part of an amount, unlike that of "2 x 500 ml".
        const hasUnit = tokens[rightIndex + 1]?.kind === "unit" && left.gt(MAX_COUNT);
        return {
            value: Decimal[operation](left, rest?.value ?? right),
            start,
            end: rest?.end ?? rightIndex + (hasUnit ? 2 : 1),
        };
    };
}

/** In order of precedence. */
const NUMBER_MATCHERS: readonly NumberMatcher[] = [
    matchNumber,
    matchPaise,
    matchUnmarkedPaise,
    matchCashCount,
    createOperationMatcher(MULTIPLICATION_WORDS, "mul"),
    createOperationMatcher(ADDITION_WORDS, "add"),
];

/** Replaces each number or arithmetic expression with one token that has a `value`. */
export function readNumbers(tokens: readonly Token[]): readonly Token[] {
    return NUMBER_MATCHERS.reduce((currentTokens, matchAt) => {
        const matches = collectMatches(currentTokens.length, (start) => matchAt(currentTokens, start));
        return mergeTokens(
            currentTokens,
            matches.map((match) => ({ ...match, value: { kind: "number", value: match.value } })),
        );
    }, tokens);
}
