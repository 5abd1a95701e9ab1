import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatMoney } from "@dinkhata/domain/money/formatMoney";
import type { Transaction } from "@dinkhata/domain/schemas/transaction";

import { AppText, type AppTextProps } from "./AppText";

interface SignedAmountProps extends AppTextProps {
    transaction: Pick<Transaction, "amount" | "direction" | "currency">;
}

export function formatSignedAmount({
    amount,
    direction,
    currency,
}: SignedAmountProps["transaction"]): string {
    return (direction === "in" ? "+" : "−") + formatMoney(amount, currency);
}

export function SignedAmount({ transaction, style, ...textProps }: SignedAmountProps): ReactElement {
    return (
        <AppText
            variant="bodyStrong"
            color={transaction.direction === "in" ? "income" : "text"}
            {...textProps}
            style={[styles.amount, style]}
        >
            {formatSignedAmount(transaction)}
        </AppText>
    );
}

const styles = StyleSheet.create({ amount: { fontVariant: ["tabular-nums"] } });
