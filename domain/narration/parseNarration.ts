import { isChannelWord } from "./bankingWords";
import { isIdentifier, listCounterparties } from "./counterparty";
import { classifyOwnTransfer, classifyReturn, type PaymentKind } from "./paymentKind";
import { extractNarrationReference } from "./reference";
import { normalizeMerchant } from "../text/merchant";
import { toStorableLine } from "../text/storableText";

export { normalizeReference } from "./reference";

export interface ParsedNarration {
    merchant: string;
    /** The normalised UTR, RRN or transaction id. */
    reference: string | null;
    kind: PaymentKind;
}

/** Bounds the work for one statement cell. A merchant has at most 80 characters. */
const MAX_PARSED_LENGTH = 300;

const TRANSFER_CHANNEL = /upi|imps|neft|rtgs/i;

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

function selectMerchant(text: string, counterparty: string | undefined, kind: PaymentKind): string {
    if (kind === "cashWithdrawal") return "Cash withdrawal";
    if (kind === "cardBillPayment") return "Credit card bill";
    const label = BANK_ENTRY_LABELS.find(({ pattern }) => pattern.test(text))?.label;
    return label ?? counterparty ?? (isCodedNarration(text) && /\d/.test(text) ? "" : cleanDescription(text));
}

/** Parses a UPI, NEFT, IMPS, RTGS, POS, ATM or ACH narration, or a plain description. */
export function parseNarration(narration: string): ParsedNarration {
    const text = toStorableLine(narration, MAX_PARSED_LENGTH);
    const reference = extractNarrationReference(text);
    const [counterparty, ...otherFields] = isCodedNarration(text) ? listCounterparties(text) : [];

    if (counterparty !== undefined && reference !== null && TRANSFER_CHANNEL.test(text)) {
        // The payer types the remark of a transfer, so only the payee shows that it is an own transfer.
        const payees = [counterparty, ...otherFields.filter((field) => field.includes("@"))];
        const kind = classifyReturn(text.replace(counterparty, "")) ?? classifyOwnTransfer("", payees);
        return { merchant: normalizeMerchant(counterparty), reference, kind: kind ?? "payment" };
    }
    const kind = classifyReturn(text) ?? classifyOwnTransfer(text, [counterparty ?? text]) ?? "payment";
    return { merchant: normalizeMerchant(selectMerchant(text, counterparty, kind)), reference, kind };
}
