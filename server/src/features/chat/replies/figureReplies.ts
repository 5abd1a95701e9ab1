import { Decimal } from "decimal.js";

import { CATEGORY_LABELS, getTransactionTitle } from "@dinkhata/domain/categories/category";
import { type Amount, compareAmounts } from "@dinkhata/domain/money/amount";
import { formatMoney } from "@dinkhata/domain/money/formatMoney";
import type { Direction } from "@dinkhata/domain/schemas/transaction";
import { formatCount } from "@dinkhata/domain/text/formatCount";
import { addDays, type LocalDate } from "@dinkhata/domain/time/localDay";

import { appendMemories, findRelatedMemories } from "./memoryReplies";
import {
    countTransactions,
    isCategorySubject,
    loadTotals,
    type PeriodTotals,
    rankCategories,
    type RankedTotal,
    rankMerchants,
    selectRows,
    sumRows,
} from "./merchantTotals";
import { capitalizeText, UNSUPPORTED_TEXTS } from "./replyText";
import type { Reply, ReplyContext } from "../assistant";
import type { MerchantTotal } from "../chatRepository";
import type { Subject } from "../language/extractSubjects";
import {
    countDays,
    describePeriod,
    getCalendarPeriod,
    getCurrentPeriod,
    getPrecedingPeriod,
    type Period,
} from "../language/period";
import type { Question } from "../parseQuestion";

const LISTED_MERCHANT_COUNT = 3;
const TOP_MERCHANT_COUNT = 5;

const DIRECTION_WORDS = {
    out: { verb: "spent", noun: "spending", preposition: "on" },
    in: { verb: "received", noun: "money in", preposition: "from" },
} as const;

/** The transactions that one figure covers. */
interface Selection {
    direction: Direction;
    subject?: Subject;
}

type FigureWriter = (
    selections: readonly Selection[],
    totalsList: readonly PeriodTotals[],
    context: ReplyContext,
) => string[] | Promise<string[]>;

function listSelections({ directions, subjects }: Question): Selection[] {
    if (subjects.length === 0) return directions.map((direction) => ({ direction }));
    return subjects.flatMap((subject): Selection[] => {
        if (subject.category === "income") return [{ direction: "in", subject }];
        return (subject.category ? directions.slice(0, 1) : directions).map((direction) => ({
            direction,
            subject,
        }));
    });
}

/** Names the merchants that matched, so that the user sees what the figure covers. */
function describeSubject({ direction, subject }: Selection, rows: readonly MerchantTotal[]): string {
    if (!subject) return "";
    const { preposition } = DIRECTION_WORDS[direction];
    if (subject.category && isCategorySubject(subject, direction))
        return ` ${preposition} ${CATEGORY_LABELS[subject.category]}`;
    const labels = rankMerchants(rows).map(({ label }) => label);
    const isListable = !subject.category && labels.length > 0 && labels.length <= LISTED_MERCHANT_COUNT;
    return isListable ? ` ${preposition} ${labels.join(" and ")}` : ` with “${subject.name}” in the name`;
}

function describeTotal(selection: Selection, totals: PeriodTotals, { account, today }: ReplyContext): string {
    const { direction, subject } = selection;
    const { verb, noun } = DIRECTION_WORDS[direction];
    const rows = selectRows(totals.rows, direction, subject);
    const scope = `${describeSubject(selection, rows)} ${describePeriod(totals.period, today)}`;
    const amountText = formatMoney(sumRows(rows), account.currency);
    const sentences = [
        rows.length === 0
            ? `I found no ${noun}${scope}.`
            : `You ${verb} ${amountText}${scope}, in ${formatCount(countTransactions(rows), "payment")}.`,
    ];
    if (subject?.kind === "product") {
        const categoryRows = selectRows(totals.rows, direction, { ...subject, kind: "category" });
        if (countTransactions(categoryRows) > countTransactions(rows)) {
            const categoryText = formatMoney(sumRows(categoryRows), account.currency);
            sentences.push(
                `Some may be under other names: all of ${CATEGORY_LABELS[subject.category]} came to ${categoryText}.`,
            );
        }
    }
    const omittedCount = countTransactions(selectRows(totals.otherCurrencyRows, direction, subject));
    if (omittedCount > 0)
        sentences.push(`That leaves out ${formatCount(omittedCount, "payment")} in another currency.`);
    return sentences.join(" ");
}

function describeTotals(
    selections: readonly Selection[],
    totalsList: readonly PeriodTotals[],
    context: ReplyContext,
): string[] {
    return selections.flatMap((selection) =>
        totalsList.map((totals) => describeTotal(selection, totals, context)),
    );
}

