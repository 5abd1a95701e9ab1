import {
    AccountNotFoundError,
    type AccountSnapshot,
} from "@dinkhata/server/features/accounts/accountRepository";

/** The counterpart of a row of the `accounts` table. */
interface AccountData extends AccountSnapshot {
    tokenHash: string;
    recordCount: number;
}

export type AccountDataById = Map<string, AccountData>;

export function getAccountData(accounts: AccountDataById, accountId: string): AccountData {
    const data = accounts.get(accountId);
    if (!data) throw new AccountNotFoundError();
    return data;
}

/** Returns an accessor for a per-account table. It is keyed weakly, so deleting the account cascades. */
export function createAccountTable<Table>(
    accounts: AccountDataById,
    createTable: () => Table,
): (accountId: string) => Table {
    const tables = new WeakMap<AccountData, Table>();
    return (accountId) => {
        const data = getAccountData(accounts, accountId);
        const table = tables.get(data) ?? createTable();
        tables.set(data, table);
        return table;
    };
}
