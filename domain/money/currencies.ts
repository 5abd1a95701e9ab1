export const DEFAULT_CURRENCY = "INR";

/** Currencies that an account can select, by ISO 4217 code. A transaction may carry any code. */
export const CURRENCIES: Readonly<Record<string, { name: string; symbol: string }>> = {
    INR: { name: "Indian rupee", symbol: "₹" },
    USD: { name: "US dollar", symbol: "$" },
    EUR: { name: "Euro", symbol: "€" },
    GBP: { name: "British pound", symbol: "£" },
    AED: { name: "UAE dirham", symbol: "AED\u00A0" },
    SAR: { name: "Saudi riyal", symbol: "SAR\u00A0" },
    SGD: { name: "Singapore dollar", symbol: "S$" },
    AUD: { name: "Australian dollar", symbol: "A$" },
    CAD: { name: "Canadian dollar", symbol: "C$" },
    NPR: { name: "Nepalese rupee", symbol: "NPR\u00A0" },
};

export function getCurrencySymbol(currency: string): string {
    return CURRENCIES[currency]?.symbol ?? `${currency}\u00A0`;
}
