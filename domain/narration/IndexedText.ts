export const WORD_HASH_BITS = 13;

const HASH_MASK = (1 << WORD_HASH_BITS) - 1;
const HASH_MULTIPLIER = 101;
const LOWER_CASE_BIT = 0x20;
const CODE_OF_A = 0x61;
const CODE_OF_Z = 0x7a;

function getLowerCaseCode(text: string, index: number): number {
    // A method lookup on `text` is megamorphic in V8, which has many internal string types.
    return String.prototype.charCodeAt.call(text, index) | LOWER_CASE_BIT;
}

function listWords(text: string): number[] {
    const words: number[] = [];
    const { length } = text;
    for (let index = 0; index < length; index += 1) {
        const startIndex = index;
        let hash = 0;
        for (; index < length; index += 1) {
            const code = getLowerCaseCode(text, index);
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
    readonly length: number;
    private readonly excludedPhrase: string;

    constructor(text: string, words: readonly number[] = listWords(text), excludedPhrase = "") {
        this.text = text;
        this.words = words;
        this.excludedPhrase = excludedPhrase;
        this.length = text.length;
    }

    /** Returns the position in `words` of the first word that starts at or after `textIndex`. */
    findWordIndex(textIndex: number): number {
        let low = 0;
        let high = textIndex > 0 ? this.words.length : 0;
        while (low < high) {
            const middle = (low + high) >> 1;
            if ((this.words[middle] ?? 0) >> WORD_HASH_BITS < textIndex) low = middle + 1;
            else high = middle;
        }
        return low;
    }

    /** `word` is in lower case. */
    hasWordAt(startIndex: number, word: string): boolean {
        const { text } = this;
        for (let offset = 0; offset < word.length; offset += 1) {
            if (getLowerCaseCode(text, startIndex + offset) !== word.charCodeAt(offset)) return false;
        }
        const endIndex = startIndex + word.length;
        const nextCode = endIndex < this.length ? getLowerCaseCode(text, endIndex) : 0;
        return nextCode < CODE_OF_A || nextCode > CODE_OF_Z;
    }

    truncateAt(endIndex: number): IndexedText {
        return new IndexedText(this.text.slice(0, endIndex), this.words, this.excludedPhrase);
    }

    /** Returns the same text, in which no word of the first occurrence of `phrase` counts as a keyword. */
    excludePhrase(phrase: string): IndexedText {
        return new IndexedText(this.text, this.words, phrase);
    }

    isExcluded(index: number): boolean {
        const phraseIndex = this.excludedPhrase === "" ? -1 : this.text.indexOf(this.excludedPhrase);
        return phraseIndex !== -1 && index >= phraseIndex && index < phraseIndex + this.excludedPhrase.length;
    }
}
