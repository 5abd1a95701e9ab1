import type { z } from "zod";

import { MAX_MEMORY_COUNT, MAX_MEMORY_FACT_LENGTH } from "../limits";
import { createTextSchema, timestampSchema } from "./fields";
import { type Collection, syncRecordSchema } from "./sync";

export const memorySchema = syncRecordSchema.extend({
    fact: createTextSchema(MAX_MEMORY_FACT_LENGTH),
    createdAt: timestampSchema,
});
export type Memory = z.infer<typeof memorySchema>;

export const memoryCollection: Collection<Memory> = {
    name: "memories",
    schema: memorySchema,
    erasedFields: { fact: "" },
    maxLiveCount: MAX_MEMORY_COUNT,
};
