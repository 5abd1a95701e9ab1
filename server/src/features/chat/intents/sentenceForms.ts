// Patterns of `createMatcher` that several rules or replies share.

export const ASKS_QUESTION = [
    "?",
    "^ LEAD_IN* QUESTION|SHOW",
    "^ AUXILIARY !not|mahine|hafte|saal",
    "can|could|will|would you",
    "kya|kitna|kab|batao",
    "to SHOW",
];

export const ASKS_ABOUT_OWN_DATA = [
    "HOW_MUCH & HISTORY|SPEND",
    "did|have i|we",
    "when is|does my",
    "my ... due",
];

export const ASKS_FOR_INFORMATION = [
    "send|give|get|pull|put|split|shoot|drop|clear|take|pay|forward|make|do|set|create ... INFORMATION",
    "INFORMATION ... HINDI_TRANSFER|HINDI_TRANSFER_COMMAND",
    "HINDI_TRANSFER_COMMAND ... SUMMARY",
];

export const ASKS_TO_FORGET = [
    "^ LEAD_IN* forget",
    "delete|remove|clear|erase|cancel|drop|reset ... GOAL|memory|memories",
    "stop remembering",
    "dont|do_not remember this|that|my",
    "bhool|bhul jao|ja",
];

export const ASKS_TO_RECORD = [
    "^ LEAD_IN* add|log|record|enter ... NUMBER|expense|transaction",
    "^ LEAD_IN* delete|remove|edit|hide ... expense|transaction|entry",
    "^ i? just? spent|paid|bought|got|received ... NUMBER !TIME_UNIT",
    "how ... add|log|record ... expense|expenses|transaction|transactions|cash",
];

export const ASKS_TO_CHANGE_LIMIT = [
    "^ LEAD_IN* change|update|raise|lower|increase|reduce it|that to NUMBER",
];

export const ASKS_FOR_NET_TOTAL = [
    "HOW_MUCH ... left|remaining|bacha|bache !my|the|to|in",
    "what is left !to|in",
    "on track",
];

export const ASKS_FOR_BREAKDOWN = ["break it|that|this down|up", "^ on what $", "^ why ... so high|much $"];

export const ASKS_WHICH_PAYMENTS = [
    "^ which ones",
    "^ LEAD_IN* SHOW me? them|those|details $",
    "^ details $",
];

export const ASKS_ABOUT_MEALS = ["what did|have i eat|eaten|have_for", "kya khaya"];

export const ASKS_FOR_BALANCE = [
    "my|bank|account|mera balance",
    "HOW_MUCH ... in my ACCOUNT $",
    "HOW_MUCH money do i have $",
];

export const ASKS_HOW_TO_SAVE = [
    "how can|do|to|should|could ... save|reduce|cut|control|lower|stop|spend_less",
    "tip|tips|ways|ideas|advice|help ... SAVE|reduce|cut|spend_less",
    "kaise & bachau|bachaun|bachaye|bachaen|bachat|kam|save",
];
