import type { Category } from "@dinkhata/domain/categories/category";

/** Words for a whole category. A narrower word, such as "petrol", is searched for as a name. */
export const CATEGORY_NAMES: readonly (readonly [Category, string])[] = [
    [
        "food",
        "food, foods, meals, eating, food and drinks, khana, khane, khaana, khaane, khane peene, खाने, खाना",
    ],
    ["transport", "transport, transportation, travel, travelling, traveling, commute, commuting, aane jaane"],
    ["shopping", "shopping, kharidari, khareedari"],
    ["bills", "bills, utilities, utility, utility bills"],
    ["rent", "rent, house rent, housing, kiraya, kiraye, किराया"],
    ["other", "other, others, miscellaneous, misc, uncategorised, uncategorized"],
];

/** Parts of a category that the category keywords lack, or that would otherwise be filler. */
export const CATEGORY_PARTS: readonly (readonly [Category, string])[] = [
    ["income", "salary, bonus, refund, refunds, cashback"],
    ["other", "entertainment, health, healthcare, education"],
    ["food", "eating out, dining, dining out, ordering in, outside food, food delivery, takeout, junk food"],
];

/** Names for one merchant, such as a brand and the legal name that banks print for it. */
export const MERCHANT_ALIASES = `
    swiggy = bundl, zomato = eternal limited = eternal ltd, blinkit = blink commerce = grofers,
    zepto = kiranakart, bigbasket = innovative retail, dmart = avenue supermarts, dominos = jubilant foodworks,
    mcdonalds = mcd, cafe coffee day = ccd, rapido = roppen, indigo = interglobe aviation, amazon = amzn,
    flipkart = fkrt, meesho = fashnear, nykaa = fsn ecommerce, croma = infiniti retail, bookmyshow = bigtree,
    cred = dreamplug, indian oil = iocl, atm = withdrawal = withdraw = withdrew = withdrawn,
    ola = ola cabs = ani technologies, uber = uber rides = uber trip
`;

/** Words that do not narrow a question. The word classes that select an intent are ignored too. */
export const FILLER_WORDS = `
    i, id, me, my, mine, myself, we, us, our, it, its, that, this, these, those, is there, was there,
    were there, them, they, the, a, an, all, some, on, at, in, into, to, for, of, from, by, with, towards,
    about, and, or, as, if, whether, up, out, down, off, be, been, had, get, gets, give, given, gave, going,
    goes, go, doing, done, make, made, take, took, takes, taking, use, used, put, drop, pay, pays, paying,
    payment, payments, send, transfer, transferred, buy, buying, order, orders, ordered, ordering, rides, trips,
    transaction, transactions, charges, charged, bill, logged, recorded, come, came, add, adds, end, ended,
    eats, ate, look, looks, looking, like, want, need, let, may, calculate, wondering, curious, idea, thanks,
    thank, sir, dear, man, buddy, exactly, roughly, approximately, approx, around, actually, really, already,
    altogether, overall, entire, whole, full, combined, currently, current, yet, still, again, too, very, much,
    many, lot, times, anything, something, everything, things, thing, stuff, items, figure, number, single, one,
    big, category, categories, merchant, merchants, shop, shops, store, stores, place, places, payee, payees,
    app, apps, account, bank, wise, track, left, remaining, exceed, exceeded, crossed, quick, stay, back, de,
    within, within budget, over budget, under budget, over my, under my, maine, mene, main, mai, mera, mujhe,
    hum, humne, hamara, apna, ne, ka, ki, ke, ko, se, pe, par, mein, liye, hai, h, ho, hu, hoon, hui, thi, raha,
    rahi, rahe, kar, karo, kare, kara, kiye, chuka, ja, jata, jaata, hota, aur, ya, toh, na, bhi, sab, sara,
    saara, cheez, sa, si, ji, bacha, bache, which ones, details, break it, break that, break this, so high,
    i cut, i reduce, than usual, than normal, eating my, eating into, eating most, eating all, my pocket
`;

/** Fillers that are the subject when they follow a preposition: "Uber rides", but "spent on rides". */
export const GENERIC_NOUNS = `
    rides, trips, orders, charges, bill, app, apps, shop, shops, store, stores, place, bank, savings, funds,
    items, it, that, them, these, those, myself, bhai, bro, sir, top, max, more
`;

/** Words that change a figure in a way that the assistant does not compute, by the reason that it gives. */
export const UNSUPPORTED_WORDS = {
    period: `
        day, days, week, weeks, month, months, year, years, weekend, weekends, weekday, weekdays, quarter, q1,
        q2, q3, q4, fy, ytd, financial year, fortnight, hour, hours, morning, mornings, afternoon, evening,
        evenings, night, nights, mondays, tuesdays, wednesdays, thursdays, fridays, saturdays, sundays, summer,
        winter, monsoon, season, last, previous, past, first, half, recent, recently, lately, earlier, ago,
        before, after, since, until, till, up to, upto, between, during, while, when, time, yearly, annual, din,
        dino, hafte, mahine, saal, pichle, pehle, baad, tak, kab, subah, shaam, raat
    `,
    forecast: `
        will i, will my, will be, would i, going to, next, tomorrow, expect, expected, predict, forecast,
        projected, estimate, likely, agle, hoga, hogi, honge, aayega, aayegi, karunga, karungi
    `,
    exclusion: `
        not, no, non, never, didnt, dont, havent, wasnt, isnt, except, excluding, exclude, without, besides,
        minus, apart from, aside from, other than, outside, ignoring, but, else, nahi, bina, alawa, alava, siwa,
        chhod, chod, chhodkar, chodkar, chhodke
    `,
    calculation: `
        when did i spend the most, which day, which week, which month, average, avg, mean, median, per, each,
        every, daily, weekly, usual, usually, normal, normally, typical, typically, percent, percentage, ratio,
        fraction, least, lowest, smallest, cheapest, minimum, above, below, over, under, sabse kam, roz, har
    `,
    paymentMethod: `
        in cash, by cash, with cash, cash mein, cash me, cash se, cash spending, cash expenses, much cash, upi,
        card, cards, credit card, debit card, netbanking, net banking, online, offline, via, using, through,
        gpay, google pay, phonepe, paytm
    `,
} as const;
export type UnsupportedReason = keyof typeof UNSUPPORTED_WORDS;
