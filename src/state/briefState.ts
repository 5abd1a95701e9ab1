import { z } from "zod";

import type { ValueDefinition } from "../storage/valueStore";

const briefStateSchema = z.object({});
export type BriefState = z.infer<typeof briefStateSchema>;

export const BRIEF_STATE: ValueDefinition<BriefState> = {
    key: "brief",
    schema: briefStateSchema,
    defaultValue: {},
};
