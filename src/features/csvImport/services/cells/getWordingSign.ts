import { findSpendingCategory } from "@dinkhata/domain/categories/classifyCategory";

const MONEY_IN_WORDING =
    /\b(?:salary|refund|reversal|cashback|dividend|int\.? ?pd|received|thank you|cr|credited|deposit|by transfer)\b/i;
const MONEY_OUT_WORDING =
    /\b(?:pos|atm|p2m|ecom|purchase|paid|sent|dr|debited|withdrawal|fee|charges?|to transfer)\b/i;

/** Returns 1 when `description` suggests money in, -1 when it suggests money out, and otherwise 0. */
export function getWordingSign(description: string): number {
    if (MONEY_IN_WORDING.test(description)) return 1;
    return MONEY_OUT_WORDING.test(description) || findSpendingCategory(description) ? -1 : 0;
}
