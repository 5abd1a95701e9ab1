import { CATEGORIES, type Category } from "./category";
import { GENERIC_KEYWORDS, NEUTRAL_PHRASES, PRODUCT_KEYWORDS } from "./categoryKeywords";
import { MERCHANT_KEYWORDS } from "./merchantKeywords";
import { createPhraseIndex, findPhrases } from "./phraseIndex";
import type { Direction } from "../schemas/transaction";

interface KeywordRule {
    category?: Category;
    /** The lowest rank wins; among equal ranks, the first in the text. */
    rank: number;
}

const SPECIFIC_RANK = 0;
/** Shorter prefixes collide with people's names: "kiran" begins "kirana". */
const MIN_PREFIX_LENGTH = 6;
const WORD_PATTERN = /[a-z\u0900-\u0963]+|\d+/g;
/** The handle of a UPI id names the payee's bank or app ("ramesh@airtel"), not the payee. */
const IGNORED_PATTERN = /(?<=\S)@[a-z]+|['’]/g;

function listEntries(table: typeof MERCHANT_KEYWORDS): [string, Category][] {
    return CATEGORIES.filter((category) => category !== "income").flatMap((category) =>
        (table[category] ?? []).map((term): [string, Category] => [term, category]),
    );
}

/** Returns `term` with its plurals and, for a phrase, its unspaced form. */
function listForms(term: string, rule: KeywordRule): [string, KeywordRule][] {
    const forms = [term, `${term}s`];
    if (/(?:[osx]|[cs]h)$/.test(term)) forms.push(`${term}es`);
    if (term.endsWith("y")) forms.push(`${term.slice(0, -1)}ies`);
    if (term.includes(" ")) forms.push(term.replace(/ /g, ""));
    return forms.map((form) => [form, rule]);
}

function createTruncationMap(entries: Iterable<[string, Category]>): Map<string, Category | undefined> {
    const categoryByPrefix = new Map<string, Category | undefined>();
    for (const [term, category] of entries) {
        for (let length = MIN_PREFIX_LENGTH; length < term.length; length += 1) {
            const prefix = term.slice(0, length);
            const isAmbiguous = categoryByPrefix.has(prefix) && categoryByPrefix.get(prefix) !== category;
            categoryByPrefix.set(prefix, isAmbiguous ? undefined : category);
        }
    }
    return categoryByPrefix;
}

const MERCHANT_ENTRIES = listEntries(MERCHANT_KEYWORDS);
const SPECIFIC_ENTRIES = [...MERCHANT_ENTRIES, ...listEntries(PRODUCT_KEYWORDS)];
export const SINGLE_WORD_ENTRIES = SPECIFIC_ENTRIES.filter(([term]) => !term.includes(" "));

const KEYWORD_INDEX = createPhraseIndex([
    ...NEUTRAL_PHRASES.flatMap((term) => listForms(term, { rank: Infinity })),
    ...GENERIC_KEYWORDS.flatMap(([category, terms], index) =>
        terms.flatMap((term) => listForms(term, { category, rank: SPECIFIC_RANK + 1 + index })),
    ),
    ...SPECIFIC_ENTRIES.flatMap(([term, category]) => listForms(term, { category, rank: SPECIFIC_RANK })),
]);
const CATEGORY_BY_TRUNCATION = createTruncationMap(SINGLE_WORD_ENTRIES);
const CATEGORY_BY_UNSPACED_MERCHANT = new Map(
    MERCHANT_ENTRIES.map(([term, category]) => [term.replace(/ /g, ""), category]),
);

/** Matches a truncated keyword ("restaur") or a merchant with a suffix ("zomatoonline"). */
export function matchPartialWord(word: string): Category | undefined {
    let category = CATEGORY_BY_TRUNCATION.get(word);
    for (let length = word.length - 1; !category && length >= MIN_PREFIX_LENGTH; length -= 1) {
        category = CATEGORY_BY_UNSPACED_MERCHANT.get(word.slice(0, length));
    }
    return category;
}

function splitWords(text: string): string[] {
    return text.toLowerCase().replace(IGNORED_PATTERN, "").match(WORD_PATTERN) ?? [];
}

/**
 * Returns undefined when `text` has no keyword. `matchInexactWord` receives the words that are no keyword;
 * its result ranks below specific terms and above generic terms.
 */
export function findSpendingCategory(
    text: string,
    matchInexactWord?: (word: string) => Category | undefined,
): Category | undefined {
    const words = splitWords(text);
    let bestRule: KeywordRule = { rank: Infinity };
    for (const { value: rule, start, end } of findPhrases(KEYWORD_INDEX, words)) {
        if (rule.rank === SPECIFIC_RANK) return rule.category;
        if (rule.rank < bestRule.rank) bestRule = rule;
        words.fill("", start, end);
    }
    for (const word of words) {
        const category = matchInexactWord?.(word);
        if (category) return category;
    }
    return bestRule.category;
}

/** Classifies an SMS merchant, a statement narration or a note. All money in is `income`. */
export function classifyCategory(text: string, direction: Direction): Category {
    return direction === "in" ? "income" : (findSpendingCategory(text, matchPartialWord) ?? "other");
}
