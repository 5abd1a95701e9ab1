interface KeywordOccurrence {
    keywordId: number;
    startIndex: number;
    /** The union of the `tableBit` of each table that has the keyword. */
    tableMask: number;
    next: KeywordOccurrence | null;
}

/** The keywords of one text, in order. An interpreter traverses a linked list faster than an array. */
export interface KeywordIndex {
    firstOccurrence: KeywordOccurrence | null;
    /** The union of the masks of all occurrences. */
    tableMask: number;
    /** The index covers the tables with a lower `tableId`. */
    tableCount: number;
}

/** Further tables share bits, so that a mask stays a small integer. */
const MASK_BIT_COUNT = 30;
const MAX_NODE_COUNT = 4096;
const LETTER_COUNT = 26;
const CODE_OF_A = 0x61;
/** Node 0 is the dead state: all its transitions lead to itself. */
const ROOT_NODE = 1;

/** A trie of the keywords of all tables, with a row of transitions per node. A keyword's id is its node. */
const transitions = new Uint16Array(MAX_NODE_COUNT * LETTER_COUNT);
const tableMasksByKeywordId = new Int32Array(MAX_NODE_COUNT);
let nodeCount = ROOT_NODE + 1;
let tableCount = 0;

export function registerTable(): { tableId: number; tableBit: number } {
    const tableId = tableCount++;
    return { tableId, tableBit: 1 << (tableId % MASK_BIT_COUNT) };
}

/** Returns the id of `keyword`, which is the same in every table. */
export function registerKeyword(keyword: string, tableBit: number): number {
    if (!/^[a-z]+$/.test(keyword)) throw new RangeError(`keyword="${keyword}" must match [a-z]+`);
    if (nodeCount + keyword.length > MAX_NODE_COUNT) {
        throw new RangeError(`keyword="${keyword}" exceeds MAX_NODE_COUNT=${MAX_NODE_COUNT}`);
    }
    let node = ROOT_NODE;
    for (const letter of keyword) {
        node = transitions[node * LETTER_COUNT + letter.charCodeAt(0) - CODE_OF_A] ||= nodeCount++;
    }
    tableMasksByKeywordId[node] = (tableMasksByKeywordId[node] as number) | tableBit;
    return node;
}

/** Finds the registered keywords among the runs of ASCII letters in `text`, in any letter case. */
export function indexKeywords(text: string): KeywordIndex {
    let firstOccurrence: KeywordOccurrence | null = null;
    let lastOccurrence: KeywordOccurrence | null = null;
    let tableMask = 0;
    const { length } = text;
    for (let index = 0; index < length; index += 1) {
        const startIndex = index;
        let node = ROOT_NODE;
        for (; index < length; index += 1) {
            // An interpreter loads a named constant on every use, so this loop has literals.
            // 0x20 is the lower-case bit, 0x61 is "a" and 26 is `LETTER_COUNT`.
            const letterIndex = (text.charCodeAt(index) | 0x20) - 0x61;
            if (letterIndex < 0 || letterIndex >= 26) break;
            node = transitions[node * 26 + letterIndex] as number;
        }
        if (index === startIndex) continue;
        const keywordMask = tableMasksByKeywordId[node] as number;
        if (keywordMask === 0) continue;
        const occurrence = { keywordId: node, startIndex, tableMask: keywordMask, next: null };
        if (lastOccurrence) lastOccurrence.next = occurrence;
        firstOccurrence ??= occurrence;
        lastOccurrence = occurrence;
        tableMask |= keywordMask;
    }
    return { firstOccurrence, tableMask, tableCount };
}
