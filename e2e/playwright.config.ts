import { join } from "node:path";

import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/findChromium";

export default defineConfig({
    outputDir: "../test-results",
    reporter: "list",
    forbidOnly: true,
    fullyParallel: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        viewport: { width: 390, height: 844 },
        locale: "en-IN",
        timezoneId: "Asia/Kolkata",
        actionTimeout: 20_000,
        screenshot: "only-on-failure",
        launchOptions: {
            executablePath: findChromium(),
            args: [
                "--disable-gpu",
                "--use-fake-device-for-media-stream",
                `--use-file-for-fake-audio-capture=${join(__dirname, "fixtures/auto-80-rupees.wav")}%noloop`,
            ],
        },
    },
});
