import { ConfigError } from "./config";

/** Resolves on the first SIGINT or SIGTERM. Later signals are ignored, because npm and tsx relay duplicates. */
export function waitForShutdownSignal(): Promise<void> {
    return new Promise((resolve) => {
        process.on("SIGINT", () => resolve()).on("SIGTERM", () => resolve());
    });
}

export function exitWithError(error: unknown): never {
    if (!(error instanceof ConfigError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
}
