import type { Account } from "@dinkhata/domain/schemas/account";
import { addDays, getDateRange, toLocalDate } from "@dinkhata/domain/time/localDay";

import type { BriefRepository } from "../briefs/briefRepository";

const HISTORY_DAY_COUNT = 62;
const MAX_MERCHANT_COUNT = 30;
/** A misheard name that was saved once must not reinforce itself. */
const MIN_TRANSACTION_COUNT = 2;

/** Returns the account's recent merchants in lower case, most frequent first. */
export async function listFrequentMerchants(
    repository: Pick<BriefRepository, "listCountedTransactions">,
    { id, currency, timezone }: Account,
    now: Date,
): Promise<string[]> {
    const today = toLocalDate(now, timezone);
    const range = getDateRange(addDays(today, -HISTORY_DAY_COUNT), today, timezone);
    const countByMerchant = new Map<string, number>();
    for (const transaction of await repository.listCountedTransactions(id, currency, range)) {
        const merchant = transaction.merchant.toLowerCase();
        countByMerchant.set(merchant, (countByMerchant.get(merchant) ?? 0) + 1);
    }
    return [...countByMerchant]
        .filter(([merchant, count]) => merchant && count >= MIN_TRANSACTION_COUNT)
        .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
        .slice(0, MAX_MERCHANT_COUNT)
        .map(([merchant]) => merchant);
}
