/** Each row is a canonical spelling followed by its variants. "_" stands for a space. */
export const SPELLING_VARIANTS = `
    please pls plz plss pleez, you u, your ur, what wat wht, what_is whats, how_is hows, where_is wheres,
    when_is whens, i_am im, i_have ive, want_to wanna, give_me gimme, how hw, much mch, how_much howmuch,
    month mnth mth, week wk, spent spnt spended, spend spnd, transfer tranfer trasfer transfr trf xfer transer,
    send snd sned sendd, pay payy, received recieved, receive recieve, expenses expences, vs versus,
    top_up topup, autopay autodebit, kitna kitne kitni ktna कितना कितने कितनी,
    kharcha kharch kharche karcha karch खर्च खर्चा, zyada jyada jada zada jyaada ज्यादा,
    kahan kaha kidhar कहाँ कहां, kaunsa konsa kaunsi konsi kaunse konse, kaun kon कौन, mein mei में,
    hai hain है हैं, nahi nhi nahin नहीं, paise paisa पैसे पैसा, mera meri mere मेरा मेरी मेरे,
    mahine mahina maheene mahino महीने, hafte hafta haftey hafton हफ्ते, chahiye chaiye chahie चाहिए, kya क्या,
    pichle pichhle pichla pichli pichhla pichhli पिछले, batao bata btao bataiye bataao बताओ, hisaab hisab हिसाब,
    yaad yad याद, karu karun karoon karoo करूं करूँ, accha acha achha acchi achhi achi अच्छा, sabse सबसे,
    maine मैंने, karo kro करो, kar kr कर, do दो, ko को, par पर, hua हुआ, kiya किया, iss इस
`;

