import { type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const OPTIONAL_FEATURES = ["android.hardware.microphone", "android.hardware.telephony"];

/** Google Play infers required hardware from permissions, and would hide the app from devices without it. */
const withOptionalHardware: ConfigPlugin = (config) =>
    withAndroidManifest(config, (manifestConfig) => {
        const { manifest } = manifestConfig.modResults;
        manifest["uses-feature"] = [
            ...(manifest["uses-feature"] ?? []).filter(
                ({ $ }) => !OPTIONAL_FEATURES.includes($["android:name"]),
            ),
            ...OPTIONAL_FEATURES.map((name) => ({
                $: { "android:name": name, "android:required": "false" as const },
            })),
        ];
        return manifestConfig;
    });

export default withOptionalHardware;
