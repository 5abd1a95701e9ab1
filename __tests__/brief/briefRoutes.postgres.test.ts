import { buildTransaction } from "../support/records";
import { BACKENDS, startTestServer } from "../support/testServer";

describe.each(BACKENDS)("POST /briefs on %s", (backend) => {
    let server;
    beforeAll(async () => (server = await startTestServer({ backend })));
    afterAll(() => server.close());

    it("totals the counted transactions of the previous local day", async () => {
        const { client } = await server.createAccount();
        const occurredAt = "2027-01-06T06:00:00.000Z";
        const items = [
            { amount: "100.10", occurredAt: "2027-01-05T18:30:00.000Z" },
            { amount: "200.20", occurredAt: "2027-01-06T18:29:59.999Z", category: "bills" },
            { amount: "500.00", occurredAt, direction: "in", category: "income" },
            { occurredAt: "2027-01-05T18:29:59.999Z" },
            { occurredAt: "2027-01-06T18:30:00.000Z" },
            { occurredAt, hidden: true },
            { occurredAt, deletedAt: occurredAt },
            { occurredAt, currency: "USD" },
        ].map(buildTransaction);
        await client.put("/transactions").send({ items });

        expect((await client.post("/briefs").expect(200)).body).toMatchObject({
            date: "2027-01-07",
            spentTotal: "300.30",
            receivedTotal: "500.00",
            topCategory: "bills",
        });
    });

    it("reports an empty day", async () => {
        const { client } = await server.createAccount();
        expect((await client.post("/briefs").expect(200)).body).toMatchObject({
            spentTotal: "0.00",
            topCategory: null,
            text: "Nothing logged yesterday.",
        });
    });
});
