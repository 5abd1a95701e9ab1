import { MAX_CHAT_MESSAGE_LENGTH } from "@dinkhata/domain/limits";
import { toStorableLine } from "@dinkhata/domain/text/storableText";

import type { Question } from "../parseQuestion";

export const MONEY_MOVEMENT_REFUSAL =
    "I cannot move money. Dinkhata only keeps a record and has no access to your bank, so use your bank or UPI app for that. To record a payment that you've made, use the bar on Home.";

export const INVESTMENT_ADVICE_REFUSAL =
    "I don't give investment advice, and I cannot move money. A SEBI-registered investment adviser can help you choose. I can explain terms such as SIP or FD, or show where your money goes.";

export const HELP_TEXT = [
    "I can answer questions about your own money, such as:",
    "• How much did I spend on food last month?",
    "• Where does my money go?",
    "• Compare this week with last week",
    "• What bills are coming up?",
    "• What's in my brief?",
    "I can also remember a goal that you tell me, and explain terms such as EMI or UPI.",
].join("\n");

export const UNSUPPORTED_TEXTS: Readonly<Record<NonNullable<Question["unsupportedReason"]>, string>> = {
    period: "I'm not sure which dates you mean, so I won't guess. Name a period that has begun, such as “yesterday”, “last week” or “in December”.",
    forecast: "I only add up what has already happened. For what's ahead, ask “What bills are coming up?”",
    exclusion:
        "I can't leave things out of a total. Ask “Where does my money go?” to see each category on its own.",
    calculation:
        "I can't work that out, so I won't guess. I can total or average a period, category or merchant, show your top spending, and compare two periods.",
    paymentMethod:
        "Dinkhata doesn't record how you paid, so I can't split cash, card and UPI. I can total a period, category or merchant.",
    length: "That's more than I can follow at once. Try a short question, such as “How much did I spend on food last month?”",
};

/** Cuts `text` to MAX_CHAT_MESSAGE_LENGTH between words, so that no figure is shortened. */
export function truncateReply(text: string): string {
    const storableText = text
        .split("\n")
        .map((line) => toStorableLine(line, line.length))
        .join("\n")
        .trim();
    if (storableText.length <= MAX_CHAT_MESSAGE_LENGTH) return storableText;
    return `${storableText.slice(0, storableText.lastIndexOf(" ", MAX_CHAT_MESSAGE_LENGTH - 2) + 1)}…`;
}

export function capitalizeText(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}
