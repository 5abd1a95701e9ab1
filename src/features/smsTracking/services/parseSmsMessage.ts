import { MAX_SMS_BODY_LENGTH } from "@dinkhata/domain/limits";
import type { Amount } from "@dinkhata/domain/money/amount";
import { IndexedText } from "@dinkhata/domain/narration/IndexedText";
import type { ParsedNarration } from "@dinkhata/domain/narration/parseNarration";
import type { SmsSenderRule } from "@dinkhata/domain/schemas/smsSenderRule";
import type { Direction } from "@dinkhata/domain/schemas/transaction";
import { normalizeMerchant } from "@dinkhata/domain/text/merchant";

import { containsOtp } from "./containsOtp";
import { classifyKind } from "./parser/classifyKind";
import { classifyNotice, classifyWording, type NoticeReason } from "./parser/classifyNotice";
import { detectDirection } from "./parser/detectDirection";
import { extractAmount } from "./parser/extractAmount";
import { extractMerchant } from "./parser/extractMerchant";
import { extractNarration } from "./parser/extractNarration";
import { extractReference } from "./parser/extractReference";
import { normalizeBody } from "./parser/normalizeBody";
import { removeFooter } from "./parser/segmentBody";
import { resolveSender } from "./senders/resolveSender";

export interface SmsTransaction extends ParsedNarration {
    amount: Amount;
    direction: Direction;
    currency: string;
}

export type SmsSkipReason = "senderNotAllowed" | "tooLong" | "otp" | "noAmount" | NoticeReason;

export type SmsParseResult =
    { status: "parsed"; transaction: SmsTransaction } | { status: "skipped"; reason: SmsSkipReason };

function skipMessage(reason: SmsSkipReason): SmsParseResult {
    return { status: "skipped", reason };
}

function parseAlert(message: IndexedText): SmsParseResult {
    const content = removeFooter(message);
    const directionMatch = detectDirection(content);
    const amountMatch = extractAmount(content, directionMatch?.index ?? 0);
    if (!directionMatch || !amountMatch)
        return skipMessage(classifyWording(content) ?? (amountMatch ? "unconfirmed" : "noAmount"));

    const { direction } = directionMatch;
    const paymentText = content.truncateAt(amountMatch.sentenceEndIndex);
    const narration = extractNarration(content);
    const merchant = extractMerchant({ content, paymentText, narration, direction });
    const kind = classifyKind({ paymentText, narration, merchant, direction });
    // A name such as "OFFER ZONE" must not classify the message.
    const reason = classifyNotice({
        message,
        content: content.excludePhrase(merchant),
        paymentText: paymentText.excludePhrase(merchant),
        direction,
        kind,
    });
    if (reason) return skipMessage(reason);

    return {
        status: "parsed",
        transaction: {
            amount: amountMatch.amount,
            direction,
            currency: amountMatch.currency,
            // The name in a withdrawal alert is the location of the ATM.
            merchant: kind === "cashWithdrawal" ? "" : merchant && normalizeMerchant(merchant),
            reference: extractReference(message, narration),
            kind,
        },
    };
}

/** Pure and total: any `body` gives a result, and the result holds no text of it but the merchant. */
export function parseSmsMessage(
    { sender, body }: { sender: string; body: string },
    senderRules?: readonly SmsSenderRule[],
): SmsParseResult {
    if (!resolveSender(sender, senderRules)) return skipMessage("senderNotAllowed");
    if (body.length > MAX_SMS_BODY_LENGTH) return skipMessage("tooLong");
    const message = new IndexedText(normalizeBody(body));
    return containsOtp(message) ? skipMessage("otp") : parseAlert(message);
}
