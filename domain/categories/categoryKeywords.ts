import { CATEGORIES, type Category } from "./category";
import { MERCHANT_KEYWORDS } from "./merchantKeywords";
import { splitTerms } from "./phraseIndex";

/**
 * Goods, services and kinds of business, in English and Hindi. Plurals are derived.
 * Terms under `other` outrank generic terms: "hospital bill" is not a utility bill.
 */
export const PRODUCT_KEYWORDS: Readonly<Record<Category, readonly string[]>> = {
    food: splitTerms(`
        food, meal, breakfast, brunch, lunch, dinner, supper, snack, tiffin, thali, buffet, takeaway, khana,
        khaana, khane, nashta, nasta, naashta, nashte, bhojan, bhojanalaya, restaurant, restro, cafe,
        cafeteria, canteen, mess, dhaba, eatery, bistro, café, bakery, baker, caterer, catering,
        confectionery, brewery, tapri, tea, chai, chaai, chay, chaha, coffee, kaapi, cappuccino, latte, juice,
        lassi, chaas, buttermilk, shake, milkshake, smoothie, soda, cold drink, soft drink, cool drink,
        beverage, coconut, nariyal, nimbu, water bottle, mineral water, water can, samosa, samose, kachori,
        pakoda, pakode, pakora, bajji, bhaji, vada, pav, vada pav, pav bhaji, dabeli, poha, idli, idly, dosa,
        uttapam, appam, pongal, dhokla, chaat, bhel, pani puri, sev puri, bhel puri, golgappa, golgappe,
        gol gappe, puchka, momo, noodle, chowmein, manchurian, pasta, pizza, burger, sandwich, fries,
        shawarma, frankie, kebab, kabab, tikka, biryani, biriyani, pulao, khichdi, roti, chapati, paratha,
        parathe, parotta, naan, kulcha, chole, bhature, rajma, curry, soup, salad, omelette, puff, popcorn,
        chips, biscuit, cookie, namkeen, chocolate, toffee, cake, pastry, donut, waffle, dessert, ice cream,
        kulfi, falooda, sweet, mithai, mishthan, jalebi, laddu, ladoo, barfi, halwa, rasgulla, gulab jamun,
        grocery, kirana, ration, rashan, provision, super market, fresh mart, super market, hypermarket,
        general store, departmental, vegetable, veggie, sabzi, sabji, subzi, sabziyan, fruit, phal, banana,
        kela, kele, mango, grapes, papaya, guava, watermelon, tomato, tamatar, onion, pyaz, pyaaz, potato,
        aloo, bhindi, gobi, carrot, lemon, garlic, ginger, mirchi, dhaniya, milk, doodh, dudh, dairy, curd,
        dahi, yogurt, paneer, butter, ghee, cheese, bread, egg, anda, ande, chicken, mutton, fish, machli,
        prawn, meat, rice, chawal, atta, aata, flour, maida, besan, wheat, dal, daal, oats, sugar, cheeni,
        salt, namak, masala, spice, pickle, peanut, almond, cashew, badam, cooking oil, mustard oil,
        sunflower oil, चाय, खाना, नाश्ता, दूध, सब्जी, सब्ज़ी, फल, राशन, किराना, समोसा, समोसे, आटा, चावल, मिठाई
    `),
    transport: splitTerms(`
        auto, autorickshaw, rickshaw, riksha, rikshaw, ricksha, toto, tempo, cab, taxi, bus, metro, train,
        rail, railway, tatkal, platform ticket, local pass, local ticket, tram, ferry, shuttle, flight,
        airline, airways, air ticket, airfare, plane, petrol, petroleum, diesel, cng, fuel, gas station,
        filling station, service station, ev charging, engine oil, toll, tollway, parking, fare, commute,
        carpool, transport, travel, roadways, puncture, tyre, mechanic, garage, automobile, motors, car wash,
        car service, bike service, car rent, bike rent, scooty rent, car rental, bike rental, challan, ऑटो,
        रिक्शा, बस, मेट्रो, ट्रेन, टैक्सी, पेट्रोल, डीजल
    `),
    shopping: splitTerms(`
        shopping, clothes, clothing, kapde, kapda, kapdey, garment, apparel, textile, fashion, boutique,
        silks, shirt, tshirt, jeans, trouser, pants, shorts, dress, skirt, kurta, kurti, saree, sari, lehenga,
        dupatta, salwar, leggings, jacket, sweater, hoodie, blazer, socks, innerwear, shoe, sneaker, sandals,
        slipper, chappal, joote, jute, joota, juta, footwear, handbag, backpack, suitcase, luggage, purse,
        belt, watch, smartwatch, sunglasses, sun glasses, gold ring, gold chain, spectacles, specs, optical,
        jewellery, jewelry, jeweller, earring, bangle, necklace, cosmetic, makeup, lipstick, perfume,
        deodorant, shampoo, soap, sabun, toothpaste, face wash, sunscreen, hair oil, detergent, diaper,
        electronic, gadget, headphone, earphone, earbud, speaker, charger, power bank, keyboard, mouse,
        pen drive, usb, camera, phone cover, phone case, mobile cover, appliance, fridge, refrigerator,
        washing machine, microwave, mixer, cooker, rice cooker, kettle, gas stove, utensil, bartan, mug,
        coffee mug, lunch box, tiffin box, dinner set, furniture, sofa, mattress, coffee table, curtain,
        bedsheet, blanket, pillow, towel, bulb, umbrella, helmet, stationery, stationary, stationer, notebook,
        pencil, bookstore, toy, कपड़े, जूते, साड़ी
    `),
    bills: splitTerms(`
        electricity, bijli, vidyut vitran, current bill, light bill, power bill, eb bill, water bill,
        pani ka bill, paani ka bill, water tax, water tanker, water supply, gas, cylinder, lpg, utility,
        recharge, recharged, prepaid, postpaid, data pack, telecom, landline, broadband, wifi, wi fi,
        internet, fibernet, dth, cable tv, subscription, ott, emi, loan, instalment, installment, kist, kisht,
        insurance, bima, credit card bill, credit card payment, card bill, cc bill, bill pay,
        society maintenance, flat maintenance, property tax, house tax, municipal, nagar nigam, newspaper,
        akhbar, बिजली, रिचार्ज, गैस
    `),
    rent: splitTerms(`
        rent, house rent, room rent, flat rent, rent pay, landlord, landlady, house owner, flat owner,
        makan malik, makaan malik, paying guest, hostel fee, lease
    `),
    income: splitTerms(`
        salary, tankhwah, stipend, pension, bonus, incentive, refund, cashback, reimbursement, interest,
        dividend, freelance, income
    `),
    other: splitTerms(`
        medicine, medical, medico, pharmacy, pharma, chemist, dawai, dawa, davai, tablets, syrup, doctor,
        dentist, clinic, hospital, diagnostic, blood test, school fee, college fee, tuition, coaching, movie,
        cinema, concert, haircut, salon, parlour, barber, gym, laundry, dhobi, donation, mutual fund, atm,
        hotel room, hotel stay, hotel booking, दवाई, दवा
    `),
};

