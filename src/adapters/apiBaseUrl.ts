import { z } from "zod";

const apiSettingsSchema = z.object({ apiUrl: z.string(), allowsCleartext: z.boolean() });
export type ApiSettings = z.infer<typeof apiSettingsSchema>;

/** Request paths are appended to the address, so it has no query or fragment. */
const BASE_URL = /^(https?):\/\/[a-z\d][a-z\d.-]*(?::\d{1,5})?(?:\/[^\s?#]*)?$/i;

/** `extra` is the object of that name in app.config.ts. Runs at build time and again when the app starts. */
export function readApiBaseUrl(extra: unknown): string {
    const { apiUrl, allowsCleartext } = apiSettingsSchema.parse(extra);
    const scheme = BASE_URL.exec(apiUrl)?.[1]?.toLowerCase();
    if (scheme === "https" || (scheme === "http" && allowsCleartext)) return apiUrl;
    throw new Error(`API_URL=${apiUrl} does not have the form https://host[:port][/path]`);
}
