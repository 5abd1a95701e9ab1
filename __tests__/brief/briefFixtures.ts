import { DEFAULT_ACCOUNT_SETTINGS } from "@dinkhata/domain/schemas/account";
import type { Transaction } from "@dinkhata/domain/schemas/transaction";
import { toTimestamp } from "@dinkhata/domain/time/localDay";

import { buildTransaction } from "../support/records";

export const ACCOUNT = { ...DEFAULT_ACCOUNT_SETTINGS, createdAt: "2026-01-01T00:00:00.000Z" };

export function buildPayment(date: string, amount: string, overrides: Partial<Transaction> = {}) {
    return buildTransaction({
        amount,
        occurredAt: toTimestamp(date, "12:00", ACCOUNT.timezone),
        ...overrides,
    });
}
