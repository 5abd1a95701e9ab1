import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const PROJECT_DIRECTORY = join(__dirname, "../..");
const LISTENER_PATH = "node_modules/react-native-android-sms-listener";
const LOG_CALL = /\bLog\b|println|printStackTrace/;

function readNativeSources(packageDirectory: string) {
    const sourceDirectory = join(packageDirectory, "android/src/main");
    return readdirSync(sourceDirectory, { recursive: true, encoding: "utf8" })
        .filter((path) => /\.(?:java|kt|xml)$/.test(path))
        .map((path) => readFileSync(join(sourceDirectory, path), "utf8"))
        .join("\n");
}

it("has no send, write or log call in the inbox module", () => {
    const sourceText = readNativeSources(join(PROJECT_DIRECTORY, "modules/sms-inbox"));
    expect(sourceText.match(/contentResolver\.\w+/g)).toEqual(["contentResolver.query"]);
    expect(sourceText).not.toMatch(/SmsManager|SEND_SMS|WRITE_SMS/);
    expect(sourceText).not.toMatch(LOG_CALL);
});

it("has no log call and reads no body in the patched listener", () => {
    // A copy makes the result independent of whether the install scripts have run.
    const directory = mkdtempSync(join(tmpdir(), "sms-listener-"));
    try {
        for (const path of [
            "package.json",
            LISTENER_PATH,
            "patches/react-native-android-sms-listener+0.8.0.patch",
        ])
            cpSync(join(PROJECT_DIRECTORY, path), join(directory, path), { recursive: true });
        execFileSync(process.execPath, [require.resolve("patch-package/index.js"), "--error-on-fail"], {
            cwd: directory,
        });
        const sourceText = readNativeSources(join(directory, LISTENER_PATH));
        expect(sourceText).toContain("getOriginatingAddress");
        expect(sourceText).not.toMatch(/body/i);
        expect(sourceText).not.toMatch(LOG_CALL);
    } finally {
        rmSync(directory, { recursive: true });
    }
});
