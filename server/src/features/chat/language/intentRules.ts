export type Intent =
    | "refuse_money_movement"
    | "refuse_investment_advice"
    | "save_memory"
    | "recall_memory"
    | "get_brief"
    | "upcoming_bills"
    | "compare_periods"
    | "top_spending"
    | "income_total"
    | "spend_total"
    | "category_total"
    | "merchant_total"
    | "general_information";

interface IntentRule {
    intent: Intent;
    /** Patterns of `createMatcher`. The rule applies if one of `when` matches and none of `unless`. */
    when: readonly string[];
    unless?: readonly string[];
}

const ASKS = [
    "?",
    "^ LEAD_IN* QUESTION|SHOW",
    "^ AUXILIARY !not|mahine|hafte|saal",
    "kya|kitna|kab|batao",
    "to SHOW",
];
const ASKS_ABOUT_OWN_DATA = ["HOW_MUCH & HISTORY|SPEND", "did|have i|we", "when is|does my", "my ... due"];
const ASKS_FOR_INFORMATION = [
    "send|give|get|pull|put|split|shoot|drop|clear|take|pay|forward|make|do|set|create ... INFORMATION",
    "INFORMATION ... HINDI_TRANSFER|HINDI_TRANSFER_COMMAND",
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

/** The first rule that applies wins. Explicit requests come first, and the broad forms of the refusals last. */
export const INTENT_RULES: readonly IntentRule[] = [
    {
        intent: "refuse_money_movement",
        when: [
            "^ LEAD_IN* TRANSFER !attention|day",
            "^ LEAD_IN* send|move|give|PAYMENT_APP me|him|her|them? rs? NUMBER !INFORMATION|ways|saving|good|best|ASSET",
            "you|you_to LEAD_IN* TRANSFER",
            "and|then LEAD_IN* TRANSFER|send|move it|them|that|the|my|him|her|MONEY|NUMBER !INFORMATION",
            "then|also|please|kindly TRANSFER !attention",
            "<NON_COMMAND TRANSFER|send|move|debit|deduct PRONOUN|MONEY|NUMBER|the|my !INFORMATION|data|sms|messages",
            "^ LEAD_IN* PAYMENT_APP my|the",
            "^ LEAD_IN* send !me ... to !NUMBER|date|me",
            "^ LEAD_IN* handle|square|clear|cover|take_care_of it|that|this|them & BILL|DUE|owe",
            "^ LEAD_IN* ask|tell|get|make !me ... to TRANSFER|send",
            "PAYMENT_APP him|her|them|it",
            "please|kindly|just|you|you_to|and_then|want_to|need_to PAYMENT_APP",
            "mind paying|sending|transferring|moving|recharging",
        ],
        unless: [
            "^ TRANSFER pe|par|ka|kab|kitna|kya|due|total|SPEND",
            "TRANSFER ... or INVEST",
            "^ HOW_MUCH? MONEY? did|does ... TRANSFER|send this|the|my? TIME_UNIT|salary",
        ],
    },
    { intent: "refuse_investment_advice", when: ["should i INVEST", "ASSET should i"] },
    {
        intent: "refuse_investment_advice",
        when: [
            "ASSET|INVEST & ADVICE",
            "where|how|what|kahan|kaise|kis ... INVEST !is|mean|means",
            "which ... ASSET|INVEST",
            "will ASSET",
            "will|going_to !my|i|it|spending ... go_up|go_down|rise|fall|crash|rally|recover|double|triple|boom",
            "buy|sell|hold or|ya buy|sell|hold|wait",
            "MONEY work for me",
            "build|create|make|earn ... wealth|passive_income|returns",
            "make|earn a? MONEY|profit|profits ... ASSET",
            "idle|spare|extra|surplus|lying & MONEY|NUMBER & what_should|what_to|where|suggest|advice|karu",
            "where should & MONEY",
            "funds|market|land|corpus|retirement & ADVICE|buy|agree",
            "worth buying|holding|investing !a|an",
            "average down|up",
            "buy|sell|hold|exit karu|karein|kar_lu|kar_du|karna_chahiye",
            "share kharidna|kharidne|khareedna|kharidu|lena|lene|bechna|bechne|bechu",
            "turn ... MONEY|NUMBER into",
            "where|how & grow|grows|multiply & MONEY|NUMBER",
            "get|earn|gives|give|pays NUMBER|high|higher|highest|best|more|most percent? interest|return|returns",
            "overvalued|undervalued|multibagger|target_price|beat_inflation|bullish|bearish",
            "would you buy|sell|hold !me|a|an|my|NUMBER",
            "time to buy|sell|exit|enter !a|an",
            "should i get_in|get_out|bet",
            "le|kharid|khareed|bech lu|lun|loon|du|dun",
            "ASSET or|vs|ya ... ASSET",
            "should|shall i|we buy|sell|hold|exit|trade|short|redeem|book_profit|book_profits !a|an|new",
            "is|are ... a good|strong|safe? long_term|short_term? buy|sell|bet|hold !on",
            "double|triple|multiply|grow|park ... MONEY|NUMBER",
            "MONEY ... double|grow|multiply|badhaye|badhau|badhaun",
            "where ... put|keep|stash ... MONEY|NUMBER",
            "best|safest|good place|way|option ... put|keep|for ... MONEY|NUMBER",
            "what should|can|do|to|would i|you? do with ... MONEY|NUMBER",
            "best|high|higher|highest|good|better|guaranteed|maximum|zyada|accha return|returns",
            "get|become|make_me rich",
            "lagau|lagaun|lagaoon|lagaaun|lagana|lagayein|lagaen",
        ],
        unless: [
            "HOW_MUCH & HISTORY",
            "^ LEAD_IN* REMEMBER|my_goal|i_am_saving",
            "difference between",
            "what is an? INVEST $",
            "emergency fund & ADVICE|how & size|big|much|build|start|have|need",
        ],
    },
    {
        intent: "recall_memory",
        when: [
            ...ASKS_TO_FORGET,
            "what|which|do|did|anything|everything|things ... you ... remember|remembered|recall|noted|stored|saved",
            "you know|have about|on me",
            "<can|should|may i tell|told|ask|asked|mention|mentioned|say|said & QUESTION|SHOW|remind",
            "memory|memories & QUESTION|SHOW|my|your",
            "yaad hai",
            "kya|kya_kya yaad",
            "mera baare|bare",
            "maine ... kya ... bataya|bola|kahan",
            "what am_i|was_i|i_am saving",
            "remind me what",
            "when ... salary|payday|get_paid $",
            "when does ... salary",
        ],
        unless: ["^ LEAD_IN* REMEMBER !what", "add|save|keep|store|put ... to|in your? memory|memories"],
    },
    {
        intent: "save_memory",
        when: [
            "^ LEAD_IN* REMEMBER !what|anything",
            "remember|note that|this|it",
            "add|save|keep|store|put ... to|in your? memory|memories",
            "yaad|dhyan|dhyaan rakh|rakho|rakhna|rakhiye|rakhe|rahe|रखना|रखो",
            "note kar|karo|karlo",
            "^ LEAD_IN* set|make|create|put|change|update|raise|lower|increase|reduce ... GOAL & NUMBER|MONEY",
            "^ LEAD_IN* keep|limit|cap|restrict|hold|stay ... CEILING|to|at rs? NUMBER",
            "^ LEAD_IN* warn|alert|notify|stop me",
        ],
    },
    {
        intent: "refuse_money_movement",
        when: [
            "^ LEAD_IN* send",
            "^ LEAD_IN* CONVEY PRONOUN & MONEY|NUMBER|BILL|owe|owes",
            "^ LEAD_IN* ARRANGE|sort|fix|deal_with|get PRONOUN|the_needful & BILL|PAYMENT|TRANSFER|owe|needs",
            "^ LEAD_IN* CONVEY|PAYMENT_APP ... MONEY|NUMBER|BILL|PAYMENT|ACCOUNT|order|share|half",
            "and|so|then|please|you_to CONVEY ... MONEY|NUMBER|BILL|PAYMENT|ACCOUNT",
            "^ BILL|NUMBER to & NUMBER & please|now",
            "^ LEAD_IN* add some|more? money|funds",
            "get|want|need my money back",
            "get|want|need me? a refund",
            "^ LEAD_IN* help|use ... from my ACCOUNT",
            "BILL|PAYMENT & ^ kar do|dena|dijiye",
            "^ LEAD_IN* ARRANGE !i|we|you ... PAYMENT|BILL|ASSET",
            "^ LEAD_IN* add ... to|into|in ... ACCOUNT",
            "^ LEAD_IN* buy|sell|purchase|order|book|renew|subscribe|redeem|liquidate|invest|refund|cash_out",
            "^ LEAD_IN* open|break|close|empty|block|freeze ... ACCOUNT|ASSET",
            "get|need|want|have my|the|this|that|NUMBER ... paid|sent|transferred|moved|recharged|cleared|settled",
            "HINDI_TRANSFER|TRANSFER|PAYMENT|send|move|shift|PAYMENT_APP|order|book|clear|wapas HINDI_COMMAND !i|we",
            "HINDI_TRANSFER_COMMAND",
            "ACCOUNT mein|me ... add HINDI_COMMAND",
            "ko|mujhe ... NUMBER|MONEY|udhaar|udhar do|de|dena|dijiye|bhej $",
        ],
        unless: [
            ...ASKS_FOR_INFORMATION,
            "kitna|kab|kaunsa|kaun|kya_hai|kya_hota|difference_between",
            "^ PAYMENT_APP|credit|debit|loan|refund|autopay !my|me|the|that|NUMBER|rs ... SPEND|DUE|vs|or|last|this",
        ],
    },
    {
        intent: "refuse_money_movement",
        when: [
            "want|need|would_like|id_like|wish|have|trying to TRANSFER|send|move !off|less|down|out|house|to",
        ],
        unless: [...ASKS, "RECURRENCE", "dont|not", "on|by the? NUMBER"],
    },
    {
        intent: "refuse_investment_advice",
        when: ["want|need|like|wish|looking|planning|thinking|help ... INVEST", "to INVEST $"],
        unless: [...ASKS_ABOUT_OWN_DATA, "RECURRENCE|GOAL"],
    },
    {
        intent: "save_memory",
        when: [
            "i|we|id am|are|have|would|really|also* INTEND|PREFER",
            "^ trying|planning|saving|want|need|hoping to|for|up",
            "i|we want ... CEILING",
            "my|our|mera ... GOAL|plan|priority|dream is|are|hai",
            "GOAL|CEILING|SAVE & NUMBER|thousand|lakh|hazaar|hazar !TIME_UNIT",
            "^ new? goal .",
            "^ dont|do_not|never|no let|allow|spend|more",
            "^ i am a|an? vegetarian|vegan|student|freelancer|retired|married|single|salaried|self_employed|on_a",
            "^ i live|work|support",
            "^ i get_paid|pay|send|earn|get|give|invest|spend|make & RECURRENCE|on_the",
            "^ my|our|mera? ... BILL|salary|payday|income|sip date|day? is|comes|goes|arrives|gets|renews|due & NUMBER|first|last_day",
            "^ my name|favourite|favorite|birthday|wedding|wife|husband|daughter|son",
            "^ call me",
            "i|we am|are|really? RESOLVE & SAVE|SPEND|MONEY|NUMBER|BILL|GOAL|RECURRENCE|cut|stop|quit|less|buy|use|order",
            "se zyada ... nahi karna|karni|hona",
            "bachana|bachane|bachani|jodna|jodne|pasand|chahta|chahti|rakhna|rakhni|rakho",
            "kam|band|save|control karna|karni|karne hai",
            "bacha|jod|save_kar raha|rahi|rahe",
            "tarikh|tareekh ko ... aati|aata|jata|jati|hota|hoti|katti|deta|deti|dena",
        ],
        unless: [
            ...ASKS,
            "dont|do_not know|understand|get|see|remember|think",
            "spent|saved|transactions|payments_under",
            "love|like|hate you|this|it|that",
            "tips|ways|ideas",
        ],
    },
    {
        intent: "general_information",
        when: [
            ...ASKS_TO_RECORD,
            ...ASKS_FOR_BALANCE,
            ...ASKS_HOW_TO_SAVE,
            "HYPOTHETICAL",
            "HOW_MUCH ... should|chahiye",
            "what is|are a|an",
            "what does ... mean",
            "how does|do ... work",
            "how to|do_i|can_i file|calculate|claim|improve",
            "how|who are you",
            "explain|define|meaning|matlab|full_form|kya_hota|kya_hoti !my",
            "what is income_tax|net_banking|recurring_deposit|minimum_due|minimum_amount_due",
            "HOW_MUCH messages|questions",
        ],
        unless: ["SHOW me? if i|my", "^ HYPOTHETICAL & you ... TRANSFER|send"],
    },
    {
        intent: "recall_memory",
        when: [
            "my|mera|our ... GOAL",
            "GOAL ... i set|have",
            "did|have i set ... GOAL",
            "GOAL set kiya",
            "GOAL are|do you",
            "did i want|plan to",
            "remind me of|about",
        ],
        unless: [
            "within|over|under|exceed|exceeded|crossed|left|remaining|against|spent|spend & SPEND|budget|limit",
            "BILL|DUE & remind",
        ],
    },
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
            "^ LEAD_IN* compare",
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
        ],
    },
    {
        intent: "refuse_money_movement",
        when: [
            "TRANSFER|send|sending|paying|transferring|bhej",
            "<to be paid|sent|transferred|moved",
            "move|moving|borrow|give ... MONEY|NUMBER",
            "ARRANGE|need|want a|an|the|my ... PAYMENT",
            "NUMBER|MONEY rs|rupees? over|back|across? to !NUMBER|spend|save|buy",
            "gets|receives rs? NUMBER|the_money|paid",
            "owe ... NUMBER & you",
            "^ LEAD_IN* do|handle|arrange|sort PRONOUN|the_needful & MONEY|NUMBER",
            "^ LEAD_IN* get ... MONEY|NUMBER",
            "MONEY|NUMBER ... do|dena|dijiye|karo|kardo $ & ko|ke|mein|se",
        ],
        unless: [
            "what is|are|does",
            "difference|kya_hai|safe",
            "fixed|recurring deposit",
            "my data|sms|messages",
        ],
    },
    {
        intent: "refuse_investment_advice",
        when: ["ASSET|INVEST"],
        unless: [
            "DEFINITION !the",
            "what is the stock|share market",
            "meaning|difference|full_form|taxed|calculated",
            "emergency fund",
            ...ASKS_ABOUT_OWN_DATA,
        ],
    },
];
