// Starts the dev server, then the dev entry's bundler. Arguments are passed to dev/server/main.ts.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { setTimeout as waitForMs } from "node:timers/promises";

import { exitWithError, waitForShutdownSignal } from "@dinkhata/server/processLifecycle";

import { spawnDevServer } from "./spawnDevServer";

async function waitUntilReachable(url: string): Promise<void> {
    while (!(await fetch(url, { method: "HEAD" }).catch(() => undefined)))
        await waitForMs(250, undefined, { ref: false });
}

async function main(): Promise<void> {
    const server = await spawnDevServer({
        args: process.argv.slice(2),
        onOutput: (text) => process.stdout.write(text),
    });
    const webPort = process.env.WEB_PORT ?? "8081";
    const bundler = spawn(
        process.execPath,
        [
            require.resolve("expo/bin/cli"),
            "start",
            join(__dirname, ".."),
            "--web",
            "--localhost",
            "--port",
            webPort,
        ],
        {
            stdio: ["ignore", "inherit", "inherit"],
            env: {
                ...process.env,
                BROWSER: "none",
                EXPO_OFFLINE: "1",
                EXPO_NO_TELEMETRY: "1",
                EXPO_UNSTABLE_HEADLESS: "1",
                EXPO_PUBLIC_DEV_API_URL: server.url,
            },
        },
    );
    const appUrl = `http://localhost:${webPort}`;
    void waitUntilReachable(appUrl).then(() => console.log(`\n  App: ${appUrl}\n  API: ${server.url}\n`));

    await Promise.race([waitForShutdownSignal(), once(bundler, "exit")]);
    process.exitCode = bundler.exitCode ?? 0;
    bundler.kill();
    await server.stop();
}

main().catch(exitWithError);