function describeRanking(selection: Selection, totals: PeriodTotals, context: ReplyContext): string[] {
    const { currency } = context.account;
    const rows = selectRows(totals.rows, selection.direction, selection.subject);
    const totalLine = describeTotal(selection, totals, context);
    if (rows.length === 0) return [totalLine];

    const formatList = (title: string, entries: readonly RankedTotal[]): string[] =>
        entries.length === 0
            ? []
            : [
                  "",
                  title,
                  ...entries.map(({ label, total }) => `• ${label}: ${formatMoney(total, currency)}`),
              ];
    const largest = rows.reduce((best, row) =>
        compareAmounts(row.largestAmount, best.largestAmount) > 0 ? row : best,
    );
    const isSpending = selection.direction === "out";
    return [
        totalLine,
        `The largest was ${formatMoney(largest.largestAmount, currency)} (${getTransactionTitle(largest)}).`,
        ...formatList("By category:", isSpending && !selection.subject ? rankCategories(rows) : []),
        ...formatList(
            isSpending ? "Top merchants:" : "Top sources:",
            rankMerchants(rows).slice(0, TOP_MERCHANT_COUNT),
        ),
    ];
}

function describeDifference(amount: Amount, baseline: Amount, currency: string): string {
    const difference = new Decimal(amount).minus(baseline);
    if (difference.isZero()) return "the same";
    return `${formatMoney(difference.abs().toFixed(2), currency)} ${difference.isPositive() ? "more" : "less"}`;
}

function sumSelection({ rows }: PeriodTotals, { direction, subject }: Selection): Amount {
    return sumRows(selectRows(rows, direction, subject));
}

/** An unfinished week, month or year is compared with the same number of days of the earlier one. */
function getComparableSpan(later: Period, earlier: Period): Period | undefined {
    if (!later.unit || later.unit !== earlier.unit) return undefined;
    const isUnfinished = later.lastDate < getCalendarPeriod(later.unit, later.firstDate).lastDate;
    const lastDate = addDays(earlier.firstDate, countDays(later) - 1);
    return isUnfinished && lastDate < earlier.lastDate
        ? { firstDate: earlier.firstDate, lastDate }
        : undefined;
}

const describeComparison: FigureWriter = async (selections, totalsList, context) => {
    const [later, earlier] = totalsList;
    if (!later || !earlier) return describeTotals(selections, totalsList, context);
    const { account, today } = context;
    const span = getComparableSpan(later.period, earlier.period);
    const baseline = span ? await loadTotals(context, span) : earlier;
    return selections.flatMap((selection) => {
        const baselineTotal = sumSelection(baseline, selection);
        const difference = describeDifference(
            sumSelection(later, selection),
            baselineTotal,
            account.currency,
        );
        const baselineText = `${describePeriod(baseline.period, today)} it was ${formatMoney(baselineTotal, account.currency)}`;
        return [
            ...describeTotals([selection], totalsList, context),
            span
                ? `${capitalizeText(baselineText)}, so over the same days it's ${difference} now.`
                : `That's ${difference} ${describePeriod(later.period, today)}.`,
        ];
    });
};

/** Newest first. A missing period is the current one, or the one before it if the current one was named. */
function listComparedPeriods(question: Question, today: LocalDate): Period[] {
    const [period = getCurrentPeriod("month", today), ...otherPeriods] = question.periods;
    if (otherPeriods.length > 0 || listSelections(question).length > 1)
        return [period, ...otherPeriods].sort((left, right) => right.firstDate.localeCompare(left.firstDate));
    return period.unit && period.lastDate < today
        ? [getCurrentPeriod(period.unit, today), period]
        : [period, getPrecedingPeriod(period)];
}

async function answerWithFigures(
    question: Question,
    context: ReplyContext,
    writeFigures: FigureWriter,
): Promise<Reply> {
    if (question.unsupportedReason) return { text: UNSUPPORTED_TEXTS[question.unsupportedReason] };
    const periods =
        question.periods.length > 0 ? question.periods : [getCurrentPeriod("month", context.today)];
    const totalsList = await Promise.all(periods.map((period) => loadTotals(context, period)));

    // A word that matches no merchant may be a period or a condition, which would make every other figure wrong.
    const allRows = totalsList.flatMap(({ rows, otherCurrencyRows }) => [...rows, ...otherCurrencyRows]);
    const unmatchedSubject = question.subjects.find(
        (subject) =>
            subject.kind === "unknown" &&
            question.directions.every((direction) => selectRows(allRows, direction, subject).length === 0),
    );
    if (unmatchedSubject) {
        const periodText = periods.map((period) => describePeriod(period, context.today)).join(" or ");
        return {
            text: `I found nothing named “${unmatchedSubject.name}” ${periodText}, so I won't guess a figure. Try a name from Activity, a category or another period.`,
        };
    }
    const lines = await writeFigures(listSelections(question), totalsList, context);
    return appendMemories(lines, findRelatedMemories(question, context), context);
}

export function answerTotal(question: Question, context: ReplyContext): Promise<Reply> {
    return answerWithFigures(question, context, describeTotals);
}

export function answerTopSpending(question: Question, context: ReplyContext): Promise<Reply> {
    return answerWithFigures(question, context, (selections, totalsList) =>
        selections.flatMap((selection) =>
            totalsList.flatMap((totals) => describeRanking(selection, totals, context)),
        ),
    );
}

export function answerComparison(question: Question, context: ReplyContext): Promise<Reply> {
    const periods = listComparedPeriods(question, context.today);
    return answerWithFigures({ ...question, periods }, context, describeComparison);
}
