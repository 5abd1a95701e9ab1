const BASE_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff with jitter between 50% and 100%, and never less than the server's Retry-After. */
export function getRetryDelayMs(failureCount: number, retryAfterMs = 0): number {
    const backoffMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
    return Math.max(retryAfterMs, backoffMs * (0.5 + Math.random() / 2));
}
