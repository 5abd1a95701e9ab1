import { formatDateTime } from "@dinkhata/domain/time/formatTime";
import { addDays, getDayRange, isKnownTimezone, toLocalDate } from "@dinkhata/domain/time/localDay";

it("changes the local date at local midnight", () => {
    expect(toLocalDate("2027-01-06T18:29:59.999Z", "Asia/Kolkata")).toBe("2027-01-06");
    expect(toLocalDate("2027-01-06T18:30:00.000Z", "Asia/Kolkata")).toBe("2027-01-07");
});

it("returns a 23-hour range for the day on which daylight saving starts", () => {
    expect(getDayRange("2027-03-14", "America/New_York")).toEqual({
        start: "2027-03-14T05:00:00.000Z",
        end: "2027-03-15T04:00:00.000Z",
    });
});

it("adds days across a leap day and a year boundary", () => {
    expect([addDays("2028-03-01", -1), addDays("2026-12-31", 1)]).toEqual(["2028-02-29", "2027-01-01"]);
});

it.each([
    ["Asia/Calcutta", true],
    ["Mars/Olympus", false],
    ["constructor", false],
    ["__proto__", false],
])("isKnownTimezone(%j) is %s", (timezone, expected) => {
    expect(isKnownTimezone(timezone)).toBe(expected);
});

it.each([
    ["2027-01-06T18:35:00.000Z", "Today, 12:05 am"],
    ["2027-01-06T06:30:00.000Z", "Yesterday, 12:00 pm"],
    ["2027-01-05T14:00:00.000Z", "Tue, 5 Jan, 7:30 pm"],
    ["2026-12-31T03:42:00.000Z", "Thu, 31 Dec 2026, 9:12 am"],
])("formats %s as %j", (timestamp, expectedText) => {
    expect(formatDateTime(timestamp, "2027-01-07", "Asia/Kolkata")).toBe(expectedText);
});
