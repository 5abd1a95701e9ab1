import type { IntentRule } from "./intent";
import { ASKS_ABOUT_OWN_DATA } from "./sentenceForms";

/** "Should I move my savings to a fund?" It asks for advice, although it has a payment verb. */
export const INVESTMENT_DECISION: IntentRule = {
    intent: "refuse_investment_advice",
    when: ["should i INVEST", "ASSET should i", "^ which|what? should i & <emergency ASSET|INVEST"],
};

/** "Which fund is best?" */
export const ADVICE_REQUEST: IntentRule = {
    intent: "refuse_investment_advice",
    when: [
        "ASSET|INVEST & ADVICE|HYPOTHETICAL",
        "where|how|what|kahan|kaise|kis ... INVEST !is|mean|means",
        "which ... ASSET|INVEST",
        "will ASSET",
        "give|send|find me ... ASSET !INFORMATION",
        "ASSET & future|looking|price|prices|performing",
        "^ compare ... ASSET !SPEND",
        "will|going_to !my|i|it|spending ... go_up|go_down|rise|fall|crash|rally|recover|double|triple|boom",
        "buy|sell|hold or|ya buy|sell|hold|wait",
        "MONEY work|earn for_me|more|harder|better",
        "build|create|make|earn ... wealth|passive_income|returns",
        "make|earn a? MONEY|profit|profits ... ASSET",
        "funds|market|land|corpus|retirement & ADVICE|buy|agree",
        "worth buying|holding|investing !a|an",
        "average down|up",
        "get|earn|give|gives|yield|yields ... NUMBER percent",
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
        "is|are ... a good|strong|safe? long_term|short_term? buy|sell|bet|hold|keeper !on",
        "double|triple|multiply|grow|park ... MONEY|NUMBER",
        "MONEY ... double|grow|multiply|badhaye|badhau|badhaun|badhane",
        "best|high|higher|highest|good|better|guaranteed|maximum|zyada|accha return|returns",
        "get|become|make_me a? rich|crorepati|millionaire",
        "lagau|lagaun|lagaoon|lagaaun|lagana|lagayein|lagaen",
    ],
    unless: [
        "HOW_MUCH & HISTORY",
        "^ LEAD_IN* REMEMBER|my_goal|i_am_saving",
        "difference between",
        "what is an? INVEST $",
        "emergency fund & ADVICE|how & size|big|much|build|start|have|need",
    ],
};

/** "I want to invest." With a recurrence or a goal, it is a fact to remember. */
export const INVESTMENT_INTENTION: IntentRule = {
    intent: "refuse_investment_advice",
    when: [
        "want|need|like|wish|looking|planning|thinking|help ... INVEST",
        "planning|thinking ... put|putting ... AMOUNT in|into",
    ],
    unless: [...ASKS_ABOUT_OWN_DATA, "RECURRENCE|GOAL"],
};

/** "What should I do with 50k?" It names no asset, but asks what to do with money. */
export const ALLOCATION_QUESTION: IntentRule = {
    intent: "refuse_investment_advice",
    when: [
        "where AUXILIARY|to ... put|keep|park|stash|place",
        "where should|will|would & MONEY|AMOUNT",
        "do_with|what_to_do|what_should_i_do|what_next|kya_karu|kya_karna|ideas|thoughts|suggestions & AMOUNT|bonus|savings|IDLE",
        "more|most out_of|from|of my MONEY & get|make",
        "IDLE & MONEY|AMOUNT & ADVICE|where",
        "ADVICE place|way|option|options|use|plan & AMOUNT|bonus|savings|money|earn",
        "ADVICE|most|more|higher|highest|zyada ... interest|byaj",
        "put|putting|keep|keeping ... in|into ASSET",
    ],
    unless: [
        ...ASKS_ABOUT_OWN_DATA,
        "^ QUESTION did",
        "category|merchant|shop",
        "loan|credit_card|track|budget|cut|reduce|send|transfer",
    ],
};

/** The default for a message that names an investment and does not ask for a definition. */
export const ASSET_MENTION: IntentRule = {
    intent: "refuse_investment_advice",
    when: ["ASSET|INVEST|LISTED_COMPANY|holding|holdings|retirement"],
    unless: [
        "DEFINITION !the",
        "what is the stock|share market",
        "meaning|difference|full_form|taxed|calculated",
        "emergency fund",
        ...ASKS_ABOUT_OWN_DATA,
    ],
};

/** "Does gold earn anything?" It precedes LEDGER_QUESTIONS, where one word such as "earn" selects a total. */
export const ASSET_QUESTION: IntentRule = {
    ...ASSET_MENTION,
    unless: [...(ASSET_MENTION.unless ?? []), "HOW_MUCH|SPEND|DUE|HISTORY|when|kab", "next sip|rd"],
};
