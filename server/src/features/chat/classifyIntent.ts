import type { Intent, IntentRule } from "./intents/intent";
import { DEFAULT_RULES, INTENT_RULES } from "./intents/intentRules";
import { extractPeriods, PERIOD_MARKER } from "./language/extractPeriods";
import { countContentWords, extractSubjects, type Subject } from "./language/extractSubjects";
import { createMatcher, normalizeMessage } from "./language/wordPattern";

/** As in "big basket" and "Ramesh Kumar". */
const MAX_NAME_WORD_COUNT = 2;

function createClassifier(rules: readonly IntentRule[]): (message: string) => Intent | undefined {
    const compiledRules = rules.map(({ intent, when, unless = [] }) => ({
        intent,
        isMatch: createMatcher(...when),
        isExcluded: createMatcher(...unless),
    }));
    return (message) =>
        compiledRules.find((rule) => rule.isMatch(message) && !rule.isExcluded(message))?.intent;
}

const findRuleIntent = createClassifier(INTENT_RULES);
const findDefaultIntent = createClassifier(DEFAULT_RULES);
const hasComparison = createMatcher("COMPARISON");
const refersToOwnData = createMatcher("my|mera|am_i|budget|HOW_MUCH", "^ and|aur|what_about|how_about");

function classifyTotal(subjects: readonly Subject[]): Intent {
    if (subjects.length === 0) return "spend_total";
    const isMerchantTotal =
        subjects.some(({ kind }) => kind === "merchant") || subjects.every(({ kind }) => kind === "unknown");
    return isMerchantTotal ? "merchant_total" : "category_total";
}

export function classifyIntent(text: string): Intent {
    const message = normalizeMessage(text);
    const ruleIntent = findRuleIntent(message);
    if (ruleIntent && ruleIntent !== "spend_total") return ruleIntent;

    const { remainder } = extractPeriods(message);
    const { subjects } = extractSubjects(remainder);
    if (ruleIntent) return classifyTotal(subjects);

    // A fragment without a verb, such as "Swiggy last week?", asks for a total.
    const hasPeriod = remainder.includes(PERIOD_MARKER);
    const isOnlyName = countContentWords(remainder) <= MAX_NAME_WORD_COUNT && !/\d/.test(remainder);
    const isFragment = hasPeriod || (subjects.length > 0 && (isOnlyName || refersToOwnData(message)));
    if (isFragment && subjects.every(({ kind }) => kind !== "unknown"))
        return hasComparison(message) ? "compare_periods" : classifyTotal(subjects);
    return findDefaultIntent(message) ?? (hasPeriod && isOnlyName ? "merchant_total" : "general_information");
}
