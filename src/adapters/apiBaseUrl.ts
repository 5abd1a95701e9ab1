import { z } from "zod";

const buildSettingsSchema = z.object({ apiUrl: z.string(), allowsCleartext: z.boolean() });

/** `extra` is the object of that name in app.config.ts. */
export function readApiBaseUrl(extra: unknown): string {
    const { apiUrl, allowsCleartext } = buildSettingsSchema.parse(extra);
    if (!allowsCleartext && !apiUrl.startsWith("https://"))
        throw new Error(`apiUrl=${apiUrl} is not an https address`);
    return apiUrl;
}
