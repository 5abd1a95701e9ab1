import { getTransactionTitle } from "@dinkhata/domain/categories/category";
import { compareAmounts } from "@dinkhata/domain/money/amount";
import { formatMoney } from "@dinkhata/domain/money/formatMoney";

import { describeTotal } from "./describeTotal";
import type { Selection } from "./figureWriter";
import type { ReplyContext } from "../../assistant";
import {
    type PeriodTotals,
    rankCategories,
    type RankedTotal,
    rankMerchants,
    selectRows,
} from "../merchantTotals";

const TOP_MERCHANT_COUNT = 5;

function formatList(title: string, entries: readonly RankedTotal[], currency: string): string[] {
    const lines = entries.map(({ label, total }) => `• ${label}: ${formatMoney(total, currency)}`);
    return lines.length === 0 ? [] : ["", title, ...lines];
}

export function describeLargest(selection: Selection, totals: PeriodTotals, context: ReplyContext): string[] {
    const rows = selectRows(totals.rows, selection.direction, selection.subject);
    const totalLine = describeTotal(selection, totals, context);
    if (rows.length === 0) return [totalLine];
    const largest = rows.reduce((best, row) =>
        compareAmounts(row.largestAmount, best.largestAmount) > 0 ? row : best,
    );
    return [
        totalLine,
        `The largest was ${formatMoney(largest.largestAmount, context.account.currency)} (${getTransactionTitle(largest)}).`,
    ];
}

export function describeRanking(selection: Selection, totals: PeriodTotals, context: ReplyContext): string[] {
    const { currency } = context.account;
    const rows = selectRows(totals.rows, selection.direction, selection.subject);
    const isSpending = selection.direction === "out";
    return [
        ...describeLargest(selection, totals, context),
        ...formatList("By category:", isSpending && !selection.subject ? rankCategories(rows) : [], currency),
        ...formatList(
            isSpending ? "Top merchants:" : "Top sources:",
            rankMerchants(rows).slice(0, TOP_MERCHANT_COUNT),
            currency,
        ),
    ];
}
