import {
    addDays,
    countDaysBetween,
    type LocalDate,
    MINUTE_MS,
    toLocalDate,
    toTimestamp,
} from "@dinkhata/domain/time/localDay";

import type { IncomingMessage } from "./memorySmsInbox";
import { buildMessage, type TemplateName } from "./messageTemplates";
import { BACKFILL_DAYS } from "../../src/features/smsTracking/services/scan/scanCursor";

type Schedule = { dayOfMonth: number } | { intervalDays: number };

/** The messages of one event share an amount and a reference, and arrive a minute apart. */
type SampleEvent = [
    schedule: Schedule,
    time: string,
    templates: TemplateName[],
    amounts: number[],
    names?: string[],
];

const SAMPLE_EVENTS: SampleEvent[] = [
    [{ dayOfMonth: 1 }, "06:30", ["salary"], [92_400], ["MAPLE LABS SALARY"]],
    [{ dayOfMonth: 2 }, "10:00", ["upiDebit", "upiCredit"], [10_000], ["ASHA RAO"]],
    [{ dayOfMonth: 3 }, "09:00", ["upiDebit"], [24_000], ["NOBROKER RENT"]],
    [{ dayOfMonth: 9 }, "11:00", ["cardDueReminder"], [11_480]],
    [{ dayOfMonth: 11 }, "20:00", ["upiDebit"], [1420.5, 1186, 1310], ["BESCOM"]],
    [{ dayOfMonth: 13 }, "19:00", ["cardBill", "cardBillReceipt"], [11_480]],
    [{ dayOfMonth: 18 }, "12:00", ["upiDebit"], [599], ["AIRTEL"]],
    [{ dayOfMonth: 22 }, "21:00", ["cardPurchase"], [649], ["NETFLIX"]],
    [{ intervalDays: 1 }, "08:10", ["upiDebit"], [20, 20, 40], ["SHARMA TEA STALL"]],
    [{ intervalDays: 1 }, "09:05", ["upiDebit"], [60, 112, 86, 45, 164], ["NAMMA METRO", "UBER", "RAPIDO"]],
    [
        { intervalDays: 2 },
        "13:10",
        ["upiDebit", "appPayment"],
        [140, 185, 220],
        ["UDUPI CAFE", "MEGHANA BIRYANI"],
    ],
    [{ intervalDays: 3 }, "20:20", ["cardPurchase"], [422, 318.5, 564, 289, 476], ["SWIGGY", "ZOMATO"]],
    [{ intervalDays: 4 }, "18:40", ["upiDebit"], [612, 348, 905, 274], ["BLINKIT", "BIGBASKET", "ZEPTO"]],
    [{ intervalDays: 5 }, "17:15", ["personal"], [450, 800]],
    [{ intervalDays: 6 }, "16:00", ["walletPayment"], [95, 130], ["CHAI POINT"]],
    [{ intervalDays: 9 }, "21:30", ["otp", "cardPurchase"], [1299, 649, 2150], ["AMAZON", "MYNTRA"]],
    [{ intervalDays: 11 }, "10:30", ["delivery"], [0]],
    [{ intervalDays: 16 }, "22:00", ["upiCredit"], [500, 1250], ["OMAR SHEIKH", "LEELA NAIR"]],
    [{ intervalDays: 19 }, "18:00", ["cashWithdrawal"], [2000]],
    [{ intervalDays: 23 }, "15:00", ["walletTopUp", "walletCredit"], [500]],
    [{ intervalDays: 29 }, "11:20", ["unlistedBank"], [360, 540], ["APOLLO PHARMACY"]],
    [{ intervalDays: 37 }, "14:00", ["upiDebit", "reversal"], [780], ["BOOKMYSHOW"]],
    [{ intervalDays: 41 }, "16:10", ["cardRefund"], [499], ["MYNTRA"]],
];

function listDayMessages(date: LocalDate, timezone: string): Required<IncomingMessage>[] {
    const dayNumber = countDaysBetween("1970-01-01", date);
    return SAMPLE_EVENTS.flatMap(([schedule, time, templates, amounts, names = []], eventIndex) => {
        const isMonthly = "dayOfMonth" in schedule;
        const isDue = isMonthly
            ? Number(date.slice(8)) === schedule.dayOfMonth
            : dayNumber % schedule.intervalDays === 0;
        if (!isDue) return [];
        const occurrenceIndex = isMonthly ? Number(date.slice(5, 7)) : dayNumber / schedule.intervalDays;
        const fields = {
            amount: amounts[occurrenceIndex % amounts.length] ?? 0,
            name: names[occurrenceIndex % names.length],
            referenceId: dayNumber * 104_729 + eventIndex,
        };
        const startMs = Date.parse(toTimestamp(date, time, timezone)) + ((dayNumber * 7) % 25) * MINUTE_MS;
        return templates.map((template, index) => ({
            ...buildMessage(template, fields),
            receivedAt: new Date(startMs + index * MINUTE_MS).toISOString(),
        }));
    });
}

/** Returns the messages of the backfill window that ends at `now`, oldest first. A date always has the same ones. */
export function generateSampleInbox(now: Date, timezone: string): IncomingMessage[] {
    const today = toLocalDate(now, timezone);
    return Array.from({ length: BACKFILL_DAYS }, (_item, index) => addDays(today, -index))
        .flatMap((date) => listDayMessages(date, timezone))
        .filter(({ receivedAt }) => receivedAt <= now.toISOString())
        .sort((left, right) => Date.parse(left.receivedAt) - Date.parse(right.receivedAt));
}
