/** 14:00 on Thursday 7 January 2027 in Asia/Kolkata. */
export const TEST_NOW = "2027-01-07T08:30:00.000Z";

export function createTestClock() {
    let epochMs = Date.parse(TEST_NOW);
    let timezone = "Asia/Kolkata";
    return {
        getNow: () => new Date(epochMs),
        getTimezone: () => timezone,
        setNow: (timestamp: string) => void (epochMs = Date.parse(timestamp)),
        advanceBy: (durationMs: number) => void (epochMs += durationMs),
        setTimezone: (name: string) => void (timezone = name),
    };
}
