import { z } from "zod";

import { currencySchema, idSchema, localDateSchema, timestampSchema, totalSchema } from "./fields";
import { CATEGORIES } from "../categories/category";

export const MAX_ATTENTION_ITEM_COUNT = 3;

/** The brief for the morning of `date`. Its totals and top category cover the local day before. */
export const briefSchema = z.object({
    id: idSchema,
    date: localDateSchema,
    currency: currencySchema,
    spentTotal: totalSchema,
    receivedTotal: totalSchema,
    topCategory: z.enum(CATEGORIES).nullable(),
    attentionItems: z.array(z.string()).max(MAX_ATTENTION_ITEM_COUNT),
    text: z.string(),
    createdAt: timestampSchema,
});
export type Brief = z.infer<typeof briefSchema>;
export type BriefContent = Omit<Brief, "id" | "createdAt">;
