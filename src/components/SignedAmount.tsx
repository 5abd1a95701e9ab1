import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatMoney } from "@dinkhata/domain/money/formatMoney";
import type { Transaction } from "@dinkhata/domain/schemas/transaction";

import { AppText, type AppTextProps } from "./AppText";

interface SignedAmountProps extends AppTextProps {
    transaction: Pick<Transaction, "amount" | "direction" | "currency">;
}

export function SignedAmount({ transaction, ...textProps }: SignedAmountProps): ReactElement {
    const isIncome = transaction.direction === "in";
    return (
        <AppText
            variant="bodyStrong"
            color={isIncome ? "income" : "text"}
            {...textProps}
            style={styles.amount}
        >
            {(isIncome ? "+" : "−") + formatMoney(transaction.amount, transaction.currency)}
        </AppText>
    );
}

const styles = StyleSheet.create({ amount: { fontVariant: ["tabular-nums"] } });
