import { isCountedInTotals } from "@dinkhata/domain/money/totals";
import type { Brief } from "@dinkhata/domain/schemas/brief";
import type { Transaction } from "@dinkhata/domain/schemas/transaction";
import { isInRange } from "@dinkhata/domain/time/localDay";
import type { BriefRepository } from "@dinkhata/server/features/briefs/briefRepository";

import { type AccountDataById, createAccountTable } from "./accountData";
import type { InMemoryRecordRepository } from "./recordRepository";

export function createInMemoryBriefRepository(
    accounts: AccountDataById,
    transactions: InMemoryRecordRepository<Transaction>,
): BriefRepository {
    const getTable = createAccountTable(accounts, (): { brief?: Brief } => ({}));
    return {
        async listCountedTransactions(accountId, currency, range) {
            return transactions
                .listLiveRecords(accountId)
                .filter((row) => isCountedInTotals(row, currency ?? row.currency))
                .filter((row) => isInRange(row.occurredAt, range))
                .sort((left, right) => left.occurredAt.localeCompare(right.occurredAt));
        },
        async saveBrief(accountId, brief) {
            getTable(accountId).brief = brief;
        },
    };
}
