import { z } from "zod";

import type { ValueDefinition } from "../storage/valueStore";

const chatStateSchema = z.object({});
export type ChatState = z.infer<typeof chatStateSchema>;

export const CHAT_STATE: ValueDefinition<ChatState> = {
    key: "chat",
    schema: chatStateSchema,
    defaultValue: {},
};
