import { hasDistinctiveWord, isChannelWord } from "./bankingWords";

/** Layouts in which a remark or the account holder precedes the counterparty, which is group 1. */
const REORDERED_LAYOUTS: readonly RegExp[] = [
    // UPI/<RRN>/P2M/<UPI id>/<name>
    /^upi\/\d{12}\/p2[amvp]\/[^/@]+@[^/]*\/([^/]+)/i,
    // UPI/<RRN>/<remark>/<UPI id>/<bank>
    /^upi\/\d{12}\/[^/@]*\/([^/@]+@[^/]*)\/[^/]*\bban/i,
    // MMT/IMPS/<RRN>/<remark>/<name>/<bank>
    /^mmt\/imps\/\d+\/[^/]*\/([^/]+)\/./i,
    // INF/INFT/<id>/<remark>/<name>
    /^(?:inf|bil)\/inft\/\w+\/[^/]*\/([^/]+)/i,
    // <account>-TPT-<remark>-<name> and FT-<holder>-<account>-<name>
    /^(?:[\dx]+-tpt|ft ?)-.*-([^-]+)$/i,
];

/** An RRN printed with no separator between the channel and the name. */
const JOINED_REFERENCE = /(imps|upi|pos|pg)(\d{12})(?=[a-z]{2})/i;
/** A reference, IFSC, account, card or terminal number, date or time. */
const IDENTIFIER = /(?:\d\D{0,3}){3}\d|[x*]{2}\d|^[x*]{2,}$/i;
const UPI_ID = /(?<![\w.-])[\w.-]+@[a-z]\w*/i;
/** The counterparty's bank, often truncated, and the default remarks of UPI apps. */
const BOILERPLATE_FIELD = /\bbank?(?: of \w+| l\w*)?(?: ybs)?$|^(?:pay(?:ment)? (?:from|to)|via|using)\b/i;

function splitFields(narration: string): string[] {
    const text = narration.replace(JOINED_REFERENCE, "$1 $2 ").replace(/\b(?:m\/s\.?|a\/c)/gi, " ");
    // In a layout that is separated by "/" or "*", a hyphen can be part of a name or UPI id.
    if (!/\/.*\/|\*.*\*/.test(text)) return text.split(/[/*:]|-(?!\d{1,2}@)/);
    const [channel = "", ...fields] = text.split(/[/*:]|--/);
    return [...channel.split("-"), ...fields];
}

/** Drops the channel words and identifiers before the name in `field`, and any identifier after it. */
function extractFieldName(field: string): string {
    const words = field.trim().split(" ");
    const startIndex = words.findIndex((word) => !isChannelWord(word) && !isIdentifier(word));
    if (startIndex === -1) return "";
    const endIndex = words.findIndex((word, index) => index > startIndex && isIdentifier(word));
    return words.slice(startIndex, endIndex === -1 ? undefined : endIndex).join(" ");
}

export function isIdentifier(word: string): boolean {
    return IDENTIFIER.test(word) && !word.includes("@");
}

export function extractUpiId(text: string): string | undefined {
    return text.includes("@") ? UPI_ID.exec(text)?.[0] : undefined;
}

/** Returns the fields of `narration` that can name the counterparty, the most likely one first. */
export function listCounterparties(narration: string): string[] {
    const reorderedField = REORDERED_LAYOUTS.find((layout) => layout.test(narration))?.exec(narration)?.[1];
    return [reorderedField ?? "", ...splitFields(narration)]
        .map(extractFieldName)
        .filter((name) => name !== "" && hasDistinctiveWord(name) && !BOILERPLATE_FIELD.test(name));
}
