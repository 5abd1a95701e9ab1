import { splitTerms } from "@dinkhata/domain/categories/phraseIndex";

/** The English words of a spoken transaction, apart from numbers, goods and merchants. */
export const MONEY_WORDS = splitTerms(`
    rupee, rupees, rs, paise, bucks, point, half, each, total, cash, card, upi, paytm, phonepe, gpay, money,
    paid, pay, spent, bought, gave, sent, lent, ordered, booked, debited, transferred, withdrew, cost, payment,
    fee, fees, ticket, tickets, order, charges, got, received, credited, earned, sold, returned, refunded,
    borrowed, refund, cashback, salary, today, yesterday, morning, afternoon, evening, night, last, days, ago,
    monday, tuesday, wednesday, thursday, friday, saturday, sunday
`);

export const FUNCTION_WORDS = splitTerms(
    "i, me, my, a, an, the, this, and, for, to, from, on, at, of, in, by, with, was, is, back, new",
);
