import { randomUUID } from "node:crypto";

import { escapeIdentifier } from "pg";
import supertest from "supertest";

import * as appModule from "@dinkhata/server/createApp";
import { generateToken, hashToken } from "@dinkhata/server/features/accounts/tokens";

import { buildMeal, buildMemory, buildTransaction } from "../support/records";
import { startTestServer } from "../support/testServer";

const PRIVATE_TEXT = "Zanzibar";
const PRIVATE_AMOUNT = "987.65";
const YESTERDAY = "2027-01-06T08:30:00.000Z";
const LATER = "2027-01-07T09:00:00.000Z";

const OWNER_MESSAGE = { id: randomUUID(), text: `How much did I spend at ${PRIVATE_TEXT}?` };
const OWNER_RECORDS = {
    transactions: buildTransaction({ merchant: PRIVATE_TEXT, amount: PRIVATE_AMOUNT, occurredAt: YESTERDAY }),
    meals: buildMeal({ description: PRIVATE_TEXT, cost: PRIVATE_AMOUNT }),
    memories: buildMemory({ fact: PRIVATE_TEXT }),
};

/** An older write would get the owner's row back, a newer one would replace it, and a tombstone would erase it. */
function buildRecordRequests(name: string, record: object) {
    const { id } = OWNER_RECORDS[name];
    const versions = [
        { updatedAt: YESTERDAY },
        { updatedAt: LATER },
        { updatedAt: LATER, deletedAt: LATER },
    ].map((fields) => ({ ...record, ...fields, id }));
    return {
        [`GET /${name}`]: [{}],
        [`PUT /${name}`]: versions.map((version) => ({ body: { items: [version] } })),
        [`PUT /${name}/:id`]: versions.map((body) => ({ id, body })),
    };
}

const PUBLIC_ROUTES = ["GET /health", "POST /accounts"];
/** Valid requests for each authenticated route. They carry the owner's ids wherever the route takes an id. */
const REQUESTS_BY_ROUTE = {
    "GET /accounts/me": [{}],
    "PATCH /accounts/me": [{ body: { currency: "USD" } }],
    "DELETE /accounts/me": [{}],
    ...buildRecordRequests(
        "transactions",
        buildTransaction({ dedupeKey: OWNER_RECORDS.transactions.dedupeKey, mealId: OWNER_RECORDS.meals.id }),
    ),
    ...buildRecordRequests("meals", buildMeal()),
    ...buildRecordRequests("memories", buildMemory()),
    "POST /briefs": [{}],
    "GET /chat": [{}],
    "POST /chat": [
        "How much did I spend yesterday?",
        "What was my biggest expense?",
        "what do you remember?",
        "Forget everything",
    ].map((text) => ({ body: { id: OWNER_MESSAGE.id, text } })),
    "POST /voice": [{ body: Buffer.from("recording") }],
};

/** Returns the merchants that it was given as its transcript, so that a leak shows in the response. */
const speechRecognizer = {
    transcribeRecording: async ({ merchants }) => [{ text: `${merchants.join(" ")} 80 rupees`, score: 0 }],
};

const createApp = jest.spyOn(appModule, "createApp");
let server;
let owner;

beforeAll(async () => {
    server = await startTestServer({ backend: "postgres", overrides: { speechRecognizer } });
    owner = await server.createAccount();
    for (const [name, record] of Object.entries(OWNER_RECORDS)) {
        await owner.client.put(`/${name}/${record.id}`).send(record).expect(200);
    }
    await owner.client.post("/briefs").expect(200);
    await owner.client.post("/chat").send(OWNER_MESSAGE).expect(200);
});
afterAll(() => server.close());

function listRoutes(router): string[] {
    return router.stack.flatMap(({ route, handle }) => {
        if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
        return handle.stack ? listRoutes(handle) : [];
    });
}

function sendRequest(route: string, { id, body }, token?: string) {
    const [method, path] = route.split(" ");
    const request = supertest(server.url)[method.toLowerCase()](path.replace(":id", id));
    return request.set(token === undefined ? {} : { Authorization: `Bearer ${token}` }).send(body);
}

/** Reads the account's row and its rows in every table that has an account_id column. */
async function readAccountRows(accountId: string) {
    const { rows: tables } = await server.pool.query(
        `SELECT table_name, column_name FROM information_schema.columns
         WHERE table_schema = current_schema()
             AND (column_name = 'account_id' OR (table_name, column_name) = ('accounts', 'id'))`,
    );
    const rowsByTable = {};
    for (const { table_name: table, column_name: column } of tables) {
        const { rows } = await server.pool.query(
            `SELECT stored::text FROM ${escapeIdentifier(table)} AS stored
             WHERE ${escapeIdentifier(column)} = $1 ORDER BY 1`,
            [accountId],
        );
        rowsByTable[table] = rows;
    }
    return rowsByTable;
}

it("lists every route of the Express router in REQUESTS_BY_ROUTE or PUBLIC_ROUTES", () => {
    const [{ value: app }] = createApp.mock.results;
    expect(listRoutes(app.router).sort()).toEqual(
        [...PUBLIC_ROUTES, ...Object.keys(REQUESTS_BY_ROUTE)].sort(),
    );
});

it("gives the owner a row in every table", async () => {
    const rowsByTable = await readAccountRows(owner.accountId);
    expect(rowsByTable).toHaveProperty("transactions");
    expect(Object.keys(rowsByTable).filter((table) => rowsByTable[table].length === 0)).toEqual([]);
});

describe.each(Object.entries(REQUESTS_BY_ROUTE))("%s", (route, requests) => {
    it("returns 401 without a token, and for an unknown, deleted or hashed token or an account id", async () => {
        const deletedAccount = await server.createAccount();
        await deletedAccount.client.delete("/accounts/me").expect(204);
        const invalidTokens = [
            "",
            generateToken(),
            deletedAccount.token,
            hashToken(owner.token),
            owner.accountId,
        ];
        for (const token of [undefined, ...invalidTokens]) {
            const response = await sendRequest(route, requests[0], token).expect(401);
            expect(response.body.error.code).toBe("unauthorized");
        }
    });

    it("neither returns nor changes the owner's data for another account's token", async () => {
        const expectedRows = await readAccountRows(owner.accountId);
        for (const request of requests) {
            const { token } = await server.createAccount();
            const response = await sendRequest(route, request, token);
            expect([200, 204]).toContain(response.status);
            for (const value of [PRIVATE_TEXT, PRIVATE_AMOUNT, owner.accountId, "rejected"]) {
                expect(response.text.toLowerCase()).not.toContain(value.toLowerCase());
            }
        }
        expect(await readAccountRows(owner.accountId)).toEqual(expectedRows);
    });
});
