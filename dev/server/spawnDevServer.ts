import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

import { ConfigError } from "@dinkhata/server/config";

interface DevServerProcess {
    url: string;
    stop: () => Promise<void>;
}

interface DevServerOptions {
    /** Command-line arguments of dev/server/main.ts. */
    args?: string[];
    environment?: Record<string, string>;
    onOutput: (text: string) => void;
}

/** Starts the dev server in a child process and resolves once it listens. */
export async function spawnDevServer({
    args = [],
    environment,
    onOutput,
}: DevServerOptions): Promise<DevServerProcess> {
    const child = fork(join(__dirname, "main.ts"), args, {
        execArgv: ["--import", "tsx"],
        env: { ...process.env, ...environment },
        stdio: ["ignore", "pipe", "inherit", "ipc"],
    });
    child.stdout?.setEncoding("utf8").on("data", onOutput);
    const exitEvent = once(child, "exit");
    const url = await new Promise<string>((resolve, reject) => {
        child.once("message", (message: { url: string }) => resolve(message.url));
        child.once("exit", (exitCode) =>
            reject(new ConfigError(`The dev server ended with exitCode=${exitCode}`)),
        );
    });
    return {
        url,
        async stop() {
            child.kill();
            await exitEvent;
        },
    };
}
