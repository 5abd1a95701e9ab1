import type { IndexedText } from "@dinkhata/domain/narration/IndexedText";
import { KeywordTable } from "@dinkhata/domain/narration/KeywordTable";

const OTP_TERMS = new KeywordTable([
    { keywords: "otp otps onetimepassword verificationcode" },
    { keywords: "o", after: /\.t\.p\b/ },
    {
        keywords: "one onetime",
        after: /(?:[\s-]+time|(?<=time))[\s-]*(?:pass[\s-]*(?:word|code)|pin\b|code\b)/,
    },
    { keywords: "verification", after: /[\s-]+code/ },
]);

/**
 * "OTP" inside a longer word, such as the merchant DOTPE, does not count. `message` holds the result
 * of `normalizeBody`, so that styled letters and typographic hyphens count.
 */
export function containsOtp(message: IndexedText): boolean {
    return OTP_TERMS.hasMatch(message);
}
