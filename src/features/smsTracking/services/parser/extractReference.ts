import type { IndexedText } from "@dinkhata/domain/narration/IndexedText";
import { KeywordTable } from "@dinkhata/domain/narration/KeywordTable";
import { extractNarrationReference, normalizeReference } from "@dinkhata/domain/narration/reference";

/** The text between a label and its value, as in "Ref. No. is :". */
const LABEL_SUFFIX =
    /(?:[ .:#/(-]{0,3}(?:ref(?:erence)?|txn|transaction|number|num|no|id|is)){0,4}?[ .:#/(-]{0,4}(?=(?!(?:ref|no|id)+\d)[a-z]{0,8}\d)/;
/** The first lookahead excludes an IFSC, and the last one a UPI id. */
const REFERENCE_VALUE = /(?![a-z]{4}0\w{6}\b)[a-z\d]+\b(?![\w-]{0,20}@)/iy;
/** These references identify a standing arrangement, so they recur in unrelated payments. */
const RECURRING_LABEL = /\b(?:mandate|umrn|umn|si|loan|policy|folio|customer|consumer|biller|request) /;

/** Bounds the work for a message that repeats a label. */
const MAX_LABELS_PER_TABLE = 8;

/** A network reference comes first, because both banks and the statement print it. */
const LABEL_TABLES = [
    new KeywordTable([{ keywords: "utr xutr rrn upi imps neft rtgs", after: LABEL_SUFFIX }]),
    new KeywordTable([
        {
            keywords: "ref refno reference txn txnid trxn transaction",
            after: LABEL_SUFFIX,
            notBefore: RECURRING_LABEL,
        },
        { keywords: "id", before: /\(/, after: LABEL_SUFFIX },
    ]),
];

/** Returns the normalised UTR, RRN or transaction id of `message`. A number without a label is never one. */
export function extractReference(message: IndexedText, narration: string): string | null {
    const narrationReference = narration === "" ? null : extractNarrationReference(narration);
    if (narrationReference !== null) return narrationReference;
    for (const table of LABEL_TABLES) {
        let label = table.findMatch(message);
        for (let count = 0; label && count < MAX_LABELS_PER_TABLE; count += 1) {
            REFERENCE_VALUE.lastIndex = label.endIndex;
            const reference = normalizeReference(REFERENCE_VALUE.exec(message.text)?.[0] ?? "");
            if (reference !== null) return reference;
            label = table.findMatch(message, label.endIndex);
        }
    }
    return null;
}
