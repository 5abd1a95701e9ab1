import type { Category } from "./category";
import { findSpendingCategory, matchPartialWord, SINGLE_WORD_ENTRIES } from "./classifyCategory";
import type { Direction } from "../schemas/transaction";

/** Shorter keywords are one edit away from too many other words. */
const MIN_KEYWORD_LENGTH = 5;
const MIN_SUBSTITUTION_LENGTH = 6;

/** True when one insertion, deletion, substitution or transposition after the initial gives `keyword`. */
function isMisspelling(word: string, keyword: string): boolean {
    if (word[0] !== keyword[0] || Math.abs(word.length - keyword.length) > 1) return false;
    let index = 1;
    while (index < word.length && word[index] === keyword[index]) index += 1;
    const wordRest = word.slice(index);
    const keywordRest = keyword.slice(index);
    return (
        wordRest.slice(1) === keywordRest ||
        wordRest === keywordRest.slice(1) ||
        wordRest === keywordRest.charAt(1) + keywordRest.charAt(0) + keywordRest.slice(2) ||
        (keyword.length >= MIN_SUBSTITUTION_LENGTH && wordRest.slice(1) === keywordRest.slice(1))
    );
}

const CORRECTABLE_ENTRIES = SINGLE_WORD_ENTRIES.filter(([term]) => term.length >= MIN_KEYWORD_LENGTH);

function matchMisspelledWord(word: string): Category | undefined {
    if (word.length < MIN_KEYWORD_LENGTH - 1) return undefined;
    return matchPartialWord(word) ?? CORRECTABLE_ENTRIES.find((entry) => isMisspelling(word, entry[0]))?.[1];
}

/** As `classifyCategory`, and tolerates one typo in a word. Bank text has no typos, so it is not for that. */
export function classifyNote(note: string, direction: Direction): Category {
    return direction === "in" ? "income" : (findSpendingCategory(note, matchMisspelledWord) ?? "other");
}
