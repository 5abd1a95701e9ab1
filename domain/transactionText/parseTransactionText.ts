import { buildNote } from "./buildNote";
import { detectDirection } from "./detectDirection";
import { readNumbers } from "./readNumbers";
import { readOccurredAt } from "./readOccurredAt";
import { selectAmount } from "./selectAmount";
import { tokenizeText } from "./tokenizeText";
import { classifyNote } from "../categories/classifyNote";
import { MAX_TYPED_TEXT_LENGTH } from "../limits";
import type { TransactionDraft } from "../schemas/transaction";

export interface ParseContext {
    now: Date;
    timezone: string;
}

/** Reads a typed or spoken phrase. Text beyond MAX_TYPED_TEXT_LENGTH is not read, so its `amount` is null. */
export function parseTransactionText(text: string, { now, timezone }: ParseContext): TransactionDraft {
    const dateResult = readOccurredAt(tokenizeText(text.slice(0, MAX_TYPED_TEXT_LENGTH)), now, timezone);
    const tokens = readNumbers(dateResult.tokens);
    const { amount, amountIndex, consumedIndexes } = selectAmount(tokens);
    const direction = detectDirection(tokens, amountIndex);
    const merchant = buildNote(tokens, consumedIndexes);
    return {
        amount: text.length > MAX_TYPED_TEXT_LENGTH ? null : amount,
        direction,
        merchant,
        category: classifyNote(merchant, direction),
        occurredAt: dateResult.occurredAt,
    };
}
