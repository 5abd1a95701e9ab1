import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";

import { EmptyState } from "../../../components/EmptyState";
import { useDependencies } from "../../../dependencies/DependenciesContext";
import { useSettings } from "../../../runtime/RuntimeContext";

export function NoTransactions(): ReactElement {
    const { smsInbox } = useDependencies();
    const { trackingEnabled } = useSettings();
    const alternative = trackingEnabled ? "or wait for your next bank alert" : "or turn on tracking";
    return (
        <EmptyState
            icon={Wallet}
            message={`No transactions yet – add one ${smsInbox ? alternative : "to get started"}.`}
        />
    );
}
