import { randomUUID } from "node:crypto";

import supertest from "supertest";

import { DAILY_MESSAGE_LIMIT } from "@dinkhata/domain/limits";

import { startProductionServer } from "./productionServer";
import { createTemporaryDatabase, dropTemporaryDatabase } from "../../dev/server/localDatabase";
import { buildTransaction } from "../support/records";
import { TEST_NOW } from "../support/testClock";

const WRITE_COUNT = 60;

let databaseUrl: string;
const servers = [];

// The database is empty, so both processes compete to apply the migrations.
beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase();
    const environment = {
        DATABASE_URL: databaseUrl,
        TRUSTED_PROXIES: "loopback",
        REQUESTS_PER_MINUTE: "1000000",
    };
    const starts = [0, 1].map(async () => servers.push(await startProductionServer(environment)));
    await Promise.allSettled(starts);
    await Promise.all(starts);
});
afterAll(async () => {
    await Promise.all(servers.map((server) => server.stopProcess()));
    await dropTemporaryDatabase(databaseUrl);
});

/** Creates an account on the first instance and returns its client for each instance. */
async function createClients() {
    const clients = servers.map(({ url }) => supertest.agent(url).set("X-Forwarded-Proto", "https"));
    // The processes use the real clock. In this zone, the quota's midnight is at least 6 hours away.
    const timezone = Math.abs(new Date().getUTCHours() - 11.5) < 6 ? "UTC" : "Etc/GMT-12";
    const { body } = await clients[0].post("/accounts").send({ timezone }).expect(201);
    return clients.map((client) => client.auth(body.token, { type: "bearer" }));
}

it("shows a change of settings and a deletion on the other instance at once", async () => {
    const [first, second] = await createClients();
    await second.get("/accounts/me").expect(200);
    await first.patch("/accounts/me").send({ briefTime: "06:30" }).expect(200);
    expect((await second.get("/accounts/me")).body.briefTime).toBe("06:30");
    await first.delete("/accounts/me").expect(204);
    await second.get("/accounts/me").expect(401);
});

it("pulls each record once while both instances write and share the cursor", async () => {
    const clients = await createClients();
    const records = Array.from({ length: WRITE_COUNT }, () => buildTransaction());
    let isWriting = true;
    const pulledIds = [];

    async function pullUntilWritten() {
        let since = "";
        for (let pullCount = 0, isLastPull = false; !isLastPull; pullCount += 1) {
            isLastPull = !isWriting;
            const { body } = await clients[pullCount % 2].get("/transactions").query({ since }).expect(200);
            pulledIds.push(...body.items.map(({ id }) => id));
            since = body.nextCursor;
        }
    }
    const writes = records.map((record, index) =>
        clients[index % 2].put(`/transactions/${record.id}`).send(record).expect(200),
    );
    await Promise.all([pullUntilWritten(), Promise.all(writes).finally(() => (isWriting = false))]);

    expect(pulledIds.sort()).toEqual(records.map(({ id }) => id).sort());
});

it("keeps the latest of concurrent edits that arrive at both instances, newest first", async () => {
    const clients = await createClients();
    const record = buildTransaction();
    const versions = Array.from({ length: WRITE_COUNT }, (_, index) => ({
        ...record,
        merchant: `Version ${index}`,
        updatedAt: new Date(Date.parse(TEST_NOW) - index).toISOString(),
    }));
    await Promise.all(
        versions.map((version, index) =>
            clients[index % 2].put(`/transactions/${record.id}`).send(version).expect(200),
        ),
    );
    for (const client of clients)
        expect((await client.get("/transactions")).body.items).toEqual([versions[0]]);
});

it("grants DAILY_MESSAGE_LIMIT replies in total, not per instance", async () => {
    const clients = await createClients();
    const responses = await Promise.all(
        Array.from({ length: 2 * DAILY_MESSAGE_LIMIT }, (_, index) =>
            clients[index % 2].post("/chat").send({ id: randomUUID(), text: "How much did I spend today?" }),
        ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual(
        [200, 429].flatMap((status) => Array(DAILY_MESSAGE_LIMIT).fill(status)),
    );
});
