import type { Pool } from "pg";

import type { Brief } from "@dinkhata/domain/schemas/brief";
import type { Transaction } from "@dinkhata/domain/schemas/transaction";
import type { TimeRange } from "@dinkhata/domain/time/localDay";

import { runWithAccountLock } from "../accounts/accountRepository";
import { TRANSACTION_TABLE } from "../records/recordTables";

export interface BriefRepository {
    /** Returns the visible transactions within `range`, oldest first. A null `currency` matches any. */
    listCountedTransactions(
        accountId: string,
        currency: string | null,
        range: TimeRange,
    ): Promise<Transaction[]>;
    /** Replaces the account's stored brief. */
    saveBrief(accountId: string, brief: Brief): Promise<void>;
}

export function createBriefRepository(pool: Pool): BriefRepository {
    return {
        async listCountedTransactions(accountId, currency, { start, end }) {
            const { rows } = await pool.query<Transaction>(
                `SELECT ${TRANSACTION_TABLE.selectList} FROM transactions
                 WHERE account_id = $1 AND deleted_at IS NULL AND NOT hidden
                     AND ($2::text IS NULL OR currency = $2) AND occurred_at >= $3 AND occurred_at < $4
                 ORDER BY occurred_at`,
                [accountId, currency, start, end],
            );
            return rows;
        },

        saveBrief(accountId, brief) {
            return runWithAccountLock(pool, accountId, async (client) => {
                await client.query("DELETE FROM briefs WHERE account_id = $1", [accountId]);
                await client.query(
                    `INSERT INTO briefs (account_id, id, date, currency, spent_total, received_total,
                         top_category, attention_items, text, created_at)
                     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
                    [
                        accountId,
                        brief.id,
                        brief.date,
                        brief.currency,
                        brief.spentTotal,
                        brief.receivedTotal,
                        brief.topCategory,
                        brief.attentionItems,
                        brief.text,
                        brief.createdAt,
                    ],
                );
            });
        },
    };
}
