import { combinePatterns, combineWordPatterns } from "@dinkhata/domain/narration/combinePatterns";

import { TRAILING_FIGURE } from "./readName";
import { findSentenceEnd } from "./segmentBody";

const NARRATION_START = combineWordPatterns([
    /(?:infor?(?: ?[:-]| (?=\w+[/*-])|(?=[a-z]{3}\*))|(?:desc|narration|particulars) ?[:-]) ?/,
    // A channel code and its separator, as in "UPI/", "NEFT Cr-" and "ACH DR INW PAY/".
    /(?=(?:rev-)?(?:upi|imps|neft|rtgs|n?ach|ecs|mmt|pos|ecom|ft|bil|in[bf]|ift|vin|vps|nfs|clg|trf|mb|cms|apbs?)(?:inward|inw|[cd]r| (?:cr|dr|c|d|credit|debit|inw|pay|pur|trf|txn)\b){0,3}(?::? ?[/*]| ?-|:(?=[a-z]{3}))(?! ?(?:ref|mandate|rs|inr|neft|imps|rtgs)))/,
    /(?=[nr]\/[a-z]{4}\w+\/|[\dx]{4,20}-tpt-|neftinward )/,
]);
/** The last alternative is the bank's signature. */
const NARRATION_END = combinePatterns([/[\n;("]/, TRAILING_FIGURE, / - ?(?:[a-z&]+ ){0,4}bank\b/]);

/** Returns the statement narration that an alert quotes, such as "UPI/P2M/…/SHOP", or "". */
export function extractNarration(text: string): string {
    const start = NARRATION_START.exec(text);
    if (!start) return "";
    const startIndex = start.index + start[0].length;
    const sentence = text.slice(startIndex, findSentenceEnd(text, startIndex));
    const endIndex = sentence.search(NARRATION_END);
    return endIndex === -1 ? sentence : sentence.slice(0, endIndex);
}
