import fc from "fast-check";

import { type MatchableTransaction, matchDuplicates } from "@dinkhata/domain/duplicates/matchDuplicates";
import { DEFAULT_TIMEZONE, toTimestamp } from "@dinkhata/domain/time/localDay";

import { buildTransaction } from "../support/records";

type RowOptions = Partial<MatchableTransaction> & { day?: number; time?: string };

function buildRow({ day = 15, time = "12:00", ...overrides }: RowOptions): MatchableTransaction {
    return {
        ...buildTransaction({ occurredAt: toTimestamp(`2026-12-${day}`, time, DEFAULT_TIMEZONE) }),
        ...overrides,
    };
}

/** Returns the index in `existing` of each incoming row's match, or -1. */
function findMatchIndexes(incoming: RowOptions[], existing: RowOptions[]) {
    const existingRows = existing.map(buildRow);
    return matchDuplicates(incoming.map(buildRow), existingRows, DEFAULT_TIMEZONE).map((match) =>
        match ? existingRows.indexOf(match) : -1,
    );
}

describe("matchDuplicates", () => {
    it.each<[string, RowOptions, RowOptions]>([
        [
            "dedupeKey after an edit",
            { dedupeKey: "k" },
            { dedupeKey: "k", amount: "9.00", merchant: "Tea", day: 28 },
        ],
        ["referenceHash", { referenceHash: "r", merchant: "K RAO" }, { referenceHash: "r", day: 12 }],
        [
            "referenceHash after an amount edit",
            { referenceHash: "r" },
            { referenceHash: "r", amount: "9.00" },
        ],
        ["a shared word", { merchant: "Mocha Koramangala" }, {}],
        ["a UPI id that joins the words", { merchant: "cafemocha7@okaxis" }, {}],
        ["an empty incoming merchant", { merchant: "" }, {}],
        ["an empty existing merchant", {}, { merchant: "" }],
        ["a reference on one side only", { referenceHash: "r" }, {}],
        ["adjacent local days", { day: 16, time: "23:59" }, { time: "00:01" }],
    ])("matches on %s", (_, incoming, existing) => {
        expect(findMatchIndexes([incoming], [existing])).toEqual([0]);
    });

    it.each<[string, RowOptions, RowOptions]>([
        ["amounts", { amount: "250.50" }, {}],
        ["currencies", { currency: "USD" }, {}],
        ["directions with one reference", { direction: "in", referenceHash: "r" }, { referenceHash: "r" }],
        ["merchants", { merchant: "BLUE TOKAI" }, {}],
        ["merchants with one company suffix", { merchant: "ACME PVT LTD" }, { merchant: "APEX PVT LTD" }],
        ["local days, 2 apart", { day: 17, time: "00:01" }, { time: "23:59" }],
        [
            "references with one dedupeKey",
            { dedupeKey: "k", referenceHash: "a" },
            { dedupeKey: "k", referenceHash: "b" },
        ],
        ["weeks with one reference", { referenceHash: "r", day: 22 }, { referenceHash: "r" }],
    ])("does not match different %s", (_, incoming, existing) => {
        expect(findMatchIndexes([incoming], [existing])).toEqual([-1]);
    });

    it("matches each existing row at most once", () => {
        expect(findMatchIndexes([{}, {}, {}], [{}, {}])).toEqual([0, 1, -1]);
    });

    it("prefers the same day, whatever the row order", () => {
        expect(findMatchIndexes([{ day: 14 }, { day: 15 }], [{ day: 15 }])).toEqual([-1, 0]);
    });

    it("prefers a shared word to an empty merchant", () => {
        expect(findMatchIndexes([{ merchant: "" }, {}], [{}])).toEqual([-1, 0]);
    });

    it("matches a payment, not its fee, when both have the reference", () => {
        const payment = { referenceHash: "r" };
        expect(findMatchIndexes([{ ...payment, amount: "5.90" }, payment], [payment])).toEqual([-1, 0]);
    });

    it("matches a payment, not its fee, when only the fee has the reference", () => {
        expect(
            findMatchIndexes([{ referenceHash: "r", amount: "5.90" }, {}], [{ referenceHash: "r" }]),
        ).toEqual([-1, 0]);
    });

    it("pairs 5,000 rows that share amount, day and merchant", () => {
        const rows = Array.from({ length: 5000 }, () => ({}));
        expect(findMatchIndexes(rows, rows)).toEqual(rows.map((_, index) => index));
    });

    it("never reuses an existing row or pairs different references", () => {
        const rowsArbitrary = fc.array(
            fc.record({
                dedupeKey: fc.constantFrom("a", "b", "c", "d"),
                referenceHash: fc.constantFrom(undefined, "r", "s"),
                merchant: fc.constantFrom("", "TEA STALL", "TEA", "METRO"),
                day: fc.integer({ min: 14, max: 17 }),
            }),
        );
        fc.assert(
            fc.property(rowsArbitrary, rowsArbitrary, (incoming, existing) => {
                const indexes = findMatchIndexes(incoming, existing);
                const matchedIndexes = indexes.filter((index) => index !== -1);
                expect(new Set(matchedIndexes).size).toBe(matchedIndexes.length);
                indexes.forEach((matchIndex, index) => {
                    const references = [incoming[index]?.referenceHash, existing[matchIndex]?.referenceHash];
                    expect(new Set(references.filter(Boolean)).size).toBeLessThan(2);
                });
                expect(findMatchIndexes(incoming, [...existing, ...incoming])).not.toContain(-1);
            }),
        );
    });
});
