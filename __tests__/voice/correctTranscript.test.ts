import { correctTranscript } from "@dinkhata/server/features/voice/rescoring/correctTranscript";

it.each([
    ["Ola to forty.", "Ola two forty."],
    ["Taxi to 60", "Taxi 260"],
    ["Paid too thousand to Meena", "Paid two thousand to Meena"],
    ["Petrol for hundred rupees", "Petrol four hundred rupees"],
    ["Fees six thousand for hundred", "Fees six thousand four hundred"],
    ["Spent for fifty on dinner", "Spent four fifty on dinner"],
    ["Bonus one lack", "Bonus one lakh"],
    ["Deposit 2.5 lacks", "Deposit 2.5 lakh"],
    ["Advance to lack", "Advance two lakh"],
    ["Bike one lock ten thousand", "Bike one lakh ten thousand"],
    ["Flat one core.", "Flat one crore."],
    ["Milk thirty to rupees", "Milk thirty two rupees"],
    ["Rent twenty for thousand", "Rent twenty four thousand"],
    ["Shoes ate hundred", "Shoes eight hundred"],
    ["Otto, seventy repeats.", "auto, seventy rupees."],
    ["Metro-45 rubies", "Metro 45 rupees"],
    ["Recharge two, ninety nine.", "Recharge two ninety nine."],
    ["Twelve, fifty.", "Twelve fifty."],
    ["14, 25.", "1425."],
    ["Pizza 6:30", "Pizza 630"],
    ["Pizza 4-75 rupees", "Pizza 475 rupees"],
    ["Pizza $3.50.", "Pizza $350."],
])("corrects %j to %j", (transcript, expectedTranscript) => {
    expect(correctTranscript(transcript)).toBe(expectedTranscript);
});

it.each([
    "Tea for fifty",
    "Bought a pen for hundred rupees",
    "Paid for twenty eggs",
    "The bill came to forty rupees",
    "Thirty to forty rupees",
    "Gave 500 rupees to twenty workers",
    "Sent money to 15 people",
    "Auto to 12th main 90",
    "Cab to hundred feet road 200",
    "Uber to 21 Park Street 300 rupees",
    "One lock 150",
    "I ate hundred rupee thali",
    "Paid Otto 500",
    "Samosa two, thirty rupees",
    "Bus twelve, fifty",
    "Dinner at 9:30",
    "Coffee 4:30 pm",
    "6:30 show 400",
    "Xerox 12.50",
    "Salary 1.25 lakh",
    "Petrol 2.50 litres",
    "Rent 12,500",
])("leaves %j unchanged", (transcript) => {
    expect(correctTranscript(transcript)).toBe(transcript);
});
