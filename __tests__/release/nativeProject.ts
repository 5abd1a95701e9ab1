import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { EXPO_COMMAND_TIMEOUT_MS, PROJECT_ROOT, runExpoCommand } from "./expoCli";

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "plugins", "src"];

/** Generates the production project before the file's tests, in a copy because prebuild edits package.json. */
export function setUpNativeProject(platform: "android" | "ios") {
    let copyDirectory: string;
    beforeAll(async () => {
        copyDirectory = mkdtempSync(join(tmpdir(), "dinkhata-prebuild-"));
        for (const name of PREBUILD_INPUTS) {
            cpSync(join(PROJECT_ROOT, name), join(copyDirectory, name), { recursive: true });
        }
        symlinkSync(join(PROJECT_ROOT, "node_modules"), join(copyDirectory, "node_modules"), "junction");
        await runExpoCommand(["prebuild", "--no-install", "--platform", platform], { cwd: copyDirectory });
    }, EXPO_COMMAND_TIMEOUT_MS);
    afterAll(() => rmSync(copyDirectory, { recursive: true, force: true }));

    const resolvePath = (path: string) => join(copyDirectory, platform, path);
    return { resolvePath, readText: (path: string) => readFileSync(resolvePath(path), "utf8") };
}
