import { combineWordPatterns } from "@dinkhata/domain/narration/combinePatterns";

export type NoticeReason =
    | "failed"
    | "collectRequest"
    | "statement"
    | "dueReminder"
    | "mandate"
    | "promotion"
    | "futurePayment"
    | "beneficiaryConfirmation"
    | "serviceNotice"
    | "repaymentReceipt";

/**
 * Tested in order against the lead of a message only, so that a later sentence, such as an EMI offer,
 * cannot discard a payment. Each pattern starts at a word boundary and ignores letter case.
 */
export const NOTICE_RULES: readonly { reason: NoticeReason; patterns: readonly RegExp[] }[] = [
    {
        reason: "collectRequest",
        patterns: [
            /(?:has|have|is) request(?:ed|ing)\b/,
            /request(?:ed|s|ing) (?:money|payment|rs|inr)/,
            /(?:collect|payment|money|mandate|autopay) request\b(?<!(?:via|for|against|by) (?:upi )?\w+ request)/,
            /to (?:approve|authori[sz]e|authenticate|confirm|complete)\b/,
        ],
    },
    {
        reason: "statement",
        patterns: [
            /e?-?(?:statement|stmt)(?::| for| of| is| has| dated| generated)/,
            /bill\b.{0,60}\b(?:generated|is ready)/,
            /(?:mini ?statement|last \d+ (?:transactions|txns))/,
            /(?:total|monthly|weekly) spends?\b/,
            /spent\b.{0,80}\b(?:this|last) (?:week|month|quarter|year)/,
        ],
    },
    {
        reason: "dueReminder",
        patterns: [
            /(?:is|are|was|falls?|falling|now) (?:over)?due\b(?! to)/,
            /(?:(?:over)?due|unpaid|payable)\b(?! to)(?<!\b(?:debited|deducted|credited|spent|paid)\b.{0,160})(?!.{0,80}\b(?:has been|is|was) (?:debited|deducted|paid))/,
            /(?:reminder|pay (?:by|before|now|immediately))\b/,
            /(?:please|pls|kindly) (?:pay|maintain|ensure|keep|clear|deposit|fund|recharge)\b/,
        ],
    },
    {
        reason: "mandate",
        patterns: [
            /(?:e?-?mandate|auto[ -]?(?:pay|debit)|standing instruction|si|sip|e?-?nach|subscription)\b[^]{0,140}\b(?:created|registered(?! (?:on|with|mobile))|set ?up|set|revoked|cancell?ed|paused|resumed|modified|activated|enabled|approved|accepted|lodged|expired)\b(?<!\b(?:debited|deducted)\b.{0,160})/,
            /(?:created|registered|set ?up|revoked|cancell?ed|paused|activated|received)\b.{0,30}\b(?:e?-?mandate|auto[ -]?pay|standing instruction)\b(?<!(?:via|through|by) .{0,30})/,
            /mandate\b.{0,120}\breceived/,
        ],
    },
    {
        reason: "promotion",
        patterns: [
            /(?:pre-?(?:approved|qualified)|eligible|up ?to (?:rs|inr|\d)|offers?\b|apply\b|hurry|chance to|vouchers? worth|worth (?:rs|inr)|lifetime free)/,
            /(?:get|win|earn|enjoy|grab|claim|unlock|save|convert|refer|invest|redeem|upgrade|avail(?![ .]{1,2}(?:bal|lim|lmt)))\b/,
            /(?:spend|pay|send|add|deposit|transfer|shop for|flat|just|starting(?: at| from)?|above|over|min(?:imum)?\.?(?: \w+){0,2}) (?:rs|inr)(?<!(?:money|funds?|cash|upi|imps|neft|by|via|amazon|google|auto) \w+ \w+)/,
            /\d+%? off\b/,
            /(?:or more|you(?: have|'ve)? won|(?:your|on) (?:next|first \d*) ?(?:order|purchase|payment|transaction|txn|recharge|upi))/,
            /on (?:every|all)\b/,
        ],
    },
    {
        reason: "futurePayment",
        patterns: [
            // The lookbehind keeps "debited …, and the payee's account will be credited".
            /(?:will|shall|would|can|may|to|'ll)(?: \w+)? (?:be|get) (?:auto[ -]?|\w+ly )?[a-z]+(?:ed|paid|ent|wn)\b(?<!\b(?:debited|credited|spent|refunded|reversed)\b.{10,160})/,
            /(?:will|shall) (?:be paid|debit|credit|deduct|charge|receive|reflect|expire|mature|renew)\b(?<!\b(?:debited|credited|spent|refunded|reversed)\b.{10,160})/,
            /(?:upcoming|(?:is|been) scheduled|scheduled (?:for|on)|about to)\b/,
            /(?:refund|reversal)\b.{0,120}\binitiated|initiated (?:a |the |your )?(?:refund|reversal)/,
            /(?:is|are) (?:pending|in pro(?:cess|gress)|under process|being processed|processing|awaiting)/,
            /(?:sent|presented|received|lodged|deposited) (?:for|in) (?:clearing|collection|payment\b(?! of))/,
        ],
    },
    {
        reason: "beneficiaryConfirmation",
        patterns: [
            /credited (?:in)?to (?:the |your )?beneficiary(?<!\bdebited\b.{0,160})/,
            /beneficiary\b(?<!\b(?:debited|from)\b.{0,160}).{0,60}\b(?:credited|received)/,
            /has received\b.{0,30}\bfrom your (?:a\/c|account)/,
            /your (?:neft|rtgs|imps)\b.{0,120}\bcredited (?:in)?to (?!your)/,
        ],
    },
    {
        reason: "serviceNotice",
        patterns: [
            /limit\b.{0,80}\b(?:increased|enhanced|reduced|decreased|changed|modified|updated|revised|set|exceeded|reached)\b/,
            /(?:is|been|was|amount) (?:un)?blocked\b|blocked (?:in|for|from)\b/,
            /(?:lien|on hold|hold of|pre-?auth)/,
            /(?:fixed deposit|recurring deposit|fd|rd)\b.{0,80}\b(?:created|opened|booked|renewed|matures|maturing)\b(?<!\bdebited\b.{0,160})/,
            /(?:points|coins|neucoins|miles|supercash)\b(?<!\b(?:debited|spent|paid|credited|successful)\b.{0,160}).{0,60}\b(?:credited|added|earned|expir)/,
            /(?:request|application|complaint|dispute)\b.{0,100}\b(?:received|registered|submitted|accepted|raised|logged)\b/,
            /received (?:your|a) (?:request|application|complaint)/,
            /loan\b.{0,60}\b(?:approved|sanctioned)/,
            /converted (?:in)?to\b.{0,20}emi/,
            /(?:is|fallen|gone|dropped) (?:below|low)\b/,
            /(?:w\.e\.f|wef\b|with effect from|effective\b|revised to)/,
            /(?:code|pin|password|passcode) (?:is|for)\b/,
        ],
    },
];

/** Tested against the whole message before its footer, since the outcome can follow the amount. */
export const FAILURE = combineWordPatterns([
    /(?:failed|declined|unsuccessful|rejected|denied|bounced|dishonou?red|timed out)\b(?! (?:\w+ )?(?:charges?|fees?)\b)/,
    /(?:not|n't) (?:be |been )?(?:processed|completed|successful|debited|credited|approved|honou?red|executed|go through)/,
    /(?:couldn't|didn't|unable to) (?:be|go|process|complete|debit)\b/,
    /(?:due to|of|reason:?) ?insufficient/,
    /(?:cheque|chq|ecs|n?ach|emi)\b.{0,100}\b(?:returned|stopped)\b/,
    /(?:transaction|txn|payment|transfer)\b.{0,100}\b(?:is|was|been) cancell?ed/,
    /attempt(?:ed)?\b/,
]);

/** An account on which the user owes money. */
export const CREDIT_ACCOUNT = combineWordPatterns([
    /(?:bob|one)?card\b(?<!(?:debit|atm|prepaid|meal|food|forex|gift|pluxee|sodexo|travel) card)/,
    /(?:towards|against|for|to|in) (?:your |the )?(?:\w+ ){0,3}(?:loan|emi|pay ?later|postpaid)\b(?! disb)/,
]);
/** Credits to a card that are not the user's own payment. */
export const CARD_CREDIT = /cash ?back|waive|surcharge|reward|wallet|prepaid|disburs/i;

export const REPAYMENT = combineWordPatterns([
    /(?:re)?payment\b.{0,60}\b(?:towards|against|for|to) (?:your |the )?(?:(?!on|using|via|with|from|through|by)[a-z]+ ){0,5}(?:card|statement|dues|loan|pay ?later|postpaid)\b/,
    /(?:thank you|thanks) for (?:your |the |making (?:the |a )?)?(?:re)?payment\b(?!.{0,40}\b(?:at|to) )/,
    /received (?:your|the) (?:re)?payment/,
    /repayment of\b/,
]);
export const BANK_DEBIT =
    /\b(?:debit(?:ed)?|deducted|dr|spent|from (?:[a-z]+ ){0,4}(?:a\/c|ac|acct|account|x+\d+))\b/i;

/** A masked account, a reference or a balance. A message without one is tested against `MARKETING`. */
export const PAYMENT_EVIDENCE = /[x*]\d{2}|\d{9}|\b(?:ending|bal|balance)\b/i;
export const MARKETING = combineWordPatterns([
    /(?:use|promo|coupon) ?code\b/,
    /(?:valid (?:till|until|for)|expir(?:es|ing)|limited (?:period|time)|hurry|claim)\b/,
    /(?:shop|order|book|apply|use(?: it)?|redeem|avail|play|activate|recharge) (?:now|today|before)\b/,
]);
