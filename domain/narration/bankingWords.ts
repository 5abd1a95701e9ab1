/** Channel codes and connectors that banks put before a name, as in "TO TRANSFER" and "NEFT CR". */
const CHANNEL_WORDS = `
    ach achcr achdr achinwdr aeps apb apbs atl atw bbps bil billpay by clg cms cr cwdr dr eaw ecm ecom ecs
    frm from ft ib ift imps inb inf infoach infobil infoinf infommt infoneft infovin infovps
    inft inw inward mb mbk mmt mob mps nach neft neftinward nfs nwd onl
    othpg othpos outward p2a p2m p2p p2v paid pcd pos prcr pur purchase rcvd received recd ref refund ret
    rev reversal rtgs rvsl sbipg sbipos sent sentimps tfr to tpt transfer trf trtr upi upiab upiar upiin
    upiout vin vpa vps`;

/** Words that describe a payment or an account. They occur in names too, but never make one up alone. */
const GENERIC_WORDS = `
    a ac account acct alert amb amc amount an and annual app atm auto autopay bal balance bank banking bill
    bk bna branch c card cash cashback cc cdm charge charges cheque chq clearing collect credit current customer
    d date dc debit deposit emi fee fees for fund funds gst i id in ind india info instruction int interest
    international internet ist lite limited linked loan ltd maintenance mandate merchant mobile mode money
    monthly mr mrs ms n na net netbanking no null number of on online order other others pay payment payments ph
    qr recovery recurring remark remarks remittance request return rrn rupay s salary savings sb self service services si sms
    standing tad the through transaction trxn txn using utr via visa wallet wdl withdrawal your`;

/** Short names and IFSC prefixes, which narrations use for the counterparty's bank. */
const BANK_WORDS = `
    airp au aubl axis barb baroda bdbl bkid bob boi canara cbin chas citi ciub cnrb dbs dbss deut equitas
    esfb fdrl federal hdfc hsbc ibkl icic icici idbi idfb idfc idib indb indusind iob ioba ipos ippb jaka
    karb kkbk kotak kvbl mahb pnb ppbl psib punb pytm ratn rbl sbi sbin scbl sibl tmbl ubin ucba uco utib
    ybs yesb`;

function toWordSet(...lists: string[]): ReadonlySet<string> {
    return new Set(lists.join(" ").trim().split(/\s+/));
}

const CHANNEL_WORD_SET = toWordSet(CHANNEL_WORDS);
const BANKING_WORD_SET = toWordSet(CHANNEL_WORDS, GENERIC_WORDS, BANK_WORDS);

export function isChannelWord(word: string): boolean {
    return CHANNEL_WORD_SET.has(word.toLowerCase());
}

/** Leading "x" characters are the mask of an account number. */
const WORD = /p2[amvp]\b|[a-wyz\u00C0-\u1FFF][a-z\u00C0-\u1FFF]*/g;

/** Returns false when `phrase` has only banking vocabulary, digits, mask characters and punctuation. */
export function hasDistinctiveWord(phrase: string): boolean {
    const text = phrase.toLowerCase();
    WORD.lastIndex = 0;
    for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
        if (!BANKING_WORD_SET.has(match[0])) return true;
    }
    return false;
}
