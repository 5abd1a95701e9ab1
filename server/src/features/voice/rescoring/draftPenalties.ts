import type { VoiceResponse } from "@dinkhata/domain/schemas/voice";
import { MIN_USUAL_PRICE } from "@dinkhata/domain/transactionText/numberRoles";
import { readNumbers } from "@dinkhata/domain/transactionText/readNumbers";
import { tokenizeText } from "@dinkhata/domain/transactionText/tokenizeText";

type Condition = (fields: { transcript: string; amount: number; note: string }) => boolean;

const NO_AMOUNT_PENALTY = 2;

const PENALTIES: readonly (readonly [number, Condition])[] = [
    // A number left in the note is usually a misheard part of the amount.
    [3, ({ note }) => readNumbers(tokenizeText(note)).some(({ value }) => value)],
    [2.5, ({ amount, note }) => note !== "" && amount < MIN_USUAL_PRICE],
    // Most spoken prices end in 0, and the rest mostly in 5, 49 or 99. This separates "eighty" from "eighteen".
    [1, ({ amount, note }) => note !== "" && amount % 10 !== 0],
    [1, ({ amount, note }) => note !== "" && amount % 5 !== 0 && amount % 50 !== 49],
    // "Sixty hundred" is a misheard "six hundred".
    [3, ({ transcript }) => /ty hundred/i.test(transcript)],
];

/** Returns how implausible a draft is, in the natural-log units of `Hypothesis.score`. */
export function getDraftPenalty({ transcript, draft }: VoiceResponse): number {
    if (draft.amount === null) return NO_AMOUNT_PENALTY;
    const fields = { transcript, amount: Number(draft.amount), note: draft.merchant };
    return PENALTIES.reduce((sum, [penalty, isApplicable]) => sum + (isApplicable(fields) ? penalty : 0), 0);
}
