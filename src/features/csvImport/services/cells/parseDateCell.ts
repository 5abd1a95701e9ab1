import { addDays, DAY_MS, type LocalDate } from "@dinkhata/domain/time/localDay";
import { MONTHS } from "@dinkhata/domain/transactionText/dateWords";

/** "yearDayMonth" reads a date that starts with a 4-digit year in that order, and any other day first. */
export type DateOrder = "dayFirst" | "monthFirst" | "yearFirst" | "yearDayMonth";

interface TimeCell {
    /** "HH:mm:ss". */
    time: string;
    /** "Z", "+05:30", or "" for local time. */
    utcOffset: string;
}

export interface DateCell extends Partial<TimeCell> {
    date: LocalDate;
}

const MAX_DATE_LENGTH = 60;
const FIRST_YEAR = 1970;
const SPREADSHEET_EPOCH = "1899-12-30";

/** A time with dots needs seconds or a meridiem, and must not be the whole cell, to differ from a date. */
const TIME =
    /(?:^(?=\d\d?:)|t|[\s,|-]+(?=\d\d?:)|\s+(?:at )?)(\d\d?)(?::|\.(?=\d\d(?:\.\d\d\b| ?[ap])))(\d\d)(?:[:.](\d\d)(?:\.\d+)?)? ?(?:([ap])\.?m\b\.?)? ?(?:ist|hrs|(?:utc|gmt)?([+-][01]\d:?[0-5]\d)|(z|utc|gmt))?/;
const WEEKDAY_OR_ORDINAL = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(?:st|nd|rd|th)\b/g;
const DATE_PARTS =
    /^[\s,]*(\d{1,4}(?!\d)|[a-z]{3,9})[\s,./–-]*(\d\d?(?!\d)|[a-z]{3,9})[\s,./'’–-]*(\d{1,4})[\s,.]*$/;
const COMPACT_DATES = [/^(20\d\d)(0\d|1[0-2])(\d\d)$/, /^(\d\d?)(\d\d)(20\d\d)$/, /^(\d\d)(\d\d)(\d\d)$/];
/** Days since SPREADSHEET_EPOCH, for the years 2009 to 2064. */
const SERIAL_DATE = /^[45]\d{4}(?:\.\d+)?$/;

function padNumber(value: number | string): string {
    return String(value).padStart(2, "0");
}

function buildDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
    if (dayText.length > 2) return null;
    const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
    const month = MONTHS.get(monthText) ?? Number(monthText);
    const day = Number(dayText);
    const isValid = new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
    return isValid && year >= FIRST_YEAR && year < 2100
        ? `${year}-${padNumber(month)}-${padNumber(day)}`
        : null;
}

function orderDateParts(
    [, first = "", second = "", third = ""]: string[],
    order: DateOrder,
): LocalDate | null {
    if (MONTHS.has(first)) return buildDate(third, first, second);
    if (first.length === 4 && order === "yearDayMonth") return buildDate(first, third, second);
    if (first.length === 4 || (order === "yearFirst" && third.length < 4))
        return buildDate(first, second, third);
    const isMonthFirst = order === "monthFirst" && !MONTHS.has(second);
    return isMonthFirst ? buildDate(third, first, second) : buildDate(third, second, first);
}

function buildTime([
    ,
    hourText,
    minute = "",
    second = "00",
    meridiem,
    offset,
    utcName,
]: string[]): TimeCell | null {
    const clockHour = Number(hourText);
    const hour = meridiem && clockHour <= 12 ? (clockHour % 12) + (meridiem === "p" ? 12 : 0) : clockHour;
    if (hour > 23 || minute > "59" || second > "59") return null;
    return { time: `${padNumber(hour)}:${minute}:${second}`, utcOffset: offset ?? (utcName ? "Z" : "") };
}

export function parseTimeCell(cell: string): TimeCell | null {
    const match = cell.length <= MAX_DATE_LENGTH && TIME.exec(` ${cell.toLowerCase()}`);
    return match ? buildTime(match) : null;
}

/** Parses a date that has separators or a month name, and therefore cannot be an amount or a reference. */
function parseSeparatedDate(cell: string, order: DateOrder): DateCell | null {
    if (cell.length < 6 || cell.length > MAX_DATE_LENGTH) return null;
    const text = cell.toLowerCase();
    const timeMatch = TIME.exec(text);
    const parts = DATE_PARTS.exec(
        (timeMatch ? text.replace(TIME, " ") : text).replace(WEEKDAY_OR_ORDINAL, ""),
    );
    const date = parts && orderDateParts(parts, order);
    return date ? { date, ...(timeMatch && buildTime(timeMatch)) } : null;
}

/** Parses a cell of the date column, where a bare number is a date too. */
export function parseDateCell(cell: string, order: DateOrder): DateCell | null {
    if (SERIAL_DATE.test(cell)) {
        const timeMs = Math.round(((Number(cell) % 1) * DAY_MS) / 1000) * 1000;
        const time = new Date(timeMs).toISOString().slice(11, 19);
        return { date: addDays(SPREADSHEET_EPOCH, Math.floor(Number(cell))), time };
    }
    const parts = COMPACT_DATES.find((pattern) => pattern.test(cell))?.exec(cell);
    if (!parts) return parseSeparatedDate(cell, order);
    const date = orderDateParts(parts, order);
    return date ? { date } : null;
}

export function isDateCell(cell: string): boolean {
    return (parseSeparatedDate(cell, "dayFirst") ?? parseSeparatedDate(cell, "monthFirst")) !== null;
}
