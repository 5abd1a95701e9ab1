import { readStatement } from "./readStatement";

const HEADER = "Date,Particulars,Amount,Balance";
const OPENING_LINE = "01/12/2026,Opening Balance,,1000.00";
const LINES = [
    "01/12/2026,R GUPTA,500.00,1500.00",
    "02/12/2026,K RAO,2000.00,500.00 Dr",
    "03/12/2026,ACME LTD,3000.00,2500.00",
];
const EXPECTED_ROWS = ["2026-12-01 +500.00", "2026-12-02 -2000.00", "2026-12-03 +3000.00"];

it.each([
    ["oldest first", [HEADER, OPENING_LINE, ...LINES]],
    ["newest first", [HEADER, ...[OPENING_LINE, ...LINES].reverse()]],
    ["with the opening balance above the table", ['"Opening Balance: Rs. 1,000.00"', HEADER, ...LINES]],
])("takes the direction of unsigned amounts from the balance, %s", (_name, lines) => {
    const { rows, faults } = readStatement(lines);
    expect([rows.sort(), faults]).toEqual([EXPECTED_ROWS, []]);
});

it("reports the oldest row when neither an opening balance nor its wording gives its direction", () => {
    expect(readStatement([HEADER, ...LINES])).toMatchObject({
        rows: EXPECTED_ROWS.slice(1),
        faults: ["2 unknownDirection"],
    });
    const salaryLines = LINES.map((line) => line.replace("R GUPTA", "SALARY"));
    expect(readStatement([HEADER, ...salaryLines])).toMatchObject({ rows: EXPECTED_ROWS, faults: [] });
});

it("takes the order of equal amounts from their dates", () => {
    const lines = ["03/12/2026,METRO,40,880", "02/12/2026,METRO,40,920", "01/12/2026,METRO,40,960"];
    expect(readStatement([HEADER, ...lines]).transactions.map(({ direction }) => direction)).toEqual([
        "out",
        "out",
        "out",
    ]);
});

it("reads a rise of a card's balance as money out", () => {
    const lines = [
        "02/12/2026,ZOMATO,400,1400",
        "03/12/2026,UBER,100,1500",
        "04/12/2026,PAYMENT THANK YOU,1500,0",
    ];
    expect(readStatement([HEADER, OPENING_LINE, ...lines]).rows).toEqual([
        "2026-12-02 -400.00",
        "2026-12-03 -100.00",
        "2026-12-04 +1500.00",
    ]);
});
