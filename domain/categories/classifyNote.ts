import type { Category } from "./category";
import { NOTE_ONLY_KEYWORDS } from "./categoryKeywords";
import { findSpendingCategory } from "./classifyCategory";
import { type Keyword, SPECIFIC_KEYWORDS } from "./keywordIndex";
import { matchPartialWord } from "./matchPartialWord";
import type { Direction } from "../schemas/transaction";

/** The shortest keyword in which each edit is corrected. Shorter ones collide with other words and names. */
const MIN_KEYWORD_LENGTHS = { repetition: 4, transposition: 4, vowelDeletion: 5, vowel: 6, consonant: 7 };
const VOWELS_PATTERN = /^[aeiouy]+$/;

/** A different first or last letter more often makes another word than a typo: "maid", "Kiran", "Chawla". */
function getOuterLetters(word: string): string {
    return word.charAt(0) + word.slice(-1);
}

function groupFormsByOuterLetters(): ReadonlyMap<string, readonly (readonly [string, Keyword])[]> {
    const groups = new Map<string, [string, Keyword][]>();
    for (const keyword of SPECIFIC_KEYWORDS.filter(({ term }) => !term.includes(" "))) {
        for (const form of keyword.forms) {
            const group = groups.get(getOuterLetters(form)) ?? [];
            group.push([form, keyword]);
            groups.set(getOuterLetters(form), group);
        }
    }
    return groups;
}

const FORMS_BY_OUTER_LETTERS = groupFormsByOuterLetters();

/** Returns the kind of the single edit that turns `form` into `word`, if there is one. */
function findEdit(form: string, word: string): keyof typeof MIN_KEYWORD_LENGTHS | undefined {
    if (Math.abs(word.length - form.length) > 1) return undefined;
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

function matchMisspelledWord(word: string): Category | undefined {
    for (const [form, { term, category }] of FORMS_BY_OUTER_LETTERS.get(getOuterLetters(word)) ?? []) {
        const edit = findEdit(form, word);
        if (edit && term.length >= MIN_KEYWORD_LENGTHS[edit]) return category;
    }
    return undefined;
}

function matchTypedWord(word: string): Category | undefined {
    return NOTE_ONLY_KEYWORDS.get(word) ?? matchMisspelledWord(word) ?? matchPartialWord(word);
}

/** As `classifyCategory`, for typed and spoken text: it also tolerates one typo in a word. */
export function classifyNote(note: string, direction: Direction): Category {
    return direction === "in" ? "income" : (findSpendingCategory(note, matchTypedWord) ?? "other");
}