/**
 * Terms that decide only when no merchant or product is named, from highest to lowest priority:
 * "phone bill" is a bill, "car emi" is not transport and "bus ka kiraya" is not rent.
 */
export const GENERIC_KEYWORDS: readonly (readonly [Category, readonly string[]])[] = [
    ["transport", splitTerms("car, bike, scooter, scooty, activa, gaadi, gadi, ride, servicing")],
    ["bills", splitTerms("bill, maintenance, premium, tax, society, top up, plan, renewal, बिल")],
    ["rent", splitTerms("kiraya, kiraaya, kiraye, bhada, bhaada, rental, hostel, किराया")],
    ["other", splitTerms("repair, repaired, tip, fee, courier, charity, temple")],
    [
        "food",
        splitTerms(`
            hotel, kitchen, bar, pub, beer, wine, whisky, drink, water, pani, paani, oil, apple, orange, roll,
            veg, mandi, treat, ate, eating, khaya, khayi, khaye, पानी
        `),
    ],
    [
        "shopping",
        splitTerms(`
            store, shop, mart, mall, bazaar, bazar, retail, emporium, hardware, phone, mobile, laptop,
            computer, tv, cable, battery, bag, book, kitab, kitaab, pen, gift, chair, table, bed, fan, bottle,
            suit, cycle
        `),
    ],
];

/** Keywords of typed and spoken notes only. In bank text they are people's names or abbreviations. */
export const NOTE_ONLY_KEYWORDS: ReadonlyMap<string, Category> = new Map([
    ["upma", "food"],
    ["misal", "food"],
    ["darshini", "food"],
    ["rick", "transport"],
    ["pant", "shopping"],
    ["sandal", "shopping"],
    ["ac", "shopping"],
    ["pg", "rent"],
    ["vi", "bills"],
    ["eb", "bills"],
]);

/** Phrases, words and names that contain or resemble a keyword and say nothing about the category. */
export const NEUTRAL_TERMS: readonly string[] = splitTerms(`
    auto pay, auto debit, auto debited, auto sweep, amazon pay, amazonpay, samsung pay, apple pay, phone pe,
    phone pay, from phone, mobile transfer, internet transfer, mobile banking, internet banking,
    mobile number, phone number, toll free, paneer selvam, paneerselvam, charge, charges, station, install,
    intern, depart, department, electric, smooth, late, chat, optimal, better, super, certain, branch,
    mechanical, butterfly, behl, batta, khanna, kruti, partha, raksha, roshan, dhanya, bhajan, nilgiri,
    spencer
`);

/** Every lower-case term that selects a category. */
export const CATEGORY_KEYWORDS = Object.fromEntries(
    CATEGORIES.map((category): [Category, readonly string[]] => [
        category,
        [
            ...(MERCHANT_KEYWORDS[category] ?? []),
            ...PRODUCT_KEYWORDS[category],
            ...GENERIC_KEYWORDS.flatMap(([termCategory, terms]) => (termCategory === category ? terms : [])),
        ],
    ]),
) as Readonly<Record<Category, readonly string[]>>;
