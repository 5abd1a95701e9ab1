import { listMerchantWords } from "@dinkhata/domain/duplicates/merchantWords";

import type { BucketFields, StoredAlert } from "../../../../state/storedAlert";
import type { StoredTransaction } from "../../../../state/transactionRecords";
import { getInstitutionName } from "../senders/resolveSender";

export function hasSameAmount(left: BucketFields, right: BucketFields): boolean {
    return left.amount === right.amount && left.currency === right.currency;
}

export function hasSharedMerchantWord(left: StoredTransaction, right: StoredTransaction): boolean {
    const rightWords = listMerchantWords(right.merchant);
    return listMerchantWords(left.merchant).some((word) => rightWords.includes(word));
}

export function hasCompatibleMerchant(left: StoredTransaction, right: StoredTransaction): boolean {
    return left.merchant === "" || right.merchant === "" || hasSharedMerchantWord(left, right);
}

export function hasSameInstitution(left: StoredAlert, right: StoredAlert): boolean {
    const [leftName, rightName] = [left, right].map(
        ({ senderHeader }) => getInstitutionName(senderHeader) ?? senderHeader,
    );
    return leftName === rightName;
}

type Referenced = Pick<StoredAlert, "referenceHash">;

export function hasSameReference(left: Referenced, right: Referenced): boolean {
    return left.referenceHash !== undefined && left.referenceHash === right.referenceHash;
}

/** False when either reference is missing. */
export function hasDifferentReference(left: Referenced, right: Referenced): boolean {
    return Boolean(left.referenceHash && right.referenceHash) && !hasSameReference(left, right);
}
