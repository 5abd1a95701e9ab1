// Fragments of case-insensitive regular expressions.
import { ENGLISH_CARDINALS, ENGLISH_SCALES } from "@dinkhata/domain/transactionText/numberWords";

function createCardinalPattern(minValue: number, maxValue: number): string {
    const entries = [...ENGLISH_CARDINALS].filter(([, value]) => value >= minValue && value <= maxValue);
    return `\\b(?:${entries.map(([word]) => word).join("|")})\\b`;
}

export const ONES = createCardinalPattern(1, 9);
export const TENS = createCardinalPattern(20, 90);
export const TEENS_OR_TENS = createCardinalPattern(10, 90);
export const SCALE = `\\b(?:${[...ENGLISH_SCALES.keys()].join("|")})\\b`;
export const MULTIPLIER = `(?:\\d|${ONES}|${TEENS_OR_TENS}|\\bhalf)`;
export const NUMBER = `(?:${MULTIPLIER}|${SCALE})`;
export const TWO_DIGIT_WORDS = `${TEENS_OR_TENS}(?:[ -]${ONES})?`;
export const CURRENCY = "\\b(?:rupees?|rs|bucks)\\b";
