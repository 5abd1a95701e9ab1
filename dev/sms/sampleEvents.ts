import type { TemplateName } from "./messageTemplates";

/**
 * Relative to today, so that the first Home screen is the same on every date. Without `intervalDays`,
 * the event is monthly. With `isUnpaid`, the occurrence at `daysAgo` is omitted.
 */
export interface Schedule {
    daysAgo: number;
    intervalDays?: number;
    isUnpaid?: boolean;
}

/**
 * The messages of one occurrence share an amount and a reference. Occurrences cycle through `amounts`
 * and `names`, newest first.
 */
export type SampleEvent = [
    schedule: Schedule,
    time: string,
    templates: TemplateName[],
    amounts: number[],
    names?: string[],
];

export const SAMPLE_EVENTS: SampleEvent[] = [
    [{ daysAgo: 0, isUnpaid: true }, "21:02", ["cardPurchase"], [649], ["NETFLIX"]],
    [{ daysAgo: 1 }, "20:06", ["upiDebit"], [1420.5, 1386, 1310], ["BESCOM"]],
    [{ daysAgo: 4 }, "12:14", ["upiDebit"], [599], ["AIRTEL"]],
    [{ daysAgo: 5 }, "19:03", ["cardBill", "cardBillReceipt"], [11_480, 9215, 12_040]],
    [{ daysAgo: 9 }, "11:00", ["cardDueReminder"], [11_480, 9215, 12_040]],
    // Rent within the last 7 days would flatten the other bars of the brief.
    [{ daysAgo: 10 }, "09:32", ["upiDebit"], [24_000], ["NOBROKER RENT"]],
    [{ daysAgo: 11 }, "10:18", ["upiDebit", "upiCredit"], [10_000], ["ASHA RAO"]],
    [{ daysAgo: 12 }, "06:30", ["salary"], [92_400], ["MAPLE LABS SALARY"]],
    [{ daysAgo: 0, intervalDays: 1 }, "07:42", ["upiDebit"], [40, 20, 20], ["SHARMA TEA STALL"]],
    [
        { daysAgo: 0, intervalDays: 1 },
        "08:51",
        ["upiDebit"],
        [164, 60, 86, 212, 45, 74],
        ["UBER", "NAMMA METRO", "RAPIDO"],
    ],
    [
        { daysAgo: 0, intervalDays: 2 },
        "13:12",
        ["upiDebit", "appPayment"],
        [140, 285, 220],
        ["UDUPI CAFE", "MEGHANA BIRYANI"],
    ],
    [{ daysAgo: 1, intervalDays: 3 }, "20:24", ["cardPurchase"], [422, 318.5, 564], ["SWIGGY", "ZOMATO"]],
    [
        { daysAgo: 2, intervalDays: 4 },
        "18:37",
        ["upiDebit"],
        [612, 348, 905],
        ["BLINKIT", "BIGBASKET", "ZEPTO"],
    ],
    [{ daysAgo: 1, intervalDays: 5 }, "17:15", ["personal"], [450, 800]],
    [{ daysAgo: 3, intervalDays: 6 }, "16:08", ["walletPayment"], [195, 130], ["CHAI POINT"]],
    [{ daysAgo: 2, intervalDays: 7 }, "11:45", ["promotion"], [500_000]],
    [
        { daysAgo: 5, intervalDays: 9 },
        "21:33",
        ["otp", "cardPurchase"],
        [749, 1299, 2150, 399, 1650],
        ["AMAZON", "MYNTRA"],
    ],
    [{ daysAgo: 3, intervalDays: 9 }, "10:30", ["delivery"], [0]],
    [{ daysAgo: 1, intervalDays: 16 }, "21:47", ["upiCredit"], [500, 1250], ["OMAR SHEIKH", "LEELA NAIR"]],
    [{ daysAgo: 8, intervalDays: 19 }, "18:04", ["cashWithdrawal"], [2000, 3000]],
    [{ daysAgo: 6, intervalDays: 23 }, "15:21", ["walletTopUp", "walletCredit"], [500]],
    [{ daysAgo: 13, intervalDays: 29 }, "11:26", ["unlistedBank"], [360, 540, 215], ["APOLLO PHARMACY"]],
    [{ daysAgo: 15, intervalDays: 37 }, "14:09", ["upiDebit", "reversal"], [780], ["BOOKMYSHOW"]],
    [{ daysAgo: 9, intervalDays: 36 }, "16:11", ["cardRefund"], [499], ["MYNTRA"]],
];
