import { type Amount, trimZeroFraction } from "./amount";
import { getCurrencySymbol } from "./currencies";

const INDIAN_GROUP_BOUNDARY = /\B(?=(?:\d{2})*\d{3}$)/g;
const WESTERN_GROUP_BOUNDARY = /\B(?=(?:\d{3})+$)/g;

/** Formats a non-negative amount, such as "₹1,12,400" or "$12.50". `Intl` output varies by device. */
export function formatMoney(amount: Amount, currency: string): string {
    const boundary = currency === "INR" ? INDIAN_GROUP_BOUNDARY : WESTERN_GROUP_BOUNDARY;
    const digits = trimZeroFraction(amount).replace(/^\d+/, (integer) => integer.replace(boundary, ","));
    return getCurrencySymbol(currency) + digits;
}
