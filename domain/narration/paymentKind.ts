export type PaymentKind =
    "payment" | "refund" | "reversal" | "cashWithdrawal" | "walletTopUp" | "cardBillPayment";

const KIND_PATTERNS: readonly (readonly [PaymentKind, RegExp])[] = [
    ["reversal", /\brevers(?:al|ed)\b/i],
    ["refund", /\brefund/i],
    ["cashWithdrawal", /\b(?:atm|atw|nwd|withdrawn|cash wdl)\b/i],
    ["walletTopUp", /\b(?:top-?up|add money|added to)\b/i],
    ["cardBillPayment", /\b(?:cred|credit card (?:bill|payment))\b/i],
];

export function classifyPaymentKind(text: string): PaymentKind {
    return KIND_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? "payment";
}
