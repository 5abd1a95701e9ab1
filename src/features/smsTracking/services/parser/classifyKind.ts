import {
    classifyOwnTransfer,
    classifyReturn,
    type PaymentKind,
} from "@dinkhata/domain/narration/paymentKind";
import type { Direction } from "@dinkhata/domain/schemas/transaction";

interface KindInput {
    /** The lead of the message without the merchant. */
    wording: string;
    narration: string;
    merchant: string;
    direction: Direction;
}

/** A credit that names a wallet and no payer moves the user's own money into or out of it. */
const WALLET = /\b(?:wallet|upi ?lite|fastag)\b/i;
/** Money that another party adds to a wallet is income, not a top-up. */
const THIRD_PARTY_CREDIT = /cash ?back|reward|bonus|gift|meal|employer|salary|interest/i;

export function classifyKind({ wording, narration, merchant, direction }: KindInput): PaymentKind {
    const text = narration === "" ? wording : `${narration.replace(merchant, "")}\n${wording}`;
    if (direction === "out") return classifyOwnTransfer(text, [merchant]) ?? "payment";
    const returnKind = classifyReturn(text);
    if (returnKind) return returnKind;
    const isTopUp = classifyOwnTransfer(text, []) === "walletTopUp" || (merchant === "" && WALLET.test(text));
    return isTopUp && !THIRD_PARTY_CREDIT.test(text) ? "walletTopUp" : "payment";
}
