import { toMerchantKey } from "../text/merchant";

/** Titles and company suffixes, which unrelated merchants share. */
const STOP_WORDS = new Set("and co in india limited llp ltd mr mrs ms of private pvt the".split(" "));

/**
 * Returns the words by which two merchants are compared. The list includes the name without its
 * spaces, because a UPI id spells "CAFE MOCHA" as "cafemocha". It is empty for an empty merchant.
 */
export function listMerchantWords(merchant: string): string[] {
    const merchantKey = toMerchantKey(merchant);
    if (merchantKey === "") return [];
    const words = merchantKey.split(/[ \d]+/).filter((word) => word.length > 1 && !STOP_WORDS.has(word));
    return [...new Set([...words, words.join("") || merchantKey])];
}
