import { extractNarrationReference, normalizeReference } from "@dinkhata/domain/narration/reference";

/** Filler between a label and its value, as in "Ref. No. is :". Group 1 is the value. */
const VALUE = String.raw`(?:[ .:#/(-]{0,3}(?:ref(?:erence)?|txn|transaction|number|num|no|id|is)){0,4}[ .:#/(-]{0,4}([a-z]{0,8}\d[a-z\d]{5,})(?![\w.-]{0,20}@)`;
/** These references identify a standing arrangement, so they recur in unrelated payments. */
const RECURRING_LABEL = String.raw`(?:mandate|umrn|umn|si|loan|policy|folio|customer|consumer|biller|request|card|a/c|account)`;

/** A network reference comes first, because both banks and the statement print it. */
const LABELLED_REFERENCES = [
    new RegExp(String.raw`\b(?:utr|rrn|upi|imps|(?:neft|rtgs)(?![ /-]{1,2}[a-z]{4}\w{7}\b))${VALUE}`, "i"),
    new RegExp(
        String.raw`\b(?:ref(?:erence)?|txn|trxn|transaction)(?<!\b${RECURRING_LABEL} \w+)${VALUE}`,
        "i",
    ),
    new RegExp(String.raw`\(id${VALUE}`, "i"),
];

/** Returns the normalised UTR, RRN or transaction id in `text`. A number without a label is never one. */
export function extractReference(text: string, narration: string): string | null {
    const narrationReference = narration === "" ? null : extractNarrationReference(narration);
    if (narrationReference !== null) return narrationReference;
    for (const pattern of LABELLED_REFERENCES) {
        const value = pattern.exec(text)?.[1];
        const reference = value === undefined ? null : normalizeReference(value);
        if (reference !== null) return reference;
    }
    return null;
}
