import { z } from "zod";

import { DIRECTIONS } from "@dinkhata/domain/schemas/transaction";

/** What the bank reported for an SMS or imported row, kept from its first edit or merge on. */
export const originalFieldsSchema = z.object({
    amount: z.string(),
    direction: z.enum(DIRECTIONS),
    currency: z.string(),
    /** The merchants of all reports of the payment, joined by spaces. */
    merchant: z.string(),
    occurredAt: z.string(),
});
type OriginalFields = z.infer<typeof originalFieldsSchema>;
type EditableRow = OriginalFields & { originalFields?: OriginalFields };

/** Scans and imports match against this version, so that an edit cannot make a payment count twice. */
export function toUneditedRow<Row extends EditableRow>(row: Row): Row {
    return row.originalFields ? { ...row, ...row.originalFields } : row;
}

/** Returns the `originalFields` of the row's next version. A tombstone keeps no merchant. */
export function retainOriginalFields(
    row: EditableRow,
    { isDeleted }: { isDeleted: boolean },
): OriginalFields | undefined {
    if (isDeleted) return row.originalFields && { ...row.originalFields, merchant: "" };
    return row.originalFields ?? originalFieldsSchema.parse(row);
}
