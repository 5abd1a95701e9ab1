const OTP_PATTERN = /(?<![a-z])otps?(?![a-z])|one[\s-]*time[\s-]*pass[\s-]*word|verification[\s-]*code/i;

/** "OTP" inside a longer word, such as the merchant DOTPE, does not count. */
export function containsOtp(body: string): boolean {
    return OTP_PATTERN.test(body);
}
