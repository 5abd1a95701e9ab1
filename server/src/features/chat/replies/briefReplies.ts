import { getBriefInputRange } from "@dinkhata/domain/brief/buildBrief";
import { findRecurringPayments } from "@dinkhata/domain/brief/findRecurringPayments";
import { formatMoney } from "@dinkhata/domain/money/formatMoney";
import { DIRECTIONS } from "@dinkhata/domain/schemas/transaction";
import { formatDate } from "@dinkhata/domain/time/formatTime";
import { addDays } from "@dinkhata/domain/time/localDay";

import { answerTotal } from "./figureReplies";
import { appendMemories } from "./memoryReplies";
import { loadTotals, selectRows, sumRows } from "./merchantTotals";
import { generateBrief } from "../../briefs/generateBrief";
import type { Reply, ReplyContext } from "../assistant";
import { getCurrentPeriod } from "../language/period";
import { createMatcher, normalizeMessage } from "../language/wordPattern";
import type { Question } from "../parseQuestion";

const MAX_LISTED_BILL_COUNT = 8;

const statesDueDate = createMatcher(
    "DUE",
    "BILL|pay|sip & on|by the? NUMBER|first|last",
    "BILL & tarikh|tareekh",
);

export async function answerBrief(question: Question, context: ReplyContext): Promise<Reply> {
    const { repositories, account, now, today } = context;
    const isAboutOtherDays = question.periods.some(
        ({ firstDate, unit }) => unit !== "day" || firstDate < addDays(today, -1),
    );
    if (isAboutOtherDays || question.subjects.some(({ kind }) => kind !== "unknown"))
        return answerTotal({ ...question, directions: DIRECTIONS }, context);

    const brief = await generateBrief(repositories.briefs, account, now);
    const { rows } = await loadTotals(context, getCurrentPeriod("day", today));
    const todayTotals = DIRECTIONS.map(
        (direction) => `${formatMoney(sumRows(selectRows(rows, direction)), account.currency)} ${direction}`,
    );
    const lines = [
        `Your brief for ${formatDate(brief.date, today)}:`,
        brief.text,
        ...brief.attentionItems.map((item) => `• ${item}`),
        `Today so far: ${todayTotals.join(", ")}.`,
    ];
    return { text: lines.join("\n") };
}

export async function answerUpcomingBills(_question: Question, context: ReplyContext): Promise<Reply> {
    const { repositories, account, today, memories } = context;
    const range = getBriefInputRange(today, account.timezone);
    const transactions = await repositories.briefs.listCountedTransactions(
        account.id,
        account.currency,
        range,
    );
    const payments = findRecurringPayments(transactions, today, account);

    const lines = payments
        .slice(0, MAX_LISTED_BILL_COUNT)
        .map(({ merchant, typicalAmount, nextExpectedDate }) => {
            const dateText = nextExpectedDate === today ? "today" : formatDate(nextExpectedDate, today);
            const status = nextExpectedDate < today ? `was expected ${dateText}` : dateText;
            return `• ${merchant}, about ${formatMoney(typicalAmount, account.currency)}: ${status}`;
        });
    if (payments.length > lines.length) lines.push(`And ${payments.length - lines.length} more after these.`);
    const heading =
        payments.length > 0
            ? "Going by your past payments, I expect these over the next month:"
            : "I don't see any regular payments coming up in the next month. I spot one after you've paid it around the same date two months in a row.";
    const dueMemories = memories.filter(({ fact }) => statesDueDate(normalizeMessage(fact)));
    return appendMemories([heading, ...lines], dueMemories, context);
}
