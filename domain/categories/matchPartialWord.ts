import type { Category } from "./category";
import { SPECIFIC_KEYWORDS } from "./keywordIndex";

/** Shorter parts collide with people's names: "kiran" begins "kirana". */
const MIN_PART_LENGTH = 6;
const MAX_PART_LENGTH = 16;
/** A truncation keeps at least this share of the keyword: "akshay" is not "akshayakalpa". */
const MIN_TRUNCATION_RATIO = 0.6;

/** The ending of "corporation" and "registration". */
const EXCLUDED_PART = "ration";

const CATEGORY_BY_FORM = new Map(
    SPECIFIC_KEYWORDS.filter(({ term }) => term.length >= MIN_PART_LENGTH && term !== EXCLUDED_PART).flatMap(
        ({ forms, category }) => forms.map((form) => [form, category] as const),
    ),
);

function createTruncationMap(): ReadonlyMap<string, Category> {
    const categoriesByPrefix = new Map<string, Set<Category>>();
    const truncations: [string, Category][] = [];
    for (const { term, category } of SPECIFIC_KEYWORDS) {
        if (term.includes(" ")) continue;
        for (let length = MIN_PART_LENGTH; length < term.length; length += 1) {
            const prefix = term.slice(0, length);
            categoriesByPrefix.set(prefix, new Set(categoriesByPrefix.get(prefix)).add(category));
            if (length >= term.length * MIN_TRUNCATION_RATIO) truncations.push([prefix, category]);
        }
    }
    // "electr" begins both "electronic" and "electricity".
    return new Map(truncations.filter(([prefix]) => categoriesByPrefix.get(prefix)?.size === 1));
}

const CATEGORY_BY_TRUNCATION = createTruncationMap();

/** Matches a truncated keyword ("restaur") or one that begins or ends `word` ("zomatoonline", "guptabakery"). */
export function matchPartialWord(word: string): Category | undefined {
    let category = CATEGORY_BY_TRUNCATION.get(word);
    const maxLength = Math.min(word.length - 1, MAX_PART_LENGTH);
    for (let length = maxLength; !category && length >= MIN_PART_LENGTH; length -= 1) {
        category = CATEGORY_BY_FORM.get(word.slice(0, length)) ?? CATEGORY_BY_FORM.get(word.slice(-length));
    }
    return category;
}
