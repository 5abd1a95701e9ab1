import type { Category } from "./category";
import { splitTerms } from "./phraseIndex";

/**
 * Brands and the legal names that banks print for them. A brand that is also a person's name
 * (Zara, Raymond, Nandini, Kalyan) is listed only inside a longer phrase.
 */
export const MERCHANT_KEYWORDS: Readonly<Partial<Record<Category, readonly string[]>>> = {
    food: splitTerms(`
        swiggy, bundl, instamart, zomato, eternal limited, eternal ltd, blinkit, blink commerce, grofers,
        zepto, zepto now, kiranakart, big basket, bb daily, bb now, innovative retail, dunzo, jio mart,
        d mart, avenue supermarts, reliance fresh, reliance smart, smart bazaar, big bazaar, star bazaar,
        more retail, spencers, ratnadeep retail, natures basket, nilgiris, spar, metro cash, amazon fresh,
        amazon pantry, flipkart grocery, flipkart minutes, licious, delightful gourmet, fresh to home,
        country delight, milk basket, akshayakalpa, amul, mother dairy, aavin, milma, verka, heritage foods,
        uber eats, eat sure, eat club, eat fit, box 8, faasos, rebel foods, behrouz, oven story, fresh menu,
        eazy diner, dineout, magicpin, dominos, jubilant foodworks, pizza hut, la pinoz, mcdonalds,
        mc donalds, mcdonald, mcd, hardcastle, connaught plaza, kfc, devyani international, sapphire foods,
        burger king, subway, taco bell, starbucks, cafe coffee day, ccd, barista, costa coffee, third wave,
        blue tokai, tim hortons, dunkin, chaayos, chai point, haldiram, bikanervala, barbeque nation,
        absolute barbecues, saravana bhavan, ananda bhavan, a 2 b, sagar ratna, udupi, mtr, theobroma,
        monginis, baskin robbins, keventers, wow momo, mainland china, belgian waffle, irctc catering,
        irctc ecatering, bisleri, maggi, coke, pepsi, thums up, sprite, frooti, maaza, red bull, kurkure,
        lays, parle g, britannia, cadbury, kitkat, 5 star, 7 up, 7 eleven, horlicks
    `),
    transport: splitTerms(`
        uber, uber india, uber rides, uber trip, ola, ola cabs, ani technologies, rapido, roppen, namma yatri,
        blu smart, meru cabs, indrive, quick ride, bla bla car, yulu, zoomcar, revv, savaari, chalo, cityflo,
        irctc, indian railways, uts, confirm tkt, rail yatri, red bus, abhi bus, zing bus, intrcity, flix bus,
        make my trip, goibibo, ibibo, cleartrip, ixigo, ease my trip, yatra, indigo, interglobe aviation,
        air india, vistara, spicejet, akasa air, air asia, emirates, dmrc, bmrcl, cmrl, mmrda, mmrcl, kmrl,
        ncmc, bmtc, ksrtc, msrtc, apsrtc, tsrtc, tgsrtc, gsrtc, upsrtc, rsrtc, hrtc, tnstc, setc, dtc, pmpml,
        indian oil, iocl, bharat petroleum, bpcl, hindustan petroleum, hpcl, hp pay, shell, nayara energy,
        jio bp, reliance bp, essar oil, fastag, fast tag, netc, nhai, ihmcl, park plus, ather energy,
        go mechanic
    `),
    shopping: splitTerms(`
        amazon, amzn, flipkart, fkrt, ekart, myntra, ajio, meesho, fashnear, nykaa, fsn ecommerce, purplle,
        snapdeal, shopsy, tata cliq, tata neu, first cry, brainbees, lenskart, croma, infiniti retail,
        reliance digital, reliance trends, reliance retail, vijay sales, poorvika mobiles, apple store,
        samsung, xiaomi, one plus, iphone, ipad, macbook, airpods, redmi, realme, oppo, vivo, kindle,
        playstation, ps 5, surf excel, colgate, dettol, ikea, pepperfry, urban ladder, wakefit, home centre,
        decathlon, westside, zudio, trent, pantaloons, shoppers stop, lifestyle, max fashion, max retail,
        h and m, hennes, uniqlo, inditex, zara india, fabindia, manyavar, peter england, van heusen,
        allen solly, louis philippe, aditya birla fashion, levis, jockey, bewakoof, souled store, snitch,
        zivame, bata, metro brands, metro shoes, nike, adidas, puma, reebok, skechers, crocs, woodland,
        tanishq jewellery, titan, caratlane, malabar gold, joyalukkas, vishal mega mart, v mart, miniso,
        mr diy, hamleys, crossword, mamaearth, honasa, indiamart, ferns n petals
    `),
    bills: splitTerms(`
        airtel, bharti hexacom, jio, my jio, jio fiber, jio prepaid, jio mobility, reliance jio, vodafone,
        vi postpaid, vi prepaid, bsnl, mtnl, act fibernet, atria convergence, hathway, excitel, tikona,
        railwire, tata play, tata sky, dish tv, sun direct, d 2 h, bescom, mescom, hescom, gescom, msedcl,
        mseb, mahavitaran, mahadiscom, tneb, tangedco, tnpdcl, tsspdcl, tgspdcl, apspdcl, apepdcl, kseb, bses,
        tpddl, tata power, torrent power, cesc, wbsedcl, uppcl, pspcl, jvvnl, dhbvn, uhbvn, pgvcl, mgvcl,
        dgvcl, ugvcl, nbpdcl, sbpdcl, apdcl, bwssb, hmwssb, jal board, indane, bharat gas, hp gas,
        mahanagar gas, indraprastha gas, igl, mgl, netflix, hotstar, jio hotstar, jio cinema, amazon prime,
        prime video, sony liv, zee 5, sun nxt, spotify, youtube, gaana, audible, google play, google one,
        google cloud, icloud, itunes, apple services, apple media, apple music, apple com, microsoft, adobe,
        openai, chatgpt, lic, policy bazaar, acko, go digit, star health, niva bupa, care health, hdfc life,
        hdfc ergo, sbi life, icici lombard, icici prudential life, max life, tata aia, tata aig,
        bajaj allianz, bajaj finance, bajaj finserv, home credit, tata capital, muthoot, manappuram, cred,
        dreamplug, billdesk, bbps, bharat connect, mygate, nobroker hood, apna complex
    `),
    rent: splitTerms(`
        no broker, nestaway, zolo, zolo stays, stanza living, colive, red giraffe, housing com, magic bricks,
        cred rent, rentomojo, furlenco
    `),
    other: splitTerms(`
        apollo, medplus, pharmeasy, netmeds, 1 mg, practo, wellness forever, fortis, thyrocare, lal pathlabs,
        book my show, bigtree, pvr, inox, cinepolis, cult fit, urban company, urban clap, oyo, airbnb, agoda,
        zerodha, groww, upstox, dream 11, byjus, unacademy, udemy, coursera, airtel payments, jio payments,
        airtel money, ola money
    `),
};
