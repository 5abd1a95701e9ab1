import { Decimal } from "decimal.js";

import { isCountedNoun, isLabelledNumber, MAX_COUNT } from "./numberRoles";
import {
    DIGIT_REPEAT_COUNTS,
    ENGLISH_CARDINAL_SPELLINGS,
    FRACTION_OFFSETS,
    FRACTIONS,
    HINDI_CARDINALS,
    SCALES,
    SPOKEN_ZEROS,
    SUFFIX_SCALES,
} from "./numberWords";
import { getWord, hasLeadingSpace, skipKinds, type Token } from "./token";
import type { Match } from "../categories/phraseIndex";
import { parseAmount } from "../money/amount";

type NumberMatch = Match<Decimal>;

/** Runs of English words that are read by concatenation: "two fifty", "twelve oh five", "two five zero". */
const CONCATENATED_RUN_PATTERN = /^(?:\d\d? (?:\d\d|0 \d)|\d(?: \d)+)$/;
/** The only run that a scale above 100 multiplies: "two fifty thousand", but "for two, eight hundred". */
const MULTIPLIER_RUN_PATTERN = /^\d [2-9]\d$/;
const MAX_ABBREVIATED_MULTIPLIER = 99;
const PHONE_NUMBER_LENGTH = 10;
/** Every word that can begin a number. */
const INITIAL_WORDS = new Set(
    [
        ENGLISH_CARDINAL_SPELLINGS,
        HINDI_CARDINALS,
        FRACTIONS,
        FRACTION_OFFSETS,
        DIGIT_REPEAT_COUNTS,
        SCALES,
    ].flatMap((table) => [...table.keys()]),
).add("point");

function skipWords(tokens: readonly Token[], start: number, optionalWords: readonly string[]): number {
    return optionalWords.reduce(
        (index, word) => (getWord(tokens, index) === word ? index + 1 : index),
        start,
    );
}

/** Reads one English number below 100 as its digits. "double five" gives "5 5". */
function matchEnglishPart(tokens: readonly Token[], start: number): Match<string> | undefined {
    const repeatCount = DIGIT_REPEAT_COUNTS.get(getWord(tokens, start));
    const word = getWord(tokens, repeatCount ? start + 1 : start);
    const value = SPOKEN_ZEROS.has(word) ? 0 : ENGLISH_CARDINAL_SPELLINGS.get(word);
    if (value === undefined || (repeatCount && value > 9)) return undefined;
    if (repeatCount) return { value: ` ${value}`.repeat(repeatCount).trim(), start, end: start + 2 };

    const onesIndex = skipWords(tokens, start + 1, ["-"]);
    const ones = ENGLISH_CARDINAL_SPELLINGS.get(getWord(tokens, onesIndex));
    return value >= 20 && ones && ones < 10
        ? { value: String(value + ones), start, end: onesIndex + 1 }
        : { value: String(value), start, end: start + 1 };
}

function matchEnglishRun(tokens: readonly Token[], start: number): Match<string>[] {
    const run: Match<string>[] = [];
    let part = matchEnglishPart(tokens, start);
    while (part && run.length < PHONE_NUMBER_LENGTH) {
        run.push(part);
        part = matchEnglishPart(tokens, skipWords(tokens, part.end, ["-", ","]));
    }
    return run;
}

function concatenateRun(run: readonly Match<string>[]): string {
    return run.map(({ value }) => value.replace(/ /g, "")).join("");
}

function matchEnglishCardinal(tokens: readonly Token[], start: number): NumberMatch | undefined {
    const run = matchEnglishRun(tokens, start);
    const [first] = run;
    if (!first) return undefined;
    const firstValue = Number(first.value);
    const { end } = run.at(-1) ?? first;
    const scale = SCALES.get(getWord(tokens, end));
    const pattern = scale ? MULTIPLIER_RUN_PATTERN : CONCATENATED_RUN_PATTERN;
    // "Two, fifty" is one number. "Twenty, thirty" and "tea for two, fifty" are two.
    const isSeparated =
        getWord(tokens, first.end) === "," &&
        (firstValue >= 20 || isLabelledNumber(tokens, start, firstValue));
    if (isSeparated || scale === 100 || !pattern.test(run.map(({ value }) => value).join(" "))) {
        return { value: new Decimal(concatenateRun([first])), start, end: first.end };
    }
    const digits = concatenateRun(run);
    return { value: new Decimal(digits.length < PHONE_NUMBER_LENGTH ? digits : NaN), start, end };
}

function matchDigits(tokens: readonly Token[], start: number): NumberMatch | undefined {
    let text = getWord(tokens, start);
    if (tokens[start]?.kind !== "number" || !/^[\d,.]+$/.test(text)) return undefined;
    let end = start + 1;
    // A keyboard may put a space after a group separator: "5, 000".
    while (
        /(?:^\d\d?|,\d+)$/.test(text) &&
        getWord(tokens, end) === "," &&
        /^(?:\d\d ?, ?)*\d{3}\b/.test([1, 2, 3].map((offset) => getWord(tokens, end + offset)).join(" ")) &&
        tokens[end + 2]?.kind !== "unit" &&
        !isLabelledNumber(tokens, start, Number(text))
    ) {
        text += `,${getWord(tokens, end + 1)}`;
        end += 2;
    }
    // Without a currency or a leading zero, "samosa 4, 100" could also be a count and a price.
    const hasCurrency = tokens[skipKinds(tokens, start - 1, -1, ["punctuation"])]?.kind === "currency";
    const isAmbiguous = end > start + 1 && !text.includes(",0") && !hasCurrency;
    if (isAmbiguous) return { value: new Decimal(NaN), start, end };
    // A multiplier may have more than 2 decimals: "1.125 lakh".
    const isMultiplier = /^\d+\.\d+$/.test(text) && getScale(tokens, end, new Decimal(text)) !== undefined;
    return { value: new Decimal(isMultiplier ? text : (parseAmount(text).amount ?? NaN)), start, end };
}

