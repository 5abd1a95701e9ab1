import { type DaySummary, summarizeDay } from "./summarizeDay";
import { ZERO_AMOUNT } from "../money/amount";
import { formatMoney } from "../money/formatMoney";
import type { Account } from "../schemas/account";
import type { BriefContent } from "../schemas/brief";
import type { Transaction } from "../schemas/transaction";
import {
    addDays,
    getDateRange,
    getDayRange,
    isInRange,
    type LocalDate,
    type TimeRange,
} from "../time/localDay";

/** Covers three monthly cycles of a payment that is due on the brief's date. */
const HISTORY_DAY_COUNT = 100;

/** The range of transactions that `buildBrief` needs for `date`. */
export function getBriefInputRange(date: LocalDate, timezone: string): TimeRange {
    return getDateRange(addDays(date, -HISTORY_DAY_COUNT), date, timezone);
}

function describeYesterday({ spentTotal, receivedTotal }: DaySummary, currency: string): string {
    if (spentTotal === ZERO_AMOUNT && receivedTotal === ZERO_AMOUNT) return "Nothing logged yesterday.";
    return `Yesterday you spent ${formatMoney(spentTotal, currency)} and received ${formatMoney(receivedTotal, currency)}.`;
}

export function buildBrief(
    transactions: readonly Transaction[],
    date: LocalDate,
    { currency, timezone }: Account,
): BriefContent {
    const yesterday = getDayRange(addDays(date, -1), timezone);
    const summary = summarizeDay(
        transactions.filter((row) => isInRange(row.occurredAt, yesterday)),
        currency,
    );
    return { ...summary, date, currency, attentionItems: [], text: describeYesterday(summary, currency) };
}
