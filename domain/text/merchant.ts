import { MAX_MERCHANT_LENGTH } from "../limits";
import { toStorableLine } from "./storableText";

/** Printable ASCII words with single spaces and no run of 10 digits, which is what most alerts yield. */
const CLEAN_MERCHANT = /^(?!.*\d{10})[!-~]+(?: [!-~]+)*$/;

/** Masks each run of 10 or more digits (a phone or account number) to its last 4. */
function maskLongNumbers(text: string): string {
    return text.replace(/\d{10,}/g, (digits) => `••${digits.slice(-4)}`);
}

/** Returns the form in which a merchant from any source is stored and synced. */
export function normalizeMerchant(text: string): string {
    if (text.length <= MAX_MERCHANT_LENGTH && CLEAN_MERCHANT.test(text)) return text;
    // Cleaning precedes masking, because removing a character can join two runs of digits.
    return toStorableLine(maskLongNumbers(toStorableLine(text, text.length)), MAX_MERCHANT_LENGTH);
}

/** Identifies a merchant regardless of letter case, ASCII punctuation and the handle of a UPI id. */
export function toMerchantKey(merchant: string): string {
    return merchant
        .toLowerCase()
        .replace(/(?<=\S)@\S+/g, "")
        .replace(/['’]/g, "")
        .replace(/[\s!-/:-@[-`{-~]+/g, " ")
        .trim();
}
