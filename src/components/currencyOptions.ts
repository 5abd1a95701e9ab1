import { CURRENCIES } from "@dinkhata/domain/money/currencies";

import type { SelectOption } from "./selectProps";

/** Includes `currentCurrency` even when CURRENCIES lacks it. */
export function listCurrencyOptions(currentCurrency: string): SelectOption<string>[] {
    return [...new Set([...Object.keys(CURRENCIES), currentCurrency])].map((code) => ({
        value: code,
        label: CURRENCIES[code]?.name ?? code,
    }));
}
