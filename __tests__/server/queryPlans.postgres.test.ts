import { randomUUID } from "node:crypto";

import { Client, type Pool } from "pg";

import { createRecordRepository } from "@dinkhata/server/features/records/recordRepository";
import { TRANSACTION_TABLE } from "@dinkhata/server/features/records/recordTables";

const PAGE_SIZE = 501;

it("reads only one page of an account with 20,000 rows in an unanalysed table", async () => {
    const accountId = randomUUID();
    const client = new Client(process.env.TEST_DATABASE_URL);
    await client.connect();
    try {
        // A temporary table shadows the real one, and autovacuum never analyses it.
        await client.query("CREATE TEMPORARY TABLE transactions (LIKE public.transactions INCLUDING ALL)");
        await client.query(
            `INSERT INTO transactions
             SELECT $1, gen_random_uuid(), sequence, 10, 'out', 'INR', 'Chai', 'food', now(), 'sms',
                 repeat('a', 64), false, NULL, now(), NULL
             FROM generate_series(1, 20000) AS sequence`,
            [accountId],
        );
        const query = jest.fn().mockResolvedValue({ rows: [] });
        const repository = createRecordRepository({ query } as unknown as Pool, TRANSACTION_TABLE);
        await repository.listChanges(accountId, 500, PAGE_SIZE);

        const [statement, parameters] = query.mock.calls[0];
        const { rows } = await client.query(`EXPLAIN (ANALYZE, COSTS OFF) ${statement}`, parameters);
        const rowCounts = JSON.stringify(rows).match(/(?<=rows=)\d+/g) ?? [];
        expect(Math.max(...rowCounts.map(Number))).toBe(PAGE_SIZE);
    } finally {
        await client.end();
    }
});
