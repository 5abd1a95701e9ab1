import { type ApiSettings, readApiBaseUrl } from "../src/adapters/apiBaseUrl";

/** The address of `npm run dev:server`. Android reaches it through `adb reverse`. */
const DEVELOPMENT_API_URL = "http://localhost:3000";

interface BuildSettings {
    isDevelopment: boolean;
    apiSettings: ApiSettings;
}

export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
    const variant = environment.APP_VARIANT || "production";
    if (variant !== "production" && variant !== "development") {
        throw new Error(`APP_VARIANT=${variant} is neither "production" nor "development"`);
    }
    const isDevelopment = variant === "development";
    const apiUrl = environment.API_URL?.trim() || (isDevelopment ? DEVELOPMENT_API_URL : undefined);
    if (apiUrl === undefined) {
        throw new Error(
            "API_URL is not set. Set it to the server's https:// address for a production build, " +
                "or set APP_VARIANT=development to use a local server.",
        );
    }
    const allowsCleartext = isDevelopment;
    return {
        isDevelopment,
        apiSettings: { apiUrl: readApiBaseUrl({ apiUrl, allowsCleartext }), allowsCleartext },
    };
}

/** Maps "1.2.3" to 1002003. Both stores require a number that rises with each upload. */
export function toBuildNumber(version: string): number {
    if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(version)) {
        throw new Error(`version=${version} in package.json is not three numbers below 1000`);
    }
    return version.split(".").reduce((buildNumber, part) => buildNumber * 1000 + Number(part), 0);
}
