import { test as base, expect } from "@playwright/test";

import { AppDriver } from "./AppDriver";
import { type Backend, startBackend } from "./backend";

/** Chromium's own report of a 4xx, 5xx or dropped request, which tests cause on purpose. */
const NETWORK_LOG_PREFIX = "Failed to load resource";

/** Each worker has its own server and database, and each test starts with no account. */
export const test = base.extend<{ app: AppDriver }, { backend: Backend }>({
    backend: [
        async ({}, provideFixture) => {
            const backend = await startBackend();
            await provideFixture(backend);
            await backend.stop();
        },
        { scope: "worker" },
    ],
    app: async ({ page, backend }, provideFixture) => {
        await backend.resetState();
        const consoleErrors: string[] = [];
        page.on("pageerror", (error) => consoleErrors.push(String(error.stack)));
        page.on("console", (message) => {
            if (message.type() === "error" && !message.text().startsWith(NETWORK_LOG_PREFIX))
                consoleErrors.push(message.text());
        });
        await provideFixture(new AppDriver(page, backend.url));
        expect(consoleErrors).toEqual([]);
    },
});

export { expect };
