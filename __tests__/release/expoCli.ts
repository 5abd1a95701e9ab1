import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";

export const PROJECT_ROOT = join(__dirname, "../..");
export const PRODUCTION_ENVIRONMENT = { APP_VARIANT: "", API_URL: "https://api.dinkhata.test" };
export const EXPO_COMMAND_TIMEOUT_MS = 900_000;

/** Resolves with the command's standard output. */
export async function runExpoCommand(
    args: string[],
    { executable = "cli", cwd = PROJECT_ROOT, environment = PRODUCTION_ENVIRONMENT } = {},
) {
    const script = join(PROJECT_ROOT, "node_modules/expo/bin", executable);
    const { stdout } = await promisify(execFile)(process.execPath, [script, ...args], {
        cwd,
        timeout: EXPO_COMMAND_TIMEOUT_MS,
        env: {
            ...process.env,
            // Jest sets "test", which would change Babel's output.
            NODE_ENV: undefined,
            CI: "1",
            EXPO_NO_DOTENV: "1",
            EXPO_NO_TELEMETRY: "1",
            EXPO_OFFLINE: "1",
            ...environment,
        },
    });
    return stdout;
}

/** Returns what Gradle or CocoaPods is told to link. */
export async function resolveAutolinking(platform: "android" | "ios") {
    const [{ modules }, { dependencies }] = await Promise.all(
        ["resolve", "react-native-config"].map(async (command) =>
            JSON.parse(
                await runExpoCommand([command, "--platform", platform, "--json"], {
                    executable: "autolinking",
                }),
            ),
        ),
    );
    return { expoModules: modules, reactNativeModules: dependencies };
}
