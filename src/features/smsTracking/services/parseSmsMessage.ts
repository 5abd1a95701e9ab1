import { MAX_SMS_BODY_LENGTH } from "@dinkhata/domain/limits";
import { type Amount, parseAmount } from "@dinkhata/domain/money/amount";
import { type ParsedNarration, parseNarration } from "@dinkhata/domain/narration/parseNarration";
import type { SmsSenderRule } from "@dinkhata/domain/schemas/smsSenderRule";
import type { Direction } from "@dinkhata/domain/schemas/transaction";
import { normalizeMerchant } from "@dinkhata/domain/text/merchant";

import { containsOtp } from "./containsOtp";
import { resolveSender } from "./senders/resolveSender";

export interface SmsTransaction extends ParsedNarration {
    amount: Amount;
    direction: Direction;
    currency: string;
}

export type SmsSkipReason = "senderNotAllowed" | "tooLong" | "otp" | "noAmount" | "noDirection";

export type SmsParseResult =
    { status: "parsed"; transaction: SmsTransaction } | { status: "skipped"; reason: SmsSkipReason };

export function parseSmsMessage(
    { sender, body }: { sender: string; body: string },
    senderRules?: readonly SmsSenderRule[],
): SmsParseResult {
    if (!resolveSender(sender, senderRules)) return { status: "skipped", reason: "senderNotAllowed" };
    if (body.length > MAX_SMS_BODY_LENGTH) return { status: "skipped", reason: "tooLong" };
    if (containsOtp(body)) return { status: "skipped", reason: "otp" };
    const { amount } = parseAmount(/(?:rs|inr|₹)[.: ]*(\d[\d,]*(?:\.\d+)?)/i.exec(body)?.[1] ?? "");
    if (amount === null) return { status: "skipped", reason: "noAmount" };
    const verb = /(debited|spent|paid|sent|withdrawn)|credited|received/i.exec(body);
    if (!verb) return { status: "skipped", reason: "noDirection" };
    const merchant = normalizeMerchant(/\b(?:at|to) ([a-z ]+?)(?= on |[^a-z ]|$)/i.exec(body)?.[1] ?? "");
    const direction = verb[1] ? "out" : "in";
    return {
        status: "parsed",
        transaction: { ...parseNarration(body), amount, direction, currency: "INR", merchant },
    };
}
