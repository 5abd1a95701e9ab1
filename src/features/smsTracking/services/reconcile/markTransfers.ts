import {
    getReportedPayment,
    hasSameAmount,
    hasSharedMerchantWord,
    type MatchRank,
    selectBestMatch,
} from "./compareRows";
import { hasDifferentReference, hasSameReference } from "./parsedAlert";
import type { StagedRows } from "./stagedRows";
import { DOUBLE_ALERT_WINDOW_MS, SETTLEMENT_WINDOW_MS } from "../../../../state/storedAlert";
import type { StoredTransaction } from "../../../../state/transactionRecords";
import { getInstitutionName } from "../senders/resolveSender";

function hasSharedReference(left: StoredTransaction, right: StoredTransaction): boolean {
    const rightReports = [right, ...(right.alerts ?? [])];
    return [left, ...(left.alerts ?? [])].some((report) =>
        rightReports.some((other) => hasSameReference(report, other)),
    );
}

function listInstitutions({ alerts = [] }: StoredTransaction): string[] {
    return alerts.map(({ senderHeader }) => getInstitutionName(senderHeader) ?? senderHeader);
}

/** The wallet confirms the top-up, while the bank may report it as a payment to some UPI id. */
function isTopUpPair(debit: StoredTransaction, credit: StoredTransaction): boolean {
    if (credit.paymentKind !== "walletTopUp") return false;
    if (debit.paymentKind === "walletTopUp") return true;
    const isFromBankOnly = debit.alerts?.every(({ senderKind }) => senderKind === "bank") ?? false;
    return debit.paymentKind === "payment" && isFromBankOnly && credit.alerts?.[0]?.senderKind === "payment";
}

function isReturn({ paymentKind }: StoredTransaction): boolean {
    return paymentKind === "reversal" || paymentKind === "refund";
}

/** Recognises money that came back without the reference of its payment. */
function isReturnPair(debit: StoredTransaction, credit: StoredTransaction): boolean {
    if (!isReturn(credit)) return false;
    const debitInstitutions = listInstitutions(debit);
    if (!listInstitutions(credit).some((name) => debitInstitutions.includes(name))) return false;
    const isSameMerchant = !debit.merchant || !credit.merchant || hasSharedMerchantWord(debit, credit);
    if (credit.paymentKind === "refund") return debit.isTransfer === true && isSameMerchant;
    const isOwnMoney = debit.isTransfer === true || debit.paymentKind === "cashWithdrawal";
    return isOwnMoney || (isSameMerchant && !hasDifferentReference(debit, credit));
}

function rankPair(debit: StoredTransaction, credit: StoredTransaction): MatchRank {
    const [sent, received] = [getReportedPayment(debit), getReportedPayment(credit)];
    if (sent.direction !== "out" || received.direction !== "in" || !hasSameAmount(sent, received))
        return undefined;
    const delayMs = received.receivedAtMs - sent.receivedAtMs;
    const intervalMs = Math.abs(delayMs);
    if (credit.pairing || debit.pairing === "return") return undefined;
    if (!debit.pairing) {
        if (hasSharedReference(debit, credit)) return [0, intervalMs];
        if (intervalMs <= DOUBLE_ALERT_WINDOW_MS && isTopUpPair(debit, credit))
            return [debit.paymentKind === "walletTopUp" ? 1 : 2, intervalMs];
    }
    // The alert of an instant reversal can overtake that of its payment.
    const isInWindow = delayMs >= -DOUBLE_ALERT_WINDOW_MS && delayMs <= SETTLEMENT_WINDOW_MS;
    return isInWindow && isReturnPair(debit, credit) ? [debit.pairing ? 4 : 3, intervalMs] : undefined;
}

function findCounterpart(rows: StagedRows, row: StoredTransaction): StoredTransaction | undefined {
    const payment = getReportedPayment(row);
    const isDebit = payment.direction === "out";
    const indexName = isDebit || isReturn(row) ? "settlementBucket" : "alertBucket";
    const candidates = [
        ...(row.alerts ?? []).flatMap(({ referenceHash }) => rows.findByKey("referenceHash", referenceHash)),
        ...rows.findNearby(indexName, { ...payment, direction: isDebit ? "in" : "out" }),
    ];
    return selectBestMatch(candidates, (other) => (isDebit ? rankPair(row, other) : rankPair(other, row)));
}

/** A row is hidden only when it first becomes a transfer, so one that the user has unhidden stays visible. */
function hideTransfer(rows: StagedRows, row: StoredTransaction): StoredTransaction {
    if (row.isTransfer || row.deletedAt !== null) return row;
    return rows.reviseRow(row, { isTransfer: true, hidden: true });
}

/** Hides `inputRow` if it moves the user's own money, together with the opposite half if that is known. */
export function markTransfers(rows: StagedRows, inputRow: StoredTransaction): void {
    const isOwnMoney = inputRow.paymentKind === "walletTopUp" || inputRow.paymentKind === "cardBillPayment";
    const row = isOwnMoney ? hideTransfer(rows, inputRow) : inputRow;
    const counterpart = findCounterpart(rows, row);
    if (!counterpart) return;
    const pairing = isReturn(row) || isReturn(counterpart) ? "return" : "transfer";
    for (const [half, otherHalf] of [
        [row, counterpart],
        [counterpart, row],
    ] as const) {
        const linkedHalf = rows.putRow({ ...half, pairing });
        // The user counts the payment as spending, so its return must count too.
        const offsetsVisibleDebit =
            isReturn(half) && otherHalf.isTransfer && !otherHalf.hidden && otherHalf.deletedAt === null;
        if (!offsetsVisibleDebit) hideTransfer(rows, linkedHalf);
    }
}
