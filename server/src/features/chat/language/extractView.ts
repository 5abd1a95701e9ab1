import { createMatcher, createRemover } from "./wordPattern";
import { ASKS_WHICH_PAYMENTS } from "../intents/sentenceForms";

/** How a reply presents the selected transactions. */
export type FigureView =
    | "total"
    | "ranking"
    | "largest"
    | "comparison"
    | "payments"
    | "latestPayments"
    | "dailyAverage"
    | "weeklyAverage"
    | "monthlyAverage";

/** The words that ask for a view. The first row that matches wins. */
const VIEW_PHRASES: readonly (readonly [FigureView, ...string[]])[] = [
    ["dailyAverage", "daily|roz|rozana", "per|a|each|every|har day|din"],
    ["weeklyAverage", "weekly", "per|a|each|every|har week|hafte"],
    [
        "monthlyAverage",
        "monthly|average|avg|usual|usually|normally|typical|typically",
        "per|a|each|every|har month|mahine",
    ],
    ["latestPayments", "last|latest|recent|recently|lately NUMBER|few|time?", "^ when|kab", "kab HISTORY"],
    ["payments", "twice|duplicate"],
];

const VIEW_RULES = VIEW_PHRASES.map(([view, ...phrases]) => ({ view, isMatch: createMatcher(...phrases) }));
const removeViewPhrases = createRemover(...VIEW_PHRASES.flatMap(([, ...phrases]) => phrases));

/** These hold only filler words, so there is nothing to remove. */
const asksForPayments = createMatcher(
    ...ASKS_WHICH_PAYMENTS,
    "list|who",
    "SHOW|what|which ... transactions|payments|purchases|orders",
    "what did i buy|order",
    "^ did|have i already? pay|paid",
);

const asksForLargest = createMatcher(
    "biggest|largest|highest|costliest|most_expensive single? expense|spend|payment|purchase|transaction",
);

/** Refines the view that the intent implies. `text` is the `remainder` of `extractPeriods`. */
export function extractView(text: string, intentView: FigureView): { view: FigureView; remainder: string } {
    if (intentView === "ranking" && asksForLargest(text)) return { view: "largest", remainder: text };
    if (intentView !== "total") return { view: intentView, remainder: text };
    const view = VIEW_RULES.find(({ isMatch }) => isMatch(text))?.view;
    return {
        view: view ?? (asksForPayments(text) ? "payments" : "total"),
        remainder: removeViewPhrases(text),
    };
}
