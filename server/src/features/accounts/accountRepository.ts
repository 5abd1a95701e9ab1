import type { Pool, PoolClient } from "pg";

import type { Account, AccountSettings } from "@dinkhata/domain/schemas/account";
import type { CollectionName } from "@dinkhata/domain/schemas/sync";

import { runInTransaction } from "../../database/pool";

/** Also thrown by a write whose account was deleted after the request was authenticated. */
export class AccountNotFoundError extends Error {
    override name = "AccountNotFoundError";
}

/** The sequence of each collection's latest write. A collection without writes has no entry. */
export type LastSequences = Partial<Record<CollectionName, number>>;

export interface AccountSnapshot {
    account: Account;
    lastSequences: LastSequences;
}

export interface AccountRepository {
    insertAccount(account: Account, tokenHash: string): Promise<void>;
    findByTokenHash(tokenHash: string): Promise<AccountSnapshot | undefined>;
    updateSettings(accountId: string, changes: Partial<AccountSettings>): Promise<Account>;
    /** Deletes the account's rows in every table. */
    deleteAccount(accountId: string): Promise<void>;
}

const ACCOUNT_COLUMNS = `id, currency, brief_time AS "briefTime", timezone,
    tracking_enabled AS "trackingEnabled", created_at AS "createdAt"`;

/** Runs `operation` in a transaction that excludes the account's other writers and its deletion. */
export function runWithAccountLock<Result>(
    pool: Pool,
    accountId: string,
    operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
    return runInTransaction(pool, async (client) => {
        const { rowCount } = await client.query("SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE", [
            accountId,
        ]);
        if (rowCount === 0) throw new AccountNotFoundError();
        return operation(client);
    });
}

export function createAccountRepository(pool: Pool): AccountRepository {
    return {
        async insertAccount({ id, currency, briefTime, timezone, trackingEnabled, createdAt }, tokenHash) {
            await pool.query(
                `INSERT INTO accounts (id, token_hash, currency, brief_time, timezone, tracking_enabled, created_at)
                 VALUES ($1, $2, $3, $4, $5, $6, $7)`,
                [id, tokenHash, currency, briefTime, timezone, trackingEnabled, createdAt],
            );
        },

        async findByTokenHash(tokenHash) {
            const { rows } = await pool.query<Account & { lastSequences: LastSequences }>(
                `SELECT ${ACCOUNT_COLUMNS}, last_sequences AS "lastSequences" FROM accounts WHERE token_hash = $1`,
                [tokenHash],
            );
            if (!rows[0]) return undefined;
            const { lastSequences, ...account } = rows[0];
            return { account, lastSequences };
        },

        async updateSettings(accountId, { currency, briefTime, timezone, trackingEnabled }) {
            const { rows } = await pool.query<Account>(
                `UPDATE accounts
                 SET currency = COALESCE($2, currency),
                     brief_time = COALESCE($3, brief_time),
                     timezone = COALESCE($4, timezone),
                     tracking_enabled = COALESCE($5, tracking_enabled)
                 WHERE id = $1
                 RETURNING ${ACCOUNT_COLUMNS}`,
                [accountId, currency, briefTime, timezone, trackingEnabled],
            );
            if (!rows[0]) throw new AccountNotFoundError();
            return rows[0];
        },

        async deleteAccount(accountId) {
            await pool.query("DELETE FROM accounts WHERE id = $1", [accountId]);
        },
    };
}