function matchCardinal(tokens: readonly Token[], start: number): NumberMatch | undefined {
    const word = getWord(tokens, start);
    const value = HINDI_CARDINALS.get(word) ?? FRACTIONS.get(word);
    if (value) return { value: new Decimal(value), start, end: start + 1 };
    return matchDigits(tokens, start) ?? matchEnglishCardinal(tokens, start);
}

/** Returns the end of "and a half" at `start`. */
function matchAndHalf(tokens: readonly Token[], start: number): number | undefined {
    const index = skipWords(tokens, start, ["-", "and", "-", "a", "-"]);
    return index > start && getWord(tokens, index) === "half" ? index + 1 : undefined;
}

/** Reads "point seven five". */
function matchDecimals(tokens: readonly Token[], start: number): NumberMatch | undefined {
    if (getWord(tokens, start) !== "point") return undefined;
    const word = getWord(tokens, start + 1);
    const run = /^\d+$/.test(word)
        ? [{ value: word, start, end: start + 2 }]
        : matchEnglishRun(tokens, start + 1);
    const end = run.at(-1)?.end;
    return end === undefined ? undefined : { value: new Decimal(`0.${concatenateRun(run)}`), start, end };
}

/** Reads a number that has no scale word: "12.5", "saade teen", "one and a half", "two point five". */
function matchMultiplier(tokens: readonly Token[], start: number): NumberMatch | undefined {
    const offset = FRACTION_OFFSETS.get(getWord(tokens, start));
    if (offset) {
        const base = matchCardinal(tokens, start + 1);
        return { value: Decimal.add(base?.value ?? 1, offset), start, end: base?.end ?? start + 1 };
    }
    const cardinal = matchCardinal(tokens, start);
    const decimals = matchDecimals(tokens, cardinal?.end ?? start);
    if (decimals) return { value: decimals.value.plus(cardinal?.value ?? 0), start, end: decimals.end };
    const halfEnd = cardinal && matchAndHalf(tokens, cardinal.end);
    return halfEnd ? { value: cardinal.value.plus(0.5), start, end: halfEnd } : cardinal;
}

function getScale(tokens: readonly Token[], index: number, multiplier?: Decimal): number | undefined {
    const word = getWord(tokens, index);
    if (!multiplier || !SUFFIX_SCALES.has(word)) return SCALES.get(word);
    // "50 so" is English, "500 k kapde" abbreviates "ke", and "500 cr" is a credit.
    const previousWord = getWord(tokens, index - 1);
    const isScale =
        word === "so"
            ? HINDI_CARDINALS.has(previousWord) || FRACTIONS.has(previousWord)
            : multiplier.lte(MAX_ABBREVIATED_MULTIPLIER) || (word === "k" && !hasLeadingSpace(tokens[index]));
    return isScale ? SUFFIX_SCALES.get(word) : undefined;
}

/** False for a number that only happens to follow a scale: "five hundred two plates", "22k 15". */
function isRemainder(tokens: readonly Token[], { value, start, end }: NumberMatch, scale: number): boolean {
    if (value.lte(MAX_COUNT) && isCountedNoun(tokens[end])) return false;
    const minDigitValue = SUFFIX_SCALES.has(getWord(tokens, start - 1)) ? scale / 10 : 10;
    return value.lt(scale) && (tokens[start]?.kind !== "number" || value.gte(minDigitValue));
}

/** Reads the longest number in digits, English or Hindi that begins at `start`. */
export function matchNumber(tokens: readonly Token[], start: number): NumberMatch | undefined {
    const kind = tokens[start]?.kind;
    if (kind !== "number" && !(kind === "content" && INITIAL_WORDS.has(getWord(tokens, start)))) {
        return undefined;
    }
    /** Addends, in order of descending scale. */
    let terms: { value: Decimal; scale: number }[] = [];
    let end = start;
    for (;;) {
        const lastScale = terms.at(-1)?.scale;
        const halfEnd = lastScale && matchAndHalf(tokens, end);
        if (halfEnd && tokens[halfEnd]?.kind !== "unit") {
            terms.push({ value: new Decimal(lastScale / 2), scale: 1 });
            end = halfEnd;
            break;
        }
        const index = lastScale ? skipWords(tokens, end, [",", "-", "and"]) : start;
        const multiplier = matchMultiplier(tokens, index);
        const scaleIndex = multiplier ? skipWords(tokens, multiplier.end, ["-", "a"]) : end;
        const scale = getScale(tokens, scaleIndex, multiplier?.value);
        if (!scale) {
            if (!lastScale) return multiplier;
            if (multiplier && isRemainder(tokens, multiplier, lastScale)) {
                terms.push({ value: multiplier.value, scale: 1 });
                end = multiplier.end;
            }
            break;
        }
        // A scale also multiplies the smaller terms before it: "one hundred twenty thousand".
        const largerTerms = terms.filter((term) => term.scale >= scale);
        const factors = [...terms.slice(largerTerms.length), ...(multiplier ? [multiplier] : [])];
        const value = Decimal.mul(factors.length > 0 ? sumValues(factors) : 1, scale);
        if (value.gte(largerTerms.at(-1)?.scale ?? Infinity)) break;
        terms = [...largerTerms, { value, scale }];
        end = scaleIndex + 1;
    }
    return { value: sumValues(terms), start, end };
}

function sumValues(terms: readonly { value: Decimal }[]): Decimal {
    return Decimal.sum(...terms.map(({ value }) => value));
}
