import type { Category } from "./category";
import { NOTE_ONLY_KEYWORDS } from "./categoryKeywords";
import { findSpendingCategory } from "./classifyCategory";
import { type Keyword, SPECIFIC_KEYWORDS } from "./keywordIndex";
import { matchPartialWord } from "./matchPartialWord";
import type { Direction } from "../schemas/transaction";

/** The shortest keyword in which each edit is corrected. Shorter ones collide with other words and names. */
const MIN_KEYWORD_LENGTHS = { repetition: 4, transposition: 4, vowelDeletion: 5, vowel: 6, consonant: 7 };
const VOWELS_PATTERN = /^[aeiouy]+$/;

function groupKeywordsByInitial(): ReadonlyMap<string, readonly Keyword[]> {
    const groups = new Map<string, Keyword[]>();
    for (const keyword of SPECIFIC_KEYWORDS) {
        if (keyword.term.includes(" ")) continue;
        const group = groups.get(keyword.term.charAt(0)) ?? [];
        group.push(keyword);
        groups.set(keyword.term.charAt(0), group);
    }
    return groups;
}

const KEYWORDS_BY_INITIAL = groupKeywordsByInitial();

/** Returns the kind of the single edit that turns `form` into `word`, if there is one. */
function findEdit(form: string, word: string): keyof typeof MIN_KEYWORD_LENGTHS | undefined {
    let index = 0;
    while (index < word.length && word[index] === form[index]) index += 1;
    const wordRest = word.slice(index);
    const formRest = form.slice(index);
    if (wordRest === formRest.charAt(1) + formRest.charAt(0) + formRest.slice(2)) return "transposition";

    const inserted = word.length >= form.length ? wordRest.charAt(0) : "";
    const deleted = form.length >= word.length ? formRest.charAt(0) : "";
    if (wordRest.slice(inserted.length) !== formRest.slice(deleted.length)) return undefined;
    if (inserted + deleted === word[index - 1]) return "repetition";
    if (!VOWELS_PATTERN.test(inserted + deleted)) return "consonant";
    return inserted ? "vowel" : "vowelDeletion";
}

/** A different last letter more often makes another word than a typo: "maid", "Kiran", "Chawla". */
function isMisspelling(word: string, { term, forms }: Keyword): boolean {
    return forms.some((form) => {
        if (Math.abs(word.length - form.length) > 1 || word.at(-1) !== form.at(-1)) return false;
        const edit = findEdit(form, word);
        return edit !== undefined && term.length >= MIN_KEYWORD_LENGTHS[edit];
    });
}

function matchTypedWord(word: string): Category | undefined {
    if (word.length < MIN_KEYWORD_LENGTHS.repetition) return undefined;
    return (
        NOTE_ONLY_KEYWORDS.get(word) ??
        KEYWORDS_BY_INITIAL.get(word.charAt(0))?.find((keyword) => isMisspelling(word, keyword))?.category ??
        matchPartialWord(word)
    );
}

/** As `classifyCategory`, for typed and spoken text: it also tolerates one typo in a word. */
export function classifyNote(note: string, direction: Direction): Category {
    return direction === "in" ? "income" : (findSpendingCategory(note, matchTypedWord) ?? "other");
}
