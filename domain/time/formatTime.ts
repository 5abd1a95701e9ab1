import moment from "moment";

import { addDays, type LocalDate, type Timestamp, toLocalDate, toLocalTime } from "./localDay";

/** Returns "Tue, 5 Jan", with the year when it differs from that of `today`. */
export function formatDate(date: LocalDate, today: LocalDate): string {
    return moment.utc(date).format(date.slice(0, 4) === today.slice(0, 4) ? "ddd, D MMM" : "ddd, D MMM YYYY");
}

/** Returns "Today", "Yesterday" or the output of `formatDate`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    if (date === today) return "Today";
    return date === addDays(today, -1) ? "Yesterday" : formatDate(date, today);
}

/** Returns "Thursday, 7 January". */
export function formatLongDate(date: LocalDate): string {
    return moment.utc(date).format("dddd, D MMMM");
}

/** Converts "HH:mm" to "9:12 am". */
export function formatTimeOfDay(time: string): string {
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? "am" : "pm"}`;
}

/** Returns "Today, 9:12 am". */
export function formatDateTime(instant: Date | Timestamp, today: LocalDate, timezone: string): string {
    const dateText = formatRelativeDate(toLocalDate(instant, timezone), today);
    return `${dateText}, ${formatTimeOfDay(toLocalTime(instant, timezone))}`;
}
