import { splitTerms } from "@dinkhata/domain/categories/phraseIndex";
import { ENGLISH_NUMBER_WORDS, SCALES } from "@dinkhata/domain/transactionText/numberWords";

import { SPELLING_VARIANTS, WORD_CLASSES } from "./wordClasses";

/** Digits keep their inner separators, so that "6,000" and "28/12" are one word each. */
const WORD_PATTERN = /\d+(?:[,./:-]\d+)+\p{L}*|[\p{L}\p{M}\p{N}]+|[.?]/gu;
const MAX_REPEAT_COUNT = 7;
/** "One" is more often a pronoun. */
const NUMBER_SOURCE = ["\\d\\S*", ...ENGLISH_NUMBER_WORDS.keys()].filter((word) => word !== "one").join("|");

/** A number that cannot be a day, a count or a year. */
const AMOUNT_SOURCE =
    "(?!20[1-3]\\d )\\d[\\d,]{2,}(?:\\.\\d+)?|[\\d.]+ ?(?:k|l|rs|rupees|bucks)|rs \\d\\S*|" +
    [...SCALES.keys()].join("|");

const CANONICAL_SPELLINGS: ReadonlyMap<string, string> = new Map(
    splitTerms(SPELLING_VARIANTS).flatMap((row) => {
        const [canonical = "", ...variants] = row.split(/\s+/);
        return variants.map((variant) => [variant, canonical.replaceAll("_", " ")] as const);
    }),
);

/** Returns lower-case words that are each followed by one space. "." and "?" are the only punctuation. */
export function normalizeMessage(text: string): string {
    const words = text
        .normalize("NFKC")
        .toLowerCase()
        .replace(/['’\p{Cf}]/gu, "")
        .replace(/₹|\brs(?:\.|(?=\d))/g, " rs ")
        .replace(/\bv\/s\b|\bvs\./g, " vs ")
        .replace(/%/g, " percent ")
        .replace(/\s[&+]\s/g, " and ")
        .replace(/[;!\n।]|[,:](?!\d)|\s[-–—]\s(?!\d)/g, " . ")
        .match(WORD_PATTERN);
    return (words ?? []).map((word) => `${CANONICAL_SPELLINGS.get(word) ?? word} `).join("");
}

const SPECIAL_ELEMENTS: ReadonlyMap<string, string> = new Map([
    ["^", "(?<=^|[.?] )"],
    ["$", "(?=$|[.?] )"],
    ["...", `(?:[^ .?]\\S* ){0,${MAX_REPEAT_COUNT}}`],
    ["?", "\\? "],
]);

export function listClassTerms(name: keyof typeof WORD_CLASSES): string[] {
    return splitTerms(WORD_CLASSES[name]);
}

function compileAlternative(alternative: string): string {
    if (alternative === "NUMBER") return NUMBER_SOURCE;
    if (alternative === "AMOUNT") return AMOUNT_SOURCE;
    if (!/^[A-Z_]+$/.test(alternative)) return alternative.replaceAll("_", " ").replaceAll(".", "\\.");
    if (!(alternative in WORD_CLASSES)) throw new RangeError(`WORD_CLASSES has no name=${alternative}`);
    return listClassTerms(alternative as keyof typeof WORD_CLASSES).join("|");
}

function compileElement(element: string): string {
    const specialSource = SPECIAL_ELEMENTS.get(element);
    if (specialSource) return specialSource;
    const alternatives = element.replace(/^[!<]|[?*]$/g, "").split("|");
    const source = `(?:(?:${alternatives.map(compileAlternative).join("|")}) )`;
    if (element.startsWith("!")) return `(?!${source})`;
    if (element.startsWith("<")) return `(?<!(?<!\\S)${source})`;
    if (element.endsWith("*")) return `${source}{0,${MAX_REPEAT_COUNT}}`;
    return element.endsWith("?") ? `${source}?` : source;
}

function compileSequence(sequence: string): string {
    return `(?<!\\S)${sequence.split(" ").map(compileElement).join("")}`;
}

/**
 * Returns a test of whether the output of `normalizeMessage` matches any of `patterns`. A pattern is a sequence
 * of elements, separated by spaces, that matches consecutive whole words anywhere in the message.
 *
 *     pay        that word, in its canonical spelling (SPELLING_VARIANTS)
 *     top_up     the words "top up", as one element
 *     BILL       any term of that entry of WORD_CLASSES
 *     NUMBER     digits or a number word
 *     AMOUNT     a number that reads as money: "500", "2k", "rs 50", "lakh"
 *     a|b|BILL   any one of the alternatives. The next four operators apply to the whole list.
 *     X?  X*     X is optional; X occurs up to MAX_REPEAT_COUNT times
 *     !X  <X     the next word is not X; the previous word is not X. Neither consumes a word.
 *     ^   $      the start and the end of a clause. Any punctuation ends a clause.
 *     ...        up to MAX_REPEAT_COUNT words of the same clause
 *     ?   .      a question mark; any other punctuation
 *     A & B      sequences A and B both match, in either order
 *
 * "^ LEAD_IN* send !me ... to" matches "please send the rent to Raj", and not "send me a guide to UPI".
 */
export function createMatcher(...patterns: readonly string[]): (message: string) => boolean {
    const conjunctions = patterns.map((pattern) =>
        pattern.split(" & ").map((sequence) => new RegExp(compileSequence(sequence))),
    );
    return (message) => conjunctions.some((parts) => parts.every((part) => part.test(message)));
}

/** Returns a function that replaces each match of `sequences`, which are patterns without "&", with ".". */
export function createRemover(...sequences: readonly string[]): (message: string) => string {
    const pattern = new RegExp(sequences.map(compileSequence).join("|"), "g");
    return (message) => message.replace(pattern, ". ");
}
