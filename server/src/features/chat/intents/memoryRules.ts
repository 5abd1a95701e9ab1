import type { IntentRule } from "./intent";
import { ASKS_QUESTION, ASKS_TO_FORGET } from "./sentenceForms";

/** "What do you remember?" */
export const RECALL_REQUEST: IntentRule = {
    intent: "recall_memory",
    when: [
        ...ASKS_TO_FORGET,
        "what|which|do|did|anything|everything|things ... you ... remember|remembered|recall|noted|stored|saved",
        "you know|have about|on me",
        "<can|should|may i tell|told|ask|asked|mention|mentioned|say|said & QUESTION|SHOW|remind",
        "memory|memories|notes & QUESTION|SHOW|my|your",
        "yaad hai",
        "kya|kya_kya yaad",
        "mera baare|bare",
        "maine ... kya ... bataya|bola|kahan",
        "what am_i|was_i|i_am saving",
        "remind me what",
        "HOW_MUCH ... can i still? spend",
        "when ... salary|payday|get_paid due|comes|coming|expected? $",
        "when does ... salary",
    ],
    unless: ["^ LEAD_IN* REMEMBER !what", "add|save|keep|store|put ... to|in your? memory|memories"],
};

/** "Remember that I prefer cash." */
export const SAVE_REQUEST: IntentRule = {
    intent: "save_memory",
    when: [
        "^ LEAD_IN* REMEMBER !what|anything",
        "remember|note that|this|it",
        "add|save|keep|store|put ... to|in your? memory|memories",
        "yaad|dhyan|dhyaan rakh|rakho|rakhna|rakhiye|rakhe|rahe|रखना|रखो",
        "note kar|karo|karlo",
        "^ LEAD_IN* set|make|create|put|change|update|raise|lower|increase|reduce ... GOAL & NUMBER|MONEY",
        "^ LEAD_IN* keep|limit|cap|restrict|hold|stay ... UPPER_LIMIT|to|at rs? NUMBER",
        "^ LEAD_IN* warn|alert|notify|stop me",
    ],
};

/** "I want to save for a bike." */
export const STATED_FACT: IntentRule = {
    intent: "save_memory",
    when: [
        "i|we|id am|are|have|would|really|also* INTEND|PREFER",
        "^ trying|planning|saving|want|need|hoping to|for|up",
        "i|we want ... UPPER_LIMIT",
        "my|our|mera ... GOAL|plan|priority|dream is|are|hai",
        "GOAL|UPPER_LIMIT|SAVE & NUMBER|thousand|lakh|hazaar|hazar !TIME_UNIT",
        "^ new? goal .",
        "^ dont|do_not|never|no let|allow|spend|more",
        "^ i am a|an? vegetarian|vegan|student|freelancer|retired|married|single|salaried|self_employed|on_a",
        "^ i live|work|support",
        "^ i get_paid|pay|send|earn|get|give|invest|spend|make & RECURRENCE|on_the",
        "^ my|our|mera? ... BILL|salary|payday|income|sip date|day? is|comes|goes|arrives|gets|renews|due !in & NUMBER|first|last_day",
        "^ my name|favourite|favorite|birthday|wedding|wife|husband|daughter|son",
        "^ call_me|from_now_on",
        "^ mera ... AMOUNT hai $",
        "BILL ... AMOUNT goes|is|gets & RECURRENCE",
        "i|we am|are|really? RESOLVE & SAVE|SPEND|MONEY|NUMBER|BILL|GOAL|RECURRENCE|cut|stop|quit|less|buy|use|order",
        "se zyada ... nahi karna|karni|hona",
        "bachana|bachane|bachani|jodna|jodne|pasand|chahta|chahti|rakhna|rakhni|rakho",
        "kam|band|save|control karna|karni|karne hai",
        "bacha|jod|save_kar raha|rahi|rahe",
        "tarikh|tareekh ko ... aati|aata|jata|jati|hota|hoti|katti|deta|deti|dena",
    ],
    unless: [
        ...ASKS_QUESTION,
        "dont|do_not know|understand|get|see|remember|think",
        "spent|saved|transactions|payments_under",
        "love|like|hate you|this|it|that",
        "tips|ways|ideas",
        "see_to|do|handle it",
        "AMOUNT to|into my? savings",
    ],
};

/** "What is my food budget?" */
export const GOAL_QUESTION: IntentRule = {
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
};
