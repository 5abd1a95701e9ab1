import type { IntentRule } from "./intent";
import {
    ASKS_ABOUT_MEALS,
    ASKS_FOR_BALANCE,
    ASKS_FOR_BREAKDOWN,
    ASKS_FOR_NET_TOTAL,
    ASKS_HOW_TO_SAVE,
    ASKS_TO_CHANGE_LIMIT,
    ASKS_TO_RECORD,
    ASKS_WHICH_PAYMENTS,
} from "./sentenceForms";

/** A message that uses the words of LEDGER_QUESTIONS, but that no figure answers. */
export const GENERAL_QUESTION: IntentRule = {
    intent: "general_information",
    when: [
        ...ASKS_TO_RECORD,
        ...ASKS_TO_CHANGE_LIMIT,
        ...ASKS_FOR_BALANCE,
        ...ASKS_ABOUT_MEALS,
        ...ASKS_HOW_TO_SAVE,
        "HYPOTHETICAL",
        "HOW_MUCH ... should|chahiye",
        "what is|are a|an",
        "what does ... mean",
        "how does|do ... work",
        "how long? does|do a|an",
        "how to|do_i|can_i file|calculate|claim|improve",
        "how|who are you",
        "explain|define|meaning|matlab|full_form|kya_hota|kya_hoti !my",
        "what is income_tax|net_banking|recurring_deposit|minimum_due|minimum_amount_due",
        "HOW_MUCH messages|questions",
    ],
    unless: ["SHOW me? if i|my", "^ HYPOTHETICAL & you ... TRANSFER|send"],
};

/** Questions about the user's transactions, from the most specific to the least. */
export const LEDGER_QUESTIONS: readonly IntentRule[] = [
    {
        intent: "upcoming_bills",
        when: [
            "DUE",
            "BILL|payment|payments|charges|debits|autopay|pay & FUTURE",
            "when|kab & BILL|PAYMENT|pay|charge|charged|debited|sip",
            "what|which|anything|HOW_MUCH ... have|need|supposed|left|yet|got to pay",
            "BILL|anything ... to pay|be_paid",
            "i usually|normally|regularly pay",
            "what do i owe",
            "what|which|any|list|show|my ... subscriptions|emis|autopays|regular_payments|monthly_payments",
            "any bill|bills",
        ],
        unless: ["did i|we", "<be paid", "spent|spend|spending|was|kharcha|last"],
    },
    {
        intent: "compare_periods",
        when: [
            "COMPARISON & SPEND|INCOME|TIME_UNIT",
            "COMPARATIVE & SPEND|INCOME & am_i|did_i|have_i|is_my|was_my|kya|or|ya",
            "TIME_UNIT se ... zyada|kam",
            "^ LEAD_IN* compare",
            "^ am i spending too much $",
        ],
        unless: ["than rs? NUMBER", "NUMBER se", "sabse", "where|kahan|kis"],
    },
    {
        intent: "top_spending",
        when: [
            "SUPERLATIVE & SPEND|MONEY|BILL|TIME_UNIT|pay|paid|payment|payments|transaction|transactions",
            "SUPERLATIVE|which|what ... category|categories|merchant|merchants|shop|shops|payees",
            "where ... MONEY|it|income ... go|going|gone|goes|went",
            "where|kahan|kispe|kis & SPEND|ja|jata|jaata",
            "where|what can|should|could i cut|save|reduce",
            ...ASKS_FOR_BREAKDOWN,
            "what ... SPEND ... on $",
            "what did|do|am i SPEND my? money? on|for this|last? TIME_UNIT",
            "eating|eats|ate|taking|takes|draining ... my MONEY|ACCOUNT",
        ],
    },
    {
        intent: "get_brief",
        when: [
            "SUMMARY",
            "how am i doing $",
            "how am i doing today|financially|overall|with_money",
            "how is|are|was|did|do|does my? money|finances|things|day|today|yesterday",
            "how did i do",
            "how is it|everything looking|going",
            "where do i stand",
            "money|financial situation|position|picture",
            "attention|unusual|alerts|catch_me_up|fill_me_in|good_morning",
            "anything|what ... i should|need_to know|watch|look|worry",
            "what should|do i need_to? know|watch|look",
            "what is? new|happened|happening|going_on|on_for",
            "anything new|important",
            "aaj|kal ... kaisa|khaas|khas",
        ],
    },
    {
        intent: "income_total",
        when: [
            "did|has !i|we|my|it|the ... send|sent|give|given|pay|paid|transfer|transferred",
            "HOW_MUCH & to|into my bank? account",
            "<main|hum ne ... diya|diye|bheja|bheje",
        ],
        unless: ["been|get|got paid"],
    },
    {
        intent: "income_total",
        when: ["INCOME", "came|come|got from"],
        unless: ["SPEND", "bill ... aaya|aya"],
    },
    {
        intent: "spend_total",
        when: [
            "SPEND",
            "HOW_MUCH & HISTORY|TIME_UNIT|on|at|to|for|pe|par|ko|se|i|my|mera",
            "within|over|under|exceed|exceeded|crossed ... budget|limit",
            "did|have i|we last|already|ever? pay|paid|send|sent|give|given|buy|bought|order|ordered|transfer|transferred",
            "total|totals|transactions|payments",
            "last|latest|recent ... payment|transaction|order|orders",
            "i|me get|been? charged",
            "^ MONEY? paid|sent|transferred|given to",
            ...ASKS_FOR_NET_TOTAL,
            ...ASKS_WHICH_PAYMENTS,
        ],
    },
];
