import type { Direction } from "@dinkhata/domain/schemas/transaction";
import type { LocalDate } from "@dinkhata/domain/time/localDay";

import { classifyIntent } from "./classifyIntent";
import { extractPeriods } from "./language/extractPeriods";
import { extractSubjects, type Subject } from "./language/extractSubjects";
import type { Intent } from "./language/intentRules";
import type { Period } from "./language/period";
import type { UnsupportedReason } from "./language/subjectWords";
import { createMatcher, normalizeMessage } from "./language/wordPattern";

/** Bounds the length of one reply. */
const MAX_SUBJECT_COUNT = 3;

const FIGURE_INTENTS: ReadonlySet<Intent> = new Set([
    "spend_total",
    "income_total",
    "category_total",
    "merchant_total",
    "top_spending",
    "compare_periods",
]);

export interface Question {
    text: string;
    /** The output of `normalizeMessage`. */
    message: string;
    intent: Intent;
    directions: readonly Direction[];
    /** Empty when the message names none. */
    periods: readonly Period[];
    subjects: readonly Subject[];
    /** Set when a figure for `periods` and `subjects` would answer a different question. */
    unsupportedReason?: UnsupportedReason | "length";
}

const mentionsIncome = createMatcher("INCOME");
const mentionsBothDirections = createMatcher("INCOME & SPEND", "SAVE");
const startsAsFollowUp = createMatcher("^ and|aur|what_about|how_about");
const isSelfContained = createMatcher("SPEND|INCOME|HISTORY|SUPERLATIVE|COMPARISON|SAVE|total|overall");
const asksHowMuch = createMatcher("HOW_MUCH");

function getDirections(message: string, intent: Intent): readonly Direction[] {
    if (mentionsBothDirections(message)) return ["out", "in"];
    const isRanking = intent === "top_spending" || intent === "compare_periods";
    return intent === "income_total" || (isRanking && mentionsIncome(message)) ? ["in"] : ["out"];
}

function parseStandaloneQuestion(text: string, today: LocalDate): Question {
    const message = normalizeMessage(text);
    const intent = classifyIntent(text);
    const { remainder, resolvePeriods } = extractPeriods(message, intent === "compare_periods");
    const periods = resolvePeriods(today);
    const { subjects, unsupportedReason = periods ? undefined : "period" } = extractSubjects(remainder);

    return {
        text,
        message,
        intent,
        directions: getDirections(message, intent),
        periods: periods ?? [],
        subjects,
        unsupportedReason: subjects.length > MAX_SUBJECT_COUNT ? "length" : unsupportedReason,
    };
}

/** A fragment such as "and last month?" takes what it omits from `previous`. */
export function parseQuestion(text: string, today: LocalDate, previous?: Question): Question {
    const question = parseStandaloneQuestion(text, today);
    const { message, periods, subjects } = question;
    if (!previous || !FIGURE_INTENTS.has(previous.intent) || !FIGURE_INTENTS.has(question.intent))
        return question;
    const isBarePeriod = subjects.length === 0 && !asksHowMuch(message);
    if (isSelfContained(message) || !(startsAsFollowUp(message) || isBarePeriod)) return question;

    const isClarified = previous.unsupportedReason === "period" && periods.length > 0;
    return {
        ...question,
        intent: previous.intent,
        directions: previous.directions,
        periods: periods.length > 0 ? periods : previous.periods,
        subjects: subjects.length > 0 ? subjects : previous.subjects,
        unsupportedReason:
            question.unsupportedReason ?? (isClarified ? undefined : previous.unsupportedReason),
    };
}
