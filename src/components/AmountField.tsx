import type { ReactElement } from "react";

import type { AmountError } from "@dinkhata/domain/money/amount";
import { getCurrencySymbol } from "@dinkhata/domain/money/currencies";

import { AppText } from "./AppText";
import { estimateWidthEm, useHeroFontSize } from "./heroFontSize";
import { TextField, type TextFieldProps } from "./TextField";

export const AMOUNT_ERROR_MESSAGES: Record<AmountError, string> = {
    empty: "Enter an amount",
    zero: "Enter an amount",
    negative: "Enter the amount without a minus sign",
    malformed: "Use digits, like 1250 or 1250.50",
    tooManyDecimals: "Use at most 2 decimal places",
    tooLarge: "Enter an amount below 1,000 crore",
};

interface AmountFieldProps extends Omit<TextFieldProps, "error" | "leading"> {
    currency: string;
    /** The `error` that `parseAmount` returned. */
    error?: AmountError;
}

export function AmountField({ currency, error, ...props }: AmountFieldProps): ReactElement {
    const { fontSize, onLayout } = useHeroFontSize(estimateWidthEm(props.value ?? ""));
    return (
        <TextField
            inputMode="decimal"
            placeholder="0"
            maxLength={24}
            onLayout={onLayout}
            style={props.isHero && { fontSize }}
            {...props}
            error={error && AMOUNT_ERROR_MESSAGES[error]}
            leading={
                <AppText aria-hidden variant={props.isHero ? "heroInput" : "input"}>
                    {getCurrencySymbol(currency)}
                </AppText>
            }
        />
    );
}
