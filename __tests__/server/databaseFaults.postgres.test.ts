import { startDatabaseProxy } from "./databaseProxy";
import { addTransaction } from "../../src/state/transactionActions";
import { buildTransaction } from "../support/records";
import { buildNewTransaction, createTestDevice, startTestRuntime } from "../support/testDevice";
import { startTestServer } from "../support/testServer";

let proxy;
let server;
beforeEach(async () => {
    proxy = await startDatabaseProxy();
    // With one connection, a client that is not returned to the pool blocks the next request.
    server = await startTestServer({
        backend: "postgres",
        environment: { DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: "1" },
    });
});
afterEach(async () => {
    await server.close();
    await proxy.close();
});

it("answers 5xx, never 401, during an outage and recovers without a restart", async () => {
    const { client } = await server.createAccount();
    proxy.setAvailable(false);
    await server.anonymousClient.get("/health").expect(503);
    expect((await client.get("/accounts/me")).serverError).toBe(true);

    proxy.setAvailable(true);
    await server.anonymousClient.get("/health").expect(200);
    await client.get("/accounts/me").expect(200);
});

it.each([
    ["request", 0],
    ["response", 2],
])(
    "stores a retried batch once when the %s of its COMMIT is lost",
    async (lostMessage, expectedCountBeforeRetry) => {
        const { client, accountId } = await server.createAccount();
        const items = [buildTransaction(), buildTransaction()];
        proxy.dropNextCommit(lostMessage);
        expect((await client.put("/transactions").send({ items })).serverError).toBe(true);
        expect((await client.get("/transactions")).body.items).toHaveLength(expectedCountBeforeRetry);

        await client.put("/transactions").send({ items }).expect(200);
        expect((await client.get("/transactions")).body.items).toEqual(items);
        const { rows } = await server.pool.query("SELECT record_count FROM accounts WHERE id = $1", [
            accountId,
        ]);
        expect(rows).toEqual([{ record_count: items.length }]);
    },
);

it("keeps a device's write pending during an outage and syncs it to the same account afterwards", async () => {
    const runtime = await startTestRuntime(createTestDevice(server.url));
    const getSyncState = () => runtime.stores.transactions.getState().listNewest(1)[0].syncState;
    await runtime.syncEngine.syncNow();
    const { accountId } = runtime.stores.account.getState();

    proxy.setAvailable(false);
    await addTransaction(runtime, buildNewTransaction());
    expect([await runtime.syncEngine.syncNow(), getSyncState()]).toEqual([false, "pending"]);

    proxy.setAvailable(true);
    expect([await runtime.syncEngine.syncNow(), getSyncState()]).toEqual([true, "synced"]);
    expect(await server.repositories.transactions.listChanges(accountId, 0, 10)).toHaveLength(1);
});
