export const WORD_HASH_BITS = 13;

const HASH_MASK = (1 << WORD_HASH_BITS) - 1;
const HASH_MULTIPLIER = 101;
const LOWER_CASE_BIT = 0x20;
const CODE_OF_A = 0x61;
const CODE_OF_Z = 0x7a;

function listWords(text: string): number[] {
    const words: number[] = [];
    const { length } = text;
    for (let index = 0; index < length; index += 1) {
        const startIndex = index;
        let hash = 0;
        for (; index < length; index += 1) {
            const code = text.charCodeAt(index) | LOWER_CASE_BIT;
            if (code < CODE_OF_A || code > CODE_OF_Z) break;
            hash = (hash * HASH_MULTIPLIER + code) & HASH_MASK;
        }
        if (index > startIndex) words.push((startIndex << WORD_HASH_BITS) | hash);
    }
    return words;
}

/** A text that is split into words once, for any number of `KeywordTable` searches. */
export class IndexedText {
    readonly text: string;
    /** For each run of ASCII letters, `startIndex << WORD_HASH_BITS | hash`. The hash ignores letter case. */
    readonly words: readonly number[];

    constructor(text: string, words: readonly number[] = listWords(text)) {
        this.text = text;
        this.words = words;
    }

    truncateAt(endIndex: number): IndexedText {
        return new IndexedText(this.text.slice(0, endIndex), this.words);
    }

    /** Returns the same text, in which no word of the first occurrence of `phrase` counts as a keyword. */
    excludePhrase(phrase: string): IndexedText {
        const phraseIndex = phrase === "" ? -1 : this.text.indexOf(phrase);
        if (phraseIndex === -1) return this;
        const lowerBound = phraseIndex << WORD_HASH_BITS;
        const upperBound = (phraseIndex + phrase.length) << WORD_HASH_BITS;
        return new IndexedText(
            this.text,
            this.words.filter((word) => word < lowerBound || word >= upperBound),
        );
    }
}
