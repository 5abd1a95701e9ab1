import type { ReactElement } from "react";

import { AppText } from "./AppText";

export function NotABankNotice(): ReactElement {
    return (
        <AppText variant="metadata" color="textSecondary" align="center">
            Not a bank, lender, investment adviser or payment app. Dinkhata never moves money.
        </AppText>
    );
}
