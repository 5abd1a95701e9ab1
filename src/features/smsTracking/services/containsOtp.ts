const OTP_PATTERN =
    /otp(?<![a-z]otp)s?(?![a-z])|\bo\.t\.p\b|one[\s-]*time[\s-]*(?:pass[\s-]*(?:word|code)|pin\b|code\b)|verification[\s-]*code/i;

/**
 * "OTP" inside a longer word, such as the merchant DOTPE, does not count. `text` is the result of
 * `normalizeBody`, so that styled letters and typographic hyphens count.
 */
export function containsOtp(text: string): boolean {
    return OTP_PATTERN.test(text);
}
