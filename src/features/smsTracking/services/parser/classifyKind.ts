import { IndexedText } from "@dinkhata/domain/narration/IndexedText";
import { KeywordTable } from "@dinkhata/domain/narration/KeywordTable";
import {
    classifyOwnTransfer,
    classifyReturn,
    type PaymentKind,
} from "@dinkhata/domain/narration/paymentKind";
import type { Direction } from "@dinkhata/domain/schemas/transaction";

interface KindInput {
    /** The message up to the end of the sentence that reports the payment. */
    paymentText: IndexedText;
    narration: string;
    merchant: string;
    direction: Direction;
}

/** A credit that names a wallet and no payer moves the user's own money into or out of it. */
const WALLET_TERMS = new KeywordTable([
    { keywords: "wallet lite upilite fastag" },
    { keywords: "balance", before: /pay / },
    { keywords: "prepaid forex", after: / card/ },
]);
/** Money that another party adds to a wallet is income, not a top-up. */
const THIRD_PARTY_CREDIT = /cash ?back|reward|bonus|gift|meal|reimburs|employer|salary|interest|received/i;

export function classifyKind({ paymentText, narration, merchant, direction }: KindInput): PaymentKind {
    const wording = paymentText.text.includes(narration)
        ? paymentText
        : new IndexedText(`${narration} ${paymentText.text}`);
    if (direction === "out") {
        // The payer types the remark that follows the payee in a narration, so it proves nothing.
        const remark = merchant === "" ? "" : narration.slice(narration.indexOf(merchant) + merchant.length);
        return classifyOwnTransfer(wording.excludePhrase(remark), merchant) ?? "payment";
    }
    const isTopUp =
        merchant === "" && WALLET_TERMS.hasMatch(wording) && !THIRD_PARTY_CREDIT.test(wording.text);
    return classifyReturn(wording.excludePhrase(merchant)) ?? (isTopUp ? "walletTopUp" : "payment");
}
