import { z } from "zod";

import { currencySchema, idSchema, timeOfDaySchema, timestampSchema, timezoneSchema } from "./fields";
import { DEFAULT_CURRENCY } from "../money/currencies";
import { DEFAULT_TIMEZONE } from "../time/localDay";

export const accountSettingsSchema = z.strictObject({
    currency: currencySchema,
    briefTime: timeOfDaySchema,
    timezone: timezoneSchema,
    trackingEnabled: z.boolean(),
});
export type AccountSettings = z.infer<typeof accountSettingsSchema>;

export const DEFAULT_ACCOUNT_SETTINGS: AccountSettings = {
    currency: DEFAULT_CURRENCY,
    briefTime: "08:00",
    timezone: DEFAULT_TIMEZONE,
    trackingEnabled: false,
};

export const accountSchema = z.object({
    ...accountSettingsSchema.shape,
    id: idSchema,
    createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const newAccountSchema = z.strictObject({
    timezone: timezoneSchema,
    currency: currencySchema.optional(),
});
export type NewAccount = z.infer<typeof newAccountSchema>;

export const credentialsSchema = z.object({ accountId: idSchema, token: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;
