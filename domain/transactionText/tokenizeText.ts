import type { Decimal } from "decimal.js";

import * as amountWords from "./amountWords";
import * as dateWords from "./dateWords";
import * as directionWords from "./directionWords";
import { CONNECTORS, FILLERS, FIXED_PHRASES } from "./noteWords";
import { MULTIPLICATION_WORDS } from "./numberWords";
import { createPhraseIndex, findPhrases, type Match } from "../categories/phraseIndex";

export type TokenKind = "content" | "number" | "currency" | "unit" | "connector" | "filler" | "punctuation";

export interface Token {
    kind: TokenKind;
    /** The source text, with one leading space if whitespace preceded it. */
    text: string;
    /** The key into the word tables: lower case, without apostrophes, parts joined by spaces. */
    word: string;
    /** Set by `readNumbers`. NaN for digits that `parseAmount` rejects. */
    value?: Decimal;
}

const LETTER = "[a-zà-öø-ɏ\\u0900-\\u0963\\u0971-\\u0dff]";
/** Digits keep their inner separators, so that "1,250.50", "9:30" and "28/12" are one token each. */
const TOKEN_PATTERN = new RegExp(
    ` ?(?:\\d+(?:[,.:/-]\\d+)*|(?<!\\S)\\.\\d+|${LETTER}+(?:['’]${LETTER}+)*|\\S)`,
    "gi",
);
const PUNCTUATION_PATTERN = /^[!-/:-@[-`{-~।\u2010-\u2027]$/;
/** Each Indic script has its digits at the same offset of its Unicode block. */
const INDIC_DIGIT_PATTERN = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

/** A term of several words becomes one token. A later row overrides an earlier one. */
const TERMS_BY_KIND: readonly (readonly [TokenKind, ...Iterable<string>[]])[] = [
    ["content", FIXED_PHRASES, amountWords.IDENTIFIER_LABELS, directionWords.INCOME_NOUNS],
    ["content", dateWords.DAYS_AGO.keys(), dateWords.MERIDIEM_HOURS.keys(), dateWords.CLOCK_WORDS],
    ["unit", amountWords.UNITS, ...dateWords.PERIODS.map(([, words]) => words)],
    ["currency", amountWords.CURRENCY_SYMBOLS, amountWords.CURRENCY_NAMES],
    ["connector", CONNECTORS, MULTIPLICATION_WORDS, dateWords.DATE_PREFIXES],
    ["connector", amountWords.CORRECTION_WORDS, amountWords.TOTAL_WORDS, directionWords.USER_RECIPIENTS],
    ["filler", FILLERS, amountWords.EACH_WORDS, directionWords.SPEND_VERBS, directionWords.EARN_VERBS],
    ["filler", directionWords.GIVE_VERBS, directionWords.PAY_VERBS],
    ["filler", directionWords.RECEIVE_VERBS, directionWords.TAKE_VERBS],
];
const TERM_INDEX = createPhraseIndex(
    TERMS_BY_KIND.flatMap(([kind, ...tables]) =>
        tables.flatMap((terms) => Array.from(terms, (term) => [term, { kind }] as const)),
    ),
);

/** Returns "" when `index` is out of range. */
export function getWord(tokens: readonly Token[], index: number): string {
    return tokens[index]?.word ?? "";
}

export function hasWord(tokens: readonly Token[], words: ReadonlySet<string>): boolean {
    return tokens.some(({ word }) => words.has(word));
}

export function hasLeadingSpace(token: Token | undefined): boolean {
    return token?.text.startsWith(" ") ?? true;
}

/** Returns the first index from `start`, moving by `step`, whose token has none of `kinds`. */
export function skipKinds(
    tokens: readonly Token[],
    start: number,
    step: 1 | -1,
    kinds: readonly (TokenKind | undefined)[],
): number {
    let index = start;
    while (kinds.includes(tokens[index]?.kind)) index += step;
    return index;
}

export function joinText(tokens: readonly Token[]): string {
    return tokens.map(({ text }) => text).join("");
}

/** Replaces the tokens of each match with one token. `matches` are ordered and do not overlap. */
export function mergeTokens(
    tokens: readonly Token[],
    matches: readonly Match<Pick<Token, "kind" | "value">>[],
): Token[] {
    const mergedTokens = [...tokens];
    for (const { value, start, end } of [...matches].reverse()) {
        const parts = tokens.slice(start, end);
        const word = parts.map((part) => part.word).join(" ");
        mergedTokens.splice(start, parts.length, { ...value, text: joinText(parts), word });
    }
    return mergedTokens;
}

function createToken(text: string): Token {
    const word = text.trim().toLowerCase();
    if (PUNCTUATION_PATTERN.test(word)) return { kind: "punctuation", text, word };
    return { kind: /\d/.test(word) ? "number" : "content", text, word: word.replace(/['’]/g, "") };
}

export function tokenizeText(text: string): Token[] {
    const normalizedText = text
        .normalize()
        .replace(INDIC_DIGIT_PATTERN, (digit) => String((digit.charCodeAt(0) - "०".charCodeAt(0)) % 16))
        .replace(/\s+/g, " ");
    const tokens = (normalizedText.match(TOKEN_PATTERN) ?? []).map(createToken);
    const words = tokens.map(({ word }) => word);
    return mergeTokens(tokens, findPhrases(TERM_INDEX, words));
}
