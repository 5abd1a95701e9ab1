import fc from "fast-check";

import { transactionSchema } from "@dinkhata/domain/schemas/transaction";
import { normalizeMerchant, toMerchantKey } from "@dinkhata/domain/text/merchant";

it.each([
    ["  CAFE \n MOCHA ", "CAFE MOCHA"],
    ["9876501234@ybl", "••1234@ybl"],
    ["98765\u000001234", "••1234"],
    ["Shop 123456789", "Shop 123456789"],
    [`${"a".repeat(79)}🍕`, "a".repeat(79)],
])("normalizes %j to %j", (text, expectedMerchant) => {
    expect(normalizeMerchant(text)).toBe(expectedMerchant);
});

it("normalizes any text to a merchant that the API accepts", () => {
    fc.assert(
        fc.property(fc.string({ unit: "binary", maxLength: 200, size: "max" }), (text) => {
            expect(transactionSchema.shape.merchant.safeParse(normalizeMerchant(text)).success).toBe(true);
        }),
        { seed: 1 },
    );
});

it.each([
    ["Domino's  Pizza.", "dominos pizza"],
    ["SWIGGY@icici", "swiggy"],
    ["चाय", "चाय"],
])("maps %j to the key %j", (merchant, expectedKey) => {
    expect(toMerchantKey(merchant)).toBe(expectedKey);
});
