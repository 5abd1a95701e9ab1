import { classifyPaymentKind, type PaymentKind } from "./paymentKind";
import { normalizeMerchant } from "../text/merchant";

export interface ParsedNarration {
    merchant: string;
    reference: string | null;
    kind: PaymentKind;
}

export function normalizeReference(text: string): string | null {
    const reference = text.trim().toUpperCase().replace(/^0+/, "");
    return /^(?=.*\d)[A-Z\d]{6,}$/.test(reference) ? reference : null;
}

export function parseNarration(narration: string): ParsedNarration {
    const fields = narration.split(/[/-]/);
    const name = fields.find((field) => /^(?!(?:UPI|NEFT|IMPS|RTGS|DR|CR)\b)[a-z .&]+$/i.test(field));
    return {
        merchant: normalizeMerchant(name ?? narration),
        reference: normalizeReference(/\b\d{12}\b/.exec(narration)?.[0] ?? ""),
        kind: classifyPaymentKind(narration),
    };
}
