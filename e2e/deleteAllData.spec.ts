import { escapeIdentifier } from "pg";

import { expect, test } from "./support/fixtures";
import { openTrackedHome } from "./support/smsInbox";
import { buildMeal } from "../__tests__/support/records";
import { buildMessage } from "../dev/sms/messageTemplates";

/** Reads the table names from the catalogue, so that a new table is covered without a change here. */
async function listTableSizes(backend) {
    const tables = await backend.queryRows(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'",
    );
    const sizes = [];
    for (const { tablename } of tables) {
        sizes.push({
            tablename,
            rowCount: (await backend.queryRows(`SELECT FROM ${escapeIdentifier(tablename)}`)).length,
        });
    }
    return sizes;
}

async function confirmDeletion(app) {
    await app.openTab("Settings");
    await app.pressButton("Delete all my data");
    await app.getField("Type DELETE to confirm").fill("DELET");
    await expect(app.getButton("Delete everything")).toBeDisabled();
    await app.getField("Type DELETE to confirm").fill("DELETE");
    await app.pressButton("Delete everything");
}

async function expectNoData(app, backend) {
    await expect(app.getButton("Start")).toBeVisible();
    expect((await listTableSizes(backend)).filter(({ rowCount }) => rowCount > 0)).toEqual([]);
    expect(await app.readDeviceStorage()).toEqual({});
    expect(await app.page.evaluate(() => localStorage["dev:token"])).toBeUndefined();
}

test.beforeEach(async ({ app, backend, request }) => {
    await openTrackedHome(app, [buildMessage("upiDebit", { amount: 250, name: "CAFE MOCHA" })]);
    const headers = { authorization: `Bearer ${await app.page.evaluate(() => localStorage["dev:token"])}` };
    await request.put(`${backend.url}/meals`, { headers, data: { items: [buildMeal()] } });
    await request.post(`${backend.url}/chat`, {
        headers,
        data: { id: crypto.randomUUID(), text: "remember that I prefer paying cash" },
    });
    await expect
        .poll(async () => (await listTableSizes(backend)).filter(({ rowCount }) => rowCount === 0))
        .toEqual([]);
});

test("acceptance check 11: deleting all data empties every table and shows Welcome", async ({
    app,
    backend,
}) => {
    await confirmDeletion(app);
    await expectNoData(app, backend);

    await app.pressButton("Start");
    await app.pressButton("Not now");
    await expect(app.getText(/^No transactions yet/)).toBeVisible();
});

test("acceptance check 11: deleting all data with a sync in flight", async ({ app, backend }) => {
    let interceptedPush;
    await app.page.route("**/transactions", (route) => (interceptedPush = route), { times: 1 });
    await app.addTypedTransaction("chai 20");
    await expect.poll(() => interceptedPush?.request().method()).toBe("PUT");

    await confirmDeletion(app);
    await interceptedPush.continue();
    await expectNoData(app, backend);
});

test("deletes nothing while offline", async ({ app, backend }) => {
    await app.setControls({ isOffline: true });
    await confirmDeletion(app);
    await expect(app.getText(/offline, so nothing was deleted/)).toBeVisible();
    await app.checkScreen("delete-all-offline");
    expect(await backend.queryRows("SELECT FROM transactions")).toHaveLength(1);
    expect(await app.readDeviceStorage()).toHaveProperty("transactions:0");
});
