import { CURRENCY_NAMES, CURRENCY_SYMBOLS } from "../transactionText/amountWords";
import { MONTHS } from "../transactionText/dateWords";
import { ENGLISH_CARDINALS } from "../transactionText/numberWords";
import { joinText } from "../transactionText/token";
import { tokenizeText } from "../transactionText/tokenizeText";
import { createTermSet } from "../transactionText/wordTables";

export type SecretKind = "otp" | "pin" | "password" | "card";

const PASSWORD_TERM = "(?:\\b(?:pass ?words?|pasword|passwd|pwd|pass ?code|passphrase)\\b|पासवर्ड)";

/** Terms that make a nearby number a secret. A "PIN code" of six digits is a postal code. */
const CODE_TERMS: readonly (readonly [SecretKind, RegExp])[] = [
    ["otp", /(?<![a-z])o\.?t\.?ps?(?![a-z])|one[ -]?time (?:pass ?(?:word|code)|pin|code)|ओटीपी/],
    ["otp", /(?:verification|security|login|auth\w*|secret|sms|bank|2fa|\bmy|\bthe) code/],
    ["otp", /\b(?:use|enter|your(?! pin)(?: \w+)?) code|(?<=\d )to (?:verify|log ?in|sign ?in)/],
    ["pin", /(?:atm|upi|card) ?pin|(?<![a-z])[mt]?pin(?![a-z]| ?code\D{0,8}\d{6})|पिन/],
    ["card", /(?<![a-z])cv[vc](?![a-z])/],
    ["password", new RegExp(PASSWORD_TERM)],
];

const LINKING_WORDS = "(?:[ :=#\"'“‘(-]|\\b(?:is|was|hai|h|my|mera|your|the|no|number|code|to|as|of|s)\\b)*";
const LINK_PATTERN = new RegExp(`^${LINKING_WORDS}$`);
/** The text between "PIN" and its value in "PIN for my card is 1200". */
const QUALIFIED_LINK_PATTERN = /^ (?:for|of|on) [^.?!]{1,60} (?:is|was):? $/;
/** Digits outside a grouped or decimal amount, a date and a masked account number. */
const CODE_PATTERN = /(?<![\dx*]|\d[,./-])\d{3,8}(?!\d|[,./-]\d)/g;
const SPACED_CODE_PATTERN = /\b(?:\d(?:[ -]\d){3,}|\d\d(?: \d\d){1,2}|\d{3}[ -]\d{3})\b/g;
const CARD_NUMBER_PATTERN = /\d{13,}|\d{4}(?:[ .-]{1,3}\d{4}){3}|\d{4}[ -]\d{6}[ -]\d{4,5}|\d{8}[ -]\d{8}/g;
const AMOUNT_OR_YEAR_LIST_PATTERN = /^(?:(?:[1-9]\d(?:\d0|99)|20\d\d) ?)+$/;
const BARE_OTP_PATTERN = /^\d{4}(?!00)\d\d$/;

/** After one of these, a number is an amount or a year. */
const QUANTITY_PREFIXES: ReadonlySet<string> = new Set([
    ...CURRENCY_SYMBOLS,
    ...MONTHS.keys(),
    ...createTermSet(`
        of, for, in, since, above, over, under, below, than, upto, worth, pay, paid, paying, spend, spent, send,
        sent, lost, cost, costs, charged, took, stole, withdraw, withdrew, transfer, ending
    `),
]);

const STATED_PASSWORD_PATTERNS = [
    `${PASSWORD_TERM}(?: (?:for|of|to|on)(?: \\S+){1,4}?)?(?:(?: is| was| hai|['’]s)\\b| -) ?(\\S+)`,
    `${PASSWORD_TERM}(?: for(?: \\S+){1,4}?)? ?([:=] ?\\S)`,
    `${PASSWORD_TERM} (\\S+) (?:hai|h|tha|है)(?![a-z])`,
    `(?:set|changed?|reset) (?:\\S+ ){0,3}${PASSWORD_TERM} (?:to|as) (\\S+)$`,
    `(?:^| )(\\S+) (?:is|hai) (?:my|the|mera) (?:\\S+ ){0,2}${PASSWORD_TERM}`,
    `^(?:my |mera )?(?:\\w*bank\\w* )?${PASSWORD_TERM} (\\S+)$`,
].map((source) => new RegExp(source, "g"));

