import { extractPeriods, PERIOD_MARKER } from "./language/extractPeriods";
import { extractSubjects } from "./language/extractSubjects";
import { type Intent, INTENT_RULES } from "./language/intentRules";
import { createMatcher, normalizeMessage } from "./language/wordPattern";

const COMPILED_RULES = INTENT_RULES.map(({ intent, when, unless = [] }) => ({
    intent,
    isMatch: createMatcher(...when),
    isExcluded: createMatcher(...unless),
}));

const hasComparison = createMatcher("COMPARISON");
const refersToOwnData = createMatcher("my|mera|am_i|budget|HOW_MUCH", "^ and|aur|what_about|how_about");

export function classifyIntent(text: string): Intent {
    const message = normalizeMessage(text);
    const intent = COMPILED_RULES.find((rule) => rule.isMatch(message) && !rule.isExcluded(message))?.intent;
    if (intent && intent !== "spend_total") return intent;

    const { remainder } = extractPeriods(message);
    const { subjects } = extractSubjects(remainder);
    if (!intent) {
        // A fragment without a verb, such as "Swiggy last week?", asks for a total if all its words are known.
        const hasPeriod = remainder.includes(PERIOD_MARKER);
        const isOnlySubject = message.replace(/[.?] /g, "").trim().split(" ").length <= 2;
        const isFragment = hasPeriod || (subjects.length > 0 && (isOnlySubject || refersToOwnData(message)));
        if (!isFragment || subjects.some(({ kind }) => kind === "unknown")) return "general_information";
        if (hasComparison(message)) return "compare_periods";
    }
    if (subjects.length === 0) return "spend_total";
    const isMerchantTotal =
        subjects.some(({ kind }) => kind === "merchant") || subjects.every(({ kind }) => kind === "unknown");
    return isMerchantTotal ? "merchant_total" : "category_total";
}
