import type { Assistant, Reply, ReplyContext } from "./assistant";
import type { Intent } from "./intents/intent";
import { parseQuestion, type Question } from "./parseQuestion";
import { answerBrief } from "./replies/answerBrief";
import { answerUpcomingBills } from "./replies/answerUpcomingBills";
import { answerWithFigures } from "./replies/figures/answerWithFigures";
import { findGeneralAnswer } from "./replies/findGeneralAnswer";
import { recallMemories, saveMemory } from "./replies/memoryReplies";
import {
    HELP_TEXT,
    INVESTMENT_ADVICE_REFUSAL,
    MONEY_MOVEMENT_REFUSAL,
    truncateReply,
} from "./replies/replyText";
import { requestModelReply } from "./replies/requestModelReply";
import type { ServerConfig } from "../../config";

type IntentHandler = (question: Question, context: ReplyContext) => Reply | Promise<Reply>;

/** Rules answer every message that they recognise. The operator's model, if there is one, gets the rest. */
export function createAssistant({
    CHAT_API_URL: url,
    CHAT_API_MODEL: model,
    CHAT_API_KEY: apiKey,
}: ServerConfig): Assistant {
    const answerGeneralQuestion: IntentHandler = ({ text, message }, context) => {
        const answer = findGeneralAnswer(message);
        if (answer === undefined && url) return requestModelReply({ url, model, apiKey }, text, context);
        return { text: answer ?? HELP_TEXT };
    };

    const handlers: Record<Intent, IntentHandler> = {
        refuse_money_movement: () => ({ text: MONEY_MOVEMENT_REFUSAL }),
        refuse_investment_advice: () => ({ text: INVESTMENT_ADVICE_REFUSAL }),
        save_memory: saveMemory,
        recall_memory: recallMemories,
        get_brief: answerBrief,
        upcoming_bills: answerUpcomingBills,
        compare_periods: answerWithFigures,
        top_spending: answerWithFigures,
        income_total: answerWithFigures,
        spend_total: answerWithFigures,
        category_total: answerWithFigures,
        merchant_total: answerWithFigures,
        general_information: answerGeneralQuestion,
    };

    return {
        async composeReply(text, context) {
            const previousQuestion = context.history.reduce<Question | undefined>(
                (previous, turn) => parseQuestion(turn.text, context.today, previous),
                undefined,
            );
            const question = parseQuestion(text, context.today, previousQuestion);
            const reply = await handlers[question.intent](question, context);
            return { ...reply, text: truncateReply(reply.text) };
        },
    };
}