/** Words that describe a password without giving it: "my password is weak". */
const PASSWORD_DESCRIPTIONS = createTermSet(`
    a, an, the, my, it, this, that, not, no, never, too, very, so, also, still, being, in, on, with, what, where,
    which, why, how, safe, secure, strong, weak, wrong, incorrect, correct, good, bad, best, long, short, old,
    needed, required, necessary, stored, saved, asked, used, shared, expired, lost, stolen, leaked, hacked,
    compromised, changed, forgotten, locked, blocked, reset, change, help, tips, manager, protected, private,
    kya, kaise, kahan, kyun, nahi, galat, chahiye, zaroori, badalna, dena, mangta
`);
/** Letters with digits or symbols, other than an amount such as "rs1200" or "1200rs". */
const PASSWORD_LIKE_PATTERN =
    /^(?!(?:rs\.?|inr|₹)?[\d,.]+(?:rs|k|\/\w*|-\w+)?\W*$)(?=.*[a-z])(?=.*[\d@#$*_]).{6,}/;

function normalizeText(text: string): string {
    return joinText(tokenizeText(text.normalize("NFKC").replace(/[\u200B-\u200F\u2060]/g, "")))
        .trim()
        .toLowerCase()
        .replace(/[\u2010-\u2015]/g, "-")
        .replace(/\b(?!one[ -]?time)[a-z]+\b/g, (word) => String(ENGLISH_CARDINALS.get(word) ?? word));
}

function hasCardNumber(text: string): boolean {
    const numbers: string[] = text.match(CARD_NUMBER_PATTERN) ?? [];
    return numbers.some((digits) => !AMOUNT_OR_YEAR_LIST_PATTERN.test(digits));
}

/** A number beside the term is the code. Elsewhere it is the code unless it reads as an amount. */
function hasCode(text: string, termPattern: RegExp): boolean {
    if (!termPattern.test(text)) return false;
    return [...text.matchAll(CODE_PATTERN)].some(({ 0: digits, index }) => {
        const partsBefore = text.slice(0, index).split(termPattern);
        const partsAfter = text.slice(index + digits.length).split(termPattern);
        const textBefore = partsBefore.at(-1) ?? "";
        const textAfter = partsAfter[0] ?? "";
        if (CURRENCY_NAMES.has(/^ ?([a-z]+)/.exec(textAfter)?.[1] ?? "")) return false;
        if (
            partsBefore.length > 1 &&
            (LINK_PATTERN.test(textBefore) || QUALIFIED_LINK_PATTERN.test(textBefore))
        )
            return true;
        if (QUANTITY_PREFIXES.has(/([a-z]+|\S)\.? ?$/.exec(textBefore.slice(-20))?.[1] ?? "")) return false;
        if (partsAfter.length > 1 && LINK_PATTERN.test(textAfter)) return true;
        return digits.length > 3 && !/^[1-9]\d*00$/.test(digits);
    });
}

function hasPassword(text: string): boolean {
    if (!new RegExp(PASSWORD_TERM).test(text)) return false;
    if (text.split(" ").some((word) => PASSWORD_LIKE_PATTERN.test(word))) return true;
    return STATED_PASSWORD_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]).some(
        ([, value = ""]) => !PASSWORD_DESCRIPTIONS.has(value.replace(/[.,?!]{1,3}$/, "")),
    );
}

/** Returns the kind of credential whose value `message` gives. Naming one, as in "what is an OTP?", gives none. */
export function findSecret(message: string): SecretKind | undefined {
    const text = normalizeText(message);
    if (hasCardNumber(text)) return "card";
    if (BARE_OTP_PATTERN.test(text)) return "otp";
    const joinedText = text.replace(SPACED_CODE_PATTERN, (code) => code.replace(/\D/g, ""));
    const codeKind = CODE_TERMS.find(([, termPattern]) => hasCode(joinedText, termPattern))?.[0];
    return codeKind ?? (hasPassword(text) ? "password" : undefined);
}
