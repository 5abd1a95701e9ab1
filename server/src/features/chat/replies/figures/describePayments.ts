import { getTransactionTitle } from "@dinkhata/domain/categories/category";
import { formatMoney } from "@dinkhata/domain/money/formatMoney";
import { formatRelativeDate } from "@dinkhata/domain/time/formatTime";
import { getDateRange, toLocalDate } from "@dinkhata/domain/time/localDay";

import { describeTotal } from "./describeTotal";
import type { FigureWriter, Selection } from "./figureWriter";
import type { ReplyContext } from "../../assistant";
import { countTransactions, type PeriodTotals, selectRows } from "../merchantTotals";

const MAX_LISTED_PAYMENT_COUNT = 5;

/** Lists payments in every currency, each with its own symbol. */
async function listPaymentLines(
    { direction, subject }: Selection,
    { period, rows, otherCurrencyRows }: PeriodTotals,
    { repositories, account, today }: ReplyContext,
): Promise<string[]> {
    // A salary or a refund has the payer's name, so the list has all money in.
    const listedSubject = subject?.category === "income" ? undefined : subject;
    const groups = selectRows([...rows, ...otherCurrencyRows], direction, listedSubject);
    if (groups.length === 0) return [];
    const range = getDateRange(period.firstDate, period.lastDate, account.timezone);
    const payments = await repositories.ledger.listLatestTransactions(
        account.id,
        range,
        groups,
        MAX_LISTED_PAYMENT_COUNT,
    );
    const lines = payments.map((payment) => {
        const dateText = formatRelativeDate(toLocalDate(payment.occurredAt, account.timezone), today);
        return `• ${dateText}: ${getTransactionTitle(payment)}, ${formatMoney(payment.amount, payment.currency)}`;
    });
    return countTransactions(groups) > lines.length ? [`The latest ${lines.length}:`, ...lines] : lines;
}

export const describePayments: FigureWriter = async (selection, totals, context) => [
    describeTotal(selection, totals, context),
    ...(await listPaymentLines(selection, totals, context)),
];

/** The list comes first, so that the total is not read as the amount of the last payment. */
export const describeLatestPayments: FigureWriter = async (selection, totals, context) => [
    ...(await listPaymentLines(selection, totals, context)),
    describeTotal(selection, totals, context),
];
