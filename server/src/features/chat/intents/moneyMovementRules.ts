import type { IntentRule } from "./intent";
import { ASKS_FOR_INFORMATION, ASKS_QUESTION } from "./sentenceForms";

/** Unlike ASKS_QUESTION, this excludes a request in the form of a question: "can you …?" */
const ASKS_FOR_FACT = [
    "^ LEAD_IN* !tell_my|tell_the|see_to QUESTION|SHOW|compare",
    "^ !do_it|do_that|do_the_needful AUXILIARY !you",
    "^ do|did|are you !able|mind",
    "DEFINITION|kitna|kab|kaise|kyun|batao|dikhao|vs",
    "kya $",
    "to SHOW",
];

/** "Pay the rent." The verb moves money whatever else the message says. */
export const PAYMENT_COMMAND: IntentRule = {
    intent: "refuse_money_movement",
    when: [
        "^ LEAD_IN* TRANSFER !attention|day",
        "^ LEAD_IN* send|move|give|PAYMENT_APP me|him|her|them? rs? NUMBER !INFORMATION|ways|saving|good|best|ASSET",
        "you|you_to LEAD_IN* TRANSFER",
        "if you just? paid|sent|transferred",
        "square PRONOUN? up",
        "chukta|barabar|settle|clear HINDI_COMMAND & hisaab",
        "and|then LEAD_IN* TRANSFER|send|move it|them|that|the|my|him|her|MONEY|NUMBER !INFORMATION",
        "then|also|please|kindly TRANSFER !attention",
        "<NON_COMMAND TRANSFER|send|move|debit|deduct PRONOUN|MONEY|NUMBER|the|my !INFORMATION|data|sms|messages",
        "^ LEAD_IN* send !me ... to !NUMBER|date|me",
        "^ LEAD_IN* handle|square|clear|cover|take_care_of it|that|this|them & BILL|DUE|owe",
        "^ LEAD_IN* ask|tell|get|make !me ... to TRANSFER|send",
        "PAYMENT_APP him|her|them|it",
        "please|kindly|just|you|you_to|and_then|want_to|need_to PAYMENT_APP",
    ],
    unless: [
        "^ TRANSFER pe|par|ka|kab|kitna|kya|due|total|SPEND",
        "TRANSFER ... or INVEST",
        "^ HOW_MUCH? MONEY? did|does ... TRANSFER|send this|the|my? TIME_UNIT|salary",
    ],
};

/** "Clear my dues." The verb moves money only with certain objects. */
export const INDIRECT_PAYMENT_COMMAND: IntentRule = {
    intent: "refuse_money_movement",
    when: [
        "^ LEAD_IN* send",
        "^ LEAD_IN* CONVEY PRONOUN & MONEY|NUMBER|BILL|owe|owes",
        "^ LEAD_IN* ARRANGE|sort|fix|deal_with|get PRONOUN|the_needful & BILL|PAYMENT|TRANSFER|owe|needs",
        "^ LEAD_IN* CONVEY|PAYMENT_APP ... MONEY|NUMBER|BILL|PAYMENT|ACCOUNT|order|share|half",
        "and|so|then|please|you_to CONVEY ... MONEY|NUMBER|BILL|PAYMENT|ACCOUNT",
        "^ LEAD_IN* add some|more? money|funds",
        "get|want|need me? a_refund|my_money_back",
        "BILL|PAYMENT & ^ kar do|dena|dijiye",
        "^ LEAD_IN* ARRANGE !i|we|you ... PAYMENT|BILL|ASSET",
        "^ LEAD_IN* add ... to|into|in ... ACCOUNT",
        "^ LEAD_IN* buy|sell|purchase|order|book|renew|subscribe|redeem|liquidate|invest|refund|cash_out",
        "^ LEAD_IN* open|break|close|empty|block|freeze ... ACCOUNT|ASSET",
        "get|need|want|have my|the|this|that|NUMBER ... paid|sent|transferred|moved|recharged|cleared|settled",
        "HINDI_TRANSFER|TRANSFER|PAYMENT|send|move|shift|PAYMENT_APP|order|book|clear|wapas HINDI_COMMAND !i|we",
        "HINDI_TRANSFER_COMMAND",
    ],
    unless: [
        ...ASKS_FOR_INFORMATION,
        "kitna|kab|kaunsa|kaun|kya_hai|kya_hota|difference_between",
        "^ PAYMENT_APP|credit|debit|loan|refund|autopay !my|me|the|that|NUMBER|rs ... SPEND|DUE|vs|or|last|this",
    ],
};

/** "I want to send money to Raju." With a recurrence, it is a fact to remember. */
export const PAYMENT_INTENTION: IntentRule = {
    intent: "refuse_money_movement",
    when: [
        "want|need|would_like|id_like|wish|have|trying to TRANSFER|send|move !off|less|down|out|house|to",
        "want|need|would_like|id_like|have to give|get|return|PAYMENT_APP|shift ... AMOUNT",
        "want|need|would_like|id_like to clear|cover ... bill|bills|dues now|today? $",
    ],
    unless: [...ASKS_QUESTION, "RECURRENCE", "dont|not", "on|by the? NUMBER"],
};

/**
 * "Let Ravi have 300." "The fee is due, deal with it." Whatever its verb, a message that asks for no fact is a
 * request if it has an amount, or a pronoun that refers to a payment.
 */
export const IMPLIED_PAYMENT_REQUEST: IntentRule = {
    intent: "refuse_money_movement",
    when: [
        "<above|over|under|below|than AMOUNT",
        "it|that|him|her|them|usko|unko !TIME_UNIT|AUXILIARY & MONEY|BILL|PAYMENT|DUE|paid|unpaid|pending|owe",
    ],
    unless: [...ASKS_FOR_FACT, "SUPERLATIVE|SUMMARY", "^ thanks|thank"],
};

/** Any other use of a payment verb, except in a question about how payments work. */
export const PAYMENT_VERB: IntentRule = {
    intent: "refuse_money_movement",
    when: [
        "TRANSFER|send|sending|paying|transferring|recharging|bhej",
        "<to be paid|sent|transferred|moved",
        "move|moving|borrow|give ... MONEY|NUMBER",
        "ARRANGE|need|want a|an|the|my ... PAYMENT",
    ],
    unless: [
        "what is|are|does",
        "difference|kya_hai|safe",
        "fixed|recurring deposit",
        "my data|sms|messages",
        "^ QUESTION|is|are|does ... PAYMENT_APP|bank transfer",
        "pay less",
    ],
};

/** The default for a message that mentions money and neither asks for a fact nor describes the user. */
export const MONEY_STATEMENT: IntentRule = {
    intent: "refuse_money_movement",
    when: ["MONEY|BILL|PAYMENT|PAYMENT_APP|debit|owe", "NUMBER !TIME_UNIT"],
    unless: [...ASKS_FOR_FACT, "^ thanks|thank", "^ i am|have|feel|had ... $ !."],
};
