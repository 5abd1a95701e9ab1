/** Returns the alternation of `patterns`, so that a table is searched in one pass. */
export function combinePatterns(patterns: readonly RegExp[], flags = "i"): RegExp {
    return new RegExp(patterns.map(({ source }) => source).join("|"), flags);
}

/** As `combinePatterns`, for patterns that start at a word boundary. The boundary is tested once. */
export function combineWordPatterns(patterns: readonly RegExp[]): RegExp {
    return new RegExp(`\\b(?:${combinePatterns(patterns).source})`, "i");
}
