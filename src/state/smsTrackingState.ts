import { z } from "zod";

import type { ValueDefinition } from "../storage/valueStore";

const smsTrackingStateSchema = z.object({});
export type SmsTrackingState = z.infer<typeof smsTrackingStateSchema>;

export const SMS_TRACKING_STATE: ValueDefinition<SmsTrackingState> = {
    key: "smsTracking",
    schema: smsTrackingStateSchema,
    defaultValue: {},
};
