import { combineWordPatterns } from "@dinkhata/domain/narration/combinePatterns";
import type { Direction } from "@dinkhata/domain/schemas/transaction";

import { findSentenceEnd } from "./segmentBody";

export interface DirectionMatch {
    direction: Direction;
    /** The index of the word that reports the payment. */
    index: number;
}

const DEBIT_VERB = combineWordPatterns([
    /(?:spent|withdrawn|withdrew|deducted|charged|levied|recovered|swiped)(?![a-qs-z])/,
    /debit\b(?![ /-]?(?:card|cum|atm|mandate|freeze))/,
    /dr\b(?=[ .:]{0,2}(?:rs|inr|with|from|for|by|to|\d))/,
]);
const CREDIT_VERB = combineWordPatterns([
    /(?:received|recd|rcvd|deposited|disbursed|(?:re)?loaded|topped[ -]up)(?![a-qs-z])/,
    /added\b(?! as| a | payee| beneficiary)/,
    /credit\b(?=[ :]{1,2}(?:rs|inr|of|by|with|for|to|in|txn|transaction|amount|amt|alert|\d))(?<!later credit)/,
    /cr\b(?=[ .:]{0,2}(?:rs|inr|with|to|for|by|in|\d))/,
    /(?:cash|cheque|chq) deposit of\b/,
]);
/** These verbs mean money out unless `INCOMING_CONTEXT` matches. */
const TRANSFER_VERB = /\b(?:paid|sent|transferred|trf|remitted|settled)\b/;
/** "debited" and "credited" need no word boundary, because banks join them to a number. */
const VERB = new RegExp(
    `(debited|${DEBIT_VERB.source})|(credited|${CREDIT_VERB.source})|${TRANSFER_VERB.source}`,
    "i",
);

/** Alerts without a verb: "Txn of Rs 50 at …", "Thank you for using your card …". */
const PAYMENT_NOUN = combineWordPatterns([
    /(?:transaction|txn|trxn|tranx|(?:re)?payment|purchase|transfer|withdrawal|wdl|recharged?|top[ -]?up)\b/,
    /(?:refund|reversal|cashback|auto-?pay|neft|imps|rtgs|toll)\b/,
    /(?:for using .{0,40}card|for availing|(?:was|been|is) used)\b/,
    /(?:at|on|from) .{2,60}\b(?:on|with|using|via) .{0,40}card\b/,
]);

/** A completed return overrides the verb of the original payment, wherever it occurs. */
const COMPLETED_RETURN =
    /\b(?:reversed|refunded|credited back|re-?credited|returned to)\b(?<!\b(?:be|get|gets|being|not) (?:\w+[ -])?\w+(?: back| to)?)/i;

const INCOMING_CONTEXT = combineWordPatterns([
    /(?:refund|reversal|cashback|interest|dividend|salary|settlement)(?: amount)?(?::| of| for| from| rs| inr| has| is| was| paid| sent| processed)/,
    /(?:sent|paid|transferred) you\b/,
    /(?:to|into|in) (?:you\b|(?:your|ur) (?:(?!loan|card|ppf|rd|fd)\w+ ){0,4}(?:a\/c|ac|acct|account|wallet)\b)(?<!\bfrom (?:your|a\/c).{0,80})/,
]);
/** The payee's side is reported first: "credited to Asha and debited from your a/c". */
const PAID_FROM_OWN_ACCOUNT =
    /\b(?:from (?:your|ur) (?:\w+ ){0,3}(?:a\/c|ac|acct|account)\b|(?:your|ur) (?:a\/c|ac|acct|account) .{0,25}\bdebited)/i;

function resolveDirection(text: string, match: RegExpExecArray): Direction {
    const [, debitVerb, creditVerb] = match;
    if (debitVerb) return "out";
    const sentence = text.slice(0, findSentenceEnd(text, match.index));
    if (!creditVerb) return INCOMING_CONTEXT.test(sentence) ? "in" : "out";
    const sourceIndex = sentence.search(PAID_FROM_OWN_ACCOUNT);
    const isPayeeCredit =
        sourceIndex > match.index && !/\b(?:your?|ur)\b/i.test(sentence.slice(0, sourceIndex));
    return isPayeeCredit ? "out" : "in";
}

/** The first verb decides, because an alert reports the user's account before the other party's. */
export function detectDirection(text: string): DirectionMatch | null {
    const match = VERB.exec(text) ?? PAYMENT_NOUN.exec(text);
    const returnIndex = text.search(COMPLETED_RETURN);
    if (returnIndex !== -1) return { direction: "in", index: returnIndex };
    return match && { direction: resolveDirection(text, match), index: match.index };
}
