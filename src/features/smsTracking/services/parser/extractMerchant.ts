import { listCounterparties } from "@dinkhata/domain/narration/counterparty";
import type { Direction } from "@dinkhata/domain/schemas/transaction";

import { readName } from "./readName";

interface MerchantInput {
    /** The message without its footer. */
    text: string;
    /** `text` up to the end of the sentence that reports the payment. */
    lead: string;
    narration: string;
    direction: Direction;
}

/** Bounds the work for a message that repeats a preposition. */
const MAX_CANDIDATES_PER_PATTERN = 6;

// Each pattern matches the text before a name.

/** "A/c XX12/NAME", "A/c XX12 of NAME" and "A/c XX12 (NAME)", for an account that is not the user's. */
const ACCOUNT_HOLDER = String.raw` (?:(?!your|ur)\w+ ){0,3}(?:a\/c|ac|acct|account)(?: linked to (?=\S+@)|(?: linked to mobile)?(?: no| number)?[ .]{0,2}[x*\d]{3,20}(?:\/| of | ?[(-]))`;

const PREPOSITIONS: Record<Direction, readonly RegExp[]> = {
    out: [
        /\b(?:to|at|towards|fvg|favou?ring|in favou?r of|payee)[ :]| @ ?/gi,
        // "…; NAME credited"
        /(?:;|\band|&|\.\d\d) (?=(?:(?!\.\d\d )[^;]){2,70} credited)/gi,
        new RegExp(String.raw`\b(?:to|and)${ACCOUNT_HOLDER}`, "gi"),
    ],
    in: [
        /\b(?:from|frm|by)[ :.]|\blinked to (?=vpa)/gi,
        new RegExp(String.raw`\b(?:from|by)${ACCOUNT_HOLDER}`, "gi"),
    ],
};

/** Labels are unambiguous, so they count after the lead too. */
const LABELS: Record<Direction, RegExp> = {
    out: /\b(?:(?:payee|merchant|beneficiary|benef|biller|to|at)(?: name)? ?[:-]|(?:paid|sent|credited) to |fvg[ :.]|vpa[ :])/gi,
    in: /\b(?:(?:sender|remitter|payer|merchant|from|by)(?: name)? ?[:.-]|(?:sent|paid) by |sender |vpa[ :])/gi,
};

/** "for" and "on" mostly introduce a purpose or a date, so they are tried last. */
const FALLBACKS: Record<Direction, readonly RegExp[]> = {
    out: [
        /\b(?:paid(?= .{2,50} (?:rs|inr))|for|on) /gi,
        // A name with no preposition, after the time or the amount.
        /\d:\d\d(?: ?[ap]m)?(?: ist)?[ \n]|(?:rs|inr)[ .]{0,2}[\d,.]{1,16} (?=[^a-z\d]|[a-z]+ ?[a-z ]{0,40} bal)/gi,
    ],
    in: [
        // The subject of the sentence: "NAME sent you …", "NAME refund of …".
        /(?:^|[,!] )(?!dear|hi\b|hello|hey)(?=[^,!\n]{2,50} (?:(?:has )?(?:sent|paid|transferred) (?:you|rs|inr)|refund of))/gi,
        /\b(?:at|for|towards|on|(?<=(?:paid|sent|payment|txn|transaction|transfer)\b.{0,30})to) /gi,
    ],
};

function findName(text: string, patterns: readonly RegExp[]): string {
    for (const pattern of patterns) {
        pattern.lastIndex = 0;
        for (let count = 0; count < MAX_CANDIDATES_PER_PATTERN && pattern.test(text); count += 1) {
            const name = readName(text.slice(pattern.lastIndex));
            if (name !== "") return name;
        }
    }
    return "";
}

/** Returns the other party of the payment as the message spells it, or "" if it names none. */
export function extractMerchant({ text, lead, narration, direction }: MerchantInput): string {
    return (
        findName(lead, PREPOSITIONS[direction]) ||
        (narration && readName(listCounterparties(narration)[0] ?? "")) ||
        findName(text, [LABELS[direction]]) ||
        findName(lead, FALLBACKS[direction])
    );
}
