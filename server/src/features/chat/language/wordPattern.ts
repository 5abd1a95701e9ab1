import { splitTerms } from "@dinkhata/domain/categories/phraseIndex";
import { ENGLISH_NUMBER_WORDS } from "@dinkhata/domain/transactionText/numberWords";

import { SPELLING_VARIANTS, WORD_CLASSES } from "./wordClasses";

/** Digits keep their inner separators, so that "6,000" and "28/12" are one word each. */
const WORD_PATTERN = /\d+(?:[,./:-]\d+)+\p{L}*|[\p{L}\p{M}\p{N}]+|[.?]/gu;
const MAX_REPEAT_COUNT = 7;
/** "One" is more often a pronoun. */
const NUMBER_SOURCE = ["\\d\\S*", ...ENGLISH_NUMBER_WORDS.keys()].filter((word) => word !== "one").join("|");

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
    if (!/^[A-Z_]+$/.test(alternative)) return alternative.replaceAll("_", " ");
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

/**
 * Returns a test of whether the output of `normalizeMessage` matches any of `patterns`.
 *
 *     pay|top_up|BILL   a word, a phrase or any term of a word class; NUMBER is digits or a number word
 *     X?  X*  !X  <X    optional; repeated; not followed by X; not preceded by X
 *     ^  $  ...  ?      start of a clause; its end; a few words within it; a question mark
 *     A & B             both parts, in any order
 */
export function createMatcher(...patterns: readonly string[]): (message: string) => boolean {
    const conjunctions = patterns.map((pattern) =>
        pattern
            .split(" & ")
            .map((part) => new RegExp(`(?<!\\S)${part.split(" ").map(compileElement).join("")}`)),
    );
    return (message) => conjunctions.some((parts) => parts.every((part) => part.test(message)));
}
