import { listMerchantWords } from "./merchantWords";
import type { Transaction } from "../schemas/transaction";
import { DAY_MS, toLocalDate } from "../time/localDay";

export type MatchableTransaction = Pick<
    Transaction,
    "dedupeKey" | "amount" | "direction" | "currency" | "merchant" | "occurredAt"
> & { referenceHash?: string | undefined };

/** A mandate or loan number recurs as the reference of later payments, so a reference match has a window. */
export const REFERENCE_WINDOW_DAYS = 5;

interface MatchFields {
    dedupeKey: string;
    /** Empty when the row has no reference. */
    referenceHash: string;
    direction: string;
    paymentKey: string;
    /** Local days since 1970-01-01. */
    dayNumber: number;
    words: string[];
}

/** An incoming row matches an existing row when one of its lookup keys is among that row's index keys. */
interface MatchPass {
    listIndexKeys(existing: MatchFields): string[];
    /** In order of preference. */
    listLookupKeys(incoming: MatchFields): string[];
}

/** Neither value can be a merchant word. */
const ANY_MERCHANT = "*";
const NO_MERCHANT = "-";

/** Restricts `pass` to pairs of which at most one row has a reference. */
function excludeDifferentReferences(pass: MatchPass): MatchPass {
    return {
        listIndexKeys: (row) => pass.listIndexKeys(row).map((key) => (row.referenceHash ? `#${key}` : key)),
        listLookupKeys: (row) =>
            pass.listLookupKeys(row).flatMap((key) => (row.referenceHash ? [key] : [`#${key}`, key])),
    };
}

function createKeyPass(getKey: (row: MatchFields) => string): MatchPass {
    return { listIndexKeys: (row) => [getKey(row)], listLookupKeys: (row) => [getKey(row)] };
}

/** Nearest day first: 0, -1, 1, -2, 2 and so on. */
const REFERENCE_DAY_OFFSETS = Array.from({ length: 2 * REFERENCE_WINDOW_DAYS + 1 }, (_, index) =>
    index % 2 === 0 ? index / 2 : -(index + 1) / 2,
);

function createReferencePass(sharedField: "paymentKey" | "direction"): MatchPass {
    function listKeys(row: MatchFields, dayOffsets: readonly number[]): string[] {
        if (!row.referenceHash) return [];
        return dayOffsets.map(
            (offset) => `${row.dayNumber + offset}|${row[sharedField]}|${row.referenceHash}`,
        );
    }
    return {
        listIndexKeys: (row) => listKeys(row, [0]),
        listLookupKeys: (row) => listKeys(row, REFERENCE_DAY_OFFSETS),
    };
}

function listPaymentKeys(row: MatchFields, dayOffsets: readonly number[], words: string[]): string[] {
    return dayOffsets.flatMap((offset) =>
        words.map((word) => `${row.dayNumber + offset}|${row.paymentKey}|${word}`),
    );
}

function createMerchantPasses(dayOffsets: readonly number[]): MatchPass[] {
    const sharedWordPass: MatchPass = {
        listIndexKeys: (row) => listPaymentKeys(row, [0], row.words),
        listLookupKeys: (row) => listPaymentKeys(row, dayOffsets, row.words),
    };
    const emptyMerchantPass: MatchPass = {
        listIndexKeys: (row) =>
            listPaymentKeys(row, [0], [row.words.length > 0 ? ANY_MERCHANT : NO_MERCHANT]),
        listLookupKeys: (row) =>
            listPaymentKeys(
                row,
                dayOffsets,
                row.words.length > 0 ? [NO_MERCHANT] : [NO_MERCHANT, ANY_MERCHANT],
            ),
    };
    return [sharedWordPass, emptyMerchantPass].map(excludeDifferentReferences);
}

/** Strongest evidence first. Each pass covers all rows, so a weak match never takes a stronger one's row. */
const MATCH_PASSES: readonly MatchPass[] = [
    createKeyPass((row) => `${row.dedupeKey}|${row.referenceHash}`),
    excludeDifferentReferences(createKeyPass((row) => row.dedupeKey)),
    createReferencePass("paymentKey"),
    ...createMerchantPasses([0]),
    ...createMerchantPasses([-1, 1]),
    // Finds a converted amount. It is last because a payment's fee has the same reference.
    createReferencePass("direction"),
];

function extractMatchFields(row: MatchableTransaction, timezone: string): MatchFields {
    return {
        dedupeKey: row.dedupeKey,
        referenceHash: row.referenceHash ?? "",
        direction: row.direction,
        paymentKey: `${row.amount}|${row.direction}|${row.currency}`,
        dayNumber: Date.parse(toLocalDate(row.occurredAt, timezone)) / DAY_MS,
        words: listMerchantWords(row.merchant),
    };
}

/**
 * Returns, for each row of `incoming`, the row of `existing` that it duplicates, or undefined. An existing
 * row matches at most once, and incoming rows are not compared with each other. A tombstone in `existing`
 * counts as a row with an empty merchant. The time is linear in the total row count.
 */
export function matchDuplicates<Existing extends MatchableTransaction>(
    incoming: readonly MatchableTransaction[],
    existing: readonly Existing[],
    timezone: string,
): (Existing | undefined)[] {
    const matches = incoming.map((): Existing | undefined => undefined);
    if (incoming.length === 0 || existing.length === 0) return matches;
    const unmatchedIncoming = new Map(
        incoming.map((row, index) => [index, extractMatchFields(row, timezone)]),
    );
    // Reversed, so that `pop` returns the candidates of a key in their original order.
    const unmatchedExisting = new Map(
        [...existing].reverse().map((row) => [row, extractMatchFields(row, timezone)]),
    );

    function takeCandidate(candidatesByKey: Map<string, Existing[]>, keys: string[]): Existing | undefined {
        for (const key of keys) {
            const candidates = candidatesByKey.get(key);
            for (let row = candidates?.pop(); row; row = candidates?.pop()) {
                if (unmatchedExisting.delete(row)) return row;
            }
        }
        return undefined;
    }

    for (const pass of MATCH_PASSES) {
        if (unmatchedIncoming.size === 0) break;
        const candidatesByKey = new Map<string, Existing[]>();
        unmatchedExisting.forEach((fields, row) => {
            for (const key of pass.listIndexKeys(fields)) {
                const candidates = candidatesByKey.get(key);
                if (candidates) candidates.push(row);
                else candidatesByKey.set(key, [row]);
            }
        });
        if (candidatesByKey.size === 0) continue;
        unmatchedIncoming.forEach((fields, index) => {
            matches[index] = takeCandidate(candidatesByKey, pass.listLookupKeys(fields));
            if (matches[index]) unmatchedIncoming.delete(index);
        });
    }
    return matches;
}
