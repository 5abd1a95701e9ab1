import type { Category } from "./category";
import { KEYWORD_INDEX, type KeywordRule, SPECIFIC_RANK } from "./keywordIndex";
import { matchPartialWord } from "./matchPartialWord";
import { findPhrases } from "./phraseIndex";
import type { Direction } from "../schemas/transaction";

const WORD_PATTERN = /[a-zé\u0900-\u0963]+|\d+|&/g;
/** Apostrophes, letters inside a random id, and a UPI handle, which names a bank or app: "ramesh@airtel". */
const IGNORED_PATTERN = /['’]|(?<=\d)[a-z]{2,}(?=\d)|(?<=\S)@[a-z]+/g;

/**
 * Returns undefined when `text` has no keyword. `matchInexactWord` receives the words that are no keyword;
 * its result ranks below specific terms and above generic terms.
 */
export function findSpendingCategory(
    text: string,
    matchInexactWord?: (word: string) => Category | undefined,
): Category | undefined {
    const words: string[] = text.toLowerCase().replace(IGNORED_PATTERN, "").match(WORD_PATTERN) ?? [];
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
