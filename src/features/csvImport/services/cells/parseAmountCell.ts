import { type Amount, parseAmount, ZERO_AMOUNT } from "@dinkhata/domain/money/amount";
import { CURRENCIES } from "@dinkhata/domain/money/currencies";

export type DecimalSeparator = "." | ",";
export type AmountSign = "debit" | "credit" | "minus" | "plus" | "none";

export interface AmountCell {
    /** The absolute value, which can be ZERO_AMOUNT. */
    amount: Amount;
    sign: AmountSign;
    currency: string | null;
}

const MAX_AMOUNT_LENGTH = 40;

const CURRENCY_BY_MARKER: ReadonlyMap<string, string> = new Map([
    ...["RS", "RUPEES"].map((marker) => [marker, "INR"] as const),
    ...Object.entries(CURRENCIES).flatMap(([code, { symbol }]) => [
        [code, code] as const,
        [symbol.trim(), code] as const,
    ]),
]);
/** In order of precedence: "(Cr)" is a credit although it has parentheses. */
const SIGN_MARKERS: readonly [AmountSign, string[]][] = [
    ["debit", ["DR", "D", "DB", "DEBIT"]],
    ["credit", ["CR", "C", "CREDIT"]],
    ["minus", ["-", "−", "–", "(", ")"]],
    ["plus", ["+"]],
];
const SIGN_MARKER_SET = new Set(SIGN_MARKERS.flatMap(([, markers]) => markers));

const AMOUNT_PARTS = /^(\D*?)((?:(?<![A-Z])\.)?\d(?:[\d.,'’ ]*\d)?)(\D*)$/;
/** It skips "?", which a spreadsheet writes for "₹" in a legacy code page. */
const MARKER = /[A-Z]+\$?|[^\s.?]/g;
/** Digits that a spreadsheet adds when it prints a binary float, as in 412.49999999999994. */
const FLOAT_ARTIFACT = /\.\d\d(?:00+|0{6}\d+|9{6}\d+)$/;
const PLACEHOLDER = /^(?:(?:₹|rs\.?|inr)? ?[-–—*=]+|n\/?a|nil|null|none|nan)?$/i;

/** True for the ways in which statements write "no value". */
export function isBlankCell(cell: string): boolean {
    return PLACEHOLDER.test(cell);
}

/** Returns the currency that `text` names, as in "Amount (INR)". */
export function findCurrency(text: string): string | null {
    const marker = text
        .toUpperCase()
        .match(MARKER)
        ?.find((token) => CURRENCY_BY_MARKER.has(token));
    return CURRENCY_BY_MARKER.get(marker ?? "") ?? null;
}

function parseNumber(text: string, decimalSeparator: DecimalSeparator): Amount | null {
    const pointText =
        decimalSeparator === "." ? text : text.replace(/[.,]/g, (mark) => (mark === "." ? "," : "."));
    const groupedText = pointText.replace(/['’ ]/g, ",");
    const { amount, error } = parseAmount(
        FLOAT_ARTIFACT.test(groupedText) ? Number(groupedText.replace(/,/g, "")).toFixed(2) : groupedText,
    );
    return error === "zero" ? ZERO_AMOUNT : amount;
}

/** Parses forms such as "1,12,400.00", "-₹80", "(80.00)", "80.00-", "Rs. 80/-" and "80.00 Dr.". */
export function parseAmountCell(cell: string, decimalSeparator: DecimalSeparator): AmountCell | null {
    const parts = cell.length <= MAX_AMOUNT_LENGTH && AMOUNT_PARTS.exec(cell.toUpperCase().replace("/-", ""));
    if (!parts) return null;
    const [, prefix = "", numberText = "", suffix = ""] = parts;
    const amount = parseNumber(numberText, decimalSeparator);
    if (amount === null) return null;
    const affixes = `${prefix} ${suffix}`;
    const markers: string[] = affixes.match(MARKER) ?? [];
    if (markers.length === 0) return { amount, sign: "none", currency: null };
    if (!markers.every((marker) => SIGN_MARKER_SET.has(marker) || CURRENCY_BY_MARKER.has(marker)))
        return null;
    const sign = SIGN_MARKERS.find(([, signMarkers]) =>
        signMarkers.some((marker) => markers.includes(marker)),
    );
    return { amount, sign: sign?.[0] ?? "none", currency: findCurrency(affixes) };
}

export function toMinorUnits(amount: Amount, isNegative: boolean): number {
    return Number(amount.replace(".", "")) * (isNegative ? -1 : 1);
}

/** Returns the signed value of `cell` in minor units, or null if it is no amount. */
export function parseMinorUnits(cell: string, decimalSeparator: DecimalSeparator): number | null {
    const amountCell = parseAmountCell(cell, decimalSeparator);
    return amountCell && toMinorUnits(amountCell.amount, ["minus", "debit"].includes(amountCell.sign));
}

export function isAmountCell(cell: string): boolean {
    return (parseAmountCell(cell, ".") ?? parseAmountCell(cell, ",")) !== null;
}

/** Returns "," only when more of `cells` are amounts with a decimal comma than with a decimal point. */
export function detectDecimalSeparator(cells: readonly string[]): DecimalSeparator {
    const countAmounts = (separator: DecimalSeparator): number =>
        cells.filter((cell) => parseAmountCell(cell, separator)).length;
    return countAmounts(",") > countAmounts(".") ? "," : ".";
}
