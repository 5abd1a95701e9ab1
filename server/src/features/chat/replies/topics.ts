import { DAILY_MESSAGE_LIMIT } from "@dinkhata/domain/limits";

import { HELP_TEXT } from "./replyText";
import {
    ASKS_ABOUT_MEALS,
    ASKS_FOR_BALANCE,
    ASKS_HOW_TO_SAVE,
    ASKS_TO_CHANGE_LIMIT,
    ASKS_TO_RECORD,
} from "../intents/sentenceForms";

/** Patterns of `createMatcher` for a whole question, and its answer. The first match wins. */
export const TOPICS: readonly (readonly [patterns: readonly string[], text: string])[] = [
    [
        ASKS_TO_RECORD,
        "I can't add or change transactions in chat, so nothing was recorded. Add one from the bar on Home, or tap one in Activity to change it.",
    ],
    [
        ASKS_TO_CHANGE_LIMIT,
        "Nothing was changed. Tell me the whole limit, such as “Keep my food under 8000 a month”, and it replaces the old one.",
    ],
    [
        ["afford"],
        "I can't see your bank balance, so I can't tell you that. Ask “How much is left this month?” to compare what came in with what went out.",
    ],
    [
        [
            "how|where & turn|switch|stop|change|delete|enable|disable & tracking|currency|notification|notifications|data",
        ],
        "Open Settings. It has SMS tracking, the brief's time, your currency and “Delete all my data”.",
    ],
    [ASKS_ABOUT_MEALS, "The Meals tab lists what you ate. I can tell you what you spent on food."],
    [
        ASKS_FOR_BALANCE,
        "I can't see your bank balance, because Dinkhata never connects to your bank. I can tell you what you spent and received.",
    ],
    [
        ASKS_HOW_TO_SAVE,
        "Three habits help most people: put savings aside on payday, cancel subscriptions that you don't use, and set a limit for your largest category. Ask “Where does my money go?” to find yours.",
    ],
    [
        ["privacy", "data|sms|messages & safe|secure|private|read|share|sell|store|stored|upload"],
        "SMS text never leaves your phone. Your transactions, meals, memories and this chat are kept in your private account, and Settings can delete all of it.",
    ],
    [
        ["HOW_MUCH messages|questions"],
        `You can send ${DAILY_MESSAGE_LIMIT} messages a day, free. The count starts again at midnight.`,
    ],
    [["what can you|i do|ask|answer $", "who|what are you $"], HELP_TEXT],
];

/** Regular expressions over a whole normalised message, and their answers. */
export const GREETINGS: readonly (readonly [pattern: RegExp, text: string])[] = [
    [/^(?:hi+|hello|hey|namaste) (?:there |dinkhata )?[.? ]*$/, `Hello! ${HELP_TEXT}`],
    [
        /^(?:(?:ok|okay|cool|great|thanks|thank you|thx|shukriya|dhanyavad|bye|a lot|so much|\.) )+$/,
        "Any time.",
    ],
];
