import { randomBytes, randomUUID } from "node:crypto";

import type { Meal } from "@dinkhata/domain/schemas/meal";
import type { Memory } from "@dinkhata/domain/schemas/memory";
import type { Transaction } from "@dinkhata/domain/schemas/transaction";

import { TEST_NOW } from "./testClock";

function buildSyncFields() {
    return { id: randomUUID(), updatedAt: TEST_NOW, deletedAt: null };
}

export function buildTransaction(overrides: Partial<Transaction> = {}): Transaction {
    return {
        ...buildSyncFields(),
        amount: "250.00",
        direction: "out",
        currency: "INR",
        merchant: "CAFE MOCHA",
        category: "food",
        occurredAt: TEST_NOW,
        source: "manual",
        dedupeKey: randomBytes(32).toString("hex"),
        hidden: false,
        mealId: null,
        ...overrides,
    };
}

export function buildMeal(overrides: Partial<Meal> = {}): Meal {
    return {
        ...buildSyncFields(),
        type: "lunch",
        description: "Thali",
        eatenAt: TEST_NOW,
        cost: null,
        ...overrides,
    };
}

export function buildMemory(overrides: Partial<Memory> = {}): Memory {
    return { ...buildSyncFields(), fact: "Rent is due on the 5th", createdAt: TEST_NOW, ...overrides };
}
