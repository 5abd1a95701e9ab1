import { type Decimal } from "decimal.js";

import {
    CORRECTION_WORDS,
    EACH_WORDS,
    NUMBERED_NOUNS,
    PRICE_PREFIXES,
    PRICE_SUFFIXES,
    TOTAL_WORDS,
} from "./amountWords";
import { getLabel, hasCurrency, isIdentifier, isInCode, isQuantity, MIN_USUAL_PRICE } from "./numberRoles";
import { MULTIPLICATION_WORDS } from "./numberWords";
import { getWord, hasWord, skipKinds, type Token } from "./tokenizeText";
import { type Amount, parseAmount } from "../money/amount";

interface Candidate {
    index: number;
    value: Decimal;
}

export interface AmountSelection {
    amount: Amount | null;
    /** The token index of the amount, or -1. */
    amountIndex: number;
    /** The token indexes that the note omits: the amount and the values that it corrects. */
    consumedIndexes: readonly number[];
}

type Preference = (tokens: readonly Token[], candidate: Candidate, rivals: readonly Candidate[]) => boolean;

/** A number up to this size is a model or a count next to one `MODEL_PRICE_RATIO` times larger. */
const MAX_MODEL_NUMBER = 31;
const MODEL_PRICE_RATIO = 15;

function isCorrected(tokens: readonly Token[], { index }: Candidate, rivals: readonly Candidate[]): boolean {
    return rivals.some((rival) => {
        if (rival.index <= index) return false;
        const gapIndex = skipKinds(tokens, rival.index - 1, -1, [
            "punctuation",
            "currency",
            "connector",
            "filler",
        ]);
        return hasWord(tokens.slice(gapIndex + 1, rival.index), CORRECTION_WORDS);
    });
}

function isMinorNumber({ value }: Candidate, rivals: readonly Candidate[]): boolean {
    if (value.lt(MIN_USUAL_PRICE)) return true;
    const minPrice = value.times(MODEL_PRICE_RATIO);
    return value.lte(MAX_MODEL_NUMBER) && rivals.some((rival) => rival.value.gte(minPrice));
}

/** True for the last number of "30 roti 210" and "chicken 65 180", which each name one item. */
function isTrailingPrice(
    tokens: readonly Token[],
    { index }: Candidate,
    rivals: readonly Candidate[],
): boolean {
    const [first, last] = rivals;
    if (!first || rivals.length > 2 || index !== last?.index || tokens[index + 1]?.kind === "content")
        return false;
    const isAfterItem = tokens[skipKinds(tokens, first.index - 1, -1, ["punctuation"])]?.kind === "content";
    return isAfterItem ? first.index + 1 === index : tokens[first.index + 1]?.kind === "content";
}

/** In order of priority. Each narrows the candidates, unless it would leave none. */
const PREFERENCES: readonly Preference[] = [
    (tokens, { index }) =>
        TOTAL_WORDS.has(
            getWord(tokens, skipKinds(tokens, index - 1, -1, ["punctuation", "currency", "filler"])),
        ),
    (tokens, { index }) => hasCurrency(tokens, index),
    (tokens, { index }) => !isInCode(tokens, index, 2) && !/^20[23]\d$| l$/.test(getWord(tokens, index)),
    (_tokens, candidate, rivals) => !isMinorNumber(candidate, rivals),
    (tokens, { index }) => !NUMBERED_NOUNS.has(getLabel(tokens, index)),
    (tokens, { index }) =>
        PRICE_PREFIXES.has(getLabel(tokens, index)) || PRICE_SUFFIXES.has(getWord(tokens, index + 1)),
    isTrailingPrice,
];

/** Returns the quantity if `price` is a unit price, NaN if that quantity is unclear, and otherwise 1. */
function getMultiplier(
    tokens: readonly Token[],
    price: Candidate,
    numbers: readonly Candidate[],
): Decimal.Value {
    const prefix = getWord(tokens, skipKinds(tokens, price.index - 1, -1, ["currency"]));
    const suffixIndex = skipKinds(tokens, price.index + 1, 1, ["currency"]);
    const suffix = getWord(tokens, suffixIndex);
    const rateUnit = suffix === "per" || suffix === "/" ? getWord(tokens, suffixIndex + 1) : "";
    if (!rateUnit && !EACH_WORDS.has(suffix) && prefix !== "@" && !MULTIPLICATION_WORDS.has(prefix)) return 1;

    const [quantity, otherQuantity] = numbers.filter(
        ({ index, value }) =>
            index !== price.index && (isQuantity(tokens, index) || value.lt(MIN_USUAL_PRICE)),
    );
    if (!quantity) return 1;
    // Spellings of one unit share their initial: "kg" and "kilo", but not "g".
    const isSameUnit = getWord(tokens, quantity.index + 1).startsWith(rateUnit.charAt(0));
    return otherQuantity || !isSameUnit || getWord(tokens, quantity.index).endsWith(" l")
        ? NaN
        : quantity.value;
}

/** `amount` is null when no number, or more than one, can be the amount. */
export function selectAmount(tokens: readonly Token[]): AmountSelection {
    const numbers = tokens.flatMap(({ value }, index) => (value ? [{ index, value }] : []));
    const prices = numbers.filter(
        ({ index }) =>
            hasCurrency(tokens, index) || !(isQuantity(tokens, index) || isIdentifier(tokens, index)),
    );
    const correctedPrices = prices.filter((price) => isCorrected(tokens, price, prices));

    let candidates = prices.filter((price) => !correctedPrices.includes(price));
    for (const isPreferred of PREFERENCES) {
        if (candidates.length < 2) break;
        const preferred = candidates.filter((candidate, _index, rivals) =>
            isPreferred(tokens, candidate, rivals),
        );
        if (preferred.length > 0) candidates = preferred;
    }
    const [price, rival] = candidates;
    if (!price || rival) return { amount: null, amountIndex: -1, consumedIndexes: [] };

    const { amount } = parseAmount(price.value.times(getMultiplier(tokens, price, numbers)).toFixed());
    const consumedIndexes = amount ? [price, ...correctedPrices].map(({ index }) => index) : [];
    return { amount, amountIndex: price.index, consumedIndexes };
}
