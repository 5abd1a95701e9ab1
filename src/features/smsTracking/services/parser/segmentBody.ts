import { combineWordPatterns } from "@dinkhata/domain/narration/combinePatterns";

const FOOTER_START = combineWordPatterns([
    // Dispute instructions
    /not (?:you|u|yours)\b/,
    /(?:(?:trxn|txn)\.? )?not (?:done|made|initiated|authori[sz]ed) by/,
    /if (?:not|this|the|it|you|u|ur|txn|transaction|unauthori[sz]ed)\b/,
    /in case\b/,
    /(?:to|for) (?:dispute|report|raise|stop|know|view|check|unsubscribe|any|more|details|quer|help\b(?! [a-z]+ on)|assistance)(?![a-z]{4})/,
    /to block (?:your|ur|the|card|upi|a\/c|debit|credit|it|sms|call|send)\b/,
    /(?:fraud\?|dispute\b|helpline|toll[ -]?free|block a\/c|sms (?:block|blk))/,
    /(?:call|dial|contact|whatsapp)(?: us| bal)?(?: on| at| to)?[ :]{0,2}\+?\d/,
    // Safety advice
    /(?:never|do not|don't) (?:share|disclose)/,
    // Links
    /https?:/,
    /(?:click|tap|visit)(?: here| on| to| www|:)/,
]);

/** A full stop ends a sentence unless it follows an abbreviation or initial, or lies inside a word. */
const SENTENCE_END =
    /[!?]|\.(?<!\b(?:rs|inr|no|ac|acct|amt|ref|txn|trxn|avl|min|dt|dr|cr|mrs?|ms|smt|shri|pvt|co|st|[a-z])\.)(?:\s|$|(?<=\d\.)(?=[a-z]+\b(?!@)))/gi;

/** Returns `text` without its footer. Advice that precedes every digit is a preamble and is kept. */
export function removeFooter(text: string): string {
    const contentIndex = Math.max(text.search(/\d/), 0);
    const footerOffset = text.slice(contentIndex).search(FOOTER_START);
    return footerOffset === -1 ? text : text.slice(0, contentIndex + footerOffset);
}

/** Returns the index of the first sentence end at or after `startIndex`, or `text.length`. */
export function findSentenceEnd(text: string, startIndex: number): number {
    SENTENCE_END.lastIndex = startIndex;
    return SENTENCE_END.exec(text)?.index ?? text.length;
}
