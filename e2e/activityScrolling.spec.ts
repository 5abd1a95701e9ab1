import { expect, test } from "./support/fixtures";

test("keeps the position in a long Activity list while a transaction is open", async ({ app, page }) => {
    await app.openApp();
    for (const name of ["Start", "Turn on tracking", "Continue", "See all"]) await app.pressButton(name);

    const oldDayHeading = page.getByRole("heading", { name: /Oct 2026$/ }).first();
    await page.mouse.move(200, 500);
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        expect(await oldDayHeading.isVisible()).toBe(true);
    }).toPass({ intervals: [100] });

    const row = app.getButton(/^.+, ₹/).first();
    const label = await row.getAttribute("aria-label");
    const openedRow = app.getTransactionRows(label.replace(", Pending", "")).first();
    await openedRow.click();
    await app.pressButton("Back");
    await expect(openedRow).toBeInViewport();
});
