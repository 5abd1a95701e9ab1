import { toLocalDate, toLocalDateTime } from "@dinkhata/domain/time/localDay";
import { parseTransactionText } from "@dinkhata/domain/transactionText/parseTransactionText";

import { CONTEXT, parsePhrase } from "./parsePhrase";

describe("parseTransactionText occurredAt", () => {
    it.each([
        ["auto 80 yesterday", "2026-03-10"],
        ["kal auto 80", "2026-03-10"],
        ["parso auto 80", "2026-03-09"],
        ["auto 80 day before yesterday", "2026-03-09"],
        ["4 din pehle auto 80", "2026-03-07"],
        ["auto eighty three days ago", "2026-03-08"],
        ["twenty five days ago auto 80", "2026-02-14"],
        ["a week back auto 80", "2026-03-04"],
        ["auto 80 last month", "2026-02-11"],
        ["auto 80 sat", "2026-03-07"],
        ["wednesday auto 80", "2026-03-11"],
        ["last Wednesday's auto 80", "2026-03-04"],
        ["last week monday auto 80", "2026-03-02"],
        ["somvar ko auto 80", "2026-03-09"],
        ["auto 80 on 2/3", "2026-03-02"],
        ["02.03.2026 auto 80", "2026-03-02"],
        ["2026-03-02 auto 80", "2026-03-02"],
        ["25 dec auto 80", "2025-12-25"],
        ["February twenty-first, auto eighty", "2026-02-21"],
        ["March 2, 2025 auto 80", "2025-03-02"],
        ["auto 80 on the 30th", "2026-01-30"],
        ["5 tarikh ko auto 80", "2026-03-05"],
        ["Monday, no, yesterday, auto 80", "2026-03-10"],
    ])("dates %j on %s and keeps the amount", (text, expectedDate) => {
        const draft = parsePhrase(text);
        expect(toLocalDate(draft.occurredAt, CONTEXT.timezone)).toBe(expectedDate);
        expect(draft).toMatchObject({ amount: "80.00", merchant: "Auto" });
    });

    it.each([
        ["cab at 8:45 am 300", "2026-03-11T08:45"],
        ["cab at nine thirty a.m. 300", "2026-03-11T09:30"],
        ["cab 1:15 300", "2026-03-11T13:15"],
        ["kal shaam saade paanch baje cab 300", "2026-03-10T17:30"],
        ["cab 300 last night", "2026-03-10T21:00"],
        ["cab 300 half an hour ago", "2026-03-11T15:00"],
        ["cab 300 2 hours ago", "2026-03-11T13:30"],
    ])("times %j at %s", (text, expectedTime) => {
        const draft = parsePhrase(text);
        expect(toLocalDateTime(draft.occurredAt, CONTEXT.timezone)).toBe(expectedTime);
        expect(draft).toMatchObject({ amount: "300.00", merchant: "Cab" });
    });

    it.each([
        "cab 300",
        "cab 300 tomorrow",
        "cab at 9 pm 300",
        "bus on 20 march 300",
        "cab 300 on 1/1/2031",
        "tickets for sunday 300",
        "last month rent 300",
        "2nd hand books 300",
        "1/2 chicken 300",
        "24/7 chemist 300",
        "sun cream 300",
        "night suit 300",
        "31/02 cab 300",
    ])("is now for %j", (text) => {
        expect(parsePhrase(text)).toMatchObject({ amount: "300.00", occurredAt: CONTEXT.now.toISOString() });
    });

    it.each([
        ["chai 20 march 5", "20.00"],
        ["rent 5 march 2000", "2000.00"],
    ])("separates the amount from the date in %j", (text, expectedAmount) => {
        expect(parsePhrase(text)).toMatchObject({
            amount: expectedAmount,
            occurredAt: "2026-03-05T10:00:00.000Z",
        });
    });

    it("reads an evening time typed after local midnight as the previous day", () => {
        const now = new Date("2026-03-11T00:20:00+05:30");
        expect(parseTransactionText("dinner 9 pm 400", { ...CONTEXT, now }).occurredAt).toBe(
            "2026-03-10T15:30:00.000Z",
        );
    });

    it("keeps the wall-clock time across a daylight saving change", () => {
        const context = { now: new Date("2026-03-08T12:00:00-04:00"), timezone: "America/New_York" };
        expect(parseTransactionText("cab 30 yesterday", context).occurredAt).toBe("2026-03-07T17:00:00.000Z");
    });
});
