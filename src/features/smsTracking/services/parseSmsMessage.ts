import { MAX_SMS_BODY_LENGTH } from "@dinkhata/domain/limits";
import type { Amount } from "@dinkhata/domain/money/amount";
import type { ParsedNarration } from "@dinkhata/domain/narration/parseNarration";
import type { SmsSenderRule } from "@dinkhata/domain/schemas/smsSenderRule";
import type { Direction } from "@dinkhata/domain/schemas/transaction";
import { normalizeMerchant } from "@dinkhata/domain/text/merchant";

import { containsOtp } from "./containsOtp";
import { classifyKind } from "./parser/classifyKind";
import { classifyNotice } from "./parser/classifyNotice";
import { detectDirection } from "./parser/detectDirection";
import { extractAmount } from "./parser/extractAmount";
import { extractMerchant } from "./parser/extractMerchant";
import { extractNarration } from "./parser/extractNarration";
import { extractReference } from "./parser/extractReference";
import { normalizeBody } from "./parser/normalizeBody";
import type { NoticeReason } from "./parser/noticeRules";
import { findSentenceEnd, removeFooter } from "./parser/segmentBody";
import { resolveSender } from "./senders/resolveSender";

export interface SmsTransaction extends ParsedNarration {
    amount: Amount;
    direction: Direction;
    currency: string;
}

export type SmsSkipReason =
    "senderNotAllowed" | "tooLong" | "otp" | "noAmount" | "noDirection" | NoticeReason;

export type SmsParseResult =
    { status: "parsed"; transaction: SmsTransaction } | { status: "skipped"; reason: SmsSkipReason };

function skipMessage(reason: SmsSkipReason): SmsParseResult {
    return { status: "skipped", reason };
}

function parseAlert(fullText: string): SmsParseResult {
    const text = removeFooter(fullText);
    const verb = detectDirection(text);
    const money = extractAmount(text, verb?.index ?? 0);
    if (!verb || !money) {
        const reason = classifyNotice({
            lead: text,
            remainder: "",
            direction: verb?.direction,
            kind: "payment",
        });
        return skipMessage(reason ?? (money ? "noDirection" : "noAmount"));
    }

    const { direction } = verb;
    const lead = text.slice(0, findSentenceEnd(text, Math.max(verb.index, money.endIndex)));
    const narration = extractNarration(text);
    const merchant = extractMerchant({ text, lead, narration, direction });
    // A name such as "OFFER ZONE" or "REFUND CORNER" must not classify the message.
    const wording = lead.replace(merchant, "");
    const kind = classifyKind({ wording, narration, merchant, direction });
    const reason = classifyNotice({ lead: wording, remainder: text.slice(lead.length), direction, kind });
    if (reason) return skipMessage(reason);

    return {
        status: "parsed",
        transaction: {
            amount: money.amount,
            direction,
            currency: money.currency,
            merchant: normalizeMerchant(merchant),
            reference: extractReference(fullText, narration),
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
    const text = normalizeBody(body);
    return containsOtp(text) ? skipMessage("otp") : parseAlert(text);
}
