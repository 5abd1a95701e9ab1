import { z } from "zod";

import { transactionDraftSchema } from "./transaction";

/** A recording without speech has an empty `transcript` and a null `draft.amount`. */
export const voiceResponseSchema = z.object({ transcript: z.string(), draft: transactionDraftSchema });
export type VoiceResponse = z.infer<typeof voiceResponseSchema>;
