import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { resolveAutolinking } from "./expoCli";

const LISTENER_PACKAGE = "react-native-android-sms-listener";

function readNativeSources(sourceDirectory: string) {
    return readdirSync(join(sourceDirectory, "src"), { recursive: true })
        .filter((path) => /\.(?:java|kt)$/.test(path))
        .map((path) => readFileSync(join(sourceDirectory, "src", path), "utf8"))
        .join("\n");
}

let inboxProject;
let listenerProject;
beforeAll(async () => {
    const { expoModules, reactNativeModules } = await resolveAutolinking("android");
    [inboxProject] = expoModules.find(({ packageName }) => packageName === "sms-inbox").projects;
    listenerProject = reactNativeModules[LISTENER_PACKAGE].platforms.android;
});

it("links the inbox module on Android, under a class name that its source declares", () => {
    expect(inboxProject.modules).toMatchObject([{ classifier: "expo.modules.smsinbox.SmsInboxModule" }]);
    expect(readNativeSources(inboxProject.sourceDir)).toMatch(
        /package expo\.modules\.smsinbox\n.*class SmsInboxModule\b.*Name\("SmsInbox"\)/s,
    );
});

it("links the listener on Android", () => {
    expect(listenerProject.packageInstance).toBe("new SmsListenerPackage()");
});

it("links neither module on iOS", async () => {
    const { expoModules, reactNativeModules } = await resolveAutolinking("ios");
    expect(expoModules.map(({ packageName }) => packageName)).not.toContain("sms-inbox");
    expect(reactNativeModules[LISTENER_PACKAGE]?.platforms.ios).toBeFalsy();
});

it("has the listener's patch applied, so that it reads the sender and never the body", () => {
    const source = readNativeSources(listenerProject.sourceDir);
    expect(source).toContain("getOriginatingAddress");
    expect(source.match(/.*body.*/gi)).toBeNull();
});

it("has no code in either module that logs or sends a message", () => {
    for (const { sourceDir } of [inboxProject, listenerProject]) {
        expect(readNativeSources(sourceDir).match(/.*\b(?:F?Log|println|SmsManager)\b.*/g)).toBeNull();
    }
});
