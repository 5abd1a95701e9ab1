import { isCountedNoun, isQuantity } from "./numberRoles";
import { getWord, joinText, skipKinds, type Token, type TokenKind } from "./token";
import { normalizeMerchant } from "../text/merchant";

const TRIMMED_KINDS: readonly TokenKind[] = ["connector", "punctuation"];
const UNIT_PHRASE_KINDS: readonly TokenKind[] = [...TRIMMED_KINDS, "unit"];

/** Returns the runs of tokens that remain between the amount, dates, currency markers and fillers. */
function splitSegments(tokens: readonly Token[], consumedIndexes: readonly number[]): Token[][] {
    const segments: Token[][] = [[]];
    tokens.forEach((token, index) => {
        if (token.kind === "filler" || token.kind === "currency" || consumedIndexes.includes(index))
            segments.push([]);
        else segments.at(-1)?.push(token);
    });
    return segments
        .map((segment) => segment.slice(0, skipKinds(segment, segment.length - 1, -1, TRIMMED_KINDS) + 1))
        .filter((segment) => segment.length > 0);
}

/** Returns the index after leading connectors and a leading quantity: "for two plates of". */
function findNoteStart(segment: readonly Token[]): number {
    const start = skipKinds(segment, 0, 1, TRIMMED_KINDS);
    if (getWord(segment, start - 1) === "no") return start - 1;
    if (segment[start]?.kind !== "number") return start;
    const nounIndex = skipKinds(segment, start + 1, 1, UNIT_PHRASE_KINDS);
    const isCount = nounIndex > start + 1 || isCountedNoun(segment[nounIndex]) || isQuantity(segment, start);
    // "2 tea 1 samosa" keeps both quantities.
    const isOnlyCount = !segment.some((_token, index) => index > start && isQuantity(segment, index));
    return isCount && isOnlyCount && nounIndex < segment.length ? nounIndex : start;
}

/** Returns what the user named, in their own spelling, with a capital first letter. */
export function buildNote(tokens: readonly Token[], consumedIndexes: readonly number[]): string {
    const note = splitSegments(tokens, consumedIndexes)
        .map((segment, index) => {
            const start = index === 0 ? findNoteStart(segment) : skipKinds(segment, 0, 1, ["punctuation"]);
            // Units with no noun belong to the amount: "40 per kg".
            const isRate = index > 0 && skipKinds(segment, 0, 1, UNIT_PHRASE_KINDS) === segment.length;
            return isRate ? "" : joinText(segment.slice(start)).trim();
        })
        .join(" ")
        // Trimming punctuation can remove one bracket of a pair.
        .replace(/^([^(]*)\)/, "$1")
        .replace(/\([^)]*$/, "$&)");
    return normalizeMerchant(note.charAt(0).toUpperCase() + note.slice(1));
}
