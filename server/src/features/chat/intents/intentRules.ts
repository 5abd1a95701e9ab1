import type { IntentRule } from "./intent";
import {
    ADVICE_REQUEST,
    ALLOCATION_QUESTION,
    ASSET_MENTION,
    ASSET_QUESTION,
    INVESTMENT_DECISION,
    INVESTMENT_INTENTION,
} from "./investmentRules";
import { GOAL_QUESTION, RECALL_REQUEST, SAVE_REQUEST, STATED_FACT } from "./memoryRules";
import {
    INDIRECT_PAYMENT_COMMAND,
    MONEY_STATEMENT,
    PAYMENT_COMMAND,
    PAYMENT_INTENTION,
    PAYMENT_VERB,
    IMPLIED_PAYMENT_REQUEST,
} from "./moneyMovementRules";
import { GENERAL_QUESTION, LEDGER_QUESTIONS } from "./questionRules";

/** The first rule that applies wins: requests, then statements, then questions. */
export const INTENT_RULES: readonly IntentRule[] = [
    INVESTMENT_DECISION,
    PAYMENT_COMMAND,
    ADVICE_REQUEST,
    RECALL_REQUEST,
    SAVE_REQUEST,
    INDIRECT_PAYMENT_COMMAND,

    PAYMENT_INTENTION,
    INVESTMENT_INTENTION,
    STATED_FACT,

    ALLOCATION_QUESTION,
    GENERAL_QUESTION,
    GOAL_QUESTION,
    ASSET_QUESTION,
    IMPLIED_PAYMENT_REQUEST,
    ...LEDGER_QUESTIONS,
    PAYMENT_VERB,
];

/** For a message that matches none of INTENT_RULES and is not a fragment such as "rent last month". */
export const DEFAULT_RULES: readonly IntentRule[] = [ASSET_MENTION, MONEY_STATEMENT];
