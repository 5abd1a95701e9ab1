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

export interface IntentRule {
    intent: Intent;
    /** Patterns of `createMatcher`. The rule applies if one of `when` matches and none of `unless`. */
    when: readonly string[];
    unless?: readonly string[];
}