/** The vocabulary of the patterns in this directory, in English and Hindi. */
export const WORD_CLASSES = {
    /** Words that may precede a command. */
    LEAD_IN: `
        please, kindly, just, now, ok, okay, hey, hi, hello, yes, so, and, then, also, quickly, urgently,
        immediately, automatically, go, go ahead and, lets, let us, bhai, bro, yaar, zara, jaldi, abhi,
        dinkhata, can you, could you, would you, will you, can we, you, you to, you must, you should, help me,
        help me to, are you able to, i want you to, i need you to, id like you to, i would like you to, time to,
        try to
    `,
    /** Before a verb, these show that it is not a command: "I pay", "to pay", "a transfer". */
    NON_COMMAND: `
        i, we, he, she, they, people, to, always, usually, normally, only, never, ever, last, not, dont, didnt,
        cant, wont, will, would, rather, should, must, a, the, my, of, on, for, is, bank, get, amazon, google
    `,
    QUESTION: `
        what, which, when, where, who, whom, why, how, kya, kitna, kab, kahan, kaun, kaunsa, kaise, kaisa, kis,
        kisko, kispe, kyun
    `,
    AUXILIARY:
        "is, are, am, was, were, do, does, did, have, has, can, could, should, shall, will, would, any",
    SHOW: "show, tell, list, see, know, check, view, display, find, understand, ask, batao, dikhao, dikha, janna",
    /** Marks a question about what has already happened. */
    HISTORY: `
        did i, did we, have i, had i, was, were, spent, paid, sent, went, gone, invested, bought, received, got,
        earned, so far, kiya, kiye, hua, hue, gaya, gaye, diya, diye, bheja, bheje, bhara, tha, lagaya, lagaye
    `,
    DEFINITION: `
        what is, what are, what does, what exactly, explain, define, definition, meaning, mean, means,
        full form, stand for, how does, how do, how is, difference, tell me about, kya hai, kya hota, kya hoti,
        matlab, samjhao, kaise kaam
    `,
    HYPOTHETICAL: "what if, if i, if we, if my, suppose, supposing, assuming, imagine, afford, agar, maan lo",

    MONEY: `
        money, cash, funds, amount, balance, savings, salary, salaries, bonus, rs, rupees, rupaye, rupay, bucks,
        paise, hundred, thousand, lakh, lakhs, crore, hazaar, hazar, sau, wealth, रुपये
    `,
    PAYMENT: `
        payment, payments, transfer, transfers, transaction, withdrawal, deposit, refund, recharge, autopay,
        auto pay, auto debit, mandate, standing instruction, neft, imps, rtgs, upi, remittance, loan, donation,
        भुगतान, पेमेंट
    `,
    BILL: `
        bill, bills, rent, emi, emis, dues, subscription, subscriptions, premium, fee, fees, instalment,
        installment, credit card, debt, kiraya, udhaar, udhar, बिल, किराया
    `,
    ACCOUNT:
        "account, accounts, wallet, savings, bank, card, fastag, paytm, phonepe, gpay, amazon pay, fd, rd, upi",
    /** Verbs that move money whatever their object. */
    TRANSFER: `
        pay, repay, prepay, payback, transfer, wire, remit, withdraw, deposit, recharge, top up, lend, donate,
        reimburse, settle
    `,
    /** Verbs that move money when their object is money. */
    CONVEY: `
        send, move, shift, give, put, forward, return, refund, credit, debit, deduct, charge, load, reload,
        loan, borrow, request, collect, split, tip, gift, shoot, push, sweep, take, take out, pull, cash out,
        clear, cover, convert, exchange, fund, spot, advance, autopay, disburse, release, drop, slip, hand,
        chip in, dispatch, route, stash, set aside, toss, throw, pass
    `,
    /** Names that people also use as verbs: "gpay her". */
    PAYMENT_APP:
        "upi, gpay, g pay, google pay, googlepay, phonepe, phone pe, phonepay, paytm, paypal, venmo, bhim, neft, imps, rtgs",
    PRONOUN: "him, her, them, it, that, this, those, both, something, everyone, everything, use, usko, unko",
    ARRANGE: `
        make, do, initiate, process, schedule, set up, setup, set, start, create, enable, arrange, complete,
        finish, execute, approve, authorise, authorize, confirm, cancel, stop, reverse, undo, issue, apply for,
        automate, handle, take care of, sort out, turn on, activate, get me, accept
    `,
    /** Hindi stems that form a command with HINDI_COMMAND. */
    HINDI_TRANSFER: `
        bhej, bhejh, bhijwa, bhar, chuka, daal, dal, dalwa, bharwa, nikalwa, nikal, nikaal, lauta, pahuncha,
        jama, de, dila, kharid, khareed, bech, भेज, भर, चुका, डाल, निकाल, दे, जमा, ट्रांसफर, रिचार्ज
    `,
    HINDI_COMMAND: `
        do, de, dena, dijiye, dijie, doge, dega, denge, lo, le, lena, karo, kar, kardo, karde, karna, karne,
        karni, kijiye, karwa, karwao, kara, karao, karoge, sakte, sakta, sakti, दे, दें, दीजिए, करें, सकते
    `,
    HINDI_TRANSFER_COMMAND: `
        bhejo, bhejdo, bhejde, bhejiye, bhejna, bhejne, bhejoge, bharo, bhardo, bharde, bhariye, chukao,
        chukado, daalo, dalo, daaldo, daldo, nikalo, nikaalo, lautao, dedo, dede, dilao, भेजो, भेजें, भेजिए,
        भेजना, भरो, निकालो
    `,
    /** Things that "send" and "give" can ask for without moving money. */
    INFORMATION: `
        brief, briefing, summary, report, recap, overview, breakdown, total, totals, list, details, update, tip,
        tips, advice, idea, ideas, suggestion, suggestions, comparison, figure, figures, reminder, rundown,
        spending, expenses, spent, category, categories, memory, memories, hisaab, kharcha, attention, budget,
        limit, cap
    `,

    ASSET: `
        stock, stocks, shares, which share, this share, kaunsa share, best share, share price, equity, equities,
        fund, mutual funds, mf, mfs, index funds, debt funds, liquid funds, which funds, best funds, good funds,
        top funds, small cap, small caps, smallcap, mid cap, mid caps, large caps, midcap, large cap, flexi cap,
        sip, sips, etf, etfs, elss, nsc, kvp, scss, vpf, sukanya, annuity, smallcase, p2p, debentures,
        treasury bills, ulip, nps, ppf, fd, fds, rd, fixed deposit, fixed deposits, bond, bonds, sgb, gold,
        sona, sone, silver, chandi, crypto, cryptocurrency, cryptocurrencies, bitcoin, btc, ethereum, eth,
        dogecoin, solana, coin, coins, nft, nfts, ipo, ipos, nifty, banknifty, sensex, the market, markets,
        market girega, market badhega, market mein, with options, call options, zerodha, groww, share market,
        portfolio, real estate, property, plot, reit, reits, futures, derivatives, forex, intraday, trading,
        multibagger, flexicap, bluechip, gainers, scheme, schemes, chit fund, sector, lumpsum, lump sum,
        dividend, lic, asset, assets, शेयर, स्टॉक, फंड, सोना
    `,
    LISTED_COMPANY: `
        reliance, tcs, infosys, wipro, adani, itc, tata motors, tata steel, tata power, suzlon, nvidia, tesla
    `,
    IDLE: "idle, spare, extra, surplus, lying, sitting, pade, pada",
    INVEST: "invest, investing, investment, investments, reinvest, nivesh, diversify, rebalance, निवेश",
    ADVICE: `
        should, shall, best, good, better, top, safe, safer, safest, risky, worth, wise, smart, smartest, right,
        ideal, bad, recommend, recommended, recommendation, recommendations, suggest, suggestion, suggestions,
        advice, advise, advisable, tip, tips, pick, picks, choose, ideas, opinion, think, thoughts, view,
        predict, prediction, forecast, outlook, profitable, highest return, highest returns, go up, go down,
        rise, fall, crash, rally, to buy, to sell, or sell, or hold, chahiye, karu, lu, lun, loon, kharidu,
        kharidun, khareedu, bechu, bechun, sahi, accha, behtar, badhega, girega, kaunsa, kaun sa
    `,

    REMEMBER: `
        remember, memorise, memorize, note, make a note, take note, keep in mind, bear in mind, dont forget,
        do not forget, fyi, for your information, for the record, just so you know, save this, remind me to
    `,
    GOAL: "goal, goals, target, targets, budget, budgets, limit, limits, cap, aim, preference, preferences, lakshya",
    UPPER_LIMIT: `
        under, below, within, less than, at most, up to, upto, max, maximum, limit, cap, budget, no more than,
        not exceed, se kam, ke andar, ke neeche, se zyada nahi, se upar nahi
    `,
    INTEND: `
        want to, would like to, plan to, planning, aim to, aiming, hope to, hoping, intend to, wish to, trying,
        try to, decided, saving, cutting, quitting, avoiding
    `,
    /** These state a goal only in a sentence about money. */
    RESOLVE: "need to, going to, must, have to, should, will, wont, dont, do not",
    PREFER: `
        prefer, like, love, hate, dislike, avoid, enjoy, rather, dont want, do not want, dont eat, dont drink,
        never, always, usually, only, mostly, normally, generally, care
    `,
    RECURRENCE: "every, each, monthly, weekly, daily, a month, a week, a day, per, har, roz, tarikh, tareekh",
    SAVE: "save, saved, saving, savings, net, surplus, cash flow, cashflow, left over, bachat, bachaya, bachaye, bachana",

    SPEND: `
        spend, spends, spent, spending, spendings, overspend, overspent, overspending, expense, expenses,
        expenditure, outgo, outgoing, outgoings, outflow, went out, gone out, go out, going out, money out,
        cost, costs, costing, blow, blew, blown, burn, burnt, burned, splurge, splurged, waste, wasted,
        shell out, debited, debits, purchase, purchases, damage, from me, kharcha, udaya, udaye, gaya, gaye,
        diya, diye, laga, lage
    `,
    INCOME: `
        income, earn, earned, earning, earnings, receive, received, salary, credited, credits, inflow, incoming,
        came in, come in, comes in, coming in, came into, come into, money in, did i get, did i make,
        have i made, i got, i made, get paid, got paid, was i paid, been paid, paid me, pay me, sent me, refund,
        refunds, cashback, deposited, kamai, kamaya, kamaye, kamayi, aamdani, aaya, aaye, aayi, aya, aye, mila,
        mile, mili, tankhwah, कमाई, आया
    `,
    HOW_MUCH: "how much, how many, how often, total, totals, sum, kitna, kul",
    SUPERLATIVE: `
        most, mostly, biggest, largest, highest, top, main, major, maximum, max, costliest, priciest, heaviest,
        most expensive, sabse, sabse zyada, sabse bada, sabse badi, sabse mehenga, breakdown, break down,
        breakup, break up, category wise, categorywise, by category, per category, by merchant, rank, draining,
        eating up
    `,
    COMPARISON: `
        compare, compared, comparing, compares, comparison, vs, against, than, difference, differ, change,
        changed, trend, increase, increased, increasing, decrease, decreased, decreasing, month over month,
        month on month, week over week, week on week, gone up, go up, going up, went up, gone down, go down,
        going down, went down, up or down, up from, down from, more or less, stack up, risen, rising, falling,
        dropped, mukable, muqable, tulna, se zyada, se kam, badha, badh, ghata, fark, farak
    `,
    COMPARATIVE: "more, less, higher, lower, better, worse, cheaper, costlier, zyada, kam",
    SUMMARY: `
        brief, briefing, summary, summarise, summarize, recap, overview, digest, rundown, snapshot, report,
        update, roundup, highlights, status, hisaab, haal
    `,
    DUE: `
        due, dues, overdue, upcoming, coming up, recurring, renew, renews, renewal, renewals, renewing,
        scheduled, aane wala, aane wale, aane wali, aanewala, bharna, bharne, bharni, dena hai, dene hai,
        deni hai, katega, kategi, katenge
    `,
    FUTURE: "next, soon, tomorrow, coming, expect, expected, pending, unpaid, ahead, agle, agla, agli, baaki, baki",
    TIME_UNIT:
        "today, yesterday, day, days, week, weeks, month, months, year, years, aaj, kal, hafte, mahine, saal",
} as const;
