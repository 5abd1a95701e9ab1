import type { ColumnRole } from "../mapping/columnMapping";

export type HeaderRole = ColumnRole | "balance" | "remark" | "ignored";

export interface HeaderMatch {
    role: HeaderRole;
    /** Among the columns of one role, the lowest rank is preferred. */
    rank: number;
}

const DEBIT = String.raw`\b(?:dr|debits?|debited|withdrawa?ls?|withdrawn?|out|outflow|spent|expenses?)\b`;
const CREDIT = String.raw`\b(?:cr|credits?|credited|deposits?|deposited|(?<=^|paid |money |cash )in(?! rs| inr)|inflow|received|receipts?|income)\b`;

/** The first matching rule applies. Patterns see lower-case words that are separated by single spaces. */
const HEADER_RULES: readonly [role: HeaderRole, rank: number, pattern: RegExp][] = [
    ["balance", 1, /\b(?:opening|previous) bal/],
    ["balance", 0, /\b(?:bal|balance|outstanding|running total)\b/],
    [
        "ignored",
        0,
        /\b(?:due|limit|rewards?|points?|coins|branch|instrument|holder|member|customer|rate|serial)\b/,
    ],
    ["ignored", 0, /\b(?:foreign|intl|international|original|forex|fx|fcy)\b.*\b(?:amount|amt|currency)\b/],
    [
        "ignored",
        0,
        /^(?:s[lr]?(?: ?no)?|no|(?:your )?(?:account|a c|card|bank)(?: no| number| name| type)?)$/,
    ],
    ["date", 2, /^val(?:ue)? (?:date?|dt)\b/],
    ["date", 1, /^(?:post|posting|posted|settlement|statement|completed) (?:date?|dt|on)\b/],
    ["date", 0, /\b(?:date|dated|dt|datetime|timestamp)\b|दिनांक|तारीख/],
    ["time", 0, /\btime\b/],
    ["status", 0, /\bstatus\b|^state$/],
    ["description", 0, /\b(?:narration|narrative|description|desc|particulars?)\b|विवरण/],
    ["reference", 0, /\b(?:utr|rrn|upi ref)\b/],
    ["reference", 1, /\b(?:ref|refno|reference)\b/],
    ["reference", 2, /\b(?:transaction|txn|tran) (?:id|no|number)\b/],
    ["ignored", 0, /\b(?:chq|chqno|cheque|check|id|no|number|code|count)\b/],
    ["direction", 0, new RegExp(`^(?!.*(?:amount|amt))(?=.*${DEBIT})(?=.*${CREDIT})`)],
    ["direction", 0, /\b(?:sign|indicator|direction|drcr|crdr)\b|^(?:d c|c d)$/],
    ["amount", 0, new RegExp(`^(?=.*${DEBIT})(?=.*${CREDIT})`)],
    ["description", 1, /^(?:paid to|spent on)\b/],
    ["type", 0, /\b(?:activity|type|category)\b/],
    ["debit", 0, new RegExp(`${DEBIT}|^(?:paid|payments?)$|नामे|निकासी`)],
    ["credit", 0, new RegExp(`${CREDIT}|जमा`)],
    ["ignored", 0, /\b(?:fees?|tax|gst|cashback|discount)\b/],
    ["amount", 0, /^(?=.*\b(?:amount|amt)\b).*\b(?:inr|rs|billing|billed)\b/],
    ["amount", 1, /\b(?:amount|amt)\b|राशि/],
    ["amount", 2, /^(?:(?:transaction )?value|total|price|cost|inr|rs)\b/],
    ["payer", 0, /^(?:sender|payer|remitter|from)\b(?! to| receiver| payee)/],
    ["currency", 0, /\b(?:billing|account) currency\b/],
    ["currency", 1, /\b(?:currency|ccy)\b/],
    [
        "description",
        1,
        /\b(?:details?|merchant|payee|receiver|recipient|beneficiary|counterparty|destination|transaction remarks?)\b/,
    ],
    ["description", 2, /\b(?:name|party|item|title|to)\b|^transactions?$/],
    ["remark", 0, /\b(?:remarks?|memo|notes?|comments?)\b/],
];

const MAX_LABEL_LENGTH = 60;

export function matchHeaderRole(label: string): HeaderMatch | undefined {
    if (label === "" || label.length > MAX_LABEL_LENGTH) return undefined;
    const words = label
        .replace(/([a-z])(?=[A-Z])/g, "$1 ")
        .toLowerCase()
        .replace(/[^a-z\u0900-\u097F]+/g, " ")
        .trim();
    const rule = HEADER_RULES.find(([, , pattern]) => pattern.test(words));
    return rule && { role: rule[0], rank: rule[1] };
}
