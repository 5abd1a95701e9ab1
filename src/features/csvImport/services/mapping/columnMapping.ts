import type { Direction } from "@dinkhata/domain/schemas/transaction";

import type { AmountSign } from "../cells/parseAmountCell";
import type { DateOrder } from "../cells/parseDateCell";

export type ColumnRole =
    | "date"
    | "time"
    | "description"
    | "payer"
    | "amount"
    | "debit"
    | "credit"
    | "direction"
    | "reference"
    | "type"
    | "status"
    | "currency";

export type AmountLayout = "signed" | "debitCredit" | "directionColumn";

/** The columns that each layout needs. It ignores those of the other layouts. */
export const LAYOUT_ROLES: Record<AmountLayout, readonly ColumnRole[]> = {
    signed: ["amount"],
    debitCredit: ["debit", "credit"],
    directionColumn: ["amount", "direction"],
};

export const SIGN_RULES = {
    negativeOut: { minus: "out", plus: "in", none: "in", debit: "out", credit: "in" },
    positiveOut: { minus: "in", plus: "out", none: "out", debit: "out", credit: "in" },
    unsignedOut: { minus: "out", plus: "in", none: "out", debit: "out", credit: "in" },
    creditOut: { minus: "out", plus: "in", none: "in", debit: "in", credit: "out" },
} satisfies Record<string, Record<AmountSign, Direction>>;
export type SignRule = keyof typeof SIGN_RULES;

export interface ColumnMapping {
    /** 0-based column indexes. */
    columns: Partial<Record<ColumnRole, number>>;
    /** The index of the running balance, whose changes give the sign of amounts that have none. */
    balanceIndex?: number;
    dateOrder: DateOrder;
    amountLayout: AmountLayout;
    /** Not used by the "debitCredit" layout. */
    signRule: SignRule;
    /** The one value of the direction column that means money out. Without it, the usual words apply. */
    outMarker?: string;
    /** Applies to rows that name no currency. */
    currency: string;
}

export function getCell(cells: readonly string[], mapping: ColumnMapping, role: ColumnRole): string {
    const index = mapping.columns[role];
    return index === undefined ? "" : (cells[index] ?? "");
}
