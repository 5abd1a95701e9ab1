import { z } from "zod";

export const SENDER_KINDS = ["bank", "payment"] as const;
export type SenderKind = (typeof SENDER_KINDS)[number];

/** A user's override of the built-in allowlist. It is stored on the device only. */
export const smsSenderRuleSchema = z.object({
    /** The upper-case header without operator prefix or suffix, such as "HDFCBK". */
    senderPattern: z.string(),
    kind: z.enum([...SENDER_KINDS, "ignored"]),
});
export type SmsSenderRule = z.infer<typeof smsSenderRuleSchema>;
