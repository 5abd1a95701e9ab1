import type { ReactNode } from "react";

import type { StoredTransaction } from "../../state/transactionRecords";

export { getInstitutionName } from "./services/senders/resolveSender";

export function TrackingSetupScreen(_props: { onDone: () => void }): null {
    return null;
}

export function SenderListScreen(): null {
    return null;
}

export function TrackingNotice(): null {
    return null;
}

export function TrackingSettings(): null {
    return null;
}

export function SmsTransactionActions(_props: { transaction: StoredTransaction }): null {
    return null;
}

export function SmsTrackingProvider({ children }: { children: ReactNode }): ReactNode {
    return children;
}

const scanInbox = (): Promise<void> => Promise.resolve();

export function useScanInbox(): () => Promise<void> {
    return scanInbox;
}
