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

    // A real click would first scroll to the row, during which the list recycles it.
    await app
        .getButton(/^.+, ₹/)
        .first()
        .dispatchEvent("click");
    await app.pressButton("Back");
    await expect(oldDayHeading).toBeVisible();
});
