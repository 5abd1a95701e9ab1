import { hasDistinctiveWord } from "@dinkhata/domain/narration/bankingWords";
import { combinePatterns, combineWordPatterns } from "@dinkhata/domain/narration/combinePatterns";

import { findSentenceEnd } from "./segmentBody";

/** A longer phrase is a sentence that no delimiter ended, not a name. */
const MAX_NAME_LENGTH = 70;

/** Figures that follow a name or a narration. */
export const TRAILING_FIGURE = combineWordPatterns([
    /(?:(?:total|new|final|clear|clr|current|updated|remaining|closing|ledger|net|your|a\/c|av[ailb]{1,6}e?)[ .]{0,2}){0,3}(?:bal\b|lmt\b|(?:balance|limit|amt)(?=[ :.-]{0,3}(?:is\b|of\b|in\b|rs|inr|\d|$)))/,
    /(?:avl|avbl|avlbl|available)\b/,
    /(?:rs|inr|usd|eur|gbp|aed)[ .:]{0,3}\d/,
    /(?:on|at|dt|dated|date|value)[ .:]{1,2}(?:\d{1,4}[-/.: ]|\d\d?(?:st|nd|rd|th|[a-z]{3}\d|[a-z]{3}\b)|date|[a-z]{3,9} \d)/,
    /(?:ref(?:erence|no)?|rrn|utr|umr?n)(?![a-z])/,
]);

/** Template text that ends a name in any letter case. */
const NAME_END = combinePatterns([
    /[\n;(|"[<]| -|- /,
    // A comma is part of a name only before a legal form or a city, as in "Shop, Pune on card".
    /,(?! ?(?:inc|llc|ltd|pbc)\b|(?: ?[a-z]+\b){1,3} (?:on|with|using|via|has|is|was) )/,
    TRAILING_FIGURE,
    combineWordPatterns([
        /\d{1,4}[-/.](?:\d\d?|[a-z]{3})[-/.]\d|\d\d?:\d\d/,
        /\d\d?(?:st|nd|rd|th)?[ -]?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?(?![a-z])/,
        /(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}[ '-]{1,2}(?:\d\d?,|20\d\d)/,
        /(?:a\/c|(?:ac|acct|acc|account)(?![a-wyz])|card(?= ?(?:no|ending|[x*\d]))|ending\b|\d*x{2,}\d|x\d{3})/,
        /(?:upi|imps|neft|rtgs|txn|trxn|txnid|transaction|info(?=[:. -]*(?:$|[:-]))|via|thru|through|using|vide|order (?:id|no)|remarks?)\b/,
        /(?:debited|credited|failed|declined|reversed|refunded|successful(?:ly)?|has been|will be|is due)\b/,
        /(?:on|from|to|in|with|for|by) (?:your|ur)\b/,
        /[a-z\d-]+\.[a-z]{2,3}\/\w/,
    ]),
    /\*+ ?\d{3,4}\b|\.{2}/,
]);

/** Banks print a name in capitals or title case, so a change of letter case can end it. */
const CASE_SENSITIVE_END = combinePatterns(
    [
        / (?:on|at|for|to|from|by|in|into|is|was|has|have|had|will|with|as|towards|against|under|that|which|done|made|mandate|order|today|yesterday)(?![\w'@-]|\.\w)/,
        / (?:and|&) [a-z]| of(?= [a-z\d]|$)|, ?[a-z]/,
        // A past participle.
        / (?!limited|united|fried)[a-z]{3,}[^e\W]ed\b/,
        // Any lower-case word after a name in capitals.
        / (?<=[A-Z]{3} )(?!(?:and|of) [A-Z])[a-z]{2,}\b/,
        // A sentence that starts with no space after the full stop.
        /\.(?<=[A-Za-z]{3}\.)(?<!(?:Mrs|Smt|Pvt|www|WWW)\.)(?=[A-Z][a-z])(?!(?:Com|In|Ltd)\b)/,
    ],
    "",
);

const NAME_PREFIX =
    /^(?:(?:vpa|upi id|payee|beneficiary|merchant|linked|m\/s\.?|name)[ :-]{1,3}|upi[_-](?=[a-z])|[ :+"'-]+){1,3}/i;
const NAME_SUFFIX = /(?:[ .,:/*#'-]| (?:on|at|for|to|from|by|is|was|has|with|and|of)\b(?= *$)){1,8}$/i;
const UPI_ID = /^[\w.-]{1,60}@[a-z][a-z\d]*/i;

/** The start of a phrase about the user, a date or an instruction. */
const NON_NAME_START =
    /^(?:[Yy]our?|YOUR|[Uu]r|us|the|an?|this|that|be|at|on|to|for|by|in|is|was|has|and|from|with|any|all|more|using|avail\w*|avoid|block|get|pay|make|continue|order|bill|mobile|behalf|payment|purchase|failed|non)\b(?![.@])/;
const OWN_INSTRUMENT =
    /\b(?:(?:credit|debit|prepaid|gift|forex|bank) card|wallet|(?<!new )balance|(?:net|mobile|online|internet) ?banking|fastag)$|^\w+-\d{4}$/i;
const ACCOUNT_NUMBER_START = /^[ -]?(?:a\/c|ac|card|ending|\d*x+\d|\*+ ?\d)/i;
/** An order or reference number, a vehicle registration, or a narration, which has its own stage. */
const CODE =
    /^#|^[a-z]{0,6}\d{9}|^[a-z]{2}\d\d[a-z]{1,3}\d{4}$|\/.*\/|\d{4}[/*]|^(?:n?ach|ecs|neft|imps|rtgs|in[bf]|ift)\w*[/*-]/i;

function cutAt(text: string, pattern: RegExp): string {
    const index = text.search(pattern);
    return index === -1 ? text : text.slice(0, index);
}

/** Returns the name or UPI id at the start of `text`, or "" if `text` starts with anything else. */
export function readName(text: string): string {
    const phrase = text.replace(NAME_PREFIX, "").slice(0, 2 * MAX_NAME_LENGTH);
    const upiId = UPI_ID.exec(phrase)?.[0];
    if (upiId !== undefined) return upiId;
    if (NON_NAME_START.test(phrase)) return "";

    const clause = cutAt(cutAt(phrase, NAME_END), CASE_SENSITIVE_END);
    const name = clause.slice(0, findSentenceEnd(clause, 0)).replace(NAME_SUFFIX, "");
    const isAccount = OWN_INSTRUMENT.test(name) || ACCOUNT_NUMBER_START.test(phrase.slice(name.length));
    return isAccount || name.length > MAX_NAME_LENGTH || CODE.test(name) || !hasDistinctiveWord(name)
        ? ""
        : name;
}
