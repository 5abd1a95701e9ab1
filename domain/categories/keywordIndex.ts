import { CATEGORIES, type Category } from "./category";
import { GENERIC_KEYWORDS, NEUTRAL_TERMS, PRODUCT_KEYWORDS } from "./categoryKeywords";
import { MERCHANT_KEYWORDS } from "./merchantKeywords";
import { createPhraseIndex } from "./phraseIndex";

export interface KeywordRule {
    category?: Category;
    /** The lowest rank wins; among equal ranks, the first in the text. */
    rank: number;
}

export interface Keyword {
    term: string;
    /** `term`, its plurals and, for a phrase, its unspaced form. */
    forms: readonly string[];
    category: Category;
}

export const SPECIFIC_RANK = 0;

function listForms(term: string): string[] {
    const forms = [term, `${term}s`];
    if (/(?:[osx]|[cs]h)$/.test(term)) forms.push(`${term}es`);
    if (term.endsWith("y")) forms.push(`${term.slice(0, -1)}ies`);
    if (term.includes(" ")) forms.push(term.replace(/ /g, ""));
    return forms;
}

function listRules(forms: readonly string[], rule: KeywordRule): [string, KeywordRule][] {
    return forms.map((form) => [form, rule]);
}

/** Merchants and products. The direction alone decides `income`. */
export const SPECIFIC_KEYWORDS: readonly Keyword[] = CATEGORIES.filter(
    (category) => category !== "income",
).flatMap((category) =>
    [...(MERCHANT_KEYWORDS[category] ?? []), ...PRODUCT_KEYWORDS[category]].map((term) => ({
        term,
        forms: listForms(term),
        category,
    })),
);

export const KEYWORD_INDEX = createPhraseIndex([
    ...listRules(NEUTRAL_TERMS, { rank: Infinity }),
    ...GENERIC_KEYWORDS.flatMap(([category, terms], index) =>
        listRules(terms.flatMap(listForms), { category, rank: SPECIFIC_RANK + 1 + index }),
    ),
    ...SPECIFIC_KEYWORDS.flatMap(({ forms, category }) =>
        listRules(forms, { category, rank: SPECIFIC_RANK }),
    ),
]);
