import { isChannelWord } from "./bankingWords";
import { extractCounterparty, isIdentifier } from "./extractCounterparty";
import { IndexedText } from "./IndexedText";
import { classifyOwnTransfer, classifyPayee, classifyReturn, type PaymentKind } from "./paymentKind";
import { extractNarrationReference } from "./reference";
import { DEFAULT_MERCHANTS } from "../text/defaultMerchants";
import { normalizeMerchant } from "../text/merchant";
import { toStorableLine } from "../text/storableText";

export { normalizeReference } from "./reference";

export interface ParsedNarration {
    merchant: string;
    /** The normalised UTR, RRN or transaction id. */
    reference: string | null;
    kind: PaymentKind;
}

/** Text after this many characters is ignored, which bounds the work for one narration. */
export const MAX_NARRATION_LENGTH = 300;

const TRANSFER_CHANNEL = /upi|imps|neft|rtgs/i;
const UPI_ID = /(?<![\w.])[\w.]+@/;

/** Readable names for entries that the bank itself makes. */
const BANK_ENTRY_LABELS: readonly { pattern: RegExp; label: string }[] = [
    { pattern: /\bint\.? ?(?:pd|paid|cr)\b|^(?:credit interest|sbint)\b/i, label: "Interest" },
    { pattern: /chr?gs?\b|card amc\b/i, label: "Bank charges" },
    { pattern: /^by cash\b|\b(?:cash|csh) dep(?:osit)?\b/i, label: "Cash deposit" },
];

/** Tells a bank's coded narration from a plain description, in which "-" and "/" are punctuation. */
function isCodedNarration(text: string): boolean {
    const words = text.split(/[ /*:-]/);
    const hasIdentifier = words.some((word) => word.length > 4 && isIdentifier(word));
    const separatorCount = text.match(/[/*:-]/g)?.length ?? 0;
    return isChannelWord(words[0] ?? "") || (hasIdentifier && separatorCount >= 2);
}

/** Returns a plain description without its card, account and reference numbers. */
function cleanDescription(text: string): string {
    return text.replace(/\(?\bref(?: ?no)?[ .:#]{1,3}[a-z]{0,6}\d\w*\)?|(?<![\w*])\d*[x*]{2,} ?\d+\b/gi, "");
}

function selectMerchant(text: string, counterparty: string, kind: PaymentKind): string {
    if (kind === "cashWithdrawal" || kind === "cardBillPayment") return DEFAULT_MERCHANTS[kind];
    const name = BANK_ENTRY_LABELS.find(({ pattern }) => pattern.test(text))?.label ?? counterparty;
    return name !== "" || (isCodedNarration(text) && /\d/.test(text)) ? name : cleanDescription(text);
}

/** Parses a UPI, NEFT, IMPS, RTGS, POS, ATM or ACH narration, or a plain description. */
export function parseNarration(narration: string): ParsedNarration {
    const text = toStorableLine(narration, MAX_NARRATION_LENGTH);
    const wording = new IndexedText(text);
    const reference = extractNarrationReference(text);
    const counterparty = isCodedNarration(text) ? extractCounterparty(text) : "";
    const returnKind = classifyReturn(wording.excludePhrase(counterparty));

    if (counterparty !== "" && reference !== null && TRANSFER_CHANNEL.test(text)) {
        // The payer types the remark of a transfer, so only the payee shows that it is an own transfer.
        const kind = returnKind ?? classifyPayee(counterparty) ?? classifyPayee(UPI_ID.exec(text)?.[0] ?? "");
        return { merchant: normalizeMerchant(counterparty), reference, kind: kind ?? "payment" };
    }
    const kind = returnKind ?? classifyOwnTransfer(wording, counterparty || text) ?? "payment";
    return { merchant: normalizeMerchant(selectMerchant(text, counterparty, kind)), reference, kind };
}
