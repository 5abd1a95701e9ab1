import { IndexedText, WORD_HASH_BITS } from "./IndexedText";

/** The patterns ignore letter case, and "." in them matches a line break. */
export interface KeywordRule {
    /** Whole words, separated by white space. */
    keywords: string;
    /** Must match the text that ends where the keyword starts. */
    before?: RegExp;
    notBefore?: RegExp;
    /** Must match the text that starts where the keyword ends. */
    after?: RegExp;
    notAfter?: RegExp;
}

export interface KeywordMatch<Rule> {
    rule: Rule;
    startIndex: number;
    /** The end of the keyword, or of the text that `rule.after` matched. */
    endIndex: number;
}

interface Entry<Rule> {
    rule: Rule;
    keyword: string;
    /** Tested at the end of the keyword. */
    forwardPattern: RegExp | null;
    /** Tested at the start of the keyword. */
    backwardPattern: RegExp | null;
}

const INDEX_SHIFT = WORD_HASH_BITS;
const HASH_MASK = (1 << WORD_HASH_BITS) - 1;

/** `groups` maps a group operator, such as "?!", to the pattern inside the group. */
function compileContext(groups: Record<string, RegExp | undefined>): RegExp | null {
    const source = Object.entries(groups)
        .map(([operator, pattern]) => (pattern ? `(${operator}${pattern.source})` : ""))
        .join("");
    return source === "" ? null : new RegExp(source, "isy");
}

/** Returns the end of the match of `pattern` at `index`, or -1. A null `pattern` matches an empty string. */
function findMatchEnd(pattern: RegExp | null, text: string, index: number): number {
    if (pattern === null) return index;
    pattern.lastIndex = index;
    return pattern.test(text) ? pattern.lastIndex : -1;
}

/**
 * Rules indexed by keyword. A rule's patterns run only where one of its keywords occurs, so the time
 * of a search depends on the length of the text and hardly on the number of rules.
 */
export class KeywordTable<Rule extends KeywordRule = KeywordRule> {
    private readonly entriesByHash = new Map<number, Entry<Rule>[]>();
    /** A bit set of the keys of `entriesByHash`, which rejects most words faster than the map. */
    private readonly hashBits = new Int32Array((HASH_MASK + 1) / 32);

    constructor(rules: readonly Rule[]) {
        for (const rule of rules) {
            const forwardPattern = compileContext({ "?!": rule.notAfter, "?:": rule.after });
            const backwardPattern = compileContext({ "?<=": rule.before, "?<!": rule.notBefore });
            for (const keyword of rule.keywords.trim().toLowerCase().split(/\s+/)) {
                const [hash = 0] = new IndexedText(keyword).words;
                const entries = this.entriesByHash.get(hash) ?? [];
                this.entriesByHash.set(hash, [
                    ...entries,
                    { rule, keyword, forwardPattern, backwardPattern },
                ]);
                this.hashBits[hash >> 5] = (this.hashBits[hash >> 5] ?? 0) | (1 << (hash & 31));
            }
        }
    }

    /** Returns the first match whose keyword starts in [`fromIndex`, `toIndex`). Rule order breaks a tie. */
    findMatch(
        indexedText: IndexedText,
        fromIndex = 0,
        toIndex = indexedText.length,
    ): KeywordMatch<Rule> | null {
        const { words } = indexedText;
        const { hashBits } = this;
        for (let wordIndex = indexedText.findWordIndex(fromIndex); wordIndex < words.length; wordIndex += 1) {
            const word = words[wordIndex] ?? 0;
            const startIndex = word >> INDEX_SHIFT;
            if (startIndex >= toIndex) break;
            const hash = word & HASH_MASK;
            if (((hashBits[hash >> 5] ?? 0) & (1 << (hash & 31))) === 0) continue;
            const match = this.matchWord(indexedText, startIndex, hash);
            if (match) return match;
        }
        return null;
    }

    hasMatch(indexedText: IndexedText): boolean {
        return this.findMatch(indexedText) !== null;
    }

    private matchWord(indexedText: IndexedText, startIndex: number, hash: number): KeywordMatch<Rule> | null {
        const { text } = indexedText;
        for (const { rule, keyword, forwardPattern, backwardPattern } of this.entriesByHash.get(hash) ?? []) {
            if (!indexedText.hasWordAt(startIndex, keyword)) continue;
            const endIndex = findMatchEnd(forwardPattern, text, startIndex + keyword.length);
            if (endIndex === -1 || findMatchEnd(backwardPattern, text, startIndex) === -1) continue;
            return indexedText.isExcluded(startIndex) ? null : { rule, startIndex, endIndex };
        }
        return null;
    }
}
