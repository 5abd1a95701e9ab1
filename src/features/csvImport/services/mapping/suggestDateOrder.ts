import { countDaysBetween, type LocalDate } from "@dinkhata/domain/time/localDay";

import { type DateOrder, parseDateCell } from "../cells/parseDateCell";

/** A year-first date that is read day first has its day as the year, which spreads a month over decades. */
const MAX_PLAUSIBLE_SPAN_DAYS = 3 * 365;

/** Returns "dayFirst" unless `values` prove another order. A date after `lastDate` counts as invalid. */
export function suggestDateOrder(values: readonly string[], lastDate: LocalDate): DateOrder {
    const distinctValues = [...new Set(values)];
    function measureOrder(order: DateOrder): { validCount: number; spanDays: number } {
        const dates = distinctValues.flatMap((value) => parseDateCell(value, order)?.date ?? []).sort();
        return {
            validCount: dates.filter((date) => date <= lastDate).length,
            spanDays: countDaysBetween(dates[0] ?? lastDate, dates.at(-1) ?? lastDate),
        };
    }
    const dayFirst = measureOrder("dayFirst");
    if (dayFirst.spanDays > MAX_PLAUSIBLE_SPAN_DAYS) {
        const yearFirst = measureOrder("yearFirst");
        if (yearFirst.validCount >= dayFirst.validCount && yearFirst.spanDays < dayFirst.spanDays / 2)
            return "yearFirst";
    }
    // A spreadsheet in a US locale saves 06-01-2027 as 2027/06/01, and leaves 31-12-2026 as text.
    if (new Set(distinctValues.map((value) => /^\d{4}\D/.test(value))).size > 1) {
        const swapped = measureOrder("yearDayMonth");
        if (swapped.validCount >= dayFirst.validCount && swapped.spanDays < dayFirst.spanDays)
            return "yearDayMonth";
    }
    if (dayFirst.validCount === distinctValues.length) return "dayFirst";
    return measureOrder("monthFirst").validCount > dayFirst.validCount ? "monthFirst" : "dayFirst";
}
