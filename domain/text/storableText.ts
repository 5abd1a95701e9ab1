/** PostgreSQL rejects NUL and lone surrogates. With the `u` flag, the class skips surrogate pairs. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function isStorableText(text: string): boolean {
    return text.search(UNSTORABLE_CHARACTERS) === -1;
}

/** Returns one storable line of at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function toStorableLine(text: string, maxLength: number): string {
    return text.replace(/\s+/g, " ").trim().slice(0, maxLength).replace(UNSTORABLE_CHARACTERS, "").trim();
}
