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

const INDEX_SHIFT = WORD_HASH_BITS;
const HASH_MASK = (1 << WORD_HASH_BITS) - 1;

function wrapPattern(operator: string, pattern?: RegExp): string {
    return pattern ? `(${operator}${pattern.source})` : "";
}

function compileRule({ keywords, before, notBefore, after, notAfter }: KeywordRule): RegExp {
    const keyword = `(?:${keywords.trim().split(/\s+/).join("|")})(?![a-z])`;
    const forward = keyword + wrapPattern("?!", notAfter) + wrapPattern("?:", after);
    const backward = wrapPattern("?<=", before) + wrapPattern("?<!", notBefore);
    // A lookbehind costs more than a lookahead, so it runs second.
    return new RegExp(backward === "" ? forward : `(?=${forward})${backward}${forward}`, "isy");
}

/**
 * Rules indexed by keyword. A rule's pattern runs only where one of its keywords occurs, so the time
 * of a search depends on the length of the text and hardly on the number of rules.
 */
export class KeywordTable<Rule extends KeywordRule = KeywordRule> {
    /** A bit set of the keys of `entriesByHash`, which rejects most words faster than the map. */
    private readonly hashBits = new Int32Array((HASH_MASK + 1) / 32);
    /** Each pattern contains its keywords, so a hash collision matches nothing. */
    private readonly entriesByHash = new Map<number, { rule: Rule; pattern: RegExp }[]>();

    constructor(rules: readonly Rule[]) {
        for (const rule of rules) {
            const entry = { rule, pattern: compileRule(rule) };
            for (const word of new IndexedText(rule.keywords).words) {
                const hash = word & HASH_MASK;
                this.hashBits[hash >> 5] = (this.hashBits[hash >> 5] ?? 0) | (1 << (hash & 31));
                this.entriesByHash.set(hash, [...(this.entriesByHash.get(hash) ?? []), entry]);
            }
        }
    }

    /** Returns the first match whose keyword starts in [`fromIndex`, `toIndex`). Rule order breaks a tie. */
    findMatch({ text, words }: IndexedText, fromIndex = 0, toIndex = text.length): KeywordMatch<Rule> | null {
        const { hashBits } = this;
        for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
            const word = words[wordIndex] ?? 0;
            const hash = word & HASH_MASK;
            if (((hashBits[hash >> 5] ?? 0) & (1 << (hash & 31))) === 0) continue;
            const startIndex = word >> INDEX_SHIFT;
            if (startIndex >= toIndex) break;
            if (startIndex < fromIndex) continue;
            for (const { rule, pattern } of this.entriesByHash.get(hash) ?? []) {
                pattern.lastIndex = startIndex;
                if (pattern.test(text)) return { rule, startIndex, endIndex: pattern.lastIndex };
            }
        }
        return null;
    }

    hasMatch(indexedText: IndexedText): boolean {
        return this.findMatch(indexedText) !== null;
    }
}
