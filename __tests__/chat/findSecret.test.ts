import { findSecret } from "@dinkhata/domain/chat/findSecret";

const MESSAGES_BY_KIND = {
    otp: [
        "my OTP is 482913",
        "otp 4829",
        "OTP:482913",
        "otp482913",
        "482913 is my otp",
        "the O.T.P. was 482 913",
        "mera otp 4 8 2 9 1 3 hai",
        "OTP for txn of Rs 5,000.00 at AMAZON is 482913. Do not share",
        "your one-time password is 500000",
        "verification code 771204",
        "the code is 482-913",
        "otp is four eight two nine",
        "ओटीपी ४८२९१३",
        "otp ４８２９１３",
        "482913",
        "what do I do with this otp? 482913",
        "got an otp of 482913",
        "otp 482913, rupees 500 debited",
    ],
    pin: [
        "my UPI PIN is 1234",
        "atm pin 2000",
        "mpin=998877",
        "my ATM pin code is 482913",
        "change my pin to 4321",
        "pin for my HDFC card is 0042",
        "my pin for the hdfc card is 1200",
    ],
    password: [
        "my password is sunshine",
        "password: correct horse",
        "netbanking pwd Ravi@123",
        "password for HDFC is tiger",
        "mera password gulab hai",
        "sunshine is my bank password",
        "remember my password hunter2 please",
        "passcode 135790",
        "my password sunshine",
        "my password's Tiger",
    ],
    card: [
        "4111111111111111",
        "my card is 4111 1111 1111 1111",
        "5500-0000-0000-0004",
        "3782 822463 10005",
        "card 1234 5678 9012 3456 exp 04/29",
        "cvv 123",
        "my CVV is 900",
        "4111\u00A01111\u00A01111\u00A01111",
    ],
};

describe.each(Object.entries(MESSAGES_BY_KIND))("kind=%s", (expectedKind, messages) => {
    it.each(messages)("is found in %j", (message) => {
        expect(findSecret(message)).toBe(expectedKind);
    });
});

it.each([
    "what is an OTP?",
    "is it safe to share my UPI PIN?",
    "do you need my password?",
    "I forgot my password",
    "my password is weak",
    "what password is needed here",
    "password kya hai",
    "what is my password",
    "send 500 to my friend",
    "keep my food under 6000 a month",
    "I want to save 1250000 by 2030",
    "125000",
    "my salary is 112450",
    "did I pay ₹1,12,400.50 on 05/01/2027?",
    "I lost 5000 in an OTP scam",
    "otp fraud me 25000 gaye",
    "someone asked for my OTP and took 4999 rupees",
    "do I need a PIN for 2499?",
    "is a PIN needed above Rs. 2499",
    "I changed my PIN in 2026",
    "my pin code is 560001",
    "shopping 1299 and spinach 1234",
    "I paid 1200 1500 2000 2500",
    "compare 2024 2025 2026 2027",
    "UPI ref 402912345678",
    "card ending 4321",
    "how much at HOTPOT 1234",
    "I paid rs1299 for a password manager",
    "how much did I spend on 1Password",
    "what is a 6 digit otp",
])("finds no secret in %j", (message) => {
    expect(findSecret(message)).toBeUndefined();
});

it.each(["Use code 582013 to continue", "Enter 7314 to verify your number", "582013 is your Amazon code"])(
    "finds the OTP in the pasted message %j, which lacks the term OTP",
    (text) => expect(findSecret(text)).toBe("otp"),
);
