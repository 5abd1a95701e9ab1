import { findImportedRow } from "./findImportedRow";
import { findSamePayment, isAlertRecorded } from "./findSamePayment";
import { markTransfers } from "./markTransfers";
import { mergeAlert } from "./mergeAlert";
import type { ParsedAlert } from "./parsedAlert";
import { createStagedRows } from "./stagedRows";
import type { ScanCounts } from "../../../../state/smsTrackingState";
import type { StoredTransaction, TransactionQueries } from "../../../../state/transactionRecords";

export interface ReconcileOptions {
    /** The alerts that follow. They are not recorded yet, but they compete for imported rows. */
    nextPage: readonly ParsedAlert[];
    now: Date;
    timezone: string;
    hidesCashWithdrawals: boolean;
}

export interface Reconciliation extends Pick<ScanCounts, "addedCount" | "duplicateCount" | "transferCount"> {
    changedRows: StoredTransaction[];
}

/** Decides which rows the alerts of `page` add or change. It writes nothing, and a repeat changes nothing. */
export function reconcileAlerts(
    transactions: TransactionQueries,
    page: readonly ParsedAlert[],
    { nextPage, now, timezone, hidesCashWithdrawals }: ReconcileOptions,
): Reconciliation {
    const rows = createStagedRows(transactions, now);
    const knownAlerts = [...page, ...nextPage];
    let addedCount = 0;

    function recordAlert(parsed: ParsedAlert): StoredTransaction {
        const existing = findSamePayment(rows, parsed);
        // The bank's alert can show that the row of a payment app's alert is on a statement after all.
        const isFirstBankAlert =
            existing?.source === "sms" &&
            parsed.alert.senderKind === "bank" &&
            existing.alerts?.every(({ senderKind }) => senderKind === "payment");
        const importedRow =
            !existing || isFirstBankAlert ? findImportedRow(rows, parsed, knownAlerts, timezone) : undefined;
        if (existing && importedRow) {
            const redundantRow = mergeAlert(rows, existing, parsed);
            if (redundantRow.deletedAt === null) rows.reviseRow(redundantRow, { hidden: true });
        }
        const matchedRow = importedRow ?? existing;
        if (matchedRow) return mergeAlert(rows, matchedRow, parsed);

        addedCount += 1;
        const isHidden = hidesCashWithdrawals && parsed.row.paymentKind === "cashWithdrawal";
        return rows.putRow(isHidden ? { ...parsed.row, hidden: true } : parsed.row);
    }

    for (const parsed of page)
        if (!isAlertRecorded(rows, parsed.alert)) markTransfers(rows, recordAlert(parsed));

    const changedRows = rows.listChangedRows();
    const newTransfers = changedRows.filter(
        ({ id, isTransfer }) => isTransfer && !transactions.findById(id)?.isTransfer,
    );
    return {
        changedRows,
        addedCount,
        duplicateCount: page.length - addedCount,
        transferCount: newTransfers.length,
    };
}
