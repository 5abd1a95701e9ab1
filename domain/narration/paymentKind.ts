import { combinePatterns, combineWordPatterns } from "./combinePatterns";

export type PaymentKind =
    "payment" | "refund" | "reversal" | "cashWithdrawal" | "walletTopUp" | "cardBillPayment";

const REVERSAL = combineWordPatterns([
    /(?:revers(?:al|ed)|rvsl|credited back|re-?credited|returned)\b/,
    /(?:rev|ret)[-/: ]+(?:upi|imps|neft|pos|atm|ecom)/,
    /(?:upi|imps|neft|rtgs|pos|atm)[-/_ ]?(?:rev|ret|rtn|return)\b/,
    /(?:failed|declined) (?:\w+ )?(?:transaction|txn|payment|transfer)/,
]);
const REFUND = /\brefund(?:ed)?\b|\bcrv pos\b/i;

/** A fee for a withdrawal, card or wallet is an expense, not a movement of the user's own money. */
const FEE = /\b(?:fees?|charges?|chr?gs?|amc|gst|penalty)\b(?![ :]{1,2}(?:rs|inr|₹|nil))/i;

/** `wording` describes the payment; `payee` matches the whole counterparty or its UPI id. */
const OWN_TRANSFER_RULES: readonly { kind: PaymentKind; wording: RegExp; payee: RegExp }[] = [
    {
        kind: "walletTopUp",
        wording: combineWordPatterns([
            /(?:added|(?:re)?loaded|top(?:ped)?[ -]?up)\b.{0,50}\b(?:wallet|upi ?lite|fastag|pay balance|(?:prepaid|forex) card)\b(?<!(?:from|using|via|with) .{0,30})/,
            /(?:wallet|upi ?lite|fastag)\b.{0,50}\b(?:(?:re)?loaded|topped[ -]?up|recharged)/,
            /(?:wallet|upi ?lite|fastag)[ -](?:top[ -]?up|(?:re)?load|recharge)/,
            /recharge of .{0,30}\bfastag/,
            /(?:to|towards) (?:your )?upi ?lite/,
            /add(?:ing)?[ -]?money\b/,
        ]),
        payee: /^(?:upi[ -]?lite|add[ -]?money|[a-z]*wallet[ .-]?(?:top[ -]?up|load)|netc\.\w+@)|^(?:\w+ ){1,2}(?:wallet|add money|pay balance)(?: top[ -]?up| load)?$|fastag/i,
    },
    {
        kind: "cardBillPayment",
        wording: combineWordPatterns([
            /(?:credit ?card|cc)[ -](?:bill|dues|(?:re)?payment|pymt|pmt)/,
            /card (?:bill|dues|outstanding)\b/,
            /(?:towards|(?:paid|payment|sent|transferred|transfer) to|(?:re)?payment (?:of|for))(?: (?!using|via|with|from|on|by|through)[a-z]+){0,6} (?:credit ?card|cc)\b/,
            /cc [\dx*]{4,20} autopay/,
            /billpay\b.{0,20}\d{4}x{4}/,
            // The credit on a card statement.
            /(?:autopay|payment|received)[ ,-]{1,3}thank ?you/,
            /(?:bbps|infinity|cc|online|upi|neft|imps) (?:payment|pmt) received\b(?! from)/,
            /^(?:payment received\b(?! from| for)|bbps payment$|(?:tele|netbanking) transfer (?:credit|\())/,
        ]),
        payee: combinePatterns([
            // CRED's other UPI ids, such as cred.rent and credpay.<shop>, collect ordinary payments.
            /^(?:cred(?:[ .]?(?:club|ccbp|cc))?|cheq(?: digital.*)?|dreamplug.*|one ?card)(?:@|$)/,
            /^(?:sbi ?cards?|bob ?card|amex|american express)\b/,
            /^(?:ccpay|ccbill|billdk\w*card)/,
            /credit ?card(?: bill| payment)*(?:@|$)/,
        ]),
    },
    {
        kind: "cashWithdrawal",
        wording: combineWordPatterns([
            /^(?:atw|nwd|eaw|atl|cwdr|atm)\b(?![ /]?(?:card|pos))/,
            /(?:cash|atm|aeps)[ -]?(?:wdl|wd\b|withdra|wdr)/,
            /(?:at|from|via|by|thru|through|for|towards|info:?)(?: [a-z&]+){0,4} atm\b(?![ /]?(?:card|pos|debit))/,
            /atm (?:txn|transaction|cash|id)\b/,
            // Some banks say "withdrawn" for every debit, and then name the channel.
            /withdraw(?:n|al)\b(?<!\b(?:upi|imps|neft|rtgs|pos)\b.{0,120})(?!.{0,120}\b(?:upi|imps|neft|rtgs|pos|n?ach|ecs|transfer|trf|clearing|towards)\b)/,
        ]),
        payee: /^(?:[a-z]+ ){1,4}atm\b/i,
    },
];

/** Classifies money that comes back to the user. `wording` must not include the counterparty's name. */
export function classifyReturn(wording: string): "refund" | "reversal" | null {
    if (REVERSAL.test(wording)) return "reversal";
    return REFUND.test(wording) ? "refund" : null;
}

/** Classifies money that moves between the user's own account, card, wallet and cash. */
export function classifyOwnTransfer(wording: string, payees: readonly string[]): PaymentKind | null {
    const rule = OWN_TRANSFER_RULES.find(
        (candidate) => candidate.wording.test(wording) || payees.some((payee) => candidate.payee.test(payee)),
    );
    return rule && !FEE.test(wording) ? rule.kind : null;
}
