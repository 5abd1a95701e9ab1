import { combineWordPatterns } from "@dinkhata/domain/narration/combinePatterns";
import type { PaymentKind } from "@dinkhata/domain/narration/paymentKind";
import type { Direction } from "@dinkhata/domain/schemas/transaction";

import {
    BANK_DEBIT,
    CARD_CREDIT,
    CREDIT_ACCOUNT,
    FAILURE,
    MARKETING,
    NOTICE_RULES,
    type NoticeReason,
    PAYMENT_EVIDENCE,
    REPAYMENT,
} from "./noticeRules";

interface NoticeInput {
    /** The message up to the end of the sentence that reports the payment, without the merchant. */
    lead: string;
    /** The text between `lead` and the footer. */
    remainder: string;
    direction: Direction | undefined;
    kind: PaymentKind;
}

const COMPILED_RULES = NOTICE_RULES.map(({ reason, patterns }) => ({
    reason,
    pattern: combineWordPatterns(patterns),
}));
const ANY_RULE = combineWordPatterns(NOTICE_RULES.flatMap(({ patterns }) => patterns));

/** A lender's receipt for a repayment. The user's bank reports the same money as a debit. */
function isRepaymentReceipt({ lead, direction, kind }: NoticeInput): boolean {
    if (direction === "in" && CREDIT_ACCOUNT.test(lead)) return kind === "payment" && !CARD_CREDIT.test(lead);
    return (kind === "cardBillPayment" || REPAYMENT.test(lead)) && !BANK_DEBIT.test(lead);
}

/** Returns why a message reports no completed payment, or null if it does report one. */
export function classifyNotice(input: NoticeInput): NoticeReason | null {
    const { lead, remainder, kind } = input;
    const text = lead + remainder;
    const isReturn = kind === "refund" || kind === "reversal";
    if (!isReturn && FAILURE.test(text)) return "failed";
    const rule = ANY_RULE.test(lead) ? COMPILED_RULES.find(({ pattern }) => pattern.test(lead)) : undefined;
    if (rule) return rule.reason;
    if (!isReturn && isRepaymentReceipt(input)) return "repaymentReceipt";
    return !PAYMENT_EVIDENCE.test(text) && MARKETING.test(text) ? "promotion" : null;
}
