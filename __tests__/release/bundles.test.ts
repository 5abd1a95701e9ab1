import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { EXPO_COMMAND_TIMEOUT_MS, runExpoCommand } from "./expoCli";
import { devDependencies } from "../../package.json";

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";
const APP_SOURCE = /^\/(?:index\.ts$|App\.tsx$|(?:src|domain|modules)\/)/;

let outputDirectory: string;
beforeAll(async () => {
    outputDirectory = mkdtempSync(join(tmpdir(), "dinkhata-export-"));
    await runExpoCommand([
        ...["export", "--platform", "android", "--platform", "ios"],
        ...["--source-maps", "--output-dir", outputDirectory],
        ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
    ]);
}, EXPO_COMMAND_TIMEOUT_MS);
afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

function readOutputJson(path: string) {
    return JSON.parse(readFileSync(join(outputDirectory, path), "utf8"));
}

describe.each(["android", "ios"])("the production bundle for %s", (platform) => {
    let bundlePath: string;
    let sourcePaths: string[];
    beforeAll(() => {
        bundlePath = readOutputJson("metadata.json").fileMetadata[platform].bundle;
        // Metro's generated modules, such as its prelude, have no path.
        sourcePaths = readOutputJson(`${bundlePath}.map`).sources.filter((path) => path.startsWith("/"));
    });

    (HAS_HERMES_COMPILER ? it : it.skip)("is Hermes bytecode", () => {
        expect(readFileSync(join(outputDirectory, bundlePath)).readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
    });

    it("holds the device adapters and nothing from dev/, server/ or the tests", () => {
        const projectPaths = sourcePaths.filter((path) => !path.includes("/node_modules/"));
        expect(projectPaths).toContain("/src/adapters/createDeviceDependencies.ts");
        expect(projectPaths.filter((path) => !APP_SOURCE.test(path))).toEqual([]);
    });

    it("holds no development dependency and no server package", () => {
        const isBundled = (name: string) =>
            sourcePaths.some((path) => path.includes(`/node_modules/${name}/`));
        expect(isBundled("react-native")).toBe(true);
        expect([...Object.keys(devDependencies), "express", "pg"].filter(isBundled)).toEqual([]);
    });
});
