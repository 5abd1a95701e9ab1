import { Mutex } from "async-mutex";

import { compareAmounts, sumAmounts, ZERO_AMOUNT } from "@dinkhata/domain/money/amount";
import type { Memory } from "@dinkhata/domain/schemas/memory";
import type { Transaction } from "@dinkhata/domain/schemas/transaction";
import { isInRange } from "@dinkhata/domain/time/localDay";
import type { ChatQuota } from "@dinkhata/server/features/chat/chatQuota";
import {
    assertMemoriesStored,
    type ChatRepository,
    type ChatTurn,
    type MerchantTotal,
    type TurnState,
} from "@dinkhata/server/features/chat/chatRepository";

import { type AccountDataById, createAccountTable } from "./accountData";
import type { InMemoryRecordRepository } from "./recordRepository";

function sumByMerchant(rows: readonly Transaction[]): MerchantTotal[] {
    const totalsByKey = new Map<string, MerchantTotal>();
    for (const { currency, direction, category, merchant, amount } of rows) {
        const group = { currency, direction, category, merchant };
        const key = JSON.stringify(group);
        const {
            total = ZERO_AMOUNT,
            transactionCount = 0,
            largestAmount = amount,
        } = totalsByKey.get(key) ?? {};
        totalsByKey.set(key, {
            ...group,
            total: sumAmounts([total, amount]),
            transactionCount: transactionCount + 1,
            largestAmount: compareAmounts(amount, largestAmount) > 0 ? amount : largestAmount,
        });
    }
    return [...totalsByKey.values()];
}

export function createInMemoryChatRepository(
    accounts: AccountDataById,
    transactions: InMemoryRecordRepository<Transaction>,
    memories: InMemoryRecordRepository<Memory>,
): ChatRepository {
    const getTable = createAccountTable(accounts, (): { turns: ChatTurn[]; quota?: ChatQuota } => ({
        turns: [],
    }));
    const commitMutex = new Mutex();

    async function readTurnState(accountId: string, turnId: string): Promise<TurnState> {
        const changes = await memories.listChanges(accountId, 0, Infinity);
        const { turns, quota } = getTable(accountId);
        return {
            turn: turns.find(({ id }) => id === turnId),
            quota,
            memories: changes.flatMap(({ record }) => (record.deletedAt === null ? [record] : [])).reverse(),
        };
    }

    return {
        readTurnState,
        findQuota: async (accountId) => getTable(accountId).quota,
        listTurns: async (accountId, limit) => getTable(accountId).turns.slice(-limit),
        commitTurn: (accountId, turnId, planCommit) =>
            commitMutex.runExclusive(async () => {
                const commit = planCommit(await readTurnState(accountId, turnId));
                if (!commit) return;
                assertMemoriesStored(await memories.putRecords(accountId, commit.memoryWrites));
                const table = getTable(accountId);
                table.turns.push(commit.turn);
                table.quota = commit.quota;
            }),
        async listMerchantTotals(accountId, range) {
            const rows = transactions.listLiveRecords(accountId);
            return sumByMerchant(rows.filter((row) => !row.hidden && isInRange(row.occurredAt, range)));
        },
    };
}
