import { type Amount, parseAmount } from "@dinkhata/domain/money/amount";

import { findSentenceEnd } from "./segmentBody";

export interface AmountMatch {
    amount: Amount;
    currency: string;
    /** The index after the last digit. */
    endIndex: number;
}

/** ISO 4217 codes. Those that are English words, such as ALL and TOP, are left out. */
const CURRENCY_CODES = `
    INR AED AMD AUD AZN BDT BHD BRL BTN CAD CHF CNY CZK DKK EGP EUR GBP GEL HKD HUF IDR ILS ISK JOD JPY KES
    KHR KRW KWD KZT LAK LKR MAD MOP MUR MVR MXN MYR NGN NOK NPR NZD OMR PHP PLN QAR RON RUB SAR SCR SEK SGD
    THB TRY TWD TZS USD UZS VND ZAR`
    .trim()
    .split(/\s+/);

const CURRENCY_BY_MARKER = new Map([
    ...CURRENCY_CODES.map((code) => [code, code] as const),
    ...Object.entries({
        $: "USD",
        US$: "USD",
        S$: "SGD",
        A$: "AUD",
        C$: "CAD",
        "€": "EUR",
        "£": "GBP",
        "¥": "JPY",
    }),
]);

const MARKER = String.raw`\b(?:rs|re|rupees?|${CURRENCY_CODES.join("|")}|(?:us|[sac])\$)|[$€£¥]`;
/** A verb marks an amount that has no currency marker, as in "debited by 150.0". */
const VERB = String.raw`\b(?:(?:debited|credited|debit|credit|dr|cr)\.?(?: (?:by|with|for|of))?|(?:amt|amount|payment|txn|transaction) of|amt|amount|paid|sent|spent|received)`;

/** A number that is no part of a date, time, percentage or identifier. */
const NUMBER = /(?:\d+(?:,\d+)*(?:\.\d+)?|\.(?<=[ .]\.)\d\d)/g;
const NUMBER_CONTINUATION = /[/:-]\d|-[a-z]{3}-|%|@|[x*]{2}/iy;

/** The remaining patterns are sticky: each is tested at the start or the end of one number. */
const MARKER_BEFORE = new RegExp(
    String.raw`(?<=(${MARKER}|(?<=by|for|with|of|ed)(?:rs|inr))[ .:-]{0,3})`,
    "iy",
);
const MARKER_AFTER = new RegExp(
    String.raw` ?(rs|rupees|${CURRENCY_CODES.join("|")})\b(?![ .:]{0,2}\d)|/-`,
    "iy",
);
const VERB_BEFORE = new RegExp(String.raw`(?<=${VERB}[ :]{1,2})[\d,.]{1,13}(?![\w,])`, "iy");
const VERB_AFTER =
    /(?<=\.\d\d?) (?:is |was |has been )?(?:debited|credited|spent|paid|withdrawn|deposited)/iy;
const BALANCE_BEFORE =
    /(?<=\b(?:(?:av[ailb]*|clr|total)?bal|balance|limit|lmt|outstanding|o\/s|due(?! to)|avl|avbl|avlbl|available)\b(?:(?!debit(?! card)|credit(?! card| limit)|paid|spent|used|deduct|added|charg|top|load|refund|receiv|for (?:rs|inr)|\. [a-z]{4}|\d\.\d\d\b(?!\.\d)|(?:rs|inr)[ .:]{0,2}\d[\d,]*\W{1,3}(?:rs|inr))[^!?;]){0,70})/iy;
const BALANCE_AFTER = / is (?:your|the)(?: \w+){0,3} (?:balance|limit)/iy;

function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
    pattern.lastIndex = index;
    return pattern.exec(text);
}

function readAmount(text: string, startIndex: number, digits: string): AmountMatch | null {
    const endIndex = startIndex + digits.length;
    const marker = matchAt(MARKER_BEFORE, text, startIndex) ?? matchAt(MARKER_AFTER, text, endIndex);
    if (!marker) {
        const hasVerb = matchAt(VERB_BEFORE, text, startIndex) ?? matchAt(VERB_AFTER, text, endIndex);
        if (!hasVerb || matchAt(NUMBER_CONTINUATION, text, endIndex)) return null;
    }
    if (matchAt(BALANCE_BEFORE, text, startIndex) || matchAt(BALANCE_AFTER, text, endIndex)) return null;
    // Some banks print 3 decimals. An amount has 2, so a dinar amount loses its last digit.
    const { amount } = parseAmount(digits.replace(/(\.\d\d)\d+$/, "$1"));
    const currency = CURRENCY_BY_MARKER.get(marker?.[1]?.toUpperCase() ?? "") ?? "INR";
    return amount === null ? null : { amount, currency, endIndex };
}

/**
 * Returns the first amount in the sentence of the verb at `verbIndex`, or else the first amount of
 * `text`. A balance, limit or amount due is never returned.
 */
export function extractAmount(text: string, verbIndex: number): AmountMatch | null {
    let firstMatch: AmountMatch | null = null;
    NUMBER.lastIndex = 0;
    for (let number = NUMBER.exec(text); number; number = NUMBER.exec(text)) {
        const match = readAmount(text, number.index, number[0]);
        if (!match) continue;
        const sentenceEnd = findSentenceEnd(text, Math.min(match.endIndex, verbIndex));
        if (sentenceEnd >= Math.max(match.endIndex, verbIndex)) return match;
        firstMatch ??= match;
        if (match.endIndex > verbIndex) break;
    }
    return firstMatch;
}
